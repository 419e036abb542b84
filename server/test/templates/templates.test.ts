import type { TemplateContent } from '@rondel/domain';
import {
  buildField,
  buildRule,
  buildSignedFormInputs,
  buildTemplateContent,
} from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOrganisation, createTeam, publishTemplate } from '../support/test-organisation.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const { admin, operator, createTeamProject } = await createTeam(server);
const otherAdmin = await createOrganisation(server);

function buildParent(name: string, nestedTemplateId: string) {
  return buildTemplateContent({ name, fields: [buildField({ type: 'nested', nestedTemplateId })] });
}

async function createDraft(content = buildTemplateContent()): Promise<string> {
  return (await admin.http.post('/admin/templates').send(content).expect(201)).body.id;
}

function saveDraft(id: string, revision: number, draft: TemplateContent) {
  return admin.http.put(`/admin/templates/${id}`).send({ revision, draft });
}

function publishDraft(id: string, revision: number, changeNote = '') {
  return admin.http.post(`/admin/templates/${id}/publish`).send({ revision, changeNote });
}

async function createTemplateInProject(name = 'Pump inspection') {
  const templateId = await publishTemplate(admin, buildTemplateContent({ name }));
  return { templateId, projectId: (await createTeamProject({ templateIds: [templateId] })).id };
}

describe('listing', () => {
  it('finds a template without its accents, with its counts', async () => {
    await createTemplateInProject('Contrôle vanne');

    const { body } = await admin.http.get('/admin/templates').query({ search: 'CONTROLE' });

    expect(body.items).toMatchObject([
      { name: 'Contrôle vanne', fieldCount: 1, projectCount: 1, latestVersion: 1 },
    ]);
  });

  it('lists a retired template only under that status', async () => {
    const id = await createDraft(buildTemplateContent({ name: 'Boiler log' }));
    await admin.http.post(`/admin/templates/${id}/retire`).expect(200);

    const active = await admin.http.get('/admin/templates?search=Boiler');
    const retired = await admin.http.get('/admin/templates?search=Boiler&status=retired');

    expect([active.body.totalCount, retired.body.totalCount]).toEqual([0, 1]);
  });

  it('refuses an operator', async () => {
    await operator.http.get('/admin/templates').expect(403);
  });

  it.each([
    ['get', ''],
    ['get', '/versions'],
    ['get', '/versions/1'],
    ['post', '/duplicate'],
    ['post', '/retire'],
    ['post', '/publish'],
  ] as const)('hides %s /:id%s from another organisation', async (method, path) => {
    const id = await publishTemplate(admin, buildTemplateContent());

    await otherAdmin.http[method](`/admin/templates/${id}${path}`)
      .send({ name: 'Copy', revision: 1 })
      .expect(404);
  });
});

describe('saving a draft', () => {
  it("refuses to overwrite another administrator's save", async () => {
    const id = await createDraft();
    await saveDraft(id, 1, buildTemplateContent({ name: 'Theirs' })).expect(200);

    const { body } = await saveDraft(id, 1, buildTemplateContent({ name: 'Mine' }));

    expect(body.code).toBe('stale_revision');
  });

  it('accepts the retry of a save whose reply was lost', async () => {
    const id = await createDraft();
    await saveDraft(id, 1, buildTemplateContent({ name: 'Mine' })).expect(200);

    const { body } = await saveDraft(id, 1, buildTemplateContent({ name: 'Mine' }));

    expect(body.revision).toBe(2);
  });

  it('has nothing to publish once an edit is reverted', async () => {
    const id = await publishTemplate(admin, buildTemplateContent());
    await saveDraft(id, 1, buildTemplateContent({ name: 'Renamed' })).expect(200);

    const { body } = await saveDraft(id, 2, buildTemplateContent());

    expect(body.hasUnpublishedChanges).toBe(false);
  });

  it('names the path of a cycle', async () => {
    const valveId = await createDraft();
    const pumpId = await createDraft(buildParent('Pump', valveId));

    const { body } = await saveDraft(valveId, 1, buildParent('Valve', pumpId));

    expect(body.errors).toMatchObject([
      { code: 'nesting_cycle', values: ['Valve', 'Pump', 'Valve'] },
    ]);
  });

  it('names the path when a containing template would get a fourth level', async () => {
    const sealId = await createDraft(buildTemplateContent({ name: 'Seal' }));
    const valveId = await createDraft();
    await createDraft(buildParent('Plant', await createDraft(buildParent('Pump', valveId))));

    const { body } = await saveDraft(valveId, 1, buildParent('Valve', sealId));

    expect(body.errors).toMatchObject([
      { code: 'nesting_too_deep', values: ['Plant', 'Pump', 'Valve', 'Seal'] },
    ]);
  });
});

