import { Alert } from '@mantine/core';
import type { ActionDetail } from '@rondel/api-client';
import { getActionDetailOptions } from '@rondel/api-client/queries';
import { type ActionItem, type Instant, isActionOverdue } from '@rondel/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { LIVE_REFRESH } from '@console/api/liveRefresh';
import { DividedList, ListRow } from '@console/components/DividedList';
import { Page } from '@console/components/Page';
import { Panel } from '@console/components/Panel';
import { QueryView } from '@console/components/QueryView';
import { ActionStatusTag, OverdueTag } from '@console/components/StatusTags';
import { TwoColumnLayout } from '@console/components/TwoColumnLayout';
import { useFormatters } from '@console/hooks/useFormatters';
import { useOptions } from '@console/hooks/useOptions';
import { joinParts } from '@console/utils/joinParts';
import { AnswerValue } from './AnswerValue';
import { DetailsPanel } from './DetailsPanel';
import { FormLink } from './FormLink';
import { HistoryPanel } from './HistoryPanel';
import { MessagesPanel } from './MessagesPanel';

function SourceAnswerPanel({ action }: { action: ActionItem }): ReactNode {
  const { t } = useTranslation();
  const { getName } = useOptions();
  const { sourceAnswer: source, sourceSubmissionId } = action;
  const formLink = sourceSubmissionId && <FormLink submissionId={sourceSubmissionId} />;
  if (!source) {
    return formLink && <Panel title={t('records.form')}>{formLink}</Panel>;
  }
  const authorName = getName(source.authorId);
  const field = {
    label: source.fieldLabel,
    type: source.fieldType,
    unit: source.unit ?? undefined,
  };
  return (
    <Panel title={t('records.sourceAnswer')} actions={formLink}>
      <DividedList>
        <ListRow
          title={field.label}
          caption={joinParts(
            source.templateName,
            authorName && t('records.answeredBy', { name: authorName }),
          )}
        >
          <AnswerValue field={field} value={source.value} result={null} />
        </ListRow>
      </DividedList>
      {source.differsFromForm && (
        <Alert role="note" color="warning" py="xs">
          {t('records.differsFromForm')}
        </Alert>
      )}
    </Panel>
  );
}

function ActionDetailView({ detail, now }: { detail: ActionDetail; now: Instant }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { getName } = useOptions();
  const { action, project, equipment } = detail;
  const { doneAt, verifiedAt, createdBy } = action;
  const { timeZone } = project;
  return (
    <Page
      title={action.title}
      parent={{ label: t('common.navigation.actions'), to: '/actions' }}
      description={project.name}
      status={
        <>
          <ActionStatusTag status={action.status} />
          {isActionOverdue(action, now) && <OverdueTag />}
        </>
      }
    >
      <TwoColumnLayout
        aside={
          <DetailsPanel
            record={action}
            project={project}
            equipment={equipment}
            extraProperties={[
              [t('common.actionStatuses.done'), doneAt && formatDateTime(doneAt, timeZone)],
              [
                t('common.actionStatuses.verified'),
                verifiedAt && formatDateTime(verifiedAt, timeZone),
              ],
              [t('records.raisedBy'), createdBy ? getName(createdBy) : t('common.automation')],
            ]}
          />
        }
      >
        <SourceAnswerPanel action={action} />
        <MessagesPanel messages={detail.messages} timeZone={timeZone} />
        <HistoryPanel
          recordId={action.id}
          source={{ events: detail.auditEvents, forms: [], actions: [action] }}
          equipment={equipment}
          timeZone={timeZone}
        />
      </TwoColumnLayout>
    </Page>
  );
}

export function ActionPage(): ReactNode {
  const { actionId = '' } = useParams();
  const query = useQuery({
    ...getActionDetailOptions({ path: { id: actionId } }),
    ...LIVE_REFRESH,
  });
  const now = new Date(query.dataUpdatedAt).toISOString();
  return (
    <QueryView query={query}>{detail => <ActionDetailView detail={detail} now={now} />}</QueryView>
  );
}
