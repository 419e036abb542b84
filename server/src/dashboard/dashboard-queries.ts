import { calculateProjectProgress } from '@rondel/domain';
import { and, eq, exists, isNotNull, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Executor } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { groupMembers } from '../database/schema/organisations.js';
import { projectGroups, projects, projectTemplates } from '../database/schema/projects.js';
import { submissions } from '../database/schema/submissions.js';
import { templateVersions } from '../database/schema/templates.js';
import { readActionFigures, readMedianCloseMs } from './action-figures.js';
import type { Dashboard, DashboardQuery, SetupProgress } from './dashboard.schemas.js';
import {
  countForms,
  countScheduledForms,
  listMostFailedChecks,
  readCompletedFigures,
} from './form-figures.js';
import { listProjectFigures } from './project-figures.js';
import { sumProperty } from './sum-property.js';
import { buildPeriod } from './weeks.js';

async function readProjectTimeZone(
  db: Executor,
  orgId: string,
  projectId: string,
): Promise<string> {
  const rows = await db
    .select({ timeZone: projects.timeZone })
    .from(projects)
    .where(and(eq(projects.orgId, orgId), eq(projects.id, projectId)));
  return requireRow(rows).timeZone;
}

/** Throws `not_found` when the organisation has no project `query.projectId`. */
export async function readDashboard(
  db: Executor,
  orgId: string,
  query: DashboardQuery,
): Promise<Dashboard> {
  const { projectId } = query;
  const timeZone = projectId ? await readProjectTimeZone(db, orgId, projectId) : query.timeZone;
  const period = buildPeriod(new Date(), query.weekCount, timeZone);
  const scope = { db, orgId, projectId, periodStart: period.start };
  const actionFigures = await readActionFigures(scope);
  const projectFigures = await listProjectFigures(scope, actionFigures);
  return {
    timeZone,
    periodStart: period.start,
    projects: projectFigures,
    completion: calculateProjectProgress({
      formCount: sumProperty(projectFigures, 'formCount'),
      formProgressSum: sumProperty(projectFigures, 'formProgressSum'),
    }),
    ...(await readCompletedFigures(scope, period.weeks)),
    overdueActionCount: sumProperty(projectFigures, 'overdueActionCount'),
    awaitingCountersignatureCount: await countForms(scope, { view: 'awaiting_countersignature' }),
    actionCounts: actionFigures.actionCounts,
    medianCloseMs: await readMedianCloseMs(scope),
    failedChecks: await listMostFailedChecks(scope),
    scheduleCounts: await countScheduledForms(scope),
  };
}

export async function readSetupProgress(db: Executor, orgId: string): Promise<SetupProgress> {
  async function hasRow(table: PgTable & { orgId: PgColumn }, condition?: SQL): Promise<boolean> {
    const rows = await db
      .select({ orgId: table.orgId })
      .from(table)
      .where(and(eq(table.orgId, orgId), condition))
      .limit(1);
    return rows.length > 0;
  }
  const hasTemplates = exists(
    db
      .select()
      .from(projectTemplates)
      .where(eq(projectTemplates.projectId, projectGroups.projectId)),
  );
  return {
    hasTeam: await hasRow(groupMembers),
    hasTemplate: await hasRow(templateVersions),
    hasProject: await hasRow(projectGroups, hasTemplates),
    hasSignedForm: await hasRow(submissions, isNotNull(submissions.signedAt)),
  };
}
