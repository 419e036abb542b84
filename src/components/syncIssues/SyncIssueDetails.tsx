import { type Instant, MAX_PHOTO_EDGE_PX } from '@rondel/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChangeIssue, UploadIssue } from '@/database/queries/syncIssues';
import { useProjectEquipment } from '@/hooks/useEquipment';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useCurrentUser } from '@/hooks/usePeople';
import { joinLabelParts } from '@/utils/labels';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { AnswerMedia } from '../history/AnswerMedia';
import { ChangeList } from '../history/ChangeList';
import { describeChange } from './describeChange';

interface IssueHeadingProps {
  title: string;
  subjectName: string | null;
  at: Instant;
  explanation: string;
}

function IssueHeading({ title, subjectName, at, explanation }: IssueHeadingProps): ReactNode {
  const { formatDayTime } = useFormatters();
  const time = formatDayTime(at, useNow());
  return (
    <>
      <View>
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
        <AppText variant="detail" color="mutedText">
          {joinLabelParts([subjectName, time])}
        </AppText>
      </View>
      <Banner tone="danger" icon={TriangleAlert}>
        {explanation}
      </Banner>
    </>
  );
}

export function ChangeIssueDetails({ issue }: { issue: ChangeIssue }): ReactNode {
  const { t } = useTranslation();
  const { change, code, template } = issue;
  const equipment = useProjectEquipment(change.projectId ?? '').data ?? [];
  const content = describeChange(change, useCurrentUser().displayName);

  function getExplanation(): string {
    const isWorkUpdate =
      change.type === 'action.transition' &&
      ['in_progress', 'done'].includes(change.payload.status);
    if (code === 'forbidden' && isWorkUpdate) {
      return t('syncIssues.actionReassigned');
    }
    const reason = t(`common.rejections.${code}`);
    const isInHistory = code === 'submission_locked' && change.type === 'submission.answer';
    return isInHistory ? `${reason} ${t('syncIssues.answersInHistory')}` : reason;
  }

  return (
    <>
      <IssueHeading
        title={t(`syncIssues.changes.${change.type}`)}
        subjectName={issue.subjectName}
        at={change.updatedAt}
        explanation={getExplanation()}
      />
      <ChangeList
        key={issue.id}
        event={{ ...content, at: change.updatedAt }}
        template={template}
        equipment={equipment}
      />
      {content.note ? <AppText selectable>{content.note}</AppText> : null}
      <AnswerMedia value={content.media} />
    </>
  );
}

export function UploadIssueDetails({ issue }: { issue: UploadIssue }): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const { mediaId, contentType, rejectionCode, updatedAt } = issue.upload;
  const isSignature = contentType === 'image/png';
  const isMissing = rejectionCode === 'file_missing';
  const refusal = t(issue.canRetry ? 'common.rejections.no_access' : 'syncIssues.fileRefused');
  // The upload queue has no photo dimensions, and the viewer fits any photo inside a square.
  const photo = { mediaId, width: MAX_PHOTO_EDGE_PX, height: MAX_PHOTO_EDGE_PX };
  return (
    <>
      <IssueHeading
        title={t(isSignature ? 'syncIssues.signatureUpload' : 'syncIssues.photoUpload')}
        subjectName={issue.subjectName}
        at={updatedAt}
        explanation={isMissing ? t('syncIssues.fileMissing') : refusal}
      />
      {!isMissing && <AnswerMedia value={isSignature ? { name: displayName, mediaId } : [photo]} />}
    </>
  );
}
