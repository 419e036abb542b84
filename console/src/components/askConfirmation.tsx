import { Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { t } from 'i18next';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Asks before a destructive step. */
export function askConfirmation({
  title,
  message,
  confirmLabel,
  onConfirm,
}: ConfirmationOptions): void {
  modals.openConfirmModal({
    title,
    children: <Text size="sm">{message}</Text>,
    labels: { confirm: confirmLabel, cancel: t('common.cancel') },
    confirmProps: { color: 'danger' },
    onConfirm,
  });
}
