import {
  buildFormOutline,
  calculateComplianceScore,
  type CheckCounts,
  countFailedChecks,
  type FailedCheck,
  FORM_STATE_TONES,
  formatAnswer,
  formatOutlineTitle,
  formatReference,
  type FormOutline,
  type FormState,
  getFormState,
  inheritRootState,
  listOutlineActions,
  NO_VALUE,
  type Submission,
  summarizeOutlineChecks,
} from '@rondel/domain';
import type { Content } from 'pdfmake/interfaces.js';
import type { FormReportData } from '../report-data.js';
import { buildActionTable } from './action-table.js';
import {
  buildCaptioned,
  buildFigures,
  buildNotice,
  buildTable,
  buildTitle,
  buildToneText,
  SMALL_TEXT,
} from './blocks.js';
import { buildAnswerTables } from './form-answers.js';
import { buildHistoryTable } from './form-history.js';
import { buildSignatureSection } from './form-signatures.js';
import type { ReportBody } from './page-layout.js';
import type { RenderContext } from './render-context.js';
import { buildText } from './text-runs.js';

const WATERMARKED_STATES: FormState[] = ['draft', 'archived', 'superseded'];

function buildNotices({ strings }: RenderContext, submission: Submission): Content[] {
  const { status, supersededById, correctsSubmissionId, parentSubmissionId } = submission;
  const addReason = (text: string, reason: string | null): string =>
    reason ? `${text} ${strings.formatReason(reason)}` : text;
  const notices: Content[] = [];
  if (status === 'archived') {
    notices.push(
      buildNotice(addReason(strings.archivedNotice, submission.archiveReason), 'neutral'),
    );
  }
  if (supersededById) {
    notices.push(buildNotice(strings.formatSuperseded(formatReference(supersededById)), 'warning'));
  } else if (status === 'draft') {
    notices.push(buildNotice(strings.draftNotice, 'warning'));
  } else if (status === 'submitted') {
    notices.push(buildNotice(strings.countersignNotice, 'info'));
  }
  if (parentSubmissionId) {
    notices.push(
      buildNotice(strings.formatNestedIn(formatReference(parentSubmissionId)), 'neutral'),
    );
  } else if (correctsSubmissionId) {
    const text = strings.formatCorrects(formatReference(correctsSubmissionId));
    notices.push(buildNotice(addReason(text, submission.correctionReason), 'info'));
  }
  return notices;
}

function buildSummary(
  context: RenderContext,
  submission: Submission,
  checks: CheckCounts,
): Content {
  const { strings, formatPercentage } = context;
  const state = getFormState(submission);
  const failedCount = countFailedChecks(checks);
  return buildFigures([
    { label: strings.status, value: strings.formStatuses[state], tone: FORM_STATE_TONES[state] },
    submission.signedAt
      ? {
          label: strings.complianceScore,
          value: formatPercentage(calculateComplianceScore(checks)),
        }
      : { label: strings.progress, value: formatPercentage(submission.progress) },
    { label: strings.checksPassed, value: `${checks.passedCheckCount} / ${checks.checkCount}` },
    {
      label: strings.failedChecks,
      value: String(failedCount),
      tone: failedCount > 0 ? 'danger' : undefined,
    },
  ]);
}

function buildProperties(
  { strings, formatDateTime }: RenderContext,
  { detail, userNames }: FormReportData,
  { submission, template, equipment }: FormOutline,
): Content {
  const rows = [
    [
      [strings.reference, formatReference(submission.id)],
      [strings.templateVersion, String(template.version)],
      [strings.site, detail.project.site],
      [strings.equipment, equipment && `${equipment.tag} · ${equipment.name}`],
    ],
    [
      [strings.assignee, userNames.get(submission.assigneeId ?? '') ?? strings.unassigned],
      [strings.created, formatDateTime(submission.createdAt)],
      [strings.due, formatDateTime(submission.dueAt)],
      [strings.signed, formatDateTime(submission.signedAt)],
    ],
  ] as const;
  return rows.map(row => ({
    marginTop: 6,
    columns: row.map(([label, value]) => ({
      width: '25%',
      marginLeft: 11,
      stack: [{ text: label, ...SMALL_TEXT }, buildText(value || NO_VALUE, { bold: true })],
    })),
  }));
}

function buildFailedCheckTable(
  { strings, locale }: RenderContext,
  outline: FormOutline,
  failedChecks: FailedCheck[],
): Content {
  return buildTable({
    title: strings.failedChecks,
    widths: [66, 34],
    rows: failedChecks.map(({ form, field, value }) => [
      buildCaptioned(buildText(field.label), form === outline ? null : formatOutlineTitle(form)),
      { ...buildToneText(formatAnswer(field, value, locale), 'danger'), alignment: 'right' },
    ]),
  });
}

export function buildFormReport(context: RenderContext, data: FormReportData): ReportBody {
  const { strings } = context;
  const { detail, userNames } = data;
  const submission = inheritRootState(detail.submission, detail.submissions);
  const state = getFormState(submission);
  const outline = buildFormOutline(detail, submission);
  const checks = summarizeOutlineChecks(outline);
  const actions = listOutlineActions(outline, detail.actions).map(action => ({
    ...action,
    photos: detail.messages.flatMap(({ targetId, photo }) =>
      targetId === action.id && photo ? photo : [],
    ),
    assigneeName: userNames.get(action.assigneeId ?? '') ?? null,
    equipment: detail.equipment.find(({ id }) => id === action.equipmentId) ?? null,
  }));
  return {
    title: [
      outline.title,
      formatReference(submission.id),
      `${strings.templateVersion} ${outline.template.version}`,
    ].join(' · '),
    watermark: WATERMARKED_STATES.includes(state) ? strings.formStatuses[state] : undefined,
    content: [
      buildTitle(strings.formReport, outline.title, [detail.project.name]),
      ...buildNotices(context, submission),
      buildSummary(context, submission, checks),
      buildProperties(context, data, outline),
      buildFailedCheckTable(context, outline, checks.failedChecks),
      ...buildAnswerTables(context, outline),
      buildActionTable(context, actions),
      buildSignatureSection(context, outline),
      buildHistoryTable(context, data, outline),
    ],
  };
}
