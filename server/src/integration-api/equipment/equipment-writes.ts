import { z } from 'zod';
import { insertEquipment, updateEquipment } from '../../equipment/equipment-writes.js';
import { equipmentInputSchema } from '../../equipment/equipment.schemas.js';
import { projectUpsertShape } from '../common/common.schemas.js';
import type { ProjectWriteContext, ResourceWrites } from '../common/resource-writer.js';
import { EQUIPMENT, type EquipmentResource } from './equipment-resource.js';

export const equipmentUpsertSchema = z
  .strictObject({ ...projectUpsertShape, ...equipmentInputSchema.shape, isRetired: z.boolean() })
  .partial({ location: true, isRetired: true })
  .meta({ id: 'EquipmentUpsert' });
export type EquipmentUpsert = z.infer<typeof equipmentUpsertSchema>;

export const equipmentPatchSchema = equipmentUpsertSchema
  .omit({ projectId: true })
  .partial()
  .meta({ id: 'EquipmentPatch' });
export type EquipmentPatch = z.infer<typeof equipmentPatchSchema>;

export const EQUIPMENT_WRITES: ResourceWrites<
  ProjectWriteContext,
  EquipmentResource,
  EquipmentUpsert
> = {
  definition: EQUIPMENT,

  async createRecord({ stream, actor }, { tag, name, location = '', isRetired = false }) {
    return (await insertEquipment(stream, actor, { tag, name, location, isRetired })).id;
  },

  async updateRecord({ stream, actor }, current, update) {
    const { tag, name, location, isRetired } = { ...current, ...update };
    await updateEquipment(stream, actor, current.id, { tag, name, location, isRetired });
  },
};
