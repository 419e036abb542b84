import { buildAnswerInput } from '@rondel/domain/testing';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { issueApiKey } from '../support/test-api-key.js';
import { createTeam, generateEmail } from '../support/test-organisation.js';
import { TestProject } from '../support/test-project.js';
import { startTestServer } from '../support/test-server.js';

const DUE_AT = '2090-01-10T12:00:00.000Z';

// One test makes a request fail on purpose.
const server = await startTestServer({ LOG_LEVEL: 'silent' });
const team = await createTeam(server);
const { admin, operator, templateId } = team;
const apiKey = await issueApiKey(server, admin);
const { http } = apiKey;
const project = await TestProject.create(team);
const projectId = project.id;

function upsertForm(overrides: object = {}) {
  return http.post('/v1/forms').send({ projectId, templateId, ...overrides });
}

function upsertAction(overrides: object = {}) {
  return http
    .post('/v1/actions')
    .send({ projectId, title: 'Refit the guard', dueAt: DUE_AT, ...overrides });
}

async function countActions(search: string) {
  return (await http.get('/v1/actions').query({ search }).expect(200)).body.items.length;
}

describe('forms', () => {
  it('delivers a prefilled, assigned form at the next sync', async () => {
    const { body } = await upsertForm({ assigneeId: operator.id, answers: { seal: 'yes' } }).expect(
      201,
    );

    const { records } = await operator.pullPage();

    expect(records.submissions?.find(form => form.id === body.id)).toMatchObject({
      assigneeId: operator.id,
      answers: { seal: 'yes' },
    });
  });

  it('names the key as the actor in the audit trail', async () => {
    const { body: form } = await upsertForm();

    const { body } = await http.get('/v1/audit-events').query({ entityId: form.id });

    expect(body.items).toMatchObject([
      { kind: 'created', apiKeyId: apiKey.id, actorName: 'Maintenance system', userId: null },
    ]);
  });

  it.each([
    [{ answers: { seal: 'maybe' } }, 'answers.seal'],
    [{ answers: { gasket: 'yes' } }, 'answers.gasket'],
    [{ assigneeId: admin.id }, 'assigneeId'],
    [{ projectId: admin.orgId }, 'projectId'],
    [{ dueAt: 'tomorrow' }, 'dueAt'],
    [{ dueDate: DUE_AT }, 'dueDate'],
  ])('names the invalid field of %j', async (overrides, field) => {
    const { body } = await upsertForm(overrides)
      .expect(400)
      .expect('Content-Type', /problem\+json/);

    expect(body.errors).toMatchObject([{ field }]);
  });

  it('refuses to set a status', async () => {
    const { body: form } = await upsertForm();

    await http.patch(`/v1/forms/${form.id}`).send({ status: 'signed' }).expect(400);
  });

  it("keeps a person's answer when the prefilled value is sent again", async () => {
    const input = { externalId: randomUUID(), answers: { seal: 'yes' } };
    const { body: form } = await upsertForm(input);
    await operator.pushChanges(
      buildAnswerInput(form, { seal: 'no' }, { editedAt: new Date().toISOString() }),
    );

    const { body } = await upsertForm(input).expect(200);

    expect(body.answers[0].value).toBe('no');
  });

  it('refuses to change a signed form', async () => {
    const form = await project.signForm({ seal: 'yes' });

    const { body } = await http
      .patch(`/v1/forms/${form.id}`)
      .send({ answers: { seal: 'no' } })
      .expect(409);

    expect(body.errors[0].code).toBe('submission_locked');
  });
});

