import { Button } from '@mantine/core';
import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoMatchState({ onClearFilters }: { onClearFilters: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('common.noMatchTitle')}
      message={t('common.noMatchMessage')}
    >
      <Button variant="default" onClick={onClearFilters}>
        {t('common.clearFilters')}
      </Button>
    </EmptyState>
  );
}
