import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollBody } from './Screen';

export function ErrorState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('common.loadFailedTitle')}
        message={t('common.loadFailedMessage')}
      >
        <Button label={t('common.tryAgain')} icon={RotateCw} onPress={onRetry} />
      </EmptyState>
    </ScrollBody>
  );
}
