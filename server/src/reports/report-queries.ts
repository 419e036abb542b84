import { and, eq } from 'drizzle-orm';
import { countActionsByStatus } from '../dashboard/action-figures.js';
import { readDashboard } from '../dashboard/dashboard-queries.js';
import type { DashboardQuery } from '../dashboard/dashboard.schemas.js';
import { listMostFailedChecks, readCompliance } from '../dashboard/form-figures.js';
import type { Executor } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { actions } from '../database/schema/actions.js';
import { organisations, users } from '../database/schema/organisations.js';
import { streams } from '../database/schema/streams.js';
import { readTrackedSteps } from '../execution-steps/execution-step-queries.js';
import { readRecord } from '../records/record-reader.js';
import { readFormDetail } from '../supervision/detail-queries.js';
import { buildActionCondition } from '../supervision/filter-conditions.js';
import { readActionPage, readFormPage } from '../supervision/list-queries.js';
import type {
  Branding,
  DashboardReportData,
  FormReportData,
  ProjectReportData,
} from './report-data.js';

/** A project report lists this many of the newest forms and actions. Its figures cover them all. */
const MAX_LISTED_ROW_COUNT = 500;

export async function readBranding(db: Executor, orgId: string): Promise<Branding> {
  return requireRow(await db.select().from(organisations).where(eq(organisations.id, orgId)));
}

export async function readFormReportData(
  db: Executor,
  orgId: string,
  submissionId: string,
): Promise<FormReportData> {
  const detail = await readFormDetail(db, orgId, submissionId);
  const people = await db
    .select({ id: users.id, name: users.displayName })
    .from(users)
    .where(eq(users.orgId, orgId));
  return {
    kind: 'form',
    timeZone: detail.project.timeZone,
    detail,
    userNames: new Map(people.map(({ id, name }) => [id, name])),
  };
}

export async function readProjectReportData(
  db: Executor,
  orgId: string,
  projectId: string,
): Promise<ProjectReportData> {
  const chainHead = requireRow(
    await db
      .select({ sequence: streams.auditSequence, hash: streams.auditHash })
      .from(streams)
      .where(and(eq(streams.id, projectId), eq(streams.orgId, orgId))),
  );
  const project = await readRecord(db, 'projects', projectId);
  const scope = { db, orgId, projectId };
  const listQuery = { projectId, page: 1, pageSize: MAX_LISTED_ROW_COUNT, order: 'desc' } as const;
  const isOverdue = buildActionCondition(orgId, { projectId, view: 'overdue' });
  return {
    kind: 'project',
    timeZone: project.timeZone,
    project,
    chainHead,
    compliance: await readCompliance(scope),
    overdueActionCount: await db.$count(actions, isOverdue),
    actionCounts: await countActionsByStatus(scope),
    failedChecks: await listMostFailedChecks(scope),
    steps: await readTrackedSteps(db, orgId, projectId, new Date().toISOString()),
    forms: await readFormPage(db, orgId, { ...listQuery, view: 'active', sort: 'updatedAt' }),
    actions: await readActionPage(db, orgId, { ...listQuery, sort: 'createdAt' }),
  };
}

export async function readDashboardReportData(
  db: Executor,
  orgId: string,
  query: DashboardQuery,
): Promise<DashboardReportData> {
  const dashboard = await readDashboard(db, orgId, query);
  const projectName = dashboard.projects.find(({ id }) => id === query.projectId)?.name;
  return { kind: 'dashboard', timeZone: dashboard.timeZone, dashboard, projectName };
}
