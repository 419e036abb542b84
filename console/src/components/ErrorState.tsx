import { Button } from '@mantine/core';
import { RotateCw, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function ErrorState({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={TriangleAlert} tone="danger" title={t('common.loadFailed')} message={message}>
      <Button variant="default" leftSection={<RotateCw size={16} />} onClick={onRetry}>
        {t('common.tryAgain')}
      </Button>
    </EmptyState>
  );
}
