import { canDiscard, hasLeadRights } from '@rondel/domain';
import Archive from 'lucide-react-native/icons/archive';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import type { FormDetails } from '@/database/queries/formDetails';
import { useFormChanges } from '@/hooks/useFormChanges';
import { usePrincipal } from '@/hooks/usePeople';
import { useStackNavigation } from '@/navigation/Stack';
import { useOverlays } from '../overlay/OverlayContext';
import { usePrompts } from '../overlay/usePrompts';
import { AssignmentSheet } from './AssignmentSheet';
import { useFormContext } from './FormContext';
import type { Command } from './useCommandMenu';
import { useCorrectionPrompts } from './useCorrectionPrompts';

/** Returns the commands of the form's menu. */
export function useFormCommands(details: FormDetails): Command[] {
  const { t } = useTranslation();
  const { submission, ancestors, descendants, templates } = details;
  const { canEdit, isReadOnly } = useFormContext();
  const navigation = useStackNavigation();
  const { showOverlay } = useOverlays();
  const { askConfirmation, askText } = usePrompts();
  const { archiveForm } = useFormChanges(submission.projectId, submission.id);
  const { canCorrect, correctForm, requestCorrection } = useCorrectionPrompts(details);
  const principal = usePrincipal();

  const isLead = hasLeadRights(principal.role);
  const isTopLevel = ancestors.length === 0;
  const isRemovable =
    !isReadOnly &&
    submission.status !== 'archived' &&
    submission.itemKey !== '' &&
    ancestors.every(ancestor => ancestor.status === 'draft');
  const subtree = [submission, ...descendants].flatMap(form => {
    const template = templates[form.templateId];
    return template ? { submission: form, template } : [];
  });
  const isDiscardable = isRemovable && canDiscard(submission, subtree, principal);
  const discardLabel = t(isTopLevel ? 'forms.discard.draft' : 'forms.discard.item');
  const archiveLabel = isTopLevel ? t('forms.archive.title') : discardLabel;
  const assignLabel = t(
    submission.assigneeId ? 'forms.assignment.reassign' : 'forms.assignment.assign',
  );

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: discardLabel,
      message: t('forms.discard.message'),
      confirmLabel: t('forms.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await archiveForm(null);
      navigation.goBack();
    }
  }

  return [
    {
      label: t('forms.history'),
      icon: RotateCcwClock,
      isAvailable: !isReadOnly,
      run: () => navigation.push('History', { entityType: 'submission', entityId: submission.id }),
    },
    {
      label: assignLabel,
      icon: UserRoundPlus,
      isAvailable: canEdit && isLead && isTopLevel,
      run: () =>
        showOverlay({
          title: assignLabel,
          renderContent: close => (
            <AssignmentSheet submission={submission} onSaved={() => close()} />
          ),
        }),
    },
    {
      label: t('forms.correction.start'),
      icon: FilePenLine,
      isAvailable: canCorrect && isTopLevel,
      run: () => correctForm(),
    },
    {
      label: t('forms.correction.request'),
      icon: Undo2,
      isAvailable: canCorrect && isTopLevel && isLead && submission.signedBy !== principal.userId,
      run: requestCorrection,
    },
    {
      label: discardLabel,
      icon: Trash,
      tone: 'danger',
      isAvailable: isDiscardable,
      run: confirmDiscard,
    },
    {
      label: archiveLabel,
      icon: Archive,
      tone: 'danger',
      isAvailable: isRemovable && isLead && !isDiscardable,
      run: () =>
        askText({
          draftKey: `archive:${submission.id}`,
          title: archiveLabel,
          message: t('forms.archive.message'),
          label: t('forms.archive.reasonLabel'),
          submitLabel: t('forms.archive.submit'),
          saveText: archiveForm,
        }),
    },
  ];
}
