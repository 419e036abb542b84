import type { UseQueryResult } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { ScrollBody } from './Screen';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactNode;
}

/** Draws a query's loading and error states, and "no longer available" when its data is null. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data === undefined) {
    return query.isError ? <ErrorState onRetry={() => query.refetch()} /> : <Skeleton />;
  }
  if (query.data === null) {
    return (
      <ScrollBody>
        <EmptyState
          icon={FileX}
          tone="warning"
          title={t('common.unavailableTitle')}
          message={t('common.unavailableMessage')}
        />
      </ScrollBody>
    );
  }
  return children(query.data);
}
