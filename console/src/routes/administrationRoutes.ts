import type { RouteObject } from 'react-router';

export const administrationRoutes: RouteObject[] = [
  {
    path: 'projects/:projectId',
    lazy: {
      Component: async () => (await import('@console/pages/projects/ProjectLayout')).ProjectLayout,
    },
  },
];
