import { MAX_DOCUMENT_BYTES } from '@rondel/domain';
import { describe, expect, it } from 'vitest';
import { createOrganisation, createTeam } from '../support/test-organisation.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const { admin, lead, operator, createTeamProject } = await createTeam(server);

const PDF_CONTENT = Buffer.from('%PDF-1.4\n%%EOF\n');

async function postDocument(content: Buffer = PDF_CONTENT) {
  const projectId = (await createTeamProject()).id;
  const listPath = `/admin/projects/${projectId}/documents`;
  const { body } = await admin.http
    .post(listPath)
    .query({ title: 'Lockout procedure' })
    .attach('file', content, 'lockout.pdf');
  return { body, projectId, listPath, path: `${listPath}/${body.id}` };
}

async function postOpenedDocument() {
  const document = await postDocument();
  await operator.pushChanges({
    type: 'receipt.create',
    projectId: document.projectId,
    entityId: document.body.id,
    payload: { targetType: 'document', revision: 1 },
  });
  return document;
}

describe('project documents', () => {
  it('notifies the members of a new document', async () => {
    const { body } = await postDocument();

    const { records } = await operator.pullPage();

    expect(records.notifications?.filter(({ targetId }) => targetId === body.id)).toMatchObject([
      { kind: 'document_published', title: 'Lockout procedure' },
    ]);
  });

  it('shows which members have opened the document', async () => {
    const { path } = await postOpenedDocument();

    expect((await admin.http.get(path)).body.members).toMatchObject([
      { id: lead.id, openedAt: null },
      { id: operator.id, openedAt: expect.any(String) },
    ]);
  });

  it('counts the readers of the current revision', async () => {
    const { listPath } = await postOpenedDocument();

    expect((await admin.http.get(listPath)).body.items).toMatchObject([{ readerCount: 1 }]);
  });

  it('counts no reader for a new revision', async () => {
    const { path, listPath } = await postOpenedDocument();

    await admin.http
      .post(`${path}/revisions`)
      .attach('file', PDF_CONTENT, 'lockout-b.pdf')
      .expect(201);

    expect((await admin.http.get(listPath)).body.items).toMatchObject([
      { revision: 2, readerCount: 0 },
    ]);
  });

  it('accepts a file of exactly 25 MB', async () => {
    const { body } = await postDocument(Buffer.concat([PDF_CONTENT], MAX_DOCUMENT_BYTES));

    expect(body.byteCount).toBe(26_214_400);
  });

  it('refuses a file over 25 MB', async () => {
    const { body } = await postDocument(Buffer.concat([PDF_CONTENT], MAX_DOCUMENT_BYTES + 1));

    expect(body.errors).toMatchObject([{ field: 'file', code: 'too_big' }]);
  });

  it('refuses a file that is a PDF only by name', async () => {
    const { body } = await postDocument(Buffer.from('Plain text'));

    expect(body.errors).toMatchObject([{ field: 'file', code: 'unsupported_type' }]);
  });

  it('hides a document from another organisation', async () => {
    const { path } = await postDocument();
    const otherAdmin = await createOrganisation(server);

    expect((await otherAdmin.http.get(path)).status).toBe(404);
  });
});
