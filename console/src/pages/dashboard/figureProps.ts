import type { Dashboard } from '@rondel/api-client';

export interface FigureProps {
  dashboard: Dashboard;
  /** The project that `dashboard` is limited to, which each figure's link repeats. */
  projectId?: string;
}
