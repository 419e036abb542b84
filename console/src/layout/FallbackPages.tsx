import { Compass } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@console/components/EmptyState';
import { ErrorState } from '@console/components/ErrorState';

export function NotFoundPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Compass}
      title={t('common.pageNotFoundTitle')}
      message={t('common.pageNotFoundMessage')}
    />
  );
}

export function RenderErrorPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <ErrorState message={t('common.errors.internal_error')} onRetry={() => location.reload()} />
  );
}
