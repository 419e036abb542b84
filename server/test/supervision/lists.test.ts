import { formatReference } from '@rondel/domain';
import { buildTemplateContent } from '@rondel/domain/testing';
import { describe, expect, it } from 'vitest';
import type { ActionListQuery, FormListQuery } from '../../src/supervision/list.schemas.js';
import { createOrganisation, createTeam } from '../support/test-organisation.js';
import { buildRoundTemplate, getDaysAgo, TestProject } from '../support/test-project.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const team = await createTeam(server);
const roundTemplate = buildRoundTemplate(team.templateId);

async function getBody(path: string, query = {}) {
  return (await team.admin.http.get(path).query(query).expect(200)).body;
}

function listForms(project: TestProject, query: Partial<FormListQuery> = {}) {
  return getBody('/admin/forms', { projectId: project.id, ...query });
}

function listActions(project: TestProject, query: Partial<ActionListQuery> = {}) {
  return getBody('/admin/actions', { projectId: project.id, ...query });
}

describe('GET /admin/forms', () => {
  it('returns the requested page and the total count', async () => {
    const project = await TestProject.create(team);
    const last = await project.createDraft({}, { dueAt: getDaysAgo(1) });
    await project.createDraft({}, { dueAt: getDaysAgo(3) });
    await project.createDraft({}, { dueAt: getDaysAgo(2) });

    const page = await listForms(project, { sort: 'dueAt', pageSize: 2, page: 2 });

    expect(page).toMatchObject({ items: [{ id: last.id }], totalCount: 3 });
  });

  it('sorts forms without a score last', async () => {
    const project = await TestProject.create(team);
    const draft = await project.createDraft();
    const failed = await project.signForm({ seal: 'no' });
    const passed = await project.signForm({ seal: 'yes' });

    const { items } = await listForms(project, { sort: 'score', order: 'desc' });

    expect(items).toMatchObject([{ id: passed.id }, { id: failed.id }, { id: draft.id }]);
  });

  it('finds a name whatever its case and accents', async () => {
    const project = await TestProject.create(team, {
      template: buildTemplateContent({ name: 'Contrôle vanne' }),
    });
    await project.createDraft();

    expect((await listForms(project, { search: 'CONTROLE' })).items).toMatchObject([
      { name: 'Contrôle vanne' },
    ]);
  });

  it('finds a form by its reference', async () => {
    const project = await TestProject.create(team);
    const { id } = await project.createDraft();
    await project.createDraft();

    const { items } = await listForms(project, { search: formatReference(id).toLowerCase() });

    expect(items).toMatchObject([{ id }]);
  });

  it('does not match a reference by fewer than four characters', async () => {
    // A reference has no O, I or L, so it never matches this name.
    const project = await TestProject.create(team, {
      template: buildTemplateContent({ name: 'Oil' }),
    });
    const { id } = await project.createDraft();

    const { items } = await listForms(project, { search: formatReference(id).slice(0, 3) });

    expect(items).toEqual([]);
  });

  it("finds a form by its equipment's tag", async () => {
    const project = await TestProject.create(team);
    await project.createDraft({}, { equipmentId: await project.addEquipment('P-101') });
    await project.createDraft();

    expect((await listForms(project, { search: 'p-101' })).items).toMatchObject([
      { equipment: { tag: 'P-101' } },
    ]);
  });

  it('treats a percent sign in the search as text', async () => {
    const project = await TestProject.create(team);
    await project.createDraft();

    expect((await listForms(project, { search: '%' })).totalCount).toBe(0);
  });

  it('leaves out nested forms by default', async () => {
    const project = await TestProject.create(team, { template: roundTemplate });
    await project.signRound([{ seal: 'yes' }]);

    expect((await listForms(project)).items).toMatchObject([{ name: 'Weekly round' }]);
  });

  it('lists the nested forms that failed a check, with their parent', async () => {
    const project = await TestProject.create(team, { template: roundTemplate });
    const round = await project.signRound([{ seal: 'yes' }, { seal: 'no' }]);

    const { items } = await listForms(project, {
      view: 'completed',
      templateId: team.templateId,
      failedFieldId: 'seal',
    });

    expect(items).toMatchObject([{ id: round.items[1]!.id, parentName: 'Weekly round' }]);
  });

  it('shows a nested form of an archived form as archived', async () => {
    const project = await TestProject.create(team, { template: roundTemplate });
    await project.archiveForm(await project.signRound([{ seal: 'yes' }]));

    const { items } = await listForms(project, { templateId: team.templateId });

    expect(items).toMatchObject([{ status: 'archived' }]);
  });

  it('lists only unsigned forms past their due time as overdue', async () => {
    const project = await TestProject.create(team);
    const { id } = await project.createDraft({}, { dueAt: getDaysAgo(1) });
    await project.createDraft({}, { dueAt: getDaysAgo(-1) });
    await project.signDraft(await project.createDraft({}, { dueAt: getDaysAgo(1) }), {
      seal: 'yes',
    });

    expect((await listForms(project, { view: 'overdue' })).items).toMatchObject([
      { id, isOverdue: true },
    ]);
  });
});

