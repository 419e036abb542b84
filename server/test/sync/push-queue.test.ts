import { setImmediate } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { type ProjectPush, PushQueue } from '../../src/sync/push-queue.js';

function buildPush(projectId: string, { orgId = 'org', changeCount = 1 } = {}) {
  return { orgId, projectId, changes: Array.from({ length: changeCount }) } as ProjectPush;
}

/** Enqueues `pushes` at once, and returns the project ids of each group in order of starting. */
async function listGroups(pushes: ProjectPush[]) {
  const groups: string[][] = [];
  const queue = new PushQueue(async (_orgId, group) => {
    groups.push(group.map(push => push.projectId));
    await setImmediate();
    return new Map();
  });
  await Promise.all(pushes.map(push => queue.enqueuePush(push)));
  return groups;
}

describe('PushQueue', () => {
  it('groups the pushes that arrive while two groups run', async () => {
    const pushes = ['a', 'b', 'c', 'd'].map(projectId => buildPush(projectId));

    expect(await listGroups(pushes)).toEqual([['a'], ['b'], ['c', 'd']]);
  });

  it('runs one group at a time for a project', async () => {
    const pushes = ['a', 'a', 'a'].map(projectId => buildPush(projectId));

    expect(await listGroups(pushes)).toEqual([['a'], ['a', 'a']]);
  });

  it('keeps a group within the size of one push', async () => {
    const pushes = [1, 300, 300].map(changeCount => buildPush('a', { changeCount }));

    expect(await listGroups(pushes)).toEqual([['a'], ['a'], ['a']]);
  });

  it("does not queue one organisation's push behind another's", async () => {
    const pushes = ['a', 'b', 'c'].map(projectId => buildPush(projectId));

    const groups = await listGroups([...pushes, buildPush('d', { orgId: 'other' })]);

    expect(groups).toEqual([['a'], ['b'], ['d'], ['c']]);
  });

  it('resolves each push to its own result', async () => {
    const queue = new PushQueue(
      async (_orgId, group) => new Map(group.map(push => [push, push.projectId])),
    );

    const results = ['a', 'b', 'c', 'd'].map(projectId => queue.enqueuePush(buildPush(projectId)));

    expect(await Promise.all(results)).toEqual(['a', 'b', 'c', 'd']);
  });
});
