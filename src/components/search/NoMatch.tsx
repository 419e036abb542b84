import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';

export function NoMatch(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}

      title={t('common.noMatchTitle')}
      message={t('common.noMatchMessage')}
    />
  );
}
