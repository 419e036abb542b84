import type { Member, Role } from '../records/people.ts';

/**
 * Returns the member with `role` who has the fewest open actions, ties going to the lowest user id,
 * or null when no member has that role.
 */
export function selectAssignee(
  members: Member[],
  role: Role,
  openActionCounts: ReadonlyMap<string, number>,
): string | null {
  const getOpenCount = (member: Member): number => openActionCounts.get(member.id) ?? 0;
  const [assignee] = members
    .filter(member => member.role === role)
    .sort(
      (first, second) =>
        getOpenCount(first) - getOpenCount(second) || (first.id < second.id ? -1 : 1),
    );
  return assignee?.id ?? null;
}
