import { MAX_EQUIPMENT_PER_IMPORT, MAX_NAME_LENGTH } from '@rondel/domain';
import { z } from 'zod';
import { buildPageSchema, pageQuerySchema } from '../http/pagination.js';
import { buildTextSchema, nameSchema } from '../http/primitives.js';
import { equipmentSchema } from '../records/project.schemas.js';

const locationSchema = buildTextSchema(MAX_NAME_LENGTH).trim();

export const equipmentInputSchema = z
  .object({
    tag: nameSchema,
    name: nameSchema,
    location: locationSchema,
    isRetired: z.boolean().default(false),
  })
  .meta({ id: 'EquipmentInput' });
export type EquipmentInput = z.infer<typeof equipmentInputSchema>;

const equipmentRowSchema = z
  .object({
    tag: nameSchema,
    name: nameSchema,
    location: locationSchema.describe('Empty text keeps the location of existing equipment.'),
  })
  .meta({ id: 'EquipmentRow' });
export type EquipmentRow = z.infer<typeof equipmentRowSchema>;

export const equipmentImportSchema = z
  .object({ rows: z.array(equipmentRowSchema).min(1).max(MAX_EQUIPMENT_PER_IMPORT) })
  .meta({ id: 'EquipmentImport' });
export type EquipmentImport = z.infer<typeof equipmentImportSchema>;

export const equipmentImportResultSchema = z
  .object({ created: z.array(equipmentSchema), updated: z.array(equipmentSchema) })
  .meta({ id: 'EquipmentImportResult' });
export type EquipmentImportResult = z.infer<typeof equipmentImportResultSchema>;

export const equipmentQuerySchema = pageQuerySchema.extend({
  sort: z.enum(['tag', 'name', 'location']).default('tag'),
  status: z.enum(['in_service', 'retired']).optional(),
});
export type EquipmentQuery = z.infer<typeof equipmentQuerySchema>;

export const equipmentPageSchema = buildPageSchema(equipmentSchema);
