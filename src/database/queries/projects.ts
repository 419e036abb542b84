import type { Instant, Project } from '@rondel/domain';
import { and, count, lte, type SQL } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { actions, submissions } from '../recordTables';
import { IS_OPEN_ACTION, IS_TOP_LEVEL_DRAFT } from './conditions';
import { listRecords } from './records';
import type { WorkFilter } from './workSections';

export interface ProjectOverview {
  project: Project;
  openActionCount: number;
  overdueActionCount: number;
  overdueFormCount: number;
}

async function countByProject(
  db: Executor,
  table: WorkFilter['table'],
  condition: SQL | undefined,
): Promise<Map<string, number>> {
  const rows = await db
    .select({ projectId: table.projectId, rowCount: count() })
    .from(table)
    .where(condition)
    .groupBy(table.projectId);
  return new Map(rows.map(row => [row.projectId, row.rowCount]));
}

/** Sorted by project name. */
export async function listProjectOverviews(db: Executor, now: Instant): Promise<ProjectOverview[]> {
  const projects = await listRecords(db, 'projects');
  const openActionCounts = await countByProject(db, actions, IS_OPEN_ACTION);
  const overdueActionCounts = await countByProject(
    db,
    actions,
    and(IS_OPEN_ACTION, lte(actions.dueAt, now)),
  );
  const overdueFormCounts = await countByProject(
    db,
    submissions,
    and(IS_TOP_LEVEL_DRAFT, lte(submissions.dueAt, now)),
  );
  return projects
    .sort((first, second) => first.name.localeCompare(second.name))
    .map(project => ({
      project,
      openActionCount: openActionCounts.get(project.id) ?? 0,
      overdueActionCount: overdueActionCounts.get(project.id) ?? 0,
      overdueFormCount: overdueFormCounts.get(project.id) ?? 0,
    }));
}
