import type { Instant } from '@rondel/domain';
import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/primitives.js';
import { groupSchema } from '../../records/people.schemas.js';
import { actionResourceSchema } from '../actions/action-resource.js';
import { auditEventResourceSchema } from '../audit-events/audit-event-resource.js';
import { cursorQuerySchema } from '../common/common.schemas.js';
import type { Resource } from '../common/resource-definition.js';
import { equipmentResourceSchema } from '../equipment/equipment-resource.js';
import { executionStepResourceSchema } from '../execution-steps/execution-step-resource.js';
import { formResourceSchema } from '../forms/form.schemas.js';
import { projectResourceSchema } from '../projects/project-resource.js';
import { templateResourceSchema } from '../templates/template-resource.js';
import { userResourceSchema } from '../users/user-resource.js';

export const changeFeedQuerySchema = cursorQuerySchema.extend({
  projectId: idSchema.optional(),
  includeAuditEvents: z.stringbool().optional().describe('`true` adds the audit trail.'),
});
export type ChangeFeedQuery = z.infer<typeof changeFeedQuerySchema>;

export interface FeedItem {
  type: string;
  id: string;
  changedAt: Instant;
  data: Resource | null;
}

export interface ChangeFeedPage {
  items: FeedItem[];
  nextCursor: string;
  hasMore: boolean;
}

function buildItemSchema(type: string, dataSchema: z.ZodObject): z.ZodObject {
  return z.object({
    type: z.literal(type),
    id: idSchema,
    changedAt: instantSchema,
    data: dataSchema.nullable().describe('The current state, or null for a deleted record.'),
  });
}

export const changeFeedPageSchema = z
  .object({
    items: z.array(
      z.discriminatedUnion('type', [
        buildItemSchema('form', formResourceSchema),
        buildItemSchema('action', actionResourceSchema),
        buildItemSchema('project', projectResourceSchema),
        buildItemSchema('equipment', equipmentResourceSchema),
        buildItemSchema('execution_step', executionStepResourceSchema),
        buildItemSchema('template', templateResourceSchema),
        buildItemSchema('user', userResourceSchema),
        buildItemSchema('group', groupSchema),
        buildItemSchema('audit_event', auditEventResourceSchema),
      ]),
    ),
    nextCursor: z.string().describe('Store it once the items are processed.'),
    hasMore: z.boolean(),
  })
  .meta({ id: 'ChangeFeedPage' });
