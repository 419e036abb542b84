import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '@console/components/ErrorState';

export function RenderErrorPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <ErrorState message={t('common.errors.internal_error')} onRetry={() => location.reload()} />
  );
}
