import type { RouteObject } from 'react-router';

export const templateRoutes: RouteObject[] = [
  {
    path: 'templates',
    lazy: {
      Component: async () => (await import('@console/pages/templates/TemplatesPage')).TemplatesPage,
    },
  },
  {
    path: 'templates/import',
    lazy: { Component: async () => (await import('@console/pages/imports/ImportPage')).ImportPage },
  },
  {
    path: 'templates/:templateId',
    lazy: {
      Component: async () => (await import('@console/pages/builder/BuilderPage')).BuilderPage,
    },
  },
];
