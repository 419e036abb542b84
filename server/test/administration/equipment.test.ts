import { describe, expect, it } from 'vitest';
import { createTeam } from '../support/test-organisation.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const { admin, templateId, createTeamProject } = await createTeam(server);

const FEED_PUMP = { tag: 'P-101', name: 'Feed pump', location: 'Bay 1' };

async function createProjectPath() {
  return `/admin/projects/${(await createTeamProject()).id}`;
}

describe('equipment', () => {
  it('refuses a tag that differs from another only by case', async () => {
    const path = `${await createProjectPath()}/equipment`;
    await admin.http.post(path).send(FEED_PUMP).expect(201);

    const { body } = await admin.http.post(path).send({ ...FEED_PUMP, tag: 'p-101' });

    expect(body.errors).toMatchObject([{ field: 'tag', code: 'duplicate' }]);
  });

  it('merges an imported row into the equipment with its tag', async () => {
    const path = `${await createProjectPath()}/equipment`;
    const { id } = (await admin.http.post(path).send(FEED_PUMP)).body;

    await admin.http
      .post(`${path}/import`)
      .send({ rows: [{ tag: 'p-101', name: 'Main pump', location: '' }] })
      .expect(200);

    expect((await admin.http.get(path)).body.items).toMatchObject([
      { id, tag: 'P-101', name: 'Main pump', location: 'Bay 1' },
    ]);
  });

  it('imports 5,000 rows in one request', async () => {
    const rows = Array.from({ length: 5000 }, (_, index) => ({ ...FEED_PUMP, tag: `P-${index}` }));

    const { body } = await admin.http
      .post(`${await createProjectPath()}/equipment/import`)
      .send({ rows });

    expect(body.created).toHaveLength(5000);
  });

  it('refuses to assign a form on retired equipment', async () => {
    const path = await createProjectPath();
    const { id } = (
      await admin.http.post(`${path}/equipment`).send({ ...FEED_PUMP, isRetired: true })
    ).body;

    const { body } = await admin.http
      .post(`${path}/forms`)
      .send({ templateId, assigneeId: null, dueAt: null, equipmentId: id });

    expect(body.errors).toMatchObject([{ field: 'equipmentId' }]);
  });
});
