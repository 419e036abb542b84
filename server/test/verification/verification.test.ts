import { buildCreateInput, buildSignInput, buildTemplateContent } from '@rondel/domain/testing';
import { type SQL, sql } from 'drizzle-orm';
import { Disk } from 'flydrive';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MediaService } from '../../src/media/media.service.js';
import { hashSignedContent } from '../../src/records/hashes.js';
import { readRecord } from '../../src/records/record-reader.js';
import type { Verification } from '../../src/verification/verification.schemas.js';
import { createTeam } from '../support/test-organisation.js';
import { buildRoundTemplate, TestProject } from '../support/test-project.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const team = await createTeam(server);
const disk = server.app.get(Disk);

async function verifyRecord(collection: 'forms' | 'projects', id: string): Promise<Verification> {
  return (await team.admin.http.get(`/admin/${collection}/${id}/verification`).expect(200)).body;
}

/** Signs a form in a new project, with an uploaded signature image. */
async function createSignedForm() {
  const project = await TestProject.create(team);
  const mediaId = await project.uploadImage();
  const { storageKey } = await server.app.get(MediaService).getMedia(team.admin.orgId, mediaId);
  return { ...(await project.signForm({ seal: 'yes' }, { mediaId })), storageKey };
}

/** Runs `statement` as the database's owner could, with the triggers of `table` switched off. */
async function executeWithoutTriggers(table: string, statement: SQL) {
  await server.db.transaction(async transaction => {
    await transaction.execute(sql`alter table ${sql.identifier(table)} disable trigger user`);
    await transaction.execute(statement);
    await transaction.execute(sql`alter table ${sql.identifier(table)} enable trigger user`);
  });
}

function alterForm(id: string, assignments: SQL) {
  return executeWithoutTriggers(
    'submissions',
    sql`update submissions set ${assignments} where id = ${id}`,
  );
}

describe('PostgreSQL', async () => {
  const { id, projectId } = await createSignedForm();

  it.each([
    ['change a signed answer', sql`update submissions set answers = '{}' where id = ${id}`],
    ['reopen a signed form', sql`update submissions set status = 'draft' where id = ${id}`],
    ['delete a signed form', sql`delete from submissions where id = ${id}`],
    ['truncate the forms', sql`truncate submissions cascade`],
    [
      'change a signature',
      sql`update signatures set user_name = 'Other' where submission_id = ${id}`,
    ],
    ['delete a signature', sql`delete from signatures where submission_id = ${id}`],
    ['change an audit event', sql`update audit_events set note = 'Other' where entity_id = ${id}`],
    ['delete an audit event', sql`delete from audit_events where entity_id = ${id}`],
    ["change a file's hash", sql`update media set sha256 = '' where project_id = ${projectId}`],
    ['change a published template', sql`update template_versions set sections = '[]'`],
  ])('refuses to %s', async (_description, statement) => {
    await expect(server.db.execute(statement)).rejects.toMatchObject({
      cause: { message: expect.stringContaining('the content is immutable') },
    });
  });
});

