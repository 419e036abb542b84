import { type Actor, type AuditKind, type Equipment, listPropertyChanges } from '@rondel/domain';
import { and, eq, ne, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { defineBulkInsert, requireRow } from '../database/queries.js';
import { equipment } from '../database/schema/equipment.js';
import { buildFieldError } from '../http/api-error.js';
import { recordColumns } from '../records/record-columns.js';
import type { Stream } from '../streams/stream.js';
import type { EquipmentImportResult, EquipmentInput, EquipmentRow } from './equipment.schemas.js';

// Every function here takes the project's stream.

interface EquipmentWrite {
  previous: Equipment | undefined;
  next: Equipment;
}

const upsertEquipment = defineBulkInsert(equipment, { target: [equipment.id] });

function getAuditKind({ previous, next }: EquipmentWrite): AuditKind {
  if (!previous) {
    return 'created';
  }
  if (previous.isRetired === next.isRetired) {
    return 'updated';
  }
  return next.isRetired ? 'retired' : 'restored';
}

/** Saves and returns the writes that change something. */
async function saveWrites(
  stream: Stream,
  actor: Actor,
  writes: EquipmentWrite[],
): Promise<EquipmentWrite[]> {
  const effectiveWrites = writes.filter(({ previous, next }) => !isDeepStrictEqual(previous, next));
  await upsertEquipment(
    stream.db,
    effectiveWrites.map(({ next }) => ({ ...next, orgId: stream.orgId })),
  );
  for (const write of effectiveWrites) {
    const { previous, next } = write;
    stream.publishRecord('equipment', { id: next.id });
    stream.appendAdministrativeEvent(actor, {
      entityType: 'equipment',
      entityId: next.id,
      entityName: next.tag,
      kind: getAuditKind(write),
      changes: previous ? listPropertyChanges(previous, next, ['tag', 'name', 'location']) : [],
    });
  }
  return effectiveWrites;
}

async function assertUniqueTag({ db }: Stream, { id, projectId, tag }: Equipment): Promise<void> {
  const isDuplicate = and(
    eq(equipment.projectId, projectId),
    ne(equipment.id, id),
    sql`lower(${equipment.tag}) = lower(${tag})`,
  );
  if ((await db.$count(equipment, isDuplicate)) > 0) {
    throw buildFieldError('tag', 'duplicate', `Equipment with tag=${tag} already exists`);
  }
}

export async function insertEquipment(
  stream: Stream,
  actor: Actor,
  input: EquipmentInput,
): Promise<Equipment> {
  const next = { ...input, id: randomUUID(), projectId: stream.id };
  await assertUniqueTag(stream, next);
  await saveWrites(stream, actor, [{ previous: undefined, next }]);
  return next;
}

export async function updateEquipment(
  stream: Stream,
  actor: Actor,
  equipmentId: string,
  input: EquipmentInput,
): Promise<Equipment> {
  const previous = requireRow(
    await stream.db
      .select(recordColumns.equipment)
      .from(equipment)
      .where(and(eq(equipment.id, equipmentId), eq(equipment.projectId, stream.id))),
  );
  const next = { ...previous, ...input };
  await assertUniqueTag(stream, next);
  await saveWrites(stream, actor, [{ previous, next }]);
  return next;
}

function assertDistinctTags(rows: EquipmentRow[]): void {
  const seenTags = new Set<string>();
  for (const [index, { tag }] of rows.entries()) {
    if (seenTags.has(tag.toLowerCase())) {
      throw buildFieldError(`rows.${index}.tag`, 'duplicate', `rows holds tag=${tag} twice`);
    }
    seenTags.add(tag.toLowerCase());
  }
}

/** Updates the equipment whose tag matches a row, ignoring case, and creates the other rows. */
export async function importEquipment(
  stream: Stream,
  actor: Actor,
  rows: EquipmentRow[],
): Promise<EquipmentImportResult> {
  assertDistinctTags(rows);
  const existingItems = await stream.db
    .select(recordColumns.equipment)
    .from(equipment)
    .where(eq(equipment.projectId, stream.id));
  const existingByTag = new Map(existingItems.map(item => [item.tag.toLowerCase(), item]));
  const writes = rows.map(row => {
    const previous = existingByTag.get(row.tag.toLowerCase());
    const next = previous
      ? { ...previous, name: row.name, location: row.location || previous.location }
      : { ...row, id: randomUUID(), projectId: stream.id, isRetired: false };
    return { previous, next };
  });
  const savedWrites = await saveWrites(stream, actor, writes);
  return {
    created: savedWrites.filter(write => !write.previous).map(write => write.next),
    updated: savedWrites.filter(write => write.previous).map(write => write.next),
  };
}
