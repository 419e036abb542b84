import { formatReference, type SearchCriteria, type SubmissionSummary } from '@rondel/domain';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Factory from 'lucide-react-native/icons/factory';
import FileText from 'lucide-react-native/icons/file-text';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '@/hooks/useFormatters';
import { useUserNames } from '@/hooks/usePeople';
import { useSyncState } from '@/hooks/useSync';
import { useStackNavigation } from '@/navigation/Stack';
import { joinLabelParts } from '@/utils/labels';
import { AppText } from '../common/AppText';
import { AvatarLabel } from '../common/AvatarLabel';
import { Card } from '../common/Card';
import { IconLabel } from '../common/IconLabel';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Row';
import { SyncTag } from '../common/SyncTag';
import { Tag } from '../common/Tag';
import { HighlightedText } from '../search/HighlightedText';
import { SubmissionStatusTag } from './SubmissionStatusTag';
import { SubmissionTime } from './SubmissionTime';

interface SubmissionCardProps {
  summary: SubmissionSummary;
  /** For a list that spans projects. */
  showsProject?: boolean;
  /** The search whose matches are highlighted. */
  criteria?: SearchCriteria;
}

/** Returns the searched prefix as a term of the displayed reference, which has a hyphen. */
function listReferenceTerms(criteria: SearchCriteria | undefined): string[] {
  const prefix = criteria?.referencePrefix;
  return prefix ? [prefix.toLowerCase().replace(/^(.{4})(?=.)/, '$1-')] : [];
}

/** Opens the form when pressed. */
export const SubmissionCard = memo(function SubmissionCard({
  summary,
  showsProject = false,
  criteria,
}: SubmissionCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercentage } = useFormatters();
  const navigation = useStackNavigation();
  const getUserName = useUserNames();
  const syncState = useSyncState(summary.rootSubmissionId);
  const { id, status, progress, parentTemplateName, equipmentTag, equipmentName } = summary;
  const personId = summary.signedBy ?? summary.assigneeId;
  const personName = personId === null ? null : getUserName(personId);

  return (
    <Card
      testID="submission-card"
      onPress={() => navigation.navigate('Form', { submissionId: id })}
    >
      <Row isSpread canWrap>
        <IconLabel
          icon={FileText}
          label={
            <HighlightedText text={formatReference(id)} terms={listReferenceTerms(criteria)} />
          }
        />
        <Row gap="xs" canWrap style={styles.shrinkable}>
          <SyncTag syncState={syncState} />
          {summary.correctsSubmissionId !== null && (
            <Tag label={t('projects.correction')} tone="accent" />
          )}
          <SubmissionStatusTag submission={summary} />
        </Row>
      </Row>
      <AppText variant="cardTitle">
        <HighlightedText text={summary.templateName} terms={criteria?.terms} />
      </AppText>
      {parentTemplateName !== null && (
        <IconLabel
          icon={CornerDownRight}
          label={t('projects.nestedIn', { name: parentTemplateName })}
        />
      )}
      {equipmentTag !== null && (
        <IconLabel
          icon={Wrench}
          label={
            <HighlightedText
              text={joinLabelParts([equipmentTag, equipmentName])}
              terms={criteria?.terms}
            />
          }
        />
      )}
      {showsProject && <IconLabel icon={Factory} label={summary.projectName} />}
      {status === 'draft' && (
        <ProgressBar
          percentage={progress}
          valueLabel={formatPercentage(progress)}
          accessibilityLabel={t('projects.formProgress')}
        />
      )}
      <Row isSpread canWrap>
        <AvatarLabel personName={personName} label={personName ?? t('common.unassigned')} />
        <SubmissionTime summary={summary} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
