import type { Webhook } from '@rondel/api-client';
import {
  deleteWebhookMutation,
  replaceWebhookSecretMutation,
  sendTestEventMutation,
  updateWebhookMutation,
} from '@rondel/api-client/queries';
import { useMutation } from '@tanstack/react-query';
import { History, Pause, Pencil, Play, RefreshCw, Send, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { askConfirmation } from '@console/components/askConfirmation';
import { type RowAction, RowActionsMenu } from '@console/components/RowActionsMenu';
import { DeliveryDialog } from './DeliveryDialog';
import { SecretDialog } from './SecretDialog';

export function WebhookMenu({
  webhook,
  onEdit,
}: {
  webhook: Webhook;
  onEdit: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const testEvent = useMutation(sendTestEventMutation());
  const update = useMutation(updateWebhookMutation());
  const secretReplacement = useMutation(replaceWebhookSecretMutation());
  const deletion = useMutation(deleteWebhookMutation());
  const { id, name, isEnabled } = webhook;
  const path = { id };
  const toggleEnabled = (): void =>
    update.mutate({ path, body: { ...webhook, isEnabled: !isEnabled } });

  const actions: RowAction[] = [
    {
      label: t('integrations.webhooks.sendTest'),
      icon: Send,
      isHidden: !isEnabled,
      onSelect: () => testEvent.mutate({ path }),
    },
    {
      label: t('integrations.webhooks.showDeliveries'),
      icon: History,
      onSelect: () => navigate(`/integrations/deliveries?webhookId=${id}`),
    },
    { label: t('common.edit'), icon: Pencil, onSelect: onEdit },
    {
      label: t('integrations.webhooks.resume'),
      icon: Play,
      isHidden: isEnabled,
      onSelect: toggleEnabled,
    },
    {
      label: t('integrations.webhooks.pause'),
      icon: Pause,
      isHidden: !isEnabled,
      onSelect: () =>
        askConfirmation({
          title: t('integrations.webhooks.pauseTitle', { name }),
          message: t('integrations.webhooks.pauseMessage'),
          confirmLabel: t('integrations.webhooks.pause'),
          onConfirm: toggleEnabled,
        }),
    },
    {
      label: t('integrations.webhooks.replaceSecret'),
      icon: RefreshCw,
      onSelect: () =>
        askConfirmation({
          title: t('integrations.webhooks.replaceSecretTitle', { name }),
          message: t('integrations.webhooks.replaceSecretMessage'),
          confirmLabel: t('integrations.webhooks.replaceSecret'),
          onConfirm: () => secretReplacement.mutate({ path }),
        }),
    },
    {
      label: t('common.delete'),
      icon: Trash2,
      isDestructive: true,
      onSelect: () =>
        askConfirmation({
          title: t('common.deleteTitle', { name }),
          message: t('integrations.webhooks.deleteMessage'),
          confirmLabel: t('common.delete'),
          onConfirm: () => deletion.mutate({ path }),
        }),
    },
  ];

  return (
    <>
      <RowActionsMenu name={name} actions={actions} />
      {testEvent.data && <DeliveryDialog delivery={testEvent.data} onClose={testEvent.reset} />}
      {secretReplacement.data && (
        <SecretDialog
          kind="webhooks"
          secret={secretReplacement.data.secret}
          onClose={secretReplacement.reset}
        />
      )}
    </>
  );
}
