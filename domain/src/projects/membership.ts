import type { User } from '../records/people.ts';
import type { Project } from '../records/project.ts';

export function isProjectMember(user: User, project: Project): boolean {
  return (
    user.removedAt === null && user.groupIds.some(groupId => project.groupIds.includes(groupId))
  );
}
