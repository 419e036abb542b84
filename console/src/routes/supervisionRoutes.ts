import type { RouteObject } from 'react-router';

export const supervisionRoutes: RouteObject[] = [];
