import type { ProjectDetail } from '@rondel/api-client';
import { useOutletContext } from 'react-router';

/** Returns the project of the enclosing `ProjectLayout`. */
export function useProjectContext(): ProjectDetail {
  return useOutletContext<ProjectDetail>();
}
