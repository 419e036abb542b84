import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Executor } from '@/database/LocalDatabase';
import {
  readWorkSections,
  SECTION_PAGE_SIZE,
  type SectionLimits,
  type WorkFilter,
  type WorkSection,
  type WorkSectionKey,
} from '@/database/queries/workSections';
import { useLocalQuery } from './useLocalQuery';

export interface WorkSections {
  query: UseQueryResult<WorkSection[]>;
  showMore: (sectionKey: WorkSectionKey) => void;
}

/** Pages each section separately. `key` must hold every value that `readFilters` depends on. */
export function useWorkSections(
  key: unknown[],
  readFilters: (db: Executor) => WorkFilter[] | Promise<WorkFilter[]>,
): WorkSections {
  const [limits, setLimits] = useState<SectionLimits>({});
  const query = useLocalQuery({
    key: ['workSections', ...key, limits],
    read: async db => readWorkSections(db, await readFilters(db), limits),
    keepsPreviousData: true,
  });
  const showMore = (sectionKey: WorkSectionKey): void =>
    setLimits({
      ...limits,
      [sectionKey]: (limits[sectionKey] ?? SECTION_PAGE_SIZE) + SECTION_PAGE_SIZE,
    });
  return { query, showMore };
}
