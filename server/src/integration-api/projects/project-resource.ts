import { calculateActionPlanProgress, calculateProjectProgress } from '@rondel/domain';
import { inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/database.js';
import { projects } from '../../database/schema/projects.js';
import { projectSchema } from '../../records/project.schemas.js';
import { recordColumns } from '../../records/record-columns.js';
import { resourceShape } from '../common/common.schemas.js';
import { selectExternalId } from '../common/external-ids.js';
import type { ResourceDefinition } from '../common/resource-definition.js';

export const projectResourceSchema = z
  .object({
    ...resourceShape,
    ...projectSchema.omit({ formProgressSum: true }).shape,
    progress: z.int().describe('The mean progress of the forms, from 0 to 100.'),
    actionPlanProgress: z.int().describe('The percentage of actions that are done or verified.'),
  })
  .meta({ id: 'ProjectResource' });
export type ProjectResource = z.infer<typeof projectResourceSchema>;

async function readProjects(db: Executor, ids: string[]): Promise<ProjectResource[]> {
  const rows = await db
    .select({ ...recordColumns.projects, externalId: selectExternalId(projects, 'projects') })
    .from(projects)
    .where(inArray(projects.id, ids));
  return rows.map(row => ({
    ...row,
    progress: calculateProjectProgress(row),
    actionPlanProgress: calculateActionPlanProgress(row),
  }));
}

export const PROJECTS = {
  collection: 'projects',
  table: projects,
  sortColumns: [projects.createdAt],
  matchProjects: projectIds => inArray(projects.id, projectIds),
  readByIds: readProjects,
} satisfies ResourceDefinition<ProjectResource>;
