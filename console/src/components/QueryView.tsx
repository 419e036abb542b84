import { Skeleton, Stack } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, getProblem } from '@console/api/apiErrors';
import { ErrorState } from './ErrorState';
import { NotFoundState } from './NotFoundState';

const SKELETON_WIDTHS = ['40%', '100%', '90%', '95%', '70%'];

export function LoadingSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('common.loading')} py="sm">
      {SKELETON_WIDTHS.map(width => (
        <Skeleton key={width} h={24} w={width} />
      ))}
    </Stack>
  );
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data, unknown>;
  children: (data: Data) => ReactNode;
}

/** Draws a query's loading and error states. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (getProblem(query.error)?.code === 'not_found') {
    return <NotFoundState />;
  }
  return query.isError ? (
    <ErrorState message={describeError(query.error)} onRetry={() => query.refetch()} />
  ) : (
    <LoadingSkeleton />
  );
}
