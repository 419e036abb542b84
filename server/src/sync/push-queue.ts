import { type Actor, MAX_CHANGES_PER_PUSH, type ProjectChange } from '@rondel/domain';

/** With two, the handlers of one group run while PostgreSQL stores the other. */
const MAX_RUNNING_GROUPS = 2;

/** The part of a push that belongs to one project. */
export interface ProjectPush {
  orgId: string;
  projectId: string;
  actor: Actor;
  changes: ProjectChange[];
}

/** Must not reject. The map may leave out some of `pushes`. */
type RunGroup<Result> = (orgId: string, pushes: ProjectPush[]) => Promise<Map<ProjectPush, Result>>;

interface OrganisationQueue<Result> {
  /** Each waiting push with the function that resolves its promise, in order of arrival. */
  waiting: Map<ProjectPush, (result: Result | undefined) => void>;
  runningGroups: Set<ProjectPush[]>;
}

/** Returns the oldest pushes that fit in one group, among those whose project is not in a running one. */
function selectGroup<Result>({ waiting, runningGroups }: OrganisationQueue<Result>): ProjectPush[] {
  const busyProjectIds = new Set([...runningGroups].flat().map(push => push.projectId));
  const group: ProjectPush[] = [];
  let changeCount = 0;
  for (const push of waiting.keys()) {
    if (!busyProjectIds.has(push.projectId)) {
      changeCount += push.changes.length;
      if (changeCount > MAX_CHANGES_PER_PUSH) {
        break;
      }
      group.push(push);
    }
  }
  return group;
}

/**
 * Group commit: a push starts at once when it can, and the pushes of an organisation that had to
 * wait start together.
 */
export class PushQueue<Result> {
  private readonly queuesByOrgId = new Map<string, OrganisationQueue<Result>>();

  constructor(private readonly runGroup: RunGroup<Result>) {}

  /** Resolves to undefined when `runGroup` left `push` out. */
  enqueuePush(push: ProjectPush): Promise<Result | undefined> {
    const queue: OrganisationQueue<Result> = this.queuesByOrgId.get(push.orgId) ?? {
      waiting: new Map(),
      runningGroups: new Set(),
    };
    this.queuesByOrgId.set(push.orgId, queue);
    return new Promise(resolve => {
      queue.waiting.set(push, resolve);
      if (queue.runningGroups.size < MAX_RUNNING_GROUPS) {
        void this.drainQueue(push.orgId, queue);
      }
    });
  }

  private async drainQueue(orgId: string, queue: OrganisationQueue<Result>): Promise<void> {
    for (let group = selectGroup(queue); group.length > 0; group = selectGroup(queue)) {
      const resolvers = new Map(group.map(push => [push, queue.waiting.get(push)]));
      group.forEach(push => queue.waiting.delete(push));
      queue.runningGroups.add(group);
      const results = await this.runGroup(orgId, group);
      queue.runningGroups.delete(group);
      resolvers.forEach((resolve, push) => resolve?.(results.get(push)));
    }
    if (queue.runningGroups.size === 0) {
      this.queuesByOrgId.delete(orgId);
    }
  }
}
