import { buildSignedFormInputs } from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { ChangeService } from '../../src/changes/change.service.js';
import { StreamWriter } from '../../src/streams/stream-writer.js';
import { createTeam } from '../support/test-organisation.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
const { admin, lead, operator, templateId, createTeamProject } = await createTeam(server);

function signForm(projectId: string, { user = operator, id = randomUUID() } = {}) {
  return user.pushChanges(...buildSignedFormInputs({ id, projectId, templateId }, { seal: 'no' }));
}

/** Signs one form as each of two users in each of four new projects, all at once. */
async function signFormsConcurrently() {
  const projects = await Promise.all([1, 2, 3, 4].map(() => createTeamProject()));
  const signings = projects.flatMap(({ id: projectId }) =>
    [operator, lead].map(user => ({ projectId, user, id: randomUUID() })),
  );
  const replies = await Promise.all(signings.map(signing => signForm(signing.projectId, signing)));
  return { projects, signings, replies };
}

/** Runs `work` while another transaction holds the project's lock. */
function runWithLockedProject<Result>(projectId: string, work: () => Promise<Result>) {
  return server.app.get(StreamWriter).writeProject(admin.orgId, projectId, work);
}

describe('concurrent pushes', () => {
  it('each return only their own form, signed by their sender', async () => {
    const { signings, replies } = await signFormsConcurrently();

    expect(replies.map(reply => reply.records.submissions)).toMatchObject(
      signings.map(({ id, projectId, user }) => [{ id, projectId, signedBy: user.id }]),
    );
  });

  it("add to their own projects' totals", async () => {
    const { projects } = await signFormsConcurrently();

    const { records } = await operator.pullPage();

    const formCounts = projects.map(
      ({ id }) => records.projects?.find(project => project.id === id)?.formCount,
    );
    expect(formCounts).toEqual([2, 2, 2, 2]);
  });

  it('leave audit trails that verify', async () => {
    const { projects } = await signFormsConcurrently();

    for (const { id } of projects) {
      const { body } = await admin.http.get(`/admin/projects/${id}/verification`).expect(200);
      expect(body).toMatchObject({ mismatch: null, formCount: 2 });
    }
  });

  it('do not wait for the pushes to a locked project', async () => {
    const [locked, free] = [await createTeamProject(), await createTeamProject()];

    const { waitingPushes, reply } = await runWithLockedProject(locked.id, async () => ({
      waitingPushes: [signForm(locked.id), signForm(locked.id), signForm(locked.id)],
      reply: await signForm(free.id),
    }));

    const replies = [reply, ...(await Promise.all(waitingPushes))];
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  });

  it('are not failed by a push whose transaction fails', async () => {
    const { id: projectId } = await createTeamProject();
    const ids = [1, 2, 3, 4, 5].map(() => randomUUID());
    server.app.get(ChangeService).addBatchListener(async (_scope, batches) => {
      if (batches.some(({ records }) => records.submissions.some(({ id }) => id === ids[2]))) {
        throw new Error('Simulated failure');
      }
    });

    const replies = await Promise.all(ids.map(id => signForm(projectId, { id })));

    expect(replies.map(({ status }) => status)).toEqual([200, 200, 500, 200, 200]);
  });
});
