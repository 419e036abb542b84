import { Button, Group, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import type { Delivery, DeliveryAttempt, DeliveryDetail } from '@rondel/api-client';
import { getDeliveryOptions, redeliverEventMutation } from '@rondel/api-client/queries';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Check, RotateCw, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '@console/components/Caption';
import { Dialog } from '@console/components/Dialog';
import { QueryView } from '@console/components/QueryView';
import { useFormatters } from '@console/hooks/useFormatters';
import { joinParts } from '@console/utils/joinParts';
import { CodeBlock } from './CodeBlock';
import { DeliveryStatusTag } from './DeliveryStatusTag';
import { describeAttempt } from './describeAttempt';

const PENDING_REFRESH_INTERVAL_MS = 1000;

function AttemptRow({ attempt }: { attempt: DeliveryAttempt }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { outcome, detail, at, durationMs } = attempt;
  const hasSucceeded = outcome === 'succeeded';
  return (
    <Group gap="sm" wrap="nowrap" align="flex-start">
      <ThemeIcon variant="light" color={hasSucceeded ? 'success' : 'danger'} size={22} radius="xl">
        {hasSucceeded ? <Check size={13} /> : <X size={13} />}
      </ThemeIcon>
      <Stack gap={0} flex={1} miw={0}>
        <Group justify="space-between" gap={4}>
          <Text size="sm" fw={600}>
            {describeAttempt(t, attempt)}
          </Text>
          <Caption>
            {joinParts(formatDateTime(at), t('integrations.deliveries.duration', { durationMs }))}
          </Caption>
        </Group>
        {outcome === 'private_address' && (
          <Caption>{t('integrations.deliveries.privateAddressHint')}</Caption>
        )}
        {detail && (
          <Text fz={12} c="dimmed" ff="monospace">
            {detail}
          </Text>
        )}
      </Stack>
    </Group>
  );
}

function NextAttempt({ delivery }: { delivery: Delivery }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { isWebhookEnabled, nextAttemptAt, attempts } = delivery;
  if (!isWebhookEnabled) {
    return <Caption>{t('integrations.deliveries.pausedHint')}</Caption>;
  }
  return (
    nextAttemptAt && (
      <Caption>
        {attempts.length === 0
          ? t('integrations.deliveries.sending')
          : t('integrations.deliveries.nextAttempt', { time: formatDateTime(nextAttemptAt) })}
      </Caption>
    )
  );
}

function DeliveryContent({ delivery }: { delivery: DeliveryDetail }): ReactNode {
  const { t } = useTranslation();
  const redelivery = useMutation(redeliverEventMutation());
  const { id } = delivery;
  return (
    <Stack>
      <Group gap="sm" role="status">
        <DeliveryStatusTag status={delivery.status} />
        <Text size="sm">{joinParts(delivery.webhookName, delivery.subject)}</Text>
      </Group>
      <Stack gap={8}>
        <Title order={3}>{t('integrations.deliveries.attempts')}</Title>
        {delivery.attempts.map(attempt => (
          <AttemptRow key={attempt.at} attempt={attempt} />
        ))}
        <NextAttempt delivery={delivery} />
      </Stack>
      <CodeBlock title={t('integrations.deliveries.payload')}>
        {JSON.stringify(JSON.parse(delivery.payload), null, 2)}
      </CodeBlock>
      <Group justify="space-between">
        <Caption>{t('integrations.deliveries.eventId', { id })}</Caption>
        <Button
          leftSection={<RotateCw size={16} />}
          loading={redelivery.isPending}
          disabled={!delivery.isWebhookEnabled}
          onClick={() => redelivery.mutate({ path: { id } })}
        >
          {t('integrations.deliveries.redeliver')}
        </Button>
      </Group>
    </Stack>
  );
}

export function DeliveryDialog({
  delivery,
  onClose,
}: {
  delivery: Delivery;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const query = useQuery({
    ...getDeliveryOptions({ path: { id: delivery.id } }),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && PENDING_REFRESH_INTERVAL_MS,
  });
  return (
    <Dialog title={t(`integrations.eventTypes.${delivery.eventType}`)} size={680} onClose={onClose}>
      <QueryView query={query}>{detail => <DeliveryContent delivery={detail} />}</QueryView>
    </Dialog>
  );
}
