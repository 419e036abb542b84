import type { Group } from '@rondel/domain';
import { sql } from 'drizzle-orm';
import { groups } from '../../database/schema/organisations.js';
import { readRecords } from '../../records/record-reader.js';
import type { ResourceDefinition } from '../common/resource-definition.js';

export const GROUPS: ResourceDefinition<Group> = {
  collection: 'groups',
  table: groups,
  sortColumns: [],
  matchProjects: projectIds =>
    sql`${groups.id} in (select group_id from project_groups where project_id in ${projectIds})`,
  readByIds: (db, ids) => readRecords(db, 'groups', ids),
};
