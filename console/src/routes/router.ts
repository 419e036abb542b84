import { createBrowserRouter, replace } from 'react-router';
import { NotFoundState } from '@console/components/NotFoundState';
import { LoadingSkeleton } from '@console/components/QueryView';
import { ConsoleLayout } from '@console/layout/ConsoleLayout';
import { RenderErrorPage } from '@console/layout/RenderErrorPage';
import { administrationRoutes } from './administrationRoutes';
import { integrationRoutes } from './integrationRoutes';
import { planningRoutes } from './planningRoutes';
import { supervisionRoutes } from './supervisionRoutes';
import { templateRoutes } from './templateRoutes';

const pageRoutes = [
  { index: true, loader: () => replace('/dashboard') },
  ...supervisionRoutes,
  ...templateRoutes,
  ...planningRoutes,
  ...administrationRoutes,
  ...integrationRoutes,
  { path: '*', Component: NotFoundState },
];

export const router = createBrowserRouter(
  [
    {
      Component: ConsoleLayout,
      HydrateFallback: LoadingSkeleton,
      children: [{ ErrorBoundary: RenderErrorPage, children: pageRoutes }],
    },
  ],
  { basename: '/console' },
);
