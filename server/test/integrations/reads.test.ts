import { buildField, buildPhoto, buildTemplateContent } from '@rondel/domain/testing';
import { eq, like } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { buildSystemActor } from '../../src/auth/access.js';
import { apiKeys } from '../../src/database/schema/api-keys.js';
import { rateLimits } from '../../src/database/schema/auth.js';
import { insertEquipment } from '../../src/equipment/equipment-writes.js';
import type { FeedItem } from '../../src/integration-api/changes/change-feed.schemas.js';
import { StreamWriter } from '../../src/streams/stream-writer.js';
import { issueApiKey } from '../support/test-api-key.js';
import { createGroup, createOrganisation, createTeam } from '../support/test-organisation.js';
import { buildRoundTemplate, getDaysAgo, TestProject } from '../support/test-project.js';
import { startTestServer } from '../support/test-server.js';

const LIST_PATHS = [
  'projects',
  'templates',
  'forms',
  'actions',
  'equipment',
  'execution-steps',
  'users',
  'groups',
  'audit-events',
];

const server = await startTestServer();
const team = await createTeam(server);
const { admin } = team;
const { http } = await issueApiKey(server, admin);
const project = await TestProject.create(team, { template: buildRoundTemplate(team.templateId) });
const round = await project.signRound([{ seal: 'yes' }, { seal: 'no' }]);
await project.signRound([{ seal: 'no' }]);
const equipmentId = await project.addEquipment('P-101');
await project.addEquipment('P-102');
await project.addStep({ plannedAt: getDaysAgo(2) });
await project.addStep({ plannedAt: getDaysAgo(1) });
await createGroup(admin);
const mediaId = await project.uploadImage();

function listIds(items: { id: string }[]) {
  return items.map(item => item.id);
}

async function readFeed(query: { cursor?: string; limit?: number; projectId?: string } = {}) {
  const items: FeedItem[] = [];
  let page = { items, nextCursor: query.cursor, hasMore: true };
  while (page.hasMore) {
    page = (
      await http
        .get('/v1/changes')
        .query({ ...query, cursor: page.nextCursor })
        .expect(200)
    ).body;
    items.push(...page.items);
  }
  return { items, cursor: page.nextCursor };
}

describe('API keys', () => {
  it('stores no secret', async () => {
    const { id, secret } = await issueApiKey(server, admin);

    const rows = await server.db.select().from(apiKeys).where(eq(apiKeys.id, id));

    expect(JSON.stringify(rows)).not.toContain(secret);
  });

  it('records the last use', async () => {
    await (await issueApiKey(server, admin)).http.get('/v1/projects');

    const { body } = await admin.http.get('/admin/api-keys');

    expect(body.items[0].lastUsedAt).toEqual(expect.any(String));
  });

  it('refuses a revoked key', async () => {
    const apiKey = await issueApiKey(server, admin);
    await admin.http.delete(`/admin/api-keys/${apiKey.id}`).expect(204);

    await apiKey.http.get('/v1/projects').expect(401);
  });

  it('refuses a write with a read-only key', async () => {
    const apiKey = await issueApiKey(server, admin, { permission: 'read' });

    await apiKey.http.patch(`/v1/equipment/${equipmentId}`).send({ name: 'Renamed' }).expect(403);
  });

  it('refuses a key on the route through which people sign and verify', async () => {
    await http
      .post('/sync/push')
      .send({ sentAt: getDaysAgo(0), changes: [] })
      .expect(401);
  });

  it('answers 429 with Retry-After beyond 600 requests a minute', async () => {
    const apiKey = await issueApiKey(server, admin);
    await apiKey.http.get('/v1/projects').expect(200);
    await server.db
      .update(rateLimits)
      .set({ requestCount: 600 })
      .where(like(rateLimits.key, `%${apiKey.id}`));

    await apiKey.http.get('/v1/projects').expect(429).expect('Retry-After', /^\d+$/);
  });
});

const otherProject = await TestProject.create(team, {
  template: buildTemplateContent(),
  groupIds: [],
});
const limitedKey = await issueApiKey(server, admin, { projectIds: [otherProject.id] });

