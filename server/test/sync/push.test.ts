import { buildChange } from '@rondel/domain';
import {
  buildAnswerInput,
  buildCreateInput,
  buildSignedFormInputs,
  TEST_TIME,
} from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createGroup, createTeam, inviteAndSignIn } from '../support/test-organisation.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const { admin, lead, operator, templateId, createTeamProject } = await createTeam(server);

async function createFormKey() {
  return { id: randomUUID(), projectId: (await createTeamProject()).id, templateId };
}

async function listAuditKinds(entityId: string) {
  const { records } = await operator.pullPage();
  return records.auditEvents?.filter(event => event.entityId === entityId).map(event => event.kind);
}

describe('POST /sync/push', () => {
  it('returns the signed form and its assigned action', async () => {
    const form = await createFormKey();

    const { records } = await lead.pushChanges(...buildSignedFormInputs(form, { seal: 'no' }));

    expect(records).toMatchObject({
      submissions: [{ id: form.id, status: 'signed', answers: { seal: 'no' } }],
      actions: [{ title: 'Replace the seal', assigneeId: operator.id }],
    });
  });

  it('counts the open actions of earlier pushes when it chooses an assignee', async () => {
    const groupIds = [await createGroup(admin)];
    const signer = await inviteAndSignIn(server, admin, 'operator', groupIds);
    await inviteAndSignIn(server, admin, 'operator', groupIds);
    const projectId = (await createTeamProject({ groupIds })).id;
    const assigneeIds = new Set();

    for (const id of [randomUUID(), randomUUID()]) {
      const inputs = buildSignedFormInputs({ id, projectId, templateId }, { seal: 'no' });
      assigneeIds.add((await signer.pushChanges(...inputs)).records.actions?.[0]?.assigneeId);
    }

    expect(assigneeIds.size).toBe(2);
  });

  it.each([
    ['2027-01-08T09:00:00Z', '2027-01-08T09:00:00.000Z'],
    ['2027-01-08T09:00:00.120Z', '2027-01-08T09:00:00.120Z'],
    ['2027-01-08T09:00:00.123456Z', '2027-01-08T09:00:00.123Z'],
    ['2027-01-08T10:00:00.005+01:00', '2027-01-08T09:00:00.005Z'],
  ])('stores the time %s as %s', async (dueAt, expected) => {
    const form = await createFormKey();
    await lead.pushChanges(buildCreateInput(form, { dueAt }));

    const { records } = await lead.pullPage();

    expect(records.submissions?.find(({ id }) => id === form.id)?.dueAt).toBe(expected);
  });

  it('applies a change sent ten times in parallel once', async () => {
    const form = await createFormKey();
    const change = { ...buildCreateInput(form), clientId: randomUUID() };

    await Promise.all(Array.from({ length: 10 }, () => operator.pushChanges(change)));

    expect(await listAuditKinds(form.id)).toEqual(['created']);
  });

  it('answers a retried signing with the first outcome', async () => {
    const inputs = buildSignedFormInputs(await createFormKey(), { seal: 'no' });
    const changes = inputs.map(input => ({ ...input, clientId: randomUUID() }));
    await operator.pushChanges(...changes);

    const { results } = await operator.pushChanges(...changes);

    expect(results.map(result => result.status)).toEqual(['applied', 'applied', 'applied']);
  });

  it('answers 409 for an edit to a signed form', async () => {
    const form = await createFormKey();
    await operator.pushChanges(...buildSignedFormInputs(form, { seal: 'yes' }));

    const response = await lead.pushChanges(buildAnswerInput(form, { seal: 'no' }));

    expect(response).toMatchObject({
      status: 409,
      results: [{ code: 'submission_locked' }],
      records: { submissions: [{ answers: { seal: 'yes' } }] },
    });
  });

  it('applies the changes that follow a malformed one', async () => {
    const change = buildChange(buildCreateInput(await createFormKey()), randomUUID(), TEST_TIME);

    const { body } = await operator.http
      .post('/sync/push')
      .send({ sentAt: TEST_TIME, changes: [{ clientId: 'first', type: 'unknown' }, null, change] });

    expect(body.results).toMatchObject([
      { clientId: 'first', code: 'invalid_change' },
      { code: 'invalid_change' },
      { status: 'applied' },
    ]);
  });

  it('replaces characters that PostgreSQL refuses', async () => {
    const form = await createFormKey();

    const { records } = await operator.pushChanges(
      buildCreateInput(form),
      buildAnswerInput(form, { seal: 'a\0b\ud800' }),
    );

    expect(records.submissions?.[0]?.answers).toEqual({ seal: 'a\uFFFDb\uFFFD' });
  });

  it('rejects a change that names one project for a form stored in another', async () => {
    const form = await createFormKey();
    await operator.pushChanges(buildCreateInput(form));
    const otherProject = await createTeamProject();

    const { results } = await operator.pushChanges(
      buildAnswerInput({ ...form, projectId: otherProject.id }, { seal: 'no' }),
    );

    expect(results).toMatchObject([{ code: 'forbidden' }]);
  });

  it("rejects a change to a project outside the user's groups", async () => {
    const project = await createTeamProject({ groupIds: [] });

    const { status } = await operator.pushChanges(
      buildCreateInput({ id: randomUUID(), projectId: project.id, templateId }),
    );

    expect(status).toBe(403);
  });
});
