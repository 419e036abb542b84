import { createBrowserRouter, replace } from 'react-router';
import { LoadingSkeleton } from '@console/components/QueryView';
import { ConsoleLayout } from '@console/layout/ConsoleLayout';
import { NotFoundPage, RenderErrorPage } from '@console/layout/FallbackPages';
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
  { path: '*', Component: NotFoundPage },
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
