import { searchSubmissions } from '@rondel/api-client';
import {
  MAX_NAME_LENGTH,
  parseSearchCriteria,
  type SearchCriteria,
  type SubmissionSummary,
} from '@rondel/domain';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { searchLocalSubmissions } from '@/database/queries/search';
import { useDebouncedValue } from './useDebouncedValue';
import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';
import { useSyncStatus } from './useSync';

const PAGE_SIZE = 30;
const SERVER_SEARCH_DELAY_MS = 250;

/** The state of the search in the server's full history. */
type HistoryStatus = 'offline' | 'searching' | 'failed' | 'complete';

interface HistorySearch {
  historyStatus: HistoryStatus;
  results: SubmissionSummary[];
  retryHistory: () => void;
}

export interface Search extends HistorySearch {
  criteria: SearchCriteria;
  localQuery: UseQueryResult<SubmissionSummary[]>;
  showMore: () => void;
}

function useHistorySearch(
  text: string,
  projectId: string | undefined,
  pageCount: number,
): HistorySearch {
  const { client } = useSession();
  const isOnline = useSyncStatus(status => status.isOnline);
  const isTyping = useDebouncedValue(text, SERVER_SEARCH_DELAY_MS) !== text;
  const requestedPageCount = isOnline && !isTyping && text !== '' ? pageCount : 0;
  const pages = useQueries({
    queries: Array.from({ length: requestedPageCount }, (_, index) => {
      const query = { text, projectId, page: index + 1, pageSize: PAGE_SIZE };
      return {
        queryKey: ['historySearch', query],
        queryFn: async ({ signal }: { signal: AbortSignal }) =>
          (await searchSubmissions({ client, query, signal })).data.items,
        gcTime: 0,
      };
    }),
  });
  const failedPages = pages.filter(page => page.isError);

  const getStatus = (): HistoryStatus => {
    if (!isOnline) {
      return 'offline';
    }
    if ((isTyping && text !== '') || pages.some(page => page.isFetching)) {
      return 'searching';
    }
    return failedPages.length > 0 ? 'failed' : 'complete';
  };

  return {
    historyStatus: getStatus(),
    results: pages.flatMap(page => page.data ?? []),
    retryHistory: () => failedPages.forEach(page => page.refetch()),
  };
}

/** The phone's copy of a form replaces the server's, because it includes unsynced edits. */
function mergeResults(
  local: SubmissionSummary[],
  remote: SubmissionSummary[],
): SubmissionSummary[] {
  const summariesById = new Map([...remote, ...local].map(summary => [summary.id, summary]));
  return [...summariesById.values()].sort(
    (first, second) =>
      Date.parse(second.updatedAt) - Date.parse(first.updatedAt) ||
      first.id.localeCompare(second.id),
  );
}

/** Searches the phone at once and, while online, the full history. Blank text lists recent forms. */
export function useSearch(typedText: string, projectId?: string): Search {
  const text = typedText.slice(0, MAX_NAME_LENGTH).trim();
  const criteria = useMemo(() => parseSearchCriteria(text), [text]);
  const [paging, setPaging] = useState({ text, pageCount: 1 });
  const pageCount = paging.text === text ? paging.pageCount : 1;
  const limit = pageCount * PAGE_SIZE;

  const localQuery = useLocalQuery({
    key: ['search', criteria, projectId, limit],
    read: db => searchLocalSubmissions(db, { criteria, projectId, limit }),
    keepsPreviousData: true,
  });
  const history = useHistorySearch(text, projectId, pageCount);
  const results = mergeResults(localQuery.data ?? [], history.results).slice(0, limit);

  const showMore = (): void => {
    if (results.length === limit) {
      setPaging({ text, pageCount: pageCount + 1 });
    }
  };
  return { ...history, criteria, localQuery, results, showMore };
}