describe('externalId', () => {
  it.each([
    ['projects', { name: 'Boiler', startDate: '2027-01-01', timeZone: 'UTC' }, { site: 'South' }],
    [
      'users',
      { email: generateEmail('night'), displayName: 'Night Operator', role: 'operator' },
      { role: 'lead' },
    ],
    ['equipment', { projectId, tag: 'P-101', name: 'Feed pump' }, { location: 'Bay 2' }],
    ['execution-steps', { projectId, title: 'Isolate', plannedAt: DUE_AT }, { actualAt: DUE_AT }],
    ['actions', { projectId, title: 'Grease', dueAt: DUE_AT }, { assigneeId: operator.id }],
    ['forms', { projectId, templateId }, { dueAt: DUE_AT }],
  ])('updates the record that it names in %s', async (path, input, update) => {
    const upsert = (body: object) =>
      http.post(`/v1/${path}`).send({ externalId: 'EXT-1', ...body });
    const { body: created } = await upsert(input).expect(201);

    await upsert({ ...input, ...update }).expect(200);

    const { body } = await http.get(`/v1/${path}`).query({ externalId: 'EXT-1' });
    expect(body.items).toMatchObject([{ id: created.id, externalId: 'EXT-1', ...update }]);
  });

  it('keeps the properties that an upsert omits', async () => {
    const externalId = randomUUID();
    await upsertForm({ externalId, dueAt: DUE_AT });

    expect((await upsertForm({ externalId })).body.dueAt).toBe(DUE_AT);
  });

  it('creates one record from concurrent upserts', async () => {
    const input = { externalId: randomUUID(), title: 'Concurrent upsert' };

    await Promise.all(Array.from({ length: 5 }, () => upsertAction(input)));

    expect(await countActions('Concurrent upsert')).toBe(1);
  });

  it('cannot name two records', async () => {
    await upsertAction({ externalId: 'WO-7' });
    const { body: other } = await upsertAction();

    const { body } = await http
      .patch(`/v1/actions/${other.id}`)
      .send({ externalId: 'WO-7' })
      .expect(400);

    expect(body.errors).toMatchObject([{ field: 'externalId', code: 'duplicate' }]);
  });
});

describe('Idempotency-Key', () => {
  it('gives concurrent retries the response of one write', async () => {
    const send = () =>
      upsertAction({ title: 'Parallel retry' }).set('Idempotency-Key', 'parallel').expect(201);

    const responses = await Promise.all(Array.from({ length: 6 }, send));

    expect(new Set(responses.map(response => response.body.id)).size).toBe(1);
    expect(await countActions('Parallel retry')).toBe(1);
  });

  it('refuses the same key for a different request', async () => {
    await upsertAction({ title: 'First' }).set('Idempotency-Key', 'reused').expect(201);

    await upsertAction({ title: 'Second' }).set('Idempotency-Key', 'reused').expect(422);
  });

  it('accepts the key again after a refused request', async () => {
    await upsertAction({ assigneeId: admin.id }).set('Idempotency-Key', 'corrected').expect(400);

    await upsertAction().set('Idempotency-Key', 'corrected').expect(201);
  });

  it('rolls the write back when the key cannot be stored', async () => {
    await server.db.execute(sql`alter table idempotency_keys add check (key <> 'unstorable')`);

    await upsertAction({ title: 'Rolled back' }).set('Idempotency-Key', 'unstorable').expect(500);

    expect(await countActions('Rolled back')).toBe(0);
  });
});

describe('actions', () => {
  it('marks an open action done', async () => {
    const { body: action } = await upsertAction();

    const { body } = await http
      .post(`/v1/actions/${action.id}/done`)
      .send({ comment: 'Guard refitted' })
      .expect(200);

    expect(body.status).toBe('done');
  });

  it('leaves a verified action as it is', async () => {
    const { body: action } = await upsertAction();
    await project.closeAction(action, new Date().toISOString());

    const { body } = await http
      .post(`/v1/actions/${action.id}/done`)
      .send({ comment: 'Closed' })
      .expect(200);

    expect(body.status).toBe('verified');
  });
});

describe('users', () => {
  it('cannot create an administrator', async () => {
    await http
      .post('/v1/users')
      .send({ email: generateEmail('admin'), displayName: 'Second Admin', role: 'admin' })
      .expect(400);
  });

  it('cannot change an administrator', async () => {
    await http.patch(`/v1/users/${admin.id}`).send({ displayName: 'Renamed' }).expect(403);
  });
});
