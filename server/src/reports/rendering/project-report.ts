import {
  calculateActionPlanProgress,
  calculateComplianceScore,
  calculateProjectProgress,
  formatDuration,
  formatReference,
  NO_VALUE,
  STEP_STATE_TONES,
} from '@rondel/domain';
import type { Content } from 'pdfmake/interfaces.js';
import type { TrackedStep } from '../../execution-steps/execution-steps.schemas.js';
import type { Page } from '../../http/pagination.js';
import type { FormRow } from '../../supervision/list.schemas.js';
import type { ProjectReportData } from '../report-data.js';
import { buildActionTable } from './action-table.js';
import {
  buildCaptioned,
  buildFigures,
  buildHashCard,
  buildTable,
  buildTitle,
  buildToneText,
  SMALL_TEXT,
} from './blocks.js';
import { buildFindingCharts } from './charts.js';
import type { ReportBody } from './page-layout.js';
import type { RenderContext } from './render-context.js';
import { buildFormStatus } from './status-texts.js';
import { buildText } from './text-runs.js';

/** An unfinished late step is measured up to the time of the report. */
function buildVariance({ locale, generatedAt }: RenderContext, step: TrackedStep): Content {
  const endedAt = step.state === 'late' ? generatedAt : step.finishedAt;
  if (!endedAt) {
    return NO_VALUE;
  }
  const delayMs = Date.parse(endedAt) - Date.parse(step.plannedAt);
  const duration = formatDuration(Math.abs(delayMs), locale);
  if (delayMs > 0) {
    return buildToneText(`+${duration}`, 'danger');
  }
  return delayMs < 0 ? `-${duration}` : duration;
}

function buildStepTable(context: RenderContext, steps: TrackedStep[]): Content {
  const { strings, formatDateTime } = context;
  return buildTable({
    title: strings.executionSteps,
    widths: [33, 20, 20, 15, 12],
    headers: [strings.step, strings.planned, strings.actual, strings.variance, strings.status],
    rows: steps.map(step => [
      buildCaptioned(buildText(step.title), step.linkedForm && formatReference(step.linkedForm.id)),
      formatDateTime(step.plannedAt),
      formatDateTime(step.finishedAt),
      buildVariance(context, step),
      buildToneText(strings.stepStates[step.state], STEP_STATE_TONES[step.state]),
    ]),
  });
}

function buildFormTable(context: RenderContext, forms: FormRow[]): Content {
  const { strings, formatDateTime, formatPercentage } = context;
  return buildTable({
    title: strings.forms,
    widths: [14, 40, 22, 10, 14],
    headers: [strings.reference, strings.form, strings.signed, strings.score, strings.status],
    rows: forms.map(form => [
      formatReference(form.id),
      buildCaptioned(buildText(form.name), form.equipment?.tag, form.equipment?.name),
      buildCaptioned(formatDateTime(form.signedAt), form.signerName),
      formatPercentage(calculateComplianceScore(form)),
      buildCaptioned(
        buildFormStatus(context, form),
        form.signedAt ? null : formatPercentage(form.progress),
      ),
    ]),
  });
}

function buildTruncationNote(
  { strings }: RenderContext,
  { items, totalCount }: Page<unknown>,
): Content {
  return items.length < totalCount
    ? { text: strings.formatTruncation(items.length, totalCount), ...SMALL_TEXT, marginTop: 4 }
    : [];
}

export function buildProjectReport(context: RenderContext, data: ProjectReportData): ReportBody {
  const { strings, formatDate, formatPercentage } = context;
  const { project, chainHead, overdueActionCount } = data;
  const dates = project.endDate
    ? `${formatDate(project.startDate)} – ${formatDate(project.endDate)}`
    : strings.formatStartDate(formatDate(project.startDate));
  const actionProgress = project.actionCount > 0 ? calculateActionPlanProgress(project) : null;
  return {
    title: `${strings.projectReport} · ${project.name}`,
    content: [
      buildTitle(strings.projectReport, project.name, [project.site, dates]),
      buildFigures([
        { label: strings.completion, value: formatPercentage(calculateProjectProgress(project)) },
        { label: strings.compliance, value: formatPercentage(data.compliance) },
        { label: strings.actionPlan, value: formatPercentage(actionProgress) },
        {
          label: strings.overdueActions,
          value: String(overdueActionCount),
          tone: overdueActionCount > 0 ? 'danger' : undefined,
        },
      ]),
      buildFindingCharts(context, data),
      buildStepTable(context, data.steps),
      buildActionTable(context, data.actions.items),
      buildTruncationNote(context, data.actions),
      buildFormTable(context, data.forms.items),
      buildTruncationNote(context, data.forms),
      chainHead.sequence > 0
        ? buildHashCard(strings.formatChainHead(chainHead.sequence), chainHead.hash)
        : [],
    ],
  };
}
