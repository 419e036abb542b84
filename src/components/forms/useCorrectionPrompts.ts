import type { ValueChange } from '@rondel/domain';
import { useTranslation } from 'react-i18next';
import type { FormDetails } from '@/database/queries/formDetails';
import { useFormChanges } from '@/hooks/useFormChanges';
import { useCurrentUser, useUserNames } from '@/hooks/usePeople';
import { useOverlays } from '../overlay/OverlayContext';
import { usePrompts } from '../overlay/usePrompts';
import { useFormContext } from './FormContext';
import { useOpenForm } from './useOpenForm';

/** Each prompt asks for the reason, and corrects the top form of the tree. */
interface CorrectionPrompts {
  canCorrect: boolean;
  /** Opens the user's own correction, prefilled with `excludedAnswers`. */
  correctForm: (excludedAnswers?: ValueChange[]) => Promise<void>;
  /** Assigns the correction to the signer. */
  requestCorrection: () => Promise<void>;
}

export function useCorrectionPrompts({
  submission,
  ancestors,
  draftCorrection,
}: FormDetails): CorrectionPrompts {
  const { t } = useTranslation();
  const { isReadOnly } = useFormContext();
  const { askText } = usePrompts();
  const { showToast } = useOverlays();
  const { startCorrection } = useFormChanges(submission.projectId, submission.id);
  const openForm = useOpenForm();
  const userId = useCurrentUser().id;
  const root = ancestors[0] ?? submission;
  const signerName = useUserNames()(root.signedBy);
  const path = [...ancestors, submission];
  const draftKey = `correction:${root.id}`;
  const label = t('forms.correction.reasonLabel');

  return {
    canCorrect:
      !isReadOnly &&
      root.signatureId !== null &&
      root.supersededById === null &&
      draftCorrection === null &&
      path.every(form => form.status !== 'archived'),

    correctForm: async (excludedAnswers = []) => {
      await askText({
        draftKey,
        title: t('forms.correction.start'),
        message: t('forms.correction.startMessage'),
        label,
        submitLabel: t('forms.correction.startSubmit'),
        saveText: async reason =>
          openForm(await startCorrection({ path, reason, assigneeId: userId, excludedAnswers })),
      });
    },

    requestCorrection: async () => {
      const isRequested = await askText({
        draftKey,
        title: t('forms.correction.request'),
        message: t('forms.correction.requestMessage', { name: signerName }),
        label,
        submitLabel: t('forms.correction.requestSubmit'),
        saveText: reason =>
          startCorrection({ path, reason, assigneeId: root.signedBy, excludedAnswers: [] }),
      });
      if (isRequested) {
        showToast({
          tone: 'success',
          message: t('forms.correction.requested', { name: signerName }),
        });
      }
    },
  };
}
