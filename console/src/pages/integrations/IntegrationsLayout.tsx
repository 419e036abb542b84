import { Button } from '@mantine/core';
import { BookOpen, KeyRound, Webhook } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { Page } from '@console/components/Page';
import { PageTabs } from '@console/components/PageTabs';
import { ApiKeyDialog } from './ApiKeyDialog';
import { WebhookDialog } from './WebhookDialog';

export function IntegrationsLayout(): ReactNode {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'key' | 'webhook' | null>(null);
  const title = t('common.navigation.integrations');
  return (
    <Page
      title={title}
      description={t('integrations.description')}
      actions={
        <>
          <Button
            component="a"
            href="/v1/docs"
            target="_blank"
            variant="default"
            leftSection={<BookOpen size={16} />}
          >
            {t('integrations.reference')}
          </Button>
          <Button
            variant="default"
            leftSection={<Webhook size={16} />}
            onClick={() => setDialog('webhook')}
          >
            {t('integrations.webhooks.create')}
          </Button>
          <Button leftSection={<KeyRound size={16} />} onClick={() => setDialog('key')}>
            {t('integrations.keys.create')}
          </Button>
        </>
      }
    >
      <PageTabs
        label={title}
        tabs={[
          { to: '/integrations', label: t('integrations.keys.title') },
          { to: '/integrations/webhooks', label: t('integrations.webhooks.title') },
          { to: '/integrations/deliveries', label: t('integrations.deliveries.title') },
        ]}
      />
      <Outlet />
      {dialog === 'key' && <ApiKeyDialog onClose={() => setDialog(null)} />}
      {dialog === 'webhook' && <WebhookDialog onClose={() => setDialog(null)} />}
    </Page>
  );
}