describe('publishing', () => {
  it('points at the field of a rule that can never fire', async () => {
    const id = await createDraft(buildTemplateContent({ rules: [buildRule({ value: 'na' })] }));

    const { body } = await publishDraft(id, 1);

    expect(body.errors).toMatchObject([
      { code: 'rule_never_fires', field: 'rules.0', values: ['seal'] },
    ]);
  });

  it('refuses an unpublished nested template', async () => {
    const id = await createDraft(buildParent('Pump', await createDraft()));

    const { body } = await publishDraft(id, 1);

    expect(body.errors).toMatchObject([
      { code: 'nested_template_unpublished', field: 'sections.0.fields.0' },
    ]);
  });

  it('refuses a revision that the administrator has not seen', async () => {
    const id = await createDraft();
    await saveDraft(id, 1, buildTemplateContent({ name: 'Theirs' })).expect(200);

    await publishDraft(id, 1).expect(409);
  });

  it('lists versions with their change notes, newest first', async () => {
    const id = await publishTemplate(admin, buildTemplateContent());
    await saveDraft(id, 1, buildTemplateContent({ name: 'Renamed' }));
    await publishDraft(id, 2, 'Clearer name');

    const { body } = await admin.http.get(`/admin/templates/${id}/versions`);

    expect(body.items).toMatchObject([
      { version: 2, changeNote: 'Clearer name', publishedByName: 'Test admin' },
      { version: 1 },
    ]);
  });

  it('notifies a member of two projects that use the template once', async () => {
    const { templateId } = await createTemplateInProject();
    await createTeamProject({ templateIds: [templateId] });
    await saveDraft(templateId, 1, buildTemplateContent({ name: 'Renamed' }));
    const { cursor } = await operator.pullPage();

    await publishDraft(templateId, 2).expect(200);

    expect((await operator.pullPage(cursor)).records.notifications).toMatchObject([
      {
        kind: 'document_published',
        targetType: 'template',
        targetId: templateId,
        title: 'Renamed',
      },
    ]);
  });
});

describe('duplicating', () => {
  it('creates an unpublished copy under the new name', async () => {
    const id = await publishTemplate(admin, buildTemplateContent({ rules: [buildRule()] }));

    const { body } = await admin.http
      .post(`/admin/templates/${id}/duplicate`)
      .send({ name: 'Copy' });

    expect(body).toMatchObject({
      latestVersion: null,
      draft: { name: 'Copy', rules: [{ actionTitle: 'Replace the seal' }] },
    });
  });
});

describe('retiring', () => {
  it('removes the template from the project on phones', async () => {
    const { templateId, projectId } = await createTemplateInProject();
    const { cursor } = await operator.pullPage();

    await admin.http.post(`/admin/templates/${templateId}/retire`).expect(200);

    expect((await operator.pullPage(cursor)).records.projects).toMatchObject([
      { id: projectId, templateIds: [] },
    ]);
  });

  it('returns a restored template to the project on phones', async () => {
    const { templateId } = await createTemplateInProject();
    await admin.http.post(`/admin/templates/${templateId}/retire`).expect(200);
    const { cursor } = await operator.pullPage();

    await admin.http.post(`/admin/templates/${templateId}/restore`).expect(200);

    expect((await operator.pullPage(cursor)).records.projects).toMatchObject([
      { templateIds: [templateId] },
    ]);
  });

  it('still accepts a form that was filled in offline', async () => {
    const form = { id: randomUUID(), ...(await createTemplateInProject()) };
    await admin.http.post(`/admin/templates/${form.templateId}/retire`).expect(200);

    const { records } = await operator.pushChanges(...buildSignedFormInputs(form, { seal: 'yes' }));

    expect(records.submissions).toMatchObject([{ status: 'signed' }]);
  });
});
