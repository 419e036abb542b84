import { inArray } from 'drizzle-orm';
import { z } from 'zod';
import { equipment } from '../../database/schema/equipment.js';
import { nameSchema } from '../../http/primitives.js';
import { equipmentSchema } from '../../records/project.schemas.js';
import { recordColumns } from '../../records/record-columns.js';
import { projectResourceQuerySchema, resourceShape } from '../common/common.schemas.js';
import { selectExternalId } from '../common/external-ids.js';
import type { ResourceDefinition } from '../common/resource-definition.js';

export const equipmentResourceSchema = z
  .object({ ...resourceShape, ...equipmentSchema.shape })
  .meta({ id: 'EquipmentResource' });
export type EquipmentResource = z.infer<typeof equipmentResourceSchema>;

export const equipmentQuerySchema = projectResourceQuerySchema.extend({
  tag: nameSchema.optional().describe('The whole tag, in any case.'),
});
export type EquipmentQuery = z.infer<typeof equipmentQuerySchema>;

export const EQUIPMENT = {
  collection: 'equipment',
  table: equipment,
  sortColumns: [],
  matchProjects: projectIds => inArray(equipment.projectId, projectIds),
  readByIds: (db, ids): Promise<EquipmentResource[]> =>
    db
      .select({ ...recordColumns.equipment, externalId: selectExternalId(equipment, 'equipment') })
      .from(equipment)
      .where(inArray(equipment.id, ids)),
} satisfies ResourceDefinition<EquipmentResource>;
