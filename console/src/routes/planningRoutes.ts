import type { RouteObject } from 'react-router';

export const planningRoutes: RouteObject[] = [
  {
    path: 'plans',
    lazy: { Component: async () => (await import('@console/pages/plans/PlansPage')).PlansPage },
  },
  {
    path: 'plans/new',
    lazy: {
      Component: async () => (await import('@console/pages/plans/PlanEditor')).PlanEditor,
    },
  },
  {
    path: 'plans/:planId',
    lazy: {
      Component: async () => (await import('@console/pages/plans/PlanEditorPage')).PlanEditorPage,
    },
  },
];
