import { AUDIT_ENTITY_TYPES, AUDIT_KINDS } from '@rondel/domain';
import { inArray } from 'drizzle-orm';
import { z } from 'zod';
import { auditEvents } from '../../database/schema/streams.js';
import { idSchema, instantSchema } from '../../http/primitives.js';
import { auditEventSchema } from '../../records/activity.schemas.js';
import { cursorQuerySchema } from '../common/common.schemas.js';
import type { ResourceDefinition } from '../common/resource-definition.js';

export const auditEventResourceSchema = auditEventSchema
  .extend({
    entityName: z.string().nullable().describe('Set on administrative events.'),
    receivedAt: instantSchema.describe(
      'When the server stored the event. `at` is when it happened.',
    ),
    sequence: z.int().describe("The position in the project's or the organisation's hash chain."),
    hash: z.string(),
  })
  .meta({ id: 'AuditEventResource' });
export type AuditEventResource = z.infer<typeof auditEventResourceSchema>;

export const auditEventQuerySchema = cursorQuerySchema.extend({
  projectId: idSchema.optional(),
  entityType: z.enum(AUDIT_ENTITY_TYPES).optional().describe('Forms have the type `submission`.'),
  entityId: idSchema.optional(),
  kind: z.enum(AUDIT_KINDS).optional(),
  receivedFrom: instantSchema.optional(),
  receivedBefore: instantSchema.optional(),
});
export type AuditEventQuery = z.infer<typeof auditEventQuerySchema>;

export const AUDIT_EVENTS: ResourceDefinition<AuditEventResource> = {
  collection: 'auditEvents',
  table: auditEvents,
  sortColumns: [auditEvents.receivedAt, auditEvents.sequence],
  matchProjects: projectIds => inArray(auditEvents.streamId, projectIds),
  readByIds: (db, ids) => db.select().from(auditEvents).where(inArray(auditEvents.id, ids)),
};
