import { formatReference, isAwaitingCountersignature } from '@rondel/domain';
import Archive from 'lucide-react-native/icons/archive';
import Cloud from 'lucide-react-native/icons/cloud';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormDetails } from '@/database/queries/formDetails';
import { useSyncState } from '@/hooks/useSync';
import { useStackNavigation } from '@/navigation/Stack';
import { Banner } from '../common/Banner';
import { useFormContext } from './FormContext';
import { useOpenForm } from './useOpenForm';

/** Explains the form's status, and links a correction and its original both ways. */
export function StatusBanners({ details }: { details: FormDetails }): ReactNode {
  const { t } = useTranslation();
  const { submission, ancestors, draftCorrection } = details;
  const { correctsSubmissionId } = submission;
  const { supersededById } = ancestors[0] ?? submission;
  const archivedForm = [...ancestors, submission].find(form => form.status === 'archived');
  const { isRemote } = useFormContext();
  const navigation = useStackNavigation();
  const syncState = useSyncState(submission.rootSubmissionId);
  const openForm = useOpenForm();

  return (
    <>
      {syncState === 'conflict' && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          onPress={() => navigation.navigate('SyncIssues')}
        >
          {t('forms.rejectedChange')}
        </Banner>
      )}
      {isRemote && (
        <Banner tone="info" icon={Cloud}>
          {t('forms.remoteNotice')}
        </Banner>
      )}
      {archivedForm && (
        <Banner tone="warning" icon={Archive} title={t('forms.archive.notice')}>
          {archivedForm.archiveReason ?? t('forms.discard.notice')}
        </Banner>
      )}
      {isAwaitingCountersignature(submission) && !draftCorrection && (
        <Banner tone="info" icon={Lock}>
          {t('forms.awaitingCountersignature')}
        </Banner>
      )}
      {supersededById !== null && (
        <Banner
          tone="accent"
          icon={FilePenLine}
          title={t('forms.correction.replacedBy', { reference: formatReference(supersededById) })}
          onPress={() => openForm(supersededById)}
        >
          {t('forms.correction.replacedMessage')}
        </Banner>
      )}
      {draftCorrection && (
        <Banner
          tone="accent"
          icon={FilePenLine}
          title={t('forms.correction.inProgress')}
          onPress={() => openForm(draftCorrection.id)}
        >
          {draftCorrection.correctionReason}
        </Banner>
      )}
      {correctsSubmissionId !== null && ancestors.length === 0 && (
        <Banner
          tone="accent"
          icon={FilePenLine}
          title={t('forms.correction.corrects', {
            reference: formatReference(correctsSubmissionId),
          })}
          onPress={() => openForm(correctsSubmissionId)}
        >
          {submission.correctionReason}
        </Banner>
      )}
    </>
  );
}
