import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll } from 'vitest';
import { waitForBackgroundWork } from '../support/background-work.js';
import { issueApiKey } from '../support/test-api-key.js';
import { createTeam } from '../support/test-organisation.js';
import { renderImage, TestProject } from '../support/test-project.js';
import type { TestServer } from '../support/test-server.js';

export type Tenant = Awaited<ReturnType<typeof createTenant>>;

/** Returns the URL of a loopback server that acknowledges every request. */
async function startWebhookReceiver() {
  const receiver = createServer((_request, response) => response.end());
  await once(receiver.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => void receiver.close());
  return `http://127.0.0.1:${(receiver.address() as AddressInfo).port}/`;
}

/** Creates an organisation with a team, a project, and a signed form that raised an action. */
export async function createTenant(server: TestServer) {
  const team = await createTeam(server);
  await team.admin.http
    .patch(`/admin/users/${team.admin.id}`)
    .send({ groupIds: [team.groupId] })
    .expect(200);
  const project = await TestProject.create(team);
  const equipmentId = await project.addEquipment('P-101');
  const answers = { seal: 'no' };
  const draft = await project.createDraft(answers, { equipmentId });
  const form = await project.signDraft(draft, answers, { equipmentId });

  /** Returns the response's body. */
  async function createResource(path: string, body?: object) {
    const request = team.admin.http.post(path).send(body);
    return (await request.ok(response => response.status < 300)).body;
  }

  return {
    ...team,
    server,
    project,
    projectId: project.id,
    equipmentId,
    formId: form.id,
    actionId: form.actions[0]!.id,
    mediaId: await project.uploadImage(),
    image: { name: 'image.jpg', content: await renderImage() },
    apiKey: (await issueApiKey(server, team.admin)).secret,
    webhookUrl: await startWebhookReceiver(),
    createResource,
  };
}

/** Returns the table, id, project and checksum of every row of the tenant, once background work ends. */
export async function dumpTenantRows({ server, admin }: Tenant) {
  const { db } = server;
  await waitForBackgroundWork(server);
  const tables = await db.execute<{ name: string; columns: string[] }>(
    `select relname as name, array_agg(attname::text) as columns
     from pg_class join pg_attribute on attrelid = pg_class.oid
     where relkind = 'r' and relnamespace = 'public'::regnamespace
     group by relname having bool_or(attname = 'org_id')`,
  );
  const selections = tables.rows.map(({ name, columns }) => {
    const [id, projectId] = ['id', 'project_id'].map(column =>
      columns.includes(column) ? column : 'null',
    );
    return `select '${name}' as table_name, ${id}::text as id, ${projectId}::text as "projectId", md5(stored::text)
      from ${name} as stored where org_id = '${admin.orgId}'`;
  });
  const query = `${selections.join(' union all ')} order by 1, 2, 3`;
  return (await db.execute<{ id: string | null; projectId: string | null }>(query)).rows;
}