describe('verifying a form', () => {
  it('passes an unaltered form', async () => {
    const { id } = await createSignedForm();

    expect((await verifyRecord('forms', id)).mismatch).toBeNull();
  });

  it('counts the records that it checked', async () => {
    const { id } = await createSignedForm();

    expect(await verifyRecord('forms', id)).toMatchObject({
      formCount: 1,
      signatureCount: 1,
      mediaCount: 1,
      eventCount: 3,
    });
  });

  it('reports an image that has not arrived without failing', async () => {
    const { id } = await (await TestProject.create(team)).signForm();

    expect(await verifyRecord('forms', id)).toMatchObject({ mismatch: null, pendingMediaCount: 1 });
  });

  it('fails when a signed answer is altered in the database', async () => {
    const { id } = await createSignedForm();

    await alterForm(id, sql`answers = '{"seal": "no"}'`);

    expect((await verifyRecord('forms', id)).mismatch).toEqual({
      reason: 'content_altered',
      submissionId: id,
      sequence: null,
    });
  });

  it('fails when the stored hash is recomputed for the altered answer', async () => {
    const { id } = await createSignedForm();
    const altered = {
      ...(await readRecord(server.db, 'submissions', id)),
      answers: { seal: 'no' },
    };

    await alterForm(
      id,
      sql`answers = '{"seal": "no"}', content_hash = ${hashSignedContent(altered)}`,
    );

    expect((await verifyRecord('forms', id)).mismatch?.reason).toBe('content_altered');
  });

  it('fails when a signed form is set back to draft', async () => {
    const { id } = await createSignedForm();

    await alterForm(id, sql`status = 'draft'`);

    expect((await verifyRecord('forms', id)).mismatch?.reason).toBe('signature_altered');
  });

  it('names the nested form that was altered', async () => {
    const project = await TestProject.create(team, {
      template: buildRoundTemplate(team.templateId),
    });
    const { id, items } = await project.signRound([{ seal: 'yes' }, { seal: 'no' }]);

    await alterForm(items[1]!.id, sql`answers = '{"seal": "yes"}'`);

    expect((await verifyRecord('forms', id)).mismatch?.submissionId).toBe(items[1]!.id);
  });

  it('names a nested form that was detached from its tree', async () => {
    const project = await TestProject.create(team, {
      template: buildRoundTemplate(team.templateId),
    });
    const { id, items } = await project.signRound([{ seal: 'no' }]);

    await alterForm(items[0]!.id, sql`root_submission_id = id`);

    expect((await verifyRecord('forms', id)).mismatch?.submissionId).toBe(items[0]!.id);
  });

  it("fails when a signer's name is altered", async () => {
    const { id } = await createSignedForm();

    await executeWithoutTriggers(
      'signatures',
      sql`update signatures set user_name = 'Other' where submission_id = ${id}`,
    );

    expect((await verifyRecord('forms', id)).mismatch?.reason).toBe('signature_altered');
  });

  it('fails when a form is marked signed without its countersignature', async () => {
    const project = await TestProject.create(team, {
      template: buildTemplateContent({ requiresCountersign: true }),
    });
    const { id } = await project.signForm();

    await alterForm(id, sql`status = 'signed'`);

    expect((await verifyRecord('forms', id)).mismatch?.reason).toBe('signature_altered');
  });

  it('fails when a stored file is replaced', async () => {
    const { id, storageKey } = await createSignedForm();

    await disk.put(storageKey, 'other content');

    expect((await verifyRecord('forms', id)).mismatch?.reason).toBe('media_altered');
  });

  it('fails when a stored file is lost', async () => {
    const { id, storageKey } = await createSignedForm();

    await disk.delete(storageKey);

    expect((await verifyRecord('forms', id)).mismatch?.reason).toBe('media_missing');
  });
});

describe('verifying a project', () => {
  it('passes after a countersignature, a correction and an archive', async () => {
    const project = await TestProject.create(team, {
      template: buildTemplateContent({ requiresCountersign: true }),
    });
    const original = await project.signForm();
    await project.countersignForm(original);
    await project.archiveForm(await project.signCorrection(original, { seal: 'no' }));

    expect(await verifyRecord('projects', project.id)).toMatchObject({
      mismatch: null,
      formCount: 2,
      signatureCount: 3,
    });
  });

  it('checks more forms and events than one batch holds', async () => {
    const { id: projectId, templateId } = await TestProject.create(team);
    const forms = Array.from({ length: 210 }, () => ({ id: randomUUID(), projectId, templateId }));
    await team.operator.pushChanges(
      ...forms.flatMap(form => [buildCreateInput(form), buildSignInput(form, { seal: 'no' })]),
    );

    expect(await verifyRecord('projects', projectId)).toMatchObject({
      mismatch: null,
      formCount: 210,
      eventCount: 631,
    });
  });

  it('names the first altered event', async () => {
    const { id, projectId } = await createSignedForm();

    await executeWithoutTriggers(
      'audit_events',
      sql`update audit_events set actor_name = 'Other' where stream_id = ${projectId} and sequence >= 3`,
    );

    expect((await verifyRecord('projects', projectId)).mismatch).toEqual({
      reason: 'event_altered',
      submissionId: id,
      sequence: 3,
    });
  });

  it.each([
    ['the middle', 2],
    ['the end', 4],
  ])('names an event deleted from %s of the chain', async (_position, sequence) => {
    const { projectId } = await createSignedForm();

    await executeWithoutTriggers(
      'audit_events',
      sql`delete from audit_events where stream_id = ${projectId} and sequence = ${sequence}`,
    );

    expect((await verifyRecord('projects', projectId)).mismatch).toMatchObject({
      reason: 'event_missing',
      sequence,
    });
  });

  it('names a deleted signed form', async () => {
    const { id, projectId } = await createSignedForm();

    await executeWithoutTriggers(
      'signatures',
      sql`delete from signatures where submission_id = ${id}`,
    );
    await executeWithoutTriggers('submissions', sql`delete from submissions where id = ${id}`);

    expect((await verifyRecord('projects', projectId)).mismatch).toMatchObject({
      reason: 'form_missing',
      submissionId: id,
    });
  });
});
