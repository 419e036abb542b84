import { Button, Group, Modal, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';

/** Asks before the page is left or closed while `hasChanges` returns true. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: () => boolean }): ReactNode {
  const { t } = useTranslation();
  const blocker = useBlocker(() => hasChanges());
  useWindowEvent('beforeunload', event => {
    if (hasChanges()) {
      event.preventDefault();
    }
  });
  return (
    <Modal
      opened={blocker.state === 'blocked'}
      title={t('common.unsaved.title')}
      onClose={() => blocker.reset?.()}
    >
      <Text size="sm">{t('common.unsaved.message')}</Text>
      <Group justify="flex-end" gap={8} mt="md">
        <Button variant="default" onClick={blocker.reset}>
          {t('common.unsaved.stay')}
        </Button>
        <Button color="danger" onClick={blocker.proceed}>
          {t('common.unsaved.discard')}
        </Button>
      </Group>
    </Modal>
  );
}
