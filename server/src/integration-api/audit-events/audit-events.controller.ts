import { Query } from '@nestjs/common';
import { eq, gte, lt } from 'drizzle-orm';
import { type ApiKeyCaller, CurrentApiKey } from '../../auth/access.js';
import { compareIfSet } from '../../database/filters.js';
import { Database } from '../../database/database.js';
import { auditEvents } from '../../database/schema/streams.js';
import type { CursorPage } from '../common/common.schemas.js';
import { IntegrationController, ListOperation } from '../common/operations.js';
import { readResourcePage } from '../common/resource-definition.js';
import {
  AUDIT_EVENTS,
  type AuditEventQuery,
  auditEventQuerySchema,
  type AuditEventResource,
  auditEventResourceSchema,
} from './audit-event-resource.js';

@IntegrationController('v1/audit-events', 'Audit trail')
export class AuditEventsApiController {
  constructor(private readonly database: Database) {}

  @ListOperation('List audit events, oldest first', auditEventResourceSchema)
  listAuditEvents(
    @CurrentApiKey() apiKey: ApiKeyCaller,
    @Query({ schema: auditEventQuerySchema }) query: AuditEventQuery,
  ): Promise<CursorPage<AuditEventResource>> {
    return readResourcePage(this.database.db, apiKey, AUDIT_EVENTS, query, [
      compareIfSet(eq, auditEvents.streamId, query.projectId),
      compareIfSet(eq, auditEvents.entityType, query.entityType),
      compareIfSet(eq, auditEvents.entityId, query.entityId),
      compareIfSet(eq, auditEvents.kind, query.kind),
      compareIfSet(gte, auditEvents.receivedAt, query.receivedFrom),
      compareIfSet(lt, auditEvents.receivedAt, query.receivedBefore),
    ]);
  }
}
