import {
  calculateComplianceScore,
  findField,
  getTemplateVersionId,
  SCHEDULE_VIEWS,
} from '@rondel/domain';
import { and, count, desc, sql, sum } from 'drizzle-orm';
import { submissions } from '../database/schema/submissions.js';
import { readRecord } from '../records/record-reader.js';
import { buildFormCondition } from '../supervision/filter-conditions.js';
import type { FormFilter } from '../supervision/filter.schemas.js';
import type { Dashboard, FailedCheckCount } from './dashboard.schemas.js';
import type { FigureScope } from './figure-scope.js';
import { sumProperty } from './sum-property.js';
import type { Week } from './weeks.js';

const FAILED_CHECK_COUNT = 5;

function buildCompletedFilter({ projectId, periodStart }: FigureScope): FormFilter {
  return { projectId, view: 'completed', signedFrom: periodStart };
}

export function countForms(
  { db, orgId, projectId }: FigureScope,
  filter: FormFilter,
): Promise<number> {
  return db.$count(submissions, buildFormCondition(orgId, { ...filter, projectId }));
}

/** Reads both figures in one pass over the completed forms. */
export async function readCompletedFigures(
  scope: FigureScope,
  weeks: Week[],
): Promise<Pick<Dashboard, 'compliance' | 'weeks'>> {
  const weekEnds = sql.param(weeks.map(week => week.end));
  const rows = await scope.db
    .select({
      weekIndex: sql<number>`width_bucket(${submissions.signedAt}, ${weekEnds}::timestamptz[])`.as(
        'week_index',
      ),
      signedCount: count(),
      checkCount: sum(submissions.checkCount).mapWith(Number),
      passedCheckCount: sum(submissions.passedCheckCount).mapWith(Number),
    })
    .from(submissions)
    .where(buildFormCondition(scope.orgId, buildCompletedFilter(scope)))
    .groupBy(row => row.weekIndex);
  return {
    compliance: calculateComplianceScore({
      checkCount: sumProperty(rows, 'checkCount'),
      passedCheckCount: sumProperty(rows, 'passedCheckCount'),
    }),
    weeks: weeks.map((week, index) => ({
      ...week,
      signedCount: rows.find(row => row.weekIndex === index)?.signedCount ?? 0,
    })),
  };
}

export async function readCompliance(scope: FigureScope): Promise<number | null> {
  return (await readCompletedFigures(scope, [])).compliance;
}

/** Covers nested forms. A check is labelled as in the newest template version in which it failed. */
export async function listMostFailedChecks(scope: FigureScope): Promise<FailedCheckCount[]> {
  const rows = await scope.db
    .select({
      templateId: submissions.templateId,
      fieldId: sql<string>`field_id`,
      version: sql<number>`max(${submissions.templateVersion})`,
      failureCount: count(),
    })
    .from(submissions)
    .crossJoin(sql`unnest(${submissions.failedFieldIds}) as field_id`)
    .where(
      and(
        sql`${submissions.failedFieldIds} <> '{}'`,
        buildFormCondition(scope.orgId, buildCompletedFilter(scope), true),
      ),
    )
    .groupBy(row => [row.templateId, row.fieldId])
    .orderBy(row => [desc(row.failureCount), row.templateId, row.fieldId])
    .limit(FAILED_CHECK_COUNT);

  const checks: FailedCheckCount[] = [];
  for (const { version, ...row } of rows) {
    const versionId = getTemplateVersionId(row.templateId, version);
    const template = await readRecord(scope.db, 'templates', versionId);
    const label = findField(template, row.fieldId)?.label ?? row.fieldId;
    checks.push({ ...row, label, templateName: template.name });
  }
  return checks;
}

export async function countScheduledForms(
  scope: FigureScope,
): Promise<Dashboard['scheduleCounts']> {
  const counts: Dashboard['scheduleCounts'] = [];
  for (const view of SCHEDULE_VIEWS) {
    const formCount = await countForms(scope, { view, scheduledFrom: scope.periodStart });
    counts.push({ view, formCount });
  }
  return counts;
}
