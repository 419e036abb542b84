import { deriveNestedSubmissionId, formatReference } from '@rondel/domain';
import {
  buildCreateInput,
  buildField,
  buildSignedFormInputs,
  buildTemplateContent,
} from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { deriveId } from '../../src/records/derive-id.js';
import type { SearchQuery, SearchResults } from '../../src/search/search.schemas.js';
import {
  buildProjectInput,
  createOrganisation,
  createTeam,
  inviteAndSignIn,
  publishTemplate,
} from '../support/test-organisation.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const { admin, operator, templateId, createTeamProject } = await createTeam(server);
const valveTemplateId = await publishTemplate(
  admin,
  buildTemplateContent({ name: 'Contrôle vanne' }),
);
const roundTemplateId = await publishTemplate(
  admin,
  buildTemplateContent({
    name: 'Night round',
    fields: [buildField({ id: 'valve', type: 'nested', nestedTemplateId: valveTemplateId })],
  }),
);
const nonMembers = [
  { name: 'a user outside its groups', user: await inviteAndSignIn(server, admin, 'lead', []) },
  { name: 'an administrator outside its groups', user: admin },
  { name: 'another organisation', user: await createOrganisation(server) },
];

/** Creates a project whose signed pump inspection has one action. */
async function createSignedForm() {
  const form = { id: randomUUID(), projectId: (await createTeamProject()).id, templateId };
  await operator.pushChanges(...buildSignedFormInputs(form, { seal: 'no' }));
  return form;
}

/** Creates a project with a "Night round" that nests a "Contrôle vanne". */
async function createNestedForm() {
  const projectId = (await createTeamProject({ templateIds: [roundTemplateId] })).id;
  const parent = { id: randomUUID(), projectId, templateId: roundTemplateId };
  const payload = { parentSubmissionId: parent.id, parentFieldId: 'valve', itemKey: '' };
  const id = deriveNestedSubmissionId(deriveId, payload);
  await operator.pushChanges(
    buildCreateInput(parent, { nestedVersions: { [valveTemplateId]: 1 } }),
    {
      type: 'submission.create_nested',
      projectId,
      entityId: id,
      payload,
    },
  );
  return { id, projectId, parentId: parent.id };
}

async function searchForms(
  query: Partial<SearchQuery>,
  user = operator,
): Promise<SearchResults['items']> {
  return (await user.http.get('/search').query(query).expect(200)).body.items;
}

function removeProjectGroups(projectId: string) {
  return admin.http.put(`/admin/projects/${projectId}`).send(buildProjectInput()).expect(200);
}

describe('GET /search', () => {
  it.each(['controle', 'CONTRÔLE'])('finds a nested "Contrôle vanne" for %s', async text => {
    const { projectId } = await createNestedForm();

    expect(await searchForms({ text, projectId })).toMatchObject([
      { templateName: 'Contrôle vanne', parentTemplateName: 'Night round' },
    ]);
  });

  it('finds a form by the start of its reference in lower case', async () => {
    const { id } = await createSignedForm();

    expect(
      await searchForms({ text: formatReference(id).slice(0, 7).toLowerCase() }),
    ).toMatchObject([{ id }]);
  });

  it('combines a word of the template name with an equipment tag', async () => {
    const { projectId } = await createSignedForm();
    const { body: pump } = await admin.http
      .post(`/admin/projects/${projectId}/equipment`)
      .send({ tag: 'P-101', name: 'Cooling water', location: '' })
      .expect(201);
    await operator.pushChanges(
      buildCreateInput({ id: randomUUID(), projectId, templateId }, { equipmentId: pump.id }),
    );

    expect(await searchForms({ text: 'p-101 inspection' })).toMatchObject([
      { equipmentTag: 'P-101' },
    ]);
  });

  it('continues on the next page without repeating a form', async () => {
    const { id, projectId } = await createSignedForm();
    await operator.pushChanges(buildCreateInput({ id: randomUUID(), projectId, templateId }));

    expect(await searchForms({ text: 'pump', projectId, page: 2, pageSize: 1 })).toMatchObject([
      { id },
    ]);
  });

  it.each(['%', '_', '\0', '\u0301'])('finds nothing for %j', async text => {
    await createSignedForm();

    expect(await searchForms({ text })).toEqual([]);
  });

  it('refuses blank text and names the field', async () => {
    const { body } = await operator.http.get('/search').query({ text: ' ' }).expect(400);

    expect(body.errors).toMatchObject([{ field: 'text' }]);
  });

  it.each(nonMembers)("hides a project's forms from $name", async ({ user }) => {
    const { projectId } = await createSignedForm();

    expect(await searchForms({ text: 'pump', projectId }, user)).toEqual([]);
  });

  it("hides a project's forms from a former member", async () => {
    const { id, projectId } = await createSignedForm();
    await removeProjectGroups(projectId);

    expect(await searchForms({ text: formatReference(id) })).toEqual([]);
  });
});

describe('GET /submissions/:id', () => {
  it('returns the form with its template, signature, action and history', async () => {
    const { id } = await createSignedForm();

    const { body } = await operator.http.get(`/submissions/${id}`).expect(200);

    expect(body).toMatchObject({
      submissions: [{ id, answers: { seal: 'no' } }],
      templates: [{ name: 'Pump inspection' }],
      signatures: [{ userId: operator.id }],
      actions: [{ title: 'Replace the seal' }],
      auditEvents: expect.arrayContaining([expect.objectContaining({ kind: 'signed' })]),
    });
  });

  it('returns the whole tree for a nested form', async () => {
    const { id, parentId } = await createNestedForm();

    const { body } = await operator.http.get(`/submissions/${id}`).expect(200);

    expect(body.submissions).toContainEqual(expect.objectContaining({ id: parentId }));
  });

  it.each(nonMembers)('answers 404 to $name', async ({ user }) => {
    const { id } = await createSignedForm();

    expect((await user.http.get(`/submissions/${id}`)).status).toBe(404);
  });

  it('answers 404 to a former member', async () => {
    const { id, projectId } = await createSignedForm();
    await removeProjectGroups(projectId);

    expect((await operator.http.get(`/submissions/${id}`)).status).toBe(404);
  });
});
