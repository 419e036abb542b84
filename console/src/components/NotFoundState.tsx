import { Button } from '@mantine/core';
import { Compass } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState } from './EmptyState';

export function NotFoundState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Compass}
      title={t('common.notFoundTitle')}
      message={t('common.notFoundMessage')}
    >
      <Button component={Link} to="/dashboard" variant="default">
        {t('common.openDashboard')}
      </Button>
    </EmptyState>
  );
}
