import type { ListActionRowsData, ListFormRowsData } from '@rondel/api-client';

type FormsPageQuery = NonNullable<ListFormRowsData['query']> & {
  /** Names `failedFieldId` in its filter chip. It is not sent to the server. */
  failedFieldLabel?: string;
};

function buildPath(pathname: string, query: Record<string, string | number | undefined>): string {
  const entries = Object.entries(query).flatMap(([name, value]) =>
    value ? [[name, String(value)]] : [],
  );
  return `${pathname}?${new URLSearchParams(entries)}`;
}

export function buildFormsPath(query: FormsPageQuery): string {
  return buildPath('/forms', query);
}

export function buildActionsPath(query: NonNullable<ListActionRowsData['query']>): string {
  return buildPath('/actions', query);
}
