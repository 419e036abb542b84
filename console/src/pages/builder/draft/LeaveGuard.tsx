import { Button, Group, Modal, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';
import type { DraftSaver, SaveState } from './DraftSaver';

interface LeaveGuardProps {
  saver: DraftSaver;
  status: SaveState['status'];
}

/** Holds a navigation until the draft is saved, and asks when it cannot be. */
export function LeaveGuard({ saver, status }: LeaveGuardProps): ReactNode {
  const { t } = useTranslation();
  const blocker = useBlocker(() => saver.getState().status !== 'saved');

  useWindowEvent('pagehide', () => saver.writeBackup());
  useWindowEvent('beforeunload', event => {
    if (saver.getState().status !== 'saved') {
      event.preventDefault();
    }
  });

  useEffect(() => {
    if (blocker.state !== 'blocked') {
      return;
    }
    if (status === 'saved') {
      blocker.proceed();
    } else {
      void saver.flushEdits();
    }
  }, [blocker, saver, status]);

  return (
    <Modal
      opened={blocker.state === 'blocked' && status === 'failed'}
      onClose={() => blocker.reset?.()}
      title={t('builder.leave.title')}
    >
      <Text size="sm">{t('builder.leave.message')}</Text>
      <Group justify="flex-end" gap={8} mt="lg">
        <Button variant="default" onClick={blocker.proceed}>
          {t('builder.leave.confirm')}
        </Button>
        <Button data-autofocus onClick={blocker.reset}>
          {t('builder.leave.cancel')}
        </Button>
      </Group>
    </Modal>
  );
}
