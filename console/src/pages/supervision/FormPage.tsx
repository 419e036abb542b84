import { downloadFormReport, type FormDetail } from '@rondel/api-client';
import { getFormDetailOptions } from '@rondel/api-client/queries';
import {
  buildFormOutline,
  findField,
  formatReference,
  type FormOutline,
  getFormState,
  inheritRootState,
  type Instant,
  isActionOverdue,
  listOutlineActions,
  listOutlineForms,
  type Message,
} from '@rondel/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { LIVE_REFRESH } from '@console/api/liveRefresh';
import { Page } from '@console/components/Page';
import { Panel } from '@console/components/Panel';
import { QueryView } from '@console/components/QueryView';
import { FormStatusTag } from '@console/components/StatusTags';
import { TwoColumnLayout } from '@console/components/TwoColumnLayout';
import { useOptions } from '@console/hooks/useOptions';
import { joinParts } from '@console/utils/joinParts';
import { ActionList } from './ActionList';
import { DetailsPanel } from './DetailsPanel';
import { FormAnswers } from './FormAnswers';
import { FormNotices } from './FormNotices';
import { FormSummary } from './FormSummary';
import { HistoryPanel } from './HistoryPanel';
import { MessagesPanel } from './MessagesPanel';
import { ReportButton } from './ReportButton';
import { SignatureList } from './SignatureList';
import { VerificationPanel } from './VerificationPanel';

/** Returns the messages about `forms`, of which the first is the page's own. */
function listFormMessages(
  messages: Message[],
  forms: FormOutline[],
): (Message & { subject: string })[] {
  return messages.flatMap(message => {
    const form = forms.find(({ submission }) => submission.id === message.targetId);
    if (!form) {
      return [];
    }
    const fieldLabel = message.fieldId && findField(form.template, message.fieldId)?.label;
    return { ...message, subject: joinParts(form !== forms[0] && form.title, fieldLabel) };
  });
}

function FormDetailView({ detail, now }: { detail: FormDetail; now: Instant }): ReactNode {
  const { t } = useTranslation();
  const { getName } = useOptions();
  const { project, equipment, contentHash } = detail;
  const { timeZone } = project;
  const submission = inheritRootState(detail.submission, detail.submissions);
  const reference = formatReference(submission.id);
  const outline = buildFormOutline(detail, submission);
  const forms = listOutlineForms(outline);
  const actions = listOutlineActions(outline, detail.actions).map(action => ({
    ...action,
    isOverdue: isActionOverdue(action, now),
    assigneeName: getName(action.assigneeId) ?? null,
    equipment: equipment.find(({ id }) => id === action.equipmentId) ?? null,
  }));

  return (
    <Page
      title={outline.title}
      parent={{ label: t('common.navigation.forms'), to: '/forms' }}
      description={joinParts(reference, project.name)}
      status={<FormStatusTag status={getFormState(submission)} />}
      actions={
        <ReportButton
          name={`${outline.title} ${reference}`}
          fetchReport={locale =>
            downloadFormReport({ path: { id: submission.id }, query: { locale } })
          }
        />
      }
    >
      <FormNotices submission={submission} corrections={detail.corrections} />
      <TwoColumnLayout
        aside={
          <>
            <DetailsPanel
              record={submission}
              project={project}
              equipment={equipment}
              extraProperties={[[t('records.templateVersion'), submission.templateVersion]]}
            />
            {actions.length > 0 && (
              <Panel title={t('common.navigation.actions')}>
                <ActionList actions={actions} timeZone={timeZone} />
              </Panel>
            )}
            {contentHash && (
              <>
                <Panel title={t('records.signatures')}>
                  <SignatureList signatures={outline.signatures} timeZone={timeZone} />
                </Panel>
                <VerificationPanel
                  scope="form"
                  id={submission.id}
                  contentHash={contentHash}
                  timeZone={timeZone}
                />
              </>
            )}
          </>
        }
      >
        <FormSummary outline={outline} />
        <FormAnswers form={outline} timeZone={timeZone} />
        <MessagesPanel messages={listFormMessages(detail.messages, forms)} timeZone={timeZone} />
        <HistoryPanel
          recordId={submission.id}
          source={{ events: detail.auditEvents, forms, actions }}
          equipment={equipment}
          timeZone={timeZone}
        />
      </TwoColumnLayout>
    </Page>
  );
}

export function FormPage(): ReactNode {
  const { formId = '' } = useParams();
  const query = useQuery({ ...getFormDetailOptions({ path: { id: formId } }), ...LIVE_REFRESH });
  const now = new Date(query.dataUpdatedAt).toISOString();
  return (
    <QueryView query={query}>
      {detail => <FormDetailView key={formId} detail={detail} now={now} />}
    </QueryView>
  );
}
