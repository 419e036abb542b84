import { Injectable } from '@nestjs/common';
import { getFormVersionId, indexFields, normalizeReference, type AuditEvent } from '@rondel/domain';
import { and, eq, gte, isNotNull, isNull, lte, type SQL } from 'drizzle-orm';
import { Database, type Executor } from '../database/database.js';
import { compareIfSet } from '../database/filters.js';
import { auditEvents } from '../database/schema/streams.js';
import { submissions } from '../database/schema/submissions.js';
import { readNamedEquipment } from '../equipment/named-equipment.js';
import { buildOrder, containsText, getPageOffset } from '../http/pagination.js';
import { readRecords } from '../records/record-reader.js';
import type { AuditLogEntry, AuditLogPage, AuditLogQuery } from './audit-log.schemas.js';

type AuditRow = typeof auditEvents.$inferSelect;

const CATEGORY_CONDITIONS = {
  administrative: isNotNull(auditEvents.entityName),
  field: isNull(auditEvents.entityName),
};

/** Filtering by category too lets PostgreSQL use the small index of administrative events. */
function getCategory(entityType: AuditEvent['entityType']): keyof typeof CATEGORY_CONDITIONS {
  return entityType === 'submission' || entityType === 'action' ? 'field' : 'administrative';
}

/** A form's reference matches that form's events. Other text matches administrative events by name. */
async function buildSearchCondition(
  db: Executor,
  orgId: string,
  search: string,
): Promise<SQL | undefined> {
  const [form] = await db
    .select({ id: submissions.id })
    .from(submissions)
    .where(
      and(eq(submissions.orgId, orgId), eq(submissions.reference, normalizeReference(search))),
    );
  return form
    ? eq(auditEvents.entityId, form.id)
    : and(CATEGORY_CONDITIONS.administrative, containsText([auditEvents.entityName], search));
}

async function buildCondition(
  db: Executor,
  orgId: string,
  query: AuditLogQuery,
): Promise<SQL | undefined> {
  const category = query.entityType ? getCategory(query.entityType) : query.category;
  const { entityType, projectId, userId, receivedFrom, receivedUntil, search } = query;
  return and(
    eq(auditEvents.orgId, orgId),
    category ? CATEGORY_CONDITIONS[category] : undefined,
    compareIfSet(eq, auditEvents.entityType, entityType),
    compareIfSet(eq, auditEvents.streamId, projectId),
    compareIfSet(eq, auditEvents.userId, userId),
    compareIfSet(gte, auditEvents.receivedAt, receivedFrom),
    compareIfSet(lte, auditEvents.receivedAt, receivedUntil),
    search ? await buildSearchCondition(db, orgId, search) : undefined,
  );
}

/** Adds the names and fields of the forms and actions, which field events do not store. */
async function buildEntries(db: Executor, rows: AuditRow[]): Promise<AuditLogEntry[]> {
  const entityIds = rows.map(row => row.entityId);
  const actions = await readRecords(db, 'actions', entityIds);
  const forms = await readRecords(db, 'submissions', entityIds);
  const versionIds = new Map(forms.map(form => [form.id, getFormVersionId(form)]));
  const templates = await readRecords(db, 'templates', [...versionIds.values()]);
  return rows.map(row => {
    const action = actions.find(({ id }) => id === row.entityId);
    const template = templates.find(({ id }) => id === versionIds.get(row.entityId));
    const fields = template && indexFields(template);
    return {
      ...row,
      entityName: row.entityName ?? template?.name ?? action?.title ?? '',
      fields: row.changes.flatMap(change => fields?.get(change.field) ?? []),
    };
  });
}

@Injectable()
export class AuditLogService {
  constructor(private readonly database: Database) {}

  async listEntries(orgId: string, query: AuditLogQuery): Promise<AuditLogPage> {
    const { db } = this.database;
    const rows = await db
      .select()
      .from(auditEvents)
      .where(await buildCondition(db, orgId, query))
      .orderBy(
        buildOrder(auditEvents[query.sort], query),
        buildOrder(auditEvents.sequence, query),
        auditEvents.streamId,
      )
      .limit(query.pageSize + 1)
      .offset(getPageOffset(query));
    const items = await buildEntries(db, rows.slice(0, query.pageSize));
    return {
      items,
      hasMore: rows.length > query.pageSize,
      equipment: await readNamedEquipment(db, [], items),
    };
  }
}
