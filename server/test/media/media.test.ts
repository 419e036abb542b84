import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createOrganisation, createTeam, inviteAndSignIn } from '../support/test-organisation.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const { admin, lead, operator, createTeamProject } = await createTeam(server);
const project = await createTeamProject();
const nonMember = await inviteAndSignIn(server, admin, 'lead', []);

const renderImage = (background: string) =>
  sharp({ create: { width: 8, height: 8, channels: 3, background } })
    .png()
    .toBuffer();
const redImage = await renderImage('red');

function uploadMedia(id: string, content: Buffer, user = operator) {
  return user.http
    .post('/media')
    .query({ id, projectId: project.id })
    .attach('file', content, 'photo.png');
}

async function storeRedImage() {
  const id = randomUUID();
  await uploadMedia(id, redImage).expect(201);
  return id;
}

describe('POST /media', () => {
  it('accepts a retry of the same upload', async () => {
    expect((await uploadMedia(await storeRedImage(), redImage)).status).toBe(201);
  });

  it('refuses other content under a stored id', async () => {
    expect((await uploadMedia(await storeRedImage(), await renderImage('blue'))).status).toBe(409);
  });

  it('refuses a file that is an image by name only', async () => {
    const { body } = await uploadMedia(randomUUID(), Buffer.from('<html></html>'));

    expect(body).toMatchObject({ status: 415, errors: [{ field: 'file' }] });
  });

  it('refuses a file over 2 MiB', async () => {
    const { body } = await uploadMedia(
      randomUUID(),
      Buffer.concat([redImage, Buffer.alloc(2 * 1024 * 1024)]),
    );

    expect(body).toMatchObject({ status: 413, errors: [{ field: 'file' }] });
  });

  it('refuses a user outside the project', async () => {
    expect((await uploadMedia(randomUUID(), redImage, nonMember)).status).toBe(403);
  });
});

describe('GET /media/:id', () => {
  it('returns the uploaded bytes to a colleague', async () => {
    const { type, body } = await lead.http.get(`/media/${await storeRedImage()}`);

    expect({ type, body }).toEqual({ type: 'image/png', body: redImage });
  });

  it('answers 404 to a user outside the project', async () => {
    expect((await nonMember.http.get(`/media/${await storeRedImage()}`)).status).toBe(404);
  });

  it("answers 404 to another organisation's administrator", async () => {
    const otherAdmin = await createOrganisation(server);

    expect((await otherAdmin.http.get(`/media/${await storeRedImage()}`)).status).toBe(404);
  });
});
