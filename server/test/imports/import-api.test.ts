import { describe, expect, it } from 'vitest';
import { createOrganisation } from '../support/test-organisation.js';
import { startTestServer } from '../support/test-server.js';
import { buildWorkbook } from './import-files.js';

const server = await startTestServer();
const admin = await createOrganisation(server);

function uploadFile(fileName: string, content: Buffer | string, query = {}) {
  return admin.http
    .post('/admin/templates/import')
    .query(query)
    .attach('file', Buffer.from(content), fileName);
}

describe('POST /admin/templates/import', () => {
  it('saves nothing', async () => {
    await uploadFile('Unsaved.csv', 'Item,Result\nHorn works').expect(200);

    const { body } = await admin.http.get('/admin/templates').query({ search: 'Unsaved' });

    expect(body.totalCount).toBe(0);
  });

  it.each([
    ['en', 'Air compressor weekly check'],
    ['fr', 'Contrôle hebdomadaire du compresseur'],
  ])('reads the %s sample workbook without a warning', async (locale, name) => {
    const sample = await admin.http
      .get('/admin/templates/import/sample')
      .query({ locale })
      .responseType('blob');

    const { body } = await uploadFile('sample.xlsx', sample.body);

    expect(body).toMatchObject({ templates: [{ name }], warnings: [] });
  });

  it('applies the mapping parameter', async () => {
    const { body } = await uploadFile('cab.csv', 'Item,Comments\nHorn works,Press twice', {
      mapping: '0:1:helpText',
    });

    expect(body.templates[0].sections[0].fields).toMatchObject([{ helpText: 'Press twice' }]);
  });

  it('says how to save a file that is not UTF-8', async () => {
    const { body } = await uploadFile('pompe.csv', Buffer.from('Libellé;Type', 'latin1'));

    expect(body).toMatchObject({
      status: 422,
      detail: 'file is not valid UTF-8; save it as CSV UTF-8 or XLSX',
    });
  });

  it('refuses a file over 5 MB', async () => {
    const { body } = await uploadFile('large.csv', Buffer.alloc(5 * 1024 * 1024 + 1, 'a'));

    expect(body).toMatchObject({ status: 413, errors: [{ field: 'file', code: 'too_big' }] });
  });
});

describe('POST /admin/templates/import/drafts', () => {
  it('links a repeat to the template that it creates', async () => {
    const workbook = await buildWorkbook({
      survey: [['type', 'name'], ['begin repeat', 'tyre'], ['decimal', 'depth'], ['end repeat']],
    });
    const { templates } = (await uploadFile('truck.xlsx', workbook)).body;

    const { body } = await admin.http
      .post('/admin/templates/import/drafts')
      .send({ templates })
      .expect(201);

    const [truck, tyre] = body.templates;
    expect(truck.draft.sections[0].fields).toMatchObject([{ nestedTemplateId: tyre.id }]);
  });
});
