import { describe, expect, it } from 'vitest';
import { enqueueJob } from '../../src/jobs/job-queue.js';
import { SEND_INVITATION_JOB } from '../../src/users/invitation-sender.js';
import { waitForBackgroundWork } from '../support/background-work.js';
import {
  createGroup,
  createOrganisation,
  createProject,
  generateEmail,
  inviteAndSignIn,
} from '../support/test-organisation.js';
import { startTestServer } from '../support/test-server.js';
import { signIn, type TestUser } from '../support/test-user.js';

const server = await startTestServer();
const admin = await createOrganisation(server);
const otherAdmin = await createOrganisation(server);

function buildInvitation(email = generateEmail('invitee')) {
  return { email, displayName: 'Day Operator', role: 'operator' };
}

async function listDevices(user: TestUser) {
  return (await admin.http.get(`/admin/users/${user.id}/devices`).expect(200)).body.items;
}

describe('users', () => {
  it('invites the new addresses of a list and reports the others', async () => {
    const invitations = [
      buildInvitation(admin.email.toUpperCase()),
      buildInvitation('night@plant.test'),
    ];

    const { body } = await admin.http.post('/admin/users/batch').send({ invitations });

    expect(body).toMatchObject({
      invitedUsers: [{ email: 'night@plant.test' }],
      duplicateEmails: [admin.email],
    });
  });

  it("makes the invitees of a list members of their groups' projects", async () => {
    const groupIds = [await createGroup(admin)];
    const project = await createProject(admin, { groupIds });

    await admin.http
      .post('/admin/users/batch')
      .send({ invitations: [{ ...buildInvitation(), groupIds }] })
      .expect(200);

    expect((await admin.http.get(`/admin/projects/${project.id}`)).body.members).toHaveLength(1);
  });

  it('lists a user as invited until the first sign-in', async () => {
    const { email } = (await admin.http.post('/admin/users').send(buildInvitation())).body;

    expect(
      (await admin.http.get('/admin/users').query({ search: email, status: 'invited' })).body.items,
    ).toMatchObject([{ status: 'invited', lastSyncAt: null }]);
  });

  it('sorts the user who synced last first', async () => {
    const user = await inviteAndSignIn(server, admin, 'operator', []);
    await user.pullPage();

    const { body } = await admin.http
      .get('/admin/users')
      .query({ sort: 'lastSyncAt', order: 'desc' });

    expect(body.items[0]).toMatchObject({ id: user.id, lastSyncAt: expect.any(String) });
  });

  it('sends no queued invitation to a user who has since been removed', async () => {
    const user = (await admin.http.post('/admin/users').send(buildInvitation())).body;
    await server.mailbox.takeMail(user.email, /invited you/);
    await admin.http.post(`/admin/users/${user.id}/remove`).expect(200);

    await enqueueJob(server.db, SEND_INVITATION_JOB, { userId: user.id });
    await waitForBackgroundWork(server);

    expect(server.mailbox.mails.filter(mail => mail.to === user.email)).toEqual([]);
  });

  it('refuses to remove the last administrator', async () => {
    expect((await admin.http.post(`/admin/users/${admin.id}/remove`)).body.code).toBe(
      'last_administrator',
    );
  });

  it('refuses to demote the last administrator', async () => {
    expect(
      (await admin.http.patch(`/admin/users/${admin.id}`).send({ role: 'lead' })).body.code,
    ).toBe('last_administrator');
  });

  it('gives a restored user their projects back', async () => {
    const groupIds = [await createGroup(admin)];
    const project = await createProject(admin, { groupIds });
    const user = await inviteAndSignIn(server, admin, 'operator', groupIds);
    await admin.http.post(`/admin/users/${user.id}/remove`).expect(200);

    await admin.http.post(`/admin/users/${user.id}/restore`).expect(200);

    expect((await user.pullPage()).records.projects).toMatchObject([{ id: project.id }]);
  });
});

describe('devices', () => {
  it('signs out only the revoked device', async () => {
    const lostPhone = await inviteAndSignIn(server, admin, 'operator', []);
    const [device] = await listDevices(lostPhone);
    const newPhone = await signIn(server, lostPhone.email);

    await admin.http.delete(`/admin/users/${lostPhone.id}/devices/${device.id}`).expect(204);

    expect((await lostPhone.http.get('/sync')).status).toBe(401);
    expect((await newPhone.http.get('/sync')).status).toBe(200);
  });

  it('refuses revocation by another organisation', async () => {
    const [device] = await listDevices(admin);

    expect(
      (await otherAdmin.http.delete(`/admin/users/${admin.id}/devices/${device.id}`)).status,
    ).toBe(404);
  });
});

describe('groups', () => {
  it('ends only the access that a deleted group gave', async () => {
    const groupIds = [await createGroup(admin), await createGroup(admin)];
    await createProject(admin, { name: 'Exclusive', groupIds: groupIds.slice(0, 1) });
    await createProject(admin, { name: 'Shared', groupIds });
    const user = await inviteAndSignIn(server, admin, 'operator', groupIds);

    await admin.http.delete(`/admin/groups/${groupIds[0]}`).expect(204);

    expect((await user.pullPage()).records.projects).toMatchObject([{ name: 'Shared' }]);
  });
});
