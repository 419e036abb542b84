import { Alert } from '@mantine/core';
import type { FormDetail } from '@rondel/api-client';
import { isAwaitingCountersignature } from '@rondel/domain';
import { Archive, Layers, PenLine, Replace, Signature } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormLink } from './FormLink';

const NOTICE_STYLES = {
  archived: { tone: 'warning', icon: Archive },
  superseded: { tone: 'warning', icon: Replace },
  correctionStarted: { tone: 'warning', icon: PenLine },
  corrects: { tone: 'info', icon: Replace },
  nested: { tone: 'info', icon: Layers },
  awaitingCountersignature: { tone: 'accent', icon: Signature },
} as const;

interface NoticeProps {
  kind: keyof typeof NOTICE_STYLES;
  reason?: string | null;
  relatedFormId?: string;
}

function Notice({ kind, reason, relatedFormId }: NoticeProps): ReactNode {
  const { t } = useTranslation();
  const { tone, icon: Icon } = NOTICE_STYLES[kind];
  return (
    <Alert role="note" color={tone} icon={<Icon size={18} />} radius="lg" py="sm">
      {t(`records.notices.${kind}`)} {relatedFormId && <FormLink submissionId={relatedFormId} />}
      {reason && <div>{t('records.reason', { reason })}</div>}
    </Alert>
  );
}

export function FormNotices({
  submission,
  corrections,
}: Pick<FormDetail, 'submission' | 'corrections'>): ReactNode {
  const { status, supersededById, parentSubmissionId, correctsSubmissionId } = submission;
  const replacement = corrections.find(({ id }) => id === supersededById);
  return (
    <>
      {status === 'archived' && <Notice kind="archived" reason={submission.archiveReason} />}
      {supersededById && (
        <Notice
          kind="superseded"
          relatedFormId={supersededById}
          reason={replacement?.correctionReason}
        />
      )}
      {parentSubmissionId ? (
        <Notice kind="nested" relatedFormId={parentSubmissionId} />
      ) : (
        corrections
          .filter(correction => correction !== replacement)
          .map(({ id, correctionReason }) => (
            <Notice
              key={id}
              kind="correctionStarted"
              relatedFormId={id}
              reason={correctionReason}
            />
          ))
      )}
      {correctsSubmissionId && (
        <Notice
          kind="corrects"
          relatedFormId={correctsSubmissionId}
          reason={submission.correctionReason}
        />
      )}
      {isAwaitingCountersignature(submission) && <Notice kind="awaitingCountersignature" />}
    </>
  );
}
