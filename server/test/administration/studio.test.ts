import { MAX_LOGO_BYTES } from '@rondel/domain';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createOrganisation } from '../support/test-organisation.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const admin = await createOrganisation(server);
const otherAdmin = await createOrganisation(server);

const PNG_CONTENT = await sharp({
  create: { width: 400, height: 400, channels: 3, background: 'navy' },
})
  .png()
  .toBuffer();

function postLogo(content: Buffer, uploader = admin) {
  return uploader.http.post('/admin/studio/logo').attach('file', content, 'logo.png');
}

async function putSettings(overrides: object) {
  const settings = (await admin.http.get('/admin/studio').expect(200)).body;
  return admin.http.put('/admin/studio').send({ ...settings, ...overrides });
}

describe('app studio', () => {
  it('sends the saved settings to phones', async () => {
    const logoMediaId = (await postLogo(PNG_CONTENT).expect(201)).body.id;

    await putSettings({
      logoMediaId,
      primaryColor: '#1d4ed8',
      homeTiles: ['overdue', 'due_today'],
    });

    expect((await admin.pullPage()).records.organisations).toMatchObject([
      { logoMediaId, primaryColor: '#1D4ED8', homeTiles: ['overdue', 'due_today'] },
    ]);
  });

  it.each([
    ['text', Buffer.from('Plain text'), 'unsupported_type'],
    ['a truncated image', PNG_CONTENT.subarray(0, 200), 'unsupported_type'],
    ['a file over 2 MB', Buffer.concat([PNG_CONTENT], MAX_LOGO_BYTES + 1), 'too_big'],
  ])('refuses %s as a logo', async (_description, content, code) => {
    expect((await postLogo(content)).body.errors).toMatchObject([{ field: 'file', code }]);
  });

  it("refuses another organisation's logo", async () => {
    const logoMediaId = (await postLogo(PNG_CONTENT, otherAdmin).expect(201)).body.id;

    expect((await putSettings({ logoMediaId })).body.errors).toMatchObject([
      { field: 'logoMediaId' },
    ]);
  });
});
