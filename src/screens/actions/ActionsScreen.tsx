import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Skeleton } from '@/components/common/Skeleton';

export function ActionsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader variant="tab" title={t('common.tabs.Actions')} />}>
      <Skeleton />
    </Screen>
  );
}
