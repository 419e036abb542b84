import { addDays, type ProjectChangeInput } from '@rondel/domain';
import { buildCreateInput, buildSignedFormInputs, type FormKey } from '@rondel/domain/testing';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { ChangeService } from '../../src/changes/change.service.js';
import { buildSystemActor } from '../../src/auth/access.js';
import { syncEntries } from '../../src/database/schema/streams.js';
import { StreamWriter } from '../../src/streams/stream-writer.js';
import { createGroup, createTeam, inviteAndSignIn } from '../support/test-organisation.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const { admin, templateId, createTeamProject } = await createTeam(server);

/** Returns a user whose only project is new, and the key of a form to create there. */
async function createProjectMember() {
  const groupIds = [await createGroup(admin)];
  const project = await createTeamProject({ groupIds });
  const member = await inviteAndSignIn(server, admin, 'operator', groupIds);
  return { member, groupIds, form: { id: randomUUID(), projectId: project.id, templateId } };
}

describe('GET /sync', () => {
  it("lists only the projects of the user's groups", async () => {
    const { member, form } = await createProjectMember();
    await createTeamProject();

    expect(await member.pullPage()).toMatchObject({
      projectIds: [form.projectId],
      records: { projects: [{ id: form.projectId }] },
    });
  });

  it('returns no records when nothing is new', async () => {
    const { member } = await createProjectMember();
    const { cursor } = await member.pullPage();

    expect((await member.pullPage(cursor)).records).toEqual({});
  });

  it('asks for a full sync when the cursor is unknown', async () => {
    expect(await admin.pullPage(randomUUID())).toMatchObject({
      requiresFullSync: true,
      cursor: null,
    });
  });

  it('keeps the saved cursor of a phone that pulls one page ahead', async () => {
    const { member, form } = await createProjectMember();
    const savedCursor = (await member.pullPage()).cursor;
    await member.pushChanges(buildCreateInput(form));
    const unsavedCursor = (await member.pullPage(savedCursor)).cursor;
    await member.pushChanges(buildCreateInput({ ...form, id: randomUUID() }));

    await member.pullPage(unsavedCursor);

    expect((await member.pullPage(savedCursor)).requiresFullSync).toBe(false);
  });

  it('delivers a write that commits after a later one was pulled', async () => {
    const { member, groupIds, form } = await createProjectMember();
    const laterForm = {
      id: randomUUID(),
      projectId: (await createTeamProject({ groupIds })).id,
      templateId,
    };

    const firstPage = await server.app
      .get(StreamWriter)
      .writeProject(admin.orgId, form.projectId, async stream => {
        await server.app
          .get(ChangeService)
          .applyAtomically(stream, buildSystemActor(admin.orgId), [buildCreateInput(form)]);
        await member.pushChanges(buildCreateInput(laterForm));
        return member.pullPage();
      });
    const secondPage = await member.pullPage(firstPage.cursor);

    expect([firstPage.records.submissions, secondPage.records.submissions]).toMatchObject([
      [{ id: laterForm.id }],
      [{ id: form.id }],
    ]);
  });

  it('backfills a project when the user joins its group again', async () => {
    const { member, groupIds, form } = await createProjectMember();
    await member.pushChanges(buildCreateInput(form));
    const joinedPage = await member.pullPage();
    await admin.http.patch(`/admin/users/${member.id}`).send({ groupIds: [] });
    const leftPage = await member.pullPage(joinedPage.cursor);

    await admin.http.patch(`/admin/users/${member.id}`).send({ groupIds });

    expect((await member.pullPage(leftPage.cursor)).records.submissions).toMatchObject([
      { id: form.id },
    ]);
  });

  it('keeps a favourite from colleagues', async () => {
    const {
      member,
      groupIds,
      form: { projectId },
    } = await createProjectMember();
    const colleague = await inviteAndSignIn(server, admin, 'lead', groupIds);

    await member.pushChanges({
      type: 'favourite.set',
      projectId,
      entityId: projectId,
      payload: { isFavourite: true },
    });

    expect((await colleague.pullPage()).records.favourites).toBeUndefined();
  });

  it('sends a form again when a step links it', async () => {
    const { member, form } = await createProjectMember();
    await member.pushChanges(...buildSignedFormInputs(form, { seal: 'yes' }));
    const { cursor } = await member.pullPage();

    await admin.http
      .post(`/admin/projects/${form.projectId}/steps`)
      .send({ title: 'Drain', plannedAt: '2027-01-08T08:00:00Z', linkedSubmissionId: form.id });

    expect((await member.pullPage(cursor)).records).toMatchObject({
      submissions: [{ id: form.id }],
      signatures: [{ submissionId: form.id }],
    });
  });

  it('reports a deleted record', async () => {
    const { member, form } = await createProjectMember();
    const stepsPath = `/admin/projects/${form.projectId}/steps`;
    const step = (
      await admin.http.post(stepsPath).send({ title: 'Drain', plannedAt: '2027-01-08T08:00:00Z' })
    ).body;
    const { cursor } = await member.pullPage();

    await admin.http.delete(`${stepsPath}/${step.id}`);

    expect((await member.pullPage(cursor)).deletions).toEqual([
      { collection: 'executionSteps', id: step.id },
    ]);
  });

  it('sends no audit event while records remain', async () => {
    const { member, form } = await createProjectMember();
    const buildBatch = () =>
      Array.from({ length: 500 }, () => buildCreateInput({ ...form, id: randomUUID() }));
    await member.pushChanges(...buildBatch());
    await member.pushChanges(...buildBatch());

    const { hasMoreRecords, records } = await member.pullPage();

    expect({ hasMoreRecords, auditEvents: records.auditEvents }).toEqual({
      hasMoreRecords: true,
      auditEvents: undefined,
    });
  });
});

describe('the retention window', () => {
  async function pullAfter91Days(buildInputs: (form: FormKey) => ProjectChangeInput[]) {
    const { member, form } = await createProjectMember();
    const updatedAt = addDays(new Date().toISOString(), -91);
    await member.pushChanges(...buildInputs(form).map(input => ({ ...input, updatedAt })));
    await server.db
      .update(syncEntries)
      .set({ writtenAt: updatedAt })
      .where(eq(syncEntries.streamId, form.projectId));
    return (await member.pullPage()).records;
  }

  it('leaves out an old signed form', async () => {
    expect(
      (await pullAfter91Days(form => buildSignedFormInputs(form, { seal: 'yes' }))).submissions,
    ).toBeUndefined();
  });

  it('keeps an old draft', async () => {
    expect((await pullAfter91Days(form => [buildCreateInput(form)])).submissions).toMatchObject([
      { status: 'draft' },
    ]);
  });

  it('keeps an old open action with its source answer', async () => {
    expect(
      (await pullAfter91Days(form => buildSignedFormInputs(form, { seal: 'no' }))).actions,
    ).toMatchObject([{ sourceAnswer: { value: 'no' } }]);
  });
});

describe('GET /sync/wait', () => {
  it('answers when a change is committed', async () => {
    const { member, form } = await createProjectMember();
    const { cursor } = await member.pullPage();

    const [{ body }] = await Promise.all([
      member.http.get('/sync/wait').query({ since: cursor }),
      member.pushChanges(buildCreateInput(form)),
    ]);

    expect(body).toEqual({ hasChanges: true });
  });
});
