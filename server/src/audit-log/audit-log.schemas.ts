import { AUDIT_ENTITY_TYPES } from '@rondel/domain';
import { z } from 'zod';
import { pageQuerySchema } from '../http/pagination.js';
import { idSchema, instantSchema } from '../http/primitives.js';
import { auditEventSchema } from '../records/activity.schemas.js';
import { equipmentSchema } from '../records/project.schemas.js';
import { fieldSchema } from '../records/template.schemas.js';

export const auditLogQuerySchema = pageQuerySchema.extend({
  sort: z.enum(['receivedAt']).default('receivedAt'),
  order: z.enum(['asc', 'desc']).default('desc'),
  category: z.enum(['administrative', 'field']).optional(),
  entityType: z.enum(AUDIT_ENTITY_TYPES).optional(),
  projectId: idSchema.optional(),
  userId: idSchema.optional(),
  receivedFrom: instantSchema.optional(),
  receivedUntil: instantSchema.optional(),
});
export type AuditLogQuery = z.infer<typeof auditLogQuerySchema>;

const auditLogEntrySchema = z
  .object({
    ...auditEventSchema.shape,
    entityName: z.string(),
    receivedAt: instantSchema,
    fields: z.array(fieldSchema).describe('The form fields that `changes` names.'),
  })
  .meta({ id: 'AuditLogEntry' });
export type AuditLogEntry = z.infer<typeof auditLogEntrySchema>;

/** It has no total, because counting millions of events for each page would be slow. */
export const auditLogPageSchema = z
  .object({
    items: z.array(auditLogEntrySchema),
    hasMore: z.boolean(),
    equipment: z.array(equipmentSchema).describe('The equipment that the changes name.'),
  })
  .meta({ id: 'AuditLogPage' });
export type AuditLogPage = z.infer<typeof auditLogPageSchema>;
