import { formatReference } from '@rondel/domain';
import { buildField, buildPhoto, buildTemplateContent } from '@rondel/domain/testing';
import { eq } from 'drizzle-orm';
import { Disk } from 'flydrive';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { submissions } from '../../src/database/schema/submissions.js';
import { MediaService } from '../../src/media/media.service.js';
import { createTeam } from '../support/test-organisation.js';
import { buildRoundTemplate, renderImage, TestProject } from '../support/test-project.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const team = await createTeam(server);
const { http, orgId } = team.admin;
const project = await TestProject.create(team, { timeZone: 'Europe/Paris' });

async function downloadReport(path: string, query = {}) {
  const response = await http.get(`/admin${path}/report`).query(query).expect(200);
  return new Uint8Array(response.body);
}

async function readReport(path: string, query = {}) {
  const { text } = await extractText(await downloadReport(path, query), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

describe('the report of a signed form', async () => {
  const equipmentId = await project.addEquipment('P-101');
  const form = await project.signForm(
    { seal: 'no' },
    { equipmentId, signedAt: '2026-07-01T22:30:00.000Z' },
  );
  const text = await readReport(`/forms/${form.id}`);

  it('runs from failed checks through answers, actions and signatures to history', () => {
    expect(text).toMatch(
      /Failed checks Is the seal tight\? No Checks Is the seal tight\? No Fail Actions .*Replace the seal.* Signatures .* History /,
    );
  });

  it('prints the score', () => {
    expect(text).toContain('Compliance score 0%');
  });

  it('prints the equipment', () => {
    expect(text).toContain('Equipment P-101 · Feed pump');
  });

  it("prints the signer's name, role and time in the project's time zone", () => {
    expect(text).toContain('Signed by Test operator Operator · 2 Jul 2026, 00:30');
  });

  it('prints the hash that was stored at signing', async () => {
    const [row] = await server.db.select().from(submissions).where(eq(submissions.id, form.id));

    expect(text).toContain(`SHA-256 of the signed content ${row!.contentHash}`);
  });

  it('prints the template version and page number in the footer', () => {
    expect(text).toContain('Template version 1 Page 1 of');
  });

  it('is not marked as a draft', () => {
    expect(text).not.toMatch(/draft/i);
  });

  it('is available in French', async () => {
    expect(await readReport(`/forms/${form.id}`, { locale: 'fr' })).toContain(
      'Signé par Test operator Opérateur · 2 juil. 2026, 00:30',
    );
  });

  it("prints the organisation's header and footer", async () => {
    const settings = (await http.get('/admin/studio')).body;
    await http
      .put('/admin/studio')
      .send({
        ...settings,
        reportHeader: 'Quality department',
        reportFooter: 'Uncontrolled when printed',
      })
      .expect(200);

    expect(await readReport(`/forms/${form.id}`)).toMatch(
      /Test Plant Quality department.*Uncontrolled when printed/,
    );
  });
});

describe('the content of a form report', () => {
  it('marks a draft', async () => {
    const { id } = await project.createDraft({ seal: 'yes' });

    expect(await readReport(`/forms/${id}`)).toContain('DRAFT');
  });

  it('names the correction that superseded a form', async () => {
    const original = await project.signForm();
    const { id } = await project.signCorrection(original, { seal: 'no' });

    expect(await readReport(`/forms/${original.id}`)).toContain(
      `replaced by the correction ${formatReference(id)}`,
    );
  });

  it('leaves out a hidden field, also from the history', async () => {
    const visibleIf = { fieldId: 'seal', condition: 'equals', value: 'no' } as const;
    const fields = [
      buildField(),
      buildField({ id: 'leak', label: 'Leak rate', type: 'text', visibleIf }),
    ];
    const ownProject = await TestProject.create(team, {
      template: buildTemplateContent({ fields }),
    });
    const { id } = await ownProject.createDraft({ seal: 'yes', leak: 'Two drops' });

    expect(await readReport(`/forms/${id}`)).not.toMatch(/Leak rate|Two drops/);
  });

  it('names the repeating item in which a check failed', async () => {
    const ownProject = await TestProject.create(team, {
      template: buildRoundTemplate(team.templateId),
    });
    const { id } = await ownProject.signRound([{ seal: 'yes' }, { seal: 'no' }]);

    expect(await readReport(`/forms/${id}`)).toContain(
      'Failed checks Is the seal tight? Pump inspection 2 No',
    );
  });

  it('marks a nested form of an archived form', async () => {
    const ownProject = await TestProject.create(team, {
      template: buildRoundTemplate(team.templateId),
    });
    const round = await ownProject.signRound([{ seal: 'yes' }]);
    await ownProject.archiveForm(round);

    expect(await readReport(`/forms/${round.items[0]!.id}`)).toContain('ARCHIVED');
  });
});

describe("users' text in a report", async () => {
  const fields = [buildField({ id: 'note', label: 'Note', type: 'text' })];
  const noteProject = await TestProject.create(team, {
    template: buildTemplateContent({ fields }),
  });

  async function readNoteReport(note: string) {
    return readReport(`/forms/${(await noteProject.createDraft({ note })).id}`);
  }

  it.each([
    ['technical symbols', 'Pressure ≥ 5 bar'],
    ['Chinese', '法兰泄漏'],
    ['Japanese', 'ポンプの点検'],
    ['Korean', '밸브 누수'],
    ['emoji', '🔧🧯'],
  ])('prints %s', async (_kind, note) => {
    expect(await readNoteReport(note)).toContain(`Note ${note}`);
  });

  it('prints the code point of a character that no font has', async () => {
    expect(await readNoteReport('Valve ก')).toContain('Note Valve [U+0E01]');
  });

  it('prints code points instead of reversing right-to-left words', async () => {
    expect(await readNoteReport('א ב')).toContain('Note [U+05D0] [U+05D1]');
  });

  it('keeps all of an answer whose code points fill several pages', async () => {
    expect((await readNoteReport('ก'.repeat(2000))).match(/0E01/g)).toHaveLength(2000);
  });
});

describe('photos in a form report', async () => {
  const fields = [buildField({ id: 'photo', label: 'Photo', type: 'photo' })];
  const photoProject = await TestProject.create(team, {
    template: buildTemplateContent({ fields }),
  });

  async function createFormPath(mediaId: string) {
    return `/forms/${(await photoProject.createDraft({ photo: [buildPhoto(mediaId)] })).id}`;
  }

  it('turns a photo upright by its EXIF orientation', async () => {
    const rotated = await sharp(await renderImage())
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const path = await createFormPath(await photoProject.uploadImage(rotated));

    const source = Buffer.from(await downloadReport(path)).toString('latin1');

    expect(source.match(/\/(Width|Height) \d+/g)).toEqual(['/Width 120', '/Height 160']);
  });

  it('prints the photo with which an action was marked done', async () => {
    const { id, actions } = await project.signForm({ seal: 'no' });
    const photo = buildPhoto(await project.uploadImage());
    await project.closeAction(actions[0]!, new Date().toISOString(), photo);

    const source = Buffer.from(await downloadReport(`/forms/${id}`)).toString('latin1');

    expect(source.match(/\/(Width|Height) \d+/g)).toEqual(['/Width 160', '/Height 120']);
  });

  it('prints a placeholder for a photo that has not arrived', async () => {
    expect(await readReport(await createFormPath(randomUUID()))).toContain(
      'Image not uploaded yet',
    );
  });

  it('prints a placeholder for a photo that cannot be decoded', async () => {
    const mediaId = await photoProject.uploadImage((await renderImage()).subarray(0, 40));

    expect(await readReport(await createFormPath(mediaId))).toContain('Image missing or damaged');
  });

  it('prints a placeholder for a photo that the store has lost', async () => {
    const mediaId = await photoProject.uploadImage();
    const { storageKey } = await server.app.get(MediaService).getMedia(orgId, mediaId);
    await server.app.get(Disk).delete(storageKey);

    expect(await readReport(await createFormPath(mediaId))).toContain('Image missing or damaged');
  });
});

describe('project and dashboard reports', () => {
  it('compares planned and actual steps', async () => {
    await project.addStep({ plannedAt: '2026-01-05T08:00:00Z', actualAt: '2026-01-07T08:00:00Z' });

    expect(await readReport(`/projects/${project.id}`)).toContain(
      'Isolate the pump 5 Jan 2026, 09:00 7 Jan 2026, 09:00 +2 days Finished',
    );
  });

  it('renders a project that has no records', async () => {
    const { id } = await TestProject.create(team, { name: 'Boiler house' });

    expect(await readReport(`/projects/${id}`)).toContain('Project report Boiler house');
  });

  it("prints the dashboard's figures", async () => {
    const ownProject = await TestProject.create(team);
    await ownProject.signForm({ seal: 'yes' });
    await ownProject.signForm({ seal: 'no' });

    expect(await readReport('/dashboard', { projectId: ownProject.id })).toContain(
      'Form completion 100% Compliance 50%',
    );
  });
});
