import type { RouteObject } from 'react-router';

export const planningRoutes: RouteObject[] = [];
