import type { ProjectDetail } from '@rondel/api-client';
import { createContext, use } from 'react';

export const ProjectContext = createContext<ProjectDetail | null>(null);

/** Returns the project of the enclosing `ProjectLayout`. */
export function useProjectContext(): ProjectDetail {
  const detail = use(ProjectContext);
  if (!detail) {
    throw new Error('useProjectContext must be called inside ProjectLayout');
  }
  return detail;
}
