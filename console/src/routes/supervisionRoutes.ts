import type { RouteObject } from 'react-router';

export const supervisionRoutes: RouteObject[] = [
  {
    path: 'dashboard',
    lazy: {
      Component: async () => (await import('@console/pages/dashboard/DashboardPage')).DashboardPage,
    },
  },
  {
    path: 'forms',
    lazy: {
      Component: async () => (await import('@console/pages/supervision/FormsPage')).FormsPage,
    },
  },
  {
    path: 'forms/:formId',
    lazy: { Component: async () => (await import('@console/pages/supervision/FormPage')).FormPage },
  },
  {
    path: 'actions',
    lazy: {
      Component: async () => (await import('@console/pages/supervision/ActionsPage')).ActionsPage,
    },
  },
  {
    path: 'actions/:actionId',
    lazy: {
      Component: async () => (await import('@console/pages/supervision/ActionPage')).ActionPage,
    },
  },
];
