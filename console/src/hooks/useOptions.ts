import type { ConsoleOptions } from '@rondel/api-client';
import { getOptionsOptions } from '@rondel/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

export interface SelectOption {
  value: string;
  label: string;
}

type NamedRecord = { id: string; name: string } | { id: string; displayName: string };

interface Options extends ConsoleOptions {
  /** Returns the name of a project, user, group or template, or undefined while they load. */
  getName: (id: string | null) => string | undefined;
}

const EMPTY_OPTIONS: ConsoleOptions = { projects: [], users: [], groups: [], templates: [] };

export function buildSelectOptions(records: NamedRecord[]): SelectOption[] {
  return records.map(record => ({
    value: record.id,
    label: 'name' in record ? record.name : record.displayName,
  }));
}

/** The organisation's projects, users, groups and published templates. The lists are empty while they load. */
export function useOptions(): Options {
  const { data = EMPTY_OPTIONS } = useQuery(getOptionsOptions());
  return useMemo(() => {
    const options = buildSelectOptions([
      ...data.projects,
      ...data.users,
      ...data.groups,
      ...data.templates,
    ]);
    const names = new Map<string | null, string>(options.map(({ value, label }) => [value, label]));
    return { ...data, getName: id => names.get(id) };
  }, [data]);
}
