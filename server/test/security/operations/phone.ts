import { buildChange, type ChangeInput } from '@rondel/domain';
import { buildAnswerInput, buildCreateInput, buildSignInput } from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import { rateLimits } from '../../../src/database/schema/auth.js';
import { signIn } from '../../support/test-user.js';
import { PROJECT_MEMBER, PROJECT_UPLOAD, PUBLIC, SYNC, USER } from '../policies.js';
import type { Tenant } from '../tenant.js';
import { addressForm, FUTURE_INSTANT, type OperationRows } from './operation-row.js';

async function buildCodeRequest({ server, admin: { email } }: Tenant) {
  await server.db.delete(rateLimits);
  await server.anonymous.post('/auth/start').send({ email }).expect(200);
  const code = await server.mailbox.takeCode(email);
  return { body: { email, code, deviceId: 'device', deviceName: 'Phone' } };
}

async function createRefreshToken({ server, admin }: Tenant) {
  await server.db.delete(rateLimits);
  return (await signIn(server, admin.email)).authSession.refreshToken;
}

async function buildTokenRequest(tenant: Tenant) {
  return { body: { refreshToken: await createRefreshToken(tenant) } };
}

async function buildCookieRequest(tenant: Tenant) {
  return { headers: { Cookie: `rondel_refresh_token=${await createRefreshToken(tenant)}` } };
}

/** Covers a form from its creation to its correction, an action, and a message. */
function buildPushRequest({
  projectId,
  templateId,
  equipmentId,
  mediaId,
  operator,
  ...tenant
}: Tenant) {
  const form = { id: randomUUID(), projectId, templateId };
  const assignment = { assigneeId: operator.id, dueAt: FUTURE_INSTANT };
  const source = { sourceSubmissionId: tenant.formId, sourceFieldId: 'seal', equipmentId };
  const onForm = { projectId, entityId: form.id };
  const onAction = { projectId, entityId: randomUUID() };
  const photo = { mediaId, width: 160, height: 120 };
  const inputs: ChangeInput[] = [
    buildCreateInput(form, { equipmentId }),
    { ...onForm, type: 'submission.set_equipment', payload: { equipmentId } },
    buildAnswerInput(form, { seal: 'no' }),
    { ...onForm, type: 'submission.assign', payload: assignment },
    buildSignInput(form, { seal: 'no' }, { equipmentId }),
    {
      projectId,
      entityId: randomUUID(),
      type: 'submission.correct',
      payload: { originalId: tenant.formId, reason: 'Wrong pump', assigneeId: operator.id },
    },
    {
      ...onAction,
      type: 'action.create',
      payload: { title: 'Order a seal', ...assignment, ...source },
    },
    {
      ...onAction,
      type: 'action.transition',
      payload: { status: 'in_progress', comment: 'Ordered', photo, doneChangeId: null },
    },
    { projectId, entityId: tenant.actionId, type: 'action.update', payload: assignment },
    {
      projectId,
      entityId: randomUUID(),
      type: 'message.create',
      payload: {
        targetType: 'action',
        targetId: tenant.actionId,
        fieldId: null,
        text: 'On my way',
        photo,
        mentionedUserIds: [operator.id],
      },
    },
  ];
  const sentAt = new Date().toISOString();
  return {
    body: { sentAt, changes: inputs.map(input => buildChange(input, randomUUID(), sentAt)) },
  };
}

export const PHONE_ROWS: OperationRows = {
  getHealth: [PUBLIC],
  startSignIn: [PUBLIC, () => ({ body: { email: `${randomUUID()}@plant.test` } })],
  verifyCode: [PUBLIC, buildCodeRequest],
  refreshAuthSession: [PUBLIC, buildTokenRequest],
  endAuthSession: [PUBLIC, buildTokenRequest],
  verifyConsoleCode: [PUBLIC, buildCodeRequest],
  refreshConsoleAuthSession: [PUBLIC, buildCookieRequest],
  endConsoleAuthSession: [PUBLIC, buildCookieRequest],

  registerDevice: [SYNC, () => ({ body: { token: 'push-token' } })],
  pullRecords: [SYNC],
  waitForChanges: [SYNC],
  pushChanges: [PROJECT_UPLOAD, buildPushRequest],
  uploadMedia: [
    PROJECT_UPLOAD,
    ({ projectId, image }) => ({ query: { id: randomUUID(), projectId }, file: image }),
  ],
  downloadMedia: [PROJECT_MEMBER, ({ mediaId }) => ({ path: { id: mediaId } })],
  searchSubmissions: [USER, ({ projectId }) => ({ query: { text: 'Pump', projectId } })],
  getSubmissionRecords: [PROJECT_MEMBER, addressForm],
};