describe.each([
  ['a key of another project', limitedKey],
  ['a key of another organisation', await issueApiKey(server, await createOrganisation(server))],
])('%s', (_name, otherKey) => {
  const hiddenIds = [
    project.id,
    project.templateId,
    team.templateId,
    team.groupId,
    team.operator.id,
  ];

  it.each([...LIST_PATHS, 'changes?includeAuditEvents=true'])(
    'finds nothing of the project in %s',
    async path => {
      const { text } = await otherKey.http.get(`/v1/${path}`).expect(200);

      expect(hiddenIds.filter(id => text.includes(id))).toEqual([]);
    },
  );

  it.each([
    ['form', `forms/${round.id}`],
    ['PDF', `forms/${round.id}/pdf`],
    ['photo', `media/${mediaId}`],
    ['template', `templates/${project.templateId}?version=1`],
  ])('cannot read its %s', async (_kind, path) => {
    await otherKey.http.get(`/v1/${path}`).expect(404);
  });

  it.each(['forms', 'actions'])('exports none of its %s', async path => {
    const { text } = await otherKey.http
      .get(`/v1/exports/${path}`)
      .query({ format: 'csv', projectId: project.id })
      .expect(200);

    expect(text.trim().split('\r\n')).toHaveLength(1);
  });

  it('cannot create a record in it', async () => {
    await otherKey.http
      .post('/v1/equipment')
      .send({ projectId: project.id, tag: 'P-9', name: 'Pump' })
      .expect(400);
  });

  it('cannot update its records', async () => {
    await otherKey.http.patch(`/v1/equipment/${equipmentId}`).send({ name: 'Renamed' }).expect(404);
  });
});

describe('a project-limited key', () => {
  it.each([
    ['its project', `projects/${otherProject.id}`],
    ['a user', `users/${team.operator.id}`],
  ])('cannot change the groups of %s', async (_kind, path) => {
    await limitedKey.http
      .patch(`/v1/${path}`)
      .send({ groupIds: [team.groupId] })
      .expect(403);
  });

  it("reads the templates nested in its project's templates", async () => {
    const { id } = await team.createTeamProject({ templateIds: [project.templateId] });
    const apiKey = await issueApiKey(server, admin, { projectIds: [id] });

    await apiKey.http.get(`/v1/templates/${team.templateId}`).expect(200);
  });
});

describe('reading', () => {
  it.each(LIST_PATHS)('continues %s after a cursor', async path => {
    const readPage = async (query: object) =>
      (await http.get(`/v1/${path}`).query(query).expect(200)).body;
    const first = await readPage({ limit: 1 });

    const rest = await readPage({ limit: 200, cursor: first.nextCursor });

    expect(listIds([...first.items, ...rest.items])).toEqual(
      listIds((await readPage({ limit: 200 })).items),
    );
  });

  it('returns nested forms with labelled answers', async () => {
    const { body } = await http.get(`/v1/forms/${round.id}`).expect(200);

    expect(body.nestedForms).toMatchObject([
      {
        parentFieldId: 'pumps',
        answers: [{ label: 'Is the seal tight?', value: 'yes', result: 'passed' }],
      },
      {
        parentFieldId: 'pumps',
        answers: [{ label: 'Is the seal tight?', value: 'no', result: 'failed' }],
      },
    ]);
  });

  it("serves a photo at its answer's URL", async () => {
    const template = buildTemplateContent({ fields: [buildField({ id: 'photo', type: 'photo' })] });
    const photoProject = await TestProject.create(team, { template });
    const form = await photoProject.createDraft({
      photo: [buildPhoto(await photoProject.uploadImage())],
    });

    const { body } = await http.get(`/v1/forms/${form.id}`);

    await http.get(body.answers[0].mediaUrls[0]).expect(200).expect('Content-Type', 'image/jpeg');
  });
});

describe('the change feed', () => {
  it('yields the same items at any page size', async () => {
    const { items } = await readFeed({ limit: 3 });

    expect(items).toEqual((await readFeed({ limit: 200 })).items);
  });

  it('does not skip a write that commits after a later one was read', async () => {
    const start = await readFeed();
    const input = { tag: 'P-300', name: 'Slow pump', location: '', isRetired: false };

    const { slowId, cursor } = await server.app
      .get(StreamWriter)
      .writeProject(admin.orgId, project.id, async stream => {
        const { id } = await insertEquipment(stream, buildSystemActor(admin.orgId), input);
        await otherProject.addEquipment('P-301');
        return { slowId: id, ...(await readFeed({ cursor: start.cursor })) };
      });

    expect(listIds((await readFeed({ cursor })).items)).toEqual([slowId]);
  });

  it('reports a deleted record with no data', async () => {
    const id = await createGroup(admin);
    const { cursor } = await readFeed();

    await admin.http.delete(`/admin/groups/${id}`).expect(204);

    expect((await readFeed({ cursor })).items).toMatchObject([{ type: 'group', id, data: null }]);
  });

  it('refuses an unknown cursor', async () => {
    await http.get('/v1/changes').query({ cursor: project.id }).expect(400);
  });
});
