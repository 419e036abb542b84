import { z } from 'zod';
import { insertProject, updateProject } from '../../projects/project-writes.js';
import { projectInputSchema } from '../../projects/projects.schemas.js';
import { externalIdSchema } from '../common/common.schemas.js';
import type { OrganisationWriteContext, ResourceWrites } from '../common/resource-writer.js';
import { type ProjectResource, PROJECTS } from './project-resource.js';

export const projectUpsertSchema = z
  .strictObject({ externalId: externalIdSchema, ...projectInputSchema.shape })
  .partial({ externalId: true, site: true, endDate: true, groupIds: true, templateIds: true })
  .meta({ id: 'ProjectUpsert' });
export type ProjectUpsert = z.infer<typeof projectUpsertSchema>;

export const projectPatchSchema = projectUpsertSchema.partial().meta({ id: 'ProjectPatch' });
export type ProjectPatch = z.infer<typeof projectPatchSchema>;

export const PROJECT_WRITES: ResourceWrites<
  OrganisationWriteContext,
  ProjectResource,
  ProjectUpsert
> = {
  definition: PROJECTS,

  async createRecord({ stream, lockProject, actor }, input) {
    const defaults = { site: '', endDate: null, groupIds: [], templateIds: [] };
    return (await insertProject(stream, lockProject, actor, { ...defaults, ...input })).id;
  },

  async updateRecord({ lockProject, actor }, current, update) {
    await updateProject(await lockProject(current.id), actor, { ...current, ...update });
  },
};
