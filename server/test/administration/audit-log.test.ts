import { formatReference } from '@rondel/domain';
import { describe, expect, it } from 'vitest';
import { createOrganisation, createTeam } from '../support/test-organisation.js';
import { TestProject } from '../support/test-project.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const team = await createTeam(server);
const project = await TestProject.create(team);
const form = await project.signForm();

async function listEvents(query: object, admin = team.admin) {
  return (await admin.http.get('/admin/audit-log').query(query).expect(200)).body.items;
}

describe('audit log', () => {
  it("finds a form's events by its reference, newest first", async () => {
    expect(await listEvents({ search: formatReference(form.id).toLowerCase() })).toMatchObject([
      { kind: 'signed' },
      { kind: 'answers_changed', fields: [{ id: 'seal' }] },
      { kind: 'created', entityName: 'Pump inspection' },
    ]);
  });

  it("filters a project's administrative events", async () => {
    expect(await listEvents({ projectId: project.id, category: 'administrative' })).toMatchObject([
      { entityType: 'project', kind: 'created' },
    ]);
  });

  it("shows none of a project's events to another organisation", async () => {
    const otherAdmin = await createOrganisation(server);

    expect(await listEvents({ projectId: project.id }, otherAdmin)).toEqual([]);
  });
});
