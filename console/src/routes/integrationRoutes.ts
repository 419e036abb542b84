import type { RouteObject } from 'react-router';

export const integrationRoutes: RouteObject[] = [
  {
    path: 'integrations',
    lazy: {
      Component: async () =>
        (await import('@console/pages/integrations/IntegrationsLayout')).IntegrationsLayout,
    },
    children: [
      {
        index: true,
        lazy: {
          Component: async () =>
            (await import('@console/pages/integrations/ApiKeysTab')).ApiKeysTab,
        },
      },
      {
        path: 'webhooks',
        lazy: {
          Component: async () =>
            (await import('@console/pages/integrations/WebhooksTab')).WebhooksTab,
        },
      },
      {
        path: 'deliveries',
        lazy: {
          Component: async () =>
            (await import('@console/pages/integrations/DeliveriesTab')).DeliveriesTab,
        },
      },
    ],
  },
];
