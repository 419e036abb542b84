import { useSearchParams } from 'react-router';

const PAGE_SIZE = 25;
const SORT_PARAMETERS = ['sort', 'order'];

type Order = 'asc' | 'desc';

export interface FilterState {
  getFilter: (name: string) => string | undefined;
  /** Returns the filter's value only when it is one of `values`. */
  getEnumFilter: <Value extends string>(
    name: string,
    values: readonly Value[],
  ) => Value | undefined;
  /** Null or empty text removes a filter. Returns to the first page. */
  setFilters: (filters: Record<string, string | null>) => void;
  clearFilters: () => void;
  isFiltered: boolean;
}

export interface TableState<Sort extends string> extends FilterState {
  /** Spread into a list operation's `query`. */
  query: { page: number; pageSize: number; sort: Sort; order: Order; search: string | undefined };
  toggleSort: (sort: Sort) => void;
  setPage: (page: number) => void;
}

/** Keeps filters in the URL's query string. A page's tabs belong in its path. */
export function useFilterState(): FilterState {
  const [parameters, setParameters] = useSearchParams();
  return {
    getFilter: name => parameters.get(name) || undefined,
    getEnumFilter: (name, values) => values.find(value => value === parameters.get(name)),
    setFilters: filters => {
      const merged: Record<string, string | null> = {
        ...Object.fromEntries(parameters),
        page: null,
        ...filters,
      };
      setParameters(
        Object.entries(merged).filter((entry): entry is [string, string] => Boolean(entry[1])),
        { replace: true, flushSync: true },
      );
    },
    clearFilters: () =>
      setParameters([...parameters].filter(([name]) => SORT_PARAMETERS.includes(name))),
    isFiltered: [...parameters.keys()].some(name => !SORT_PARAMETERS.includes(name)),
  };
}

/** Adds paging and sorting to `useFilterState`. The first of `sorts` is the default. */
export function useTableState<Sort extends string>(
  sorts: readonly [Sort, ...Sort[]],
  defaultOrder: Order = 'asc',
): TableState<Sort> {
  const filters = useFilterState();
  const sort = filters.getEnumFilter('sort', sorts) ?? sorts[0];
  const order = filters.getEnumFilter('order', ['asc', 'desc']) ?? defaultOrder;
  const page = Math.max(1, Math.floor(Number(filters.getFilter('page'))) || 1);
  return {
    ...filters,
    query: { page, pageSize: PAGE_SIZE, sort, order, search: filters.getFilter('search') },
    toggleSort: nextSort =>
      filters.setFilters({
        sort: nextSort,
        order: nextSort === sort && order === 'asc' ? 'desc' : 'asc',
      }),
    setPage: nextPage => filters.setFilters({ page: String(nextPage) }),
  };
}
