import { and, eq, isNull, lt, notExists } from 'drizzle-orm';
import { NOW } from '../database/columns.js';
import { executionSteps } from '../database/schema/execution-steps.js';
import { projects } from '../database/schema/projects.js';
import { submissions } from '../database/schema/submissions.js';
import { buildFormCondition } from '../supervision/filter-conditions.js';
import { countByKey } from '../supervision/grouped-counts.js';
import type { ActionFigures } from './action-figures.js';
import type { ProjectFigures } from './dashboard.schemas.js';
import type { FigureScope } from './figure-scope.js';

/** Counts, by project, the steps for which the domain's `getStepState` returns `late`. */
function countLateSteps({ db, orgId }: FigureScope): Promise<(projectId: string) => number> {
  const signedForm = db
    .select({ id: submissions.id })
    .from(submissions)
    .where(
      and(eq(submissions.id, executionSteps.linkedSubmissionId), eq(submissions.status, 'signed')),
    );
  return countByKey(
    db,
    executionSteps.projectId,
    and(
      eq(executionSteps.orgId, orgId),
      lt(executionSteps.plannedAt, NOW),
      isNull(executionSteps.actualAt),
      notExists(signedForm),
    ),
  );
}

export async function listProjectFigures(
  scope: FigureScope,
  actionFigures: ActionFigures,
): Promise<ProjectFigures[]> {
  const { db, orgId, projectId } = scope;
  const rows = await db
    .select()
    .from(projects)
    .where(and(eq(projects.orgId, orgId), projectId ? eq(projects.id, projectId) : undefined))
    .orderBy(projects.name, projects.id);
  const getOverdueFormCount = await countByKey(
    db,
    submissions.projectId,
    buildFormCondition(orgId, { projectId, view: 'overdue' }),
  );
  const getLateStepCount = await countLateSteps(scope);
  return rows.map(project => ({
    ...project,
    overdueActionCount: actionFigures.getOverdueCount(project.id),
    overdueFormCount: getOverdueFormCount(project.id),
    lateStepCount: getLateStepCount(project.id),
  }));
}
