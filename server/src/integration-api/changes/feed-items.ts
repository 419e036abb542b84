import type { Collection, Instant } from '@rondel/domain';
import type { Executor } from '../../database/database.js';
import { readRecords } from '../../records/record-reader.js';
import { ACTIONS } from '../actions/action-resource.js';
import { AUDIT_EVENTS } from '../audit-events/audit-event-resource.js';
import {
  indexById,
  type Resource,
  type ResourceDefinition,
} from '../common/resource-definition.js';
import { EQUIPMENT } from '../equipment/equipment-resource.js';
import { EXECUTION_STEPS } from '../execution-steps/execution-step-resource.js';
import { FORMS } from '../forms/form-resource.js';
import { GROUPS } from '../groups/group-resource.js';
import { PROJECTS } from '../projects/project-resource.js';
import { buildTemplateResource } from '../templates/template-resource.js';
import { USERS } from '../users/user-resource.js';
import type { FeedItem } from './change-feed.schemas.js';

export interface FeedEntry {
  collection: Collection;
  recordId: string;
  changedAt: Instant;
  /** The entry's version, or an audit event's sequence, in its stream. */
  position: number;
}

interface FeedSource {
  type: string;
  collection: Collection;
  /** Returns the resources by record id. */
  readResources: (db: Executor, recordIds: string[]) => Promise<Map<string, Resource>>;
}

function defineSource(
  type: string,
  { collection, readByIds }: ResourceDefinition<Resource>,
): FeedSource {
  return {
    type,
    collection,
    readResources: async (db, ids) => indexById(await readByIds(db, ids)),
  };
}

const FEED_SOURCES: FeedSource[] = [
  defineSource('form', FORMS),
  defineSource('action', ACTIONS),
  defineSource('project', PROJECTS),
  defineSource('equipment', EQUIPMENT),
  defineSource('execution_step', EXECUTION_STEPS),
  defineSource('user', USERS),
  defineSource('group', GROUPS),
  defineSource('audit_event', AUDIT_EVENTS),
  {
    type: 'template',
    collection: 'templates',
    async readResources(db, versionIds) {
      const versions = await readRecords(db, 'templates', versionIds);
      return new Map(versions.map(version => [version.id, buildTemplateResource(version)]));
    },
  },
];

export const FEED_COLLECTIONS = FEED_SOURCES.map(source => source.collection);

/** Returns one item for each of `entries`, in the same order. */
export async function readFeedItems(db: Executor, entries: FeedEntry[]): Promise<FeedItem[]> {
  const items = new Map<FeedEntry, FeedItem>();
  for (const { type, collection, readResources } of FEED_SOURCES) {
    const sourceEntries = entries.filter(entry => entry.collection === collection);
    if (sourceEntries.length === 0) {
      continue;
    }
    const resources = await readResources(
      db,
      sourceEntries.map(entry => entry.recordId),
    );
    for (const entry of sourceEntries) {
      const data = resources.get(entry.recordId) ?? null;
      items.set(entry, { type, id: data?.id ?? entry.recordId, changedAt: entry.changedAt, data });
    }
  }
  return entries.flatMap(entry => items.get(entry) ?? []);
}
