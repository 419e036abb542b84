import { Button, Group, Stack, Text, ThemeIcon } from '@mantine/core';
import type { User, UserDevice } from '@rondel/api-client';
import { listUserDevicesOptions, revokeUserDeviceMutation } from '@rondel/api-client/queries';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Monitor, Smartphone } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { askConfirmation } from '@console/components/askConfirmation';
import { Caption } from '@console/components/Caption';
import { Dialog } from '@console/components/Dialog';
import { EmptyState } from '@console/components/EmptyState';
import { QueryView } from '@console/components/QueryView';
import { Tag } from '@console/components/Tag';
import { useFormatters } from '@console/hooks/useFormatters';

function DeviceRow({ userId, device }: { userId: string; device: UserDevice }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const revoke = useMutation(revokeUserDeviceMutation());
  const name = device.deviceName ?? t(`users.clients.${device.client}`);
  const Icon = device.client === 'phone' ? Smartphone : Monitor;
  const confirmRevocation = (): void =>
    askConfirmation({
      title: t('users.revokeTitle', { name }),
      message: t('users.revokeMessage'),
      confirmLabel: t('users.revokeDevice'),
      onConfirm: () => revoke.mutate({ path: { id: userId, authSessionId: device.id } }),
    });
  return (
    <Group gap="sm" wrap="nowrap">
      <ThemeIcon variant="light" color="neutral" size={40} radius="lg">
        <Icon size={20} />
      </ThemeIcon>
      <Stack gap={0} flex={1} miw={0}>
        <Text size="sm" fw={600}>
          {name}
        </Text>
        <Caption>
          {device.lastSyncAt
            ? t('users.syncedAt', { time: formatDateTime(device.lastSyncAt) })
            : t('users.signedInAt', { time: formatDateTime(device.createdAt) })}
        </Caption>
      </Stack>
      {device.isCurrent ? (
        <Tag tone="info">{t('users.thisBrowser')}</Tag>
      ) : (
        <Button variant="default" size="xs" loading={revoke.isPending} onClick={confirmRevocation}>
          {t('users.revoke')}
        </Button>
      )}
    </Group>
  );
}

export function DevicesDialog({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(listUserDevicesOptions({ path: { id: user.id } }));
  return (
    <Dialog title={t('users.devicesOf', { name: user.displayName })} size={500} onClose={onClose}>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Smartphone}
              title={t('users.noDevicesTitle')}
              message={t('users.noDevicesMessage')}
            />
          ) : (
            <Stack>
              {items.map(device => (
                <DeviceRow key={device.id} userId={user.id} device={device} />
              ))}
            </Stack>
          )
        }
      </QueryView>
    </Dialog>
  );
}
