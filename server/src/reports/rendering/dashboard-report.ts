import {
  calculateActionPlanProgress,
  calculateProjectProgress,
  formatDuration,
  NO_VALUE,
  SCHEDULE_VIEW_TONES,
} from '@rondel/domain';
import type { Content } from 'pdfmake/interfaces.js';
import type { Dashboard, ProjectFigures } from '../../dashboard/dashboard.schemas.js';
import type { DashboardReportData } from '../report-data.js';
import {
  buildCaptioned,
  buildFigures,
  buildSection,
  buildTable,
  buildTitle,
  buildToneText,
} from './blocks.js';
import { buildBarList, buildFindingCharts, buildSideBySide, buildWeekChart } from './charts.js';
import type { ReportBody } from './page-layout.js';
import type { RenderContext } from './render-context.js';
import { buildText } from './text-runs.js';

function buildTimeliness({ strings, locale }: RenderContext, dashboard: Dashboard): Content {
  const { medianCloseMs, scheduleCounts } = dashboard;
  const duration = medianCloseMs === null ? NO_VALUE : formatDuration(medianCloseMs, locale);
  const scheduleBars = scheduleCounts.map(({ view, formCount }) => ({
    label: strings.scheduleViews[view],
    count: formCount,
    tone: SCHEDULE_VIEW_TONES[view],
  }));
  return buildSideBySide(
    buildSection(
      strings.timeToClose,
      buildCaptioned({ text: duration, fontSize: 16, bold: true }, strings.timeToCloseHint),
    ),
    scheduleBars.some(bar => bar.count > 0)
      ? buildSection(strings.scheduledForms, buildBarList(scheduleBars))
      : [],
  );
}

function buildProjectTable(
  { strings, formatPercentage }: RenderContext,
  projects: ProjectFigures[],
): Content {
  return buildTable({
    title: strings.projects,
    widths: [35, 13, 13, 13, 13, 13],
    headers: [
      strings.project,
      strings.forms,
      strings.actionPlan,
      strings.overdueActions,
      strings.overdueForms,
      strings.lateSteps,
    ],
    rows: projects.map(project => [
      buildCaptioned(buildText(project.name, { bold: true }), project.site),
      formatPercentage(calculateProjectProgress(project)),
      formatPercentage(project.actionCount > 0 ? calculateActionPlanProgress(project) : null),
      ...[project.overdueActionCount, project.overdueFormCount, project.lateStepCount].map(count =>
        count > 0 ? buildToneText(String(count), 'danger') : '0',
      ),
    ]),
  });
}

export function buildDashboardReport(
  context: RenderContext,
  { dashboard, projectName }: DashboardReportData,
): ReportBody {
  const { strings, formatDate, formatPercentage } = context;
  const subject = projectName ?? strings.allProjects;
  const period = `${formatDate(dashboard.periodStart)} – ${formatDate(context.generatedAt)}`;
  return {
    title: `${strings.dashboardReport} · ${subject}`,
    content: [
      buildTitle(strings.dashboardReport, subject, [period]),
      buildFigures([
        { label: strings.completion, value: formatPercentage(dashboard.completion), tone: 'info' },
        {
          label: strings.compliance,
          value: formatPercentage(dashboard.compliance),
          tone: 'success',
        },
        {
          label: strings.overdueActions,
          value: String(dashboard.overdueActionCount),
          tone: 'danger',
        },
        {
          label: strings.awaitingCountersignature,
          value: String(dashboard.awaitingCountersignatureCount),
          tone: 'accent',
        },
      ]),
      buildWeekChart(context, dashboard.weeks),
      buildFindingCharts(context, dashboard),
      buildTimeliness(context, dashboard),
      buildProjectTable(context, dashboard.projects),
    ],
  };
}