describe('GET /admin/actions', () => {
  it('lists only unfinished actions past their due time as overdue', async () => {
    const project = await TestProject.create(team);
    const overdue = await project.signForm({ seal: 'no' }, { signedAt: getDaysAgo(5) });
    const closed = await project.signForm({ seal: 'no' }, { signedAt: getDaysAgo(5) });
    await project.closeAction(closed.actions[0]!, getDaysAgo(1));
    await project.signForm({ seal: 'no' });

    expect((await listActions(project, { view: 'overdue' })).items).toMatchObject([
      { id: overdue.actions[0]!.id },
    ]);
  });

  it('finds an action by the equipment that it inherited', async () => {
    const project = await TestProject.create(team);
    await project.signForm({ seal: 'no' }, { equipmentId: await project.addEquipment('P-101') });
    await project.signForm({ seal: 'no' });

    expect((await listActions(project, { search: 'P-101' })).items).toMatchObject([
      { equipment: { tag: 'P-101' } },
    ]);
  });
});

describe('record details', () => {
  it("lists a form's corrections", async () => {
    const project = await TestProject.create(team);
    const original = await project.signForm();
    const { id } = await project.signCorrection(original, { seal: 'no' });

    const { corrections } = await getBody(`/admin/forms/${original.id}`);

    expect(corrections).toEqual([{ id, status: 'signed', correctionReason: 'Wrong pump' }]);
  });

  it("counts each member's open work in a project", async () => {
    const project = await TestProject.create(team);
    await project.signForm({ seal: 'no' });
    await project.createDraft();
    await project.createDraft();

    expect((await getBody(`/admin/projects/${project.id}/activity`)).members).toMatchObject([
      { displayName: 'Test lead', draftCount: 0, openActionCount: 0 },
      { displayName: 'Test operator', draftCount: 2, openActionCount: 1 },
    ]);
  });
});

describe("another organisation's administrator", async () => {
  const { http } = await createOrganisation(server);
  const project = await TestProject.create(team);
  const form = await project.signForm({ seal: 'no' });

  it.each(['/admin/forms', '/admin/actions'])('gets no row from %s', async path => {
    expect((await http.get(path).query({ projectId: project.id })).body).toEqual({
      items: [],
      totalCount: 0,
    });
  });

  it("gets none of a project's activity", async () => {
    expect((await http.get(`/admin/projects/${project.id}/activity`)).body).toEqual({
      members: [],
      recentEvents: [],
    });
  });

  it.each([
    ['/admin/forms/:id', form.id],
    ['/admin/forms/:id/report', form.id],
    ['/admin/forms/:id/verification', form.id],
    ['/admin/actions/:id', form.actions[0]!.id],
    ['/admin/projects/:id/report', project.id],
    ['/admin/projects/:id/verification', project.id],
  ])('gets 404 from %s', async (path, id) => {
    expect((await http.get(path.replace(':id', id))).status).toBe(404);
  });
});
