import { calculateComplianceScore, countFailedChecks, formatReference } from '@rondel/domain';
import FileText from 'lucide-react-native/icons/file-text';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import type { FormDetails } from '@/database/queries/formDetails';
import { useFormatters } from '@/hooks/useFormatters';
import { useUserNames } from '@/hooks/usePeople';
import { useSyncState } from '@/hooks/useSync';
import { useUnreviewedConflicts } from '@/hooks/useUnreviewedConflicts';
import { Card } from '../common/Card';
import { FigureStrip } from '../common/FigureStrip';
import { IconLabel } from '../common/IconLabel';
import { Row } from '../common/Row';
import { SyncTag } from '../common/SyncTag';
import { SubmissionStatusTag } from '../submissions/SubmissionStatusTag';
import { SubmissionTime } from '../submissions/SubmissionTime';
import { useFormContext } from './FormContext';
import { FormEquipment } from './FormEquipment';
import { ConflictBanner, ExcludedAnswersBanner } from './MergeBanners';
import { StatusBanners } from './StatusBanners';

interface SummaryProps {
  details: FormDetails;
}

function ComplianceFigures({ details: { submission } }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercentage } = useFormatters();
  const score = calculateComplianceScore(submission);
  const failedCount = countFailedChecks(submission);
  return (
    score !== null && (
      <FigureStrip
        figures={[
          { label: t('forms.score.compliance'), value: formatPercentage(score) },
          { label: t('forms.score.passed'), value: submission.passedCheckCount, tone: 'success' },
          {
            label: t('forms.score.failed'),
            value: failedCount,
            tone: failedCount > 0 ? 'danger' : undefined,
          },
        ]}
      />
    )
  );
}

/** The signer, or the assignee of an unsigned form. */
function PersonLabel({ details: { submission } }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const getUserName = useUserNames();
  const personId = submission.signedBy ?? submission.assigneeId;
  return (
    <IconLabel icon={UserRound} label={personId ? getUserName(personId) : t('common.unassigned')} />
  );
}

function StatusCard({ details }: SummaryProps): ReactNode {
  const { submission } = details;
  const syncState = useSyncState(submission.rootSubmissionId);
  return (
    <Card testID="form-status" style={styles.card}>
      <Row isSpread canWrap>
        <SubmissionStatusTag submission={submission} />
        <SyncTag syncState={syncState} />
      </Row>
      <ComplianceFigures details={details} />
      <Row isSpread canWrap>
        <PersonLabel details={details} />
        <SubmissionTime summary={submission} />
      </Row>
    </Card>
  );
}

/** Everything that scrolls above the first field. */
export function FormSummary({ details }: SummaryProps): ReactNode {
  const { submission, ancestors } = details;
  const { canEdit } = useFormContext();
  const { hasUnreviewedConflict, isLoading } = useUnreviewedConflicts(details);
  const inheritsEquipment =
    submission.itemKey === '' &&
    submission.equipmentId === null &&
    ancestors.some(form => form.equipmentId !== null);
  return (
    <View style={styles.summary}>
      {!canEdit && <StatusCard details={details} />}
      {canEdit && (
        <Row gap="md" canWrap>
          <IconLabel icon={FileText} label={formatReference(submission.id)} />
          {ancestors.length === 0 && <PersonLabel details={details} />}
          {submission.dueAt !== null && <SubmissionTime summary={submission} />}
        </Row>
      )}
      <StatusBanners details={details} />
      <ExcludedAnswersBanner details={details} />
      {!isLoading && !hasUnreviewedConflict && <ConflictBanner details={details} />}
      {!inheritsEquipment && <FormEquipment equipmentId={submission.equipmentId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: Spacing.md, paddingBottom: Spacing.md },
  card: { gap: Spacing.md },
});
