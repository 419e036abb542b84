import type { Collection, RecordTypes } from '@rondel/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { findRecord, listRecords } from '@/database/queries/records';
import { useLocalQuery } from './useLocalQuery';

/** The data is null when `id` is null or the record is not on the phone. */
export function useRecord<Name extends Collection>(
  collection: Name,
  id: string | null,
): UseQueryResult<RecordTypes[Name] | null> {
  return useLocalQuery({
    key: ['record', collection, id],
    read: async db => (id === null ? null : findRecord(db, collection, id)),
  });
}

/** Returns a whole collection sorted by name, and an empty list while it loads. */
export function useNamedRecords<Name extends 'projects' | 'groups'>(
  collection: Name,
): RecordTypes[Name][] {
  return (
    useLocalQuery({
      key: ['namedRecords', collection],
      read: async db =>
        (await listRecords(db, collection)).sort((first, second) =>
          first.name.localeCompare(second.name),
        ),
    }).data ?? []
  );
}
