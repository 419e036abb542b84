import type { Field } from '@rondel/domain';
import { buildCreateInput, buildField, buildTemplateContent } from '@rondel/domain/testing';
import { unzipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { buildInstantCell } from '../../src/exports/cells.js';
import { escapeXml } from '../../src/exports/formats/xlsx-worksheet.js';
import { createTeam } from '../support/test-organisation.js';
import { buildRoundTemplate, TestProject } from '../support/test-project.js';
import { startTestServer } from '../support/test-server.js';

const NOTE_FIELD = buildField({ id: 'note', label: 'Note', type: 'text' });
const PRESSURE_FIELD = buildField({
  id: 'pressure',
  label: 'Pressure',
  type: 'number',
  unit: 'bar',
});
const PLAIN_TEXTS = ['Contrôle', 'a 2" valve, <worn> & loose; replace', 'first\nsecond'];
const CONVERTIBLE_TEXTS = ['=1+1', '+33 1', '-5 bar', '@night', '007', '1/2'];

const server = await startTestServer();
const team = await createTeam(server);
const { http } = team.admin;

function createProject(...fields: Field[]) {
  return TestProject.create(team, {
    template: buildTemplateContent({ fields }),
    timeZone: 'Europe/Paris',
  });
}

async function publishFields({ templateId }: TestProject, ...fields: Field[]) {
  const path = `/admin/templates/${templateId}`;
  const { revision } = (await http.get(path)).body;
  const { body } = await http
    .put(path)
    .send({ revision, draft: buildTemplateContent({ fields }) })
    .expect(200);
  await http.post(`${path}/publish`).send({ revision: body.revision }).expect(200);
}

async function downloadExport(
  project: TestProject,
  query: object,
  path = 'forms',
): Promise<Buffer> {
  return (
    await http
      .get(`/admin/exports/${path}`)
      .query({ projectId: project.id, ...query })
      .responseType('blob')
      .expect(200)
  ).body;
}

async function exportCsv(project: TestProject, query: object = {}, path?: string) {
  const content = await downloadExport(
    project,
    { format: 'csv', templateId: path ? undefined : project.templateId, ...query },
    path,
  );
  const { data, meta } = Papa.parse<Record<string, string>>(content.toString(), {
    header: true,
    skipEmptyLines: true,
  });
  return { rows: data, headers: meta.fields!, delimiter: meta.delimiter };
}

/** Returns each sheet's rows, keyed by header. */
async function exportXlsx(project: TestProject, query: object = {}) {
  const sheets = await readWorkbook(await downloadExport(project, { format: 'xlsx', ...query }));
  return sheets.map(({ sheet, data: [headers = [], ...rows] }) => ({
    name: sheet,
    rows: rows.map(row => Object.fromEntries(headers.map((header, index) => [header, row[index]]))),
  }));
}

describe("users' text", async () => {
  const project = await createProject(NOTE_FIELD);
  for (const note of [...PLAIN_TEXTS, ...CONVERTIBLE_TEXTS]) {
    await project.createDraft({ note });
  }
  const [sheet] = await exportXlsx(project);
  const csvNotes = (await exportCsv(project)).rows.map(row => row.Note);

  it.each([...PLAIN_TEXTS, ...CONVERTIBLE_TEXTS])('keeps %j as the same text in XLSX', text => {
    expect(sheet?.rows.map(row => row.Note)).toContain(text);
  });

  it.each(PLAIN_TEXTS)('keeps %j as the same text in CSV', text => {
    expect(csvNotes).toContain(text);
  });

  it.each(CONVERTIBLE_TEXTS)('marks %j as text in CSV with a leading tab', text => {
    expect(csvNotes).toContain(`\t${text}`);
  });

  it('starts CSV with the byte-order mark that makes Excel read UTF-8', async () => {
    expect((await downloadExport(project, { format: 'csv' })).toString('hex', 0, 3)).toBe('efbbbf');
  });

  it('escapes a control character in XLSX', () => {
    expect(escapeXml('a\u001Db')).toBe('a_x001D_b');
  });

  it('escapes text that looks like an XLSX escape', () => {
    expect(escapeXml('_x0041_')).toBe('_x005F_x0041_');
  });
});

describe('columns', () => {
  it('keeps their names and positions when a field is added before the others', async () => {
    const project = await createProject(NOTE_FIELD);
    await project.createDraft({ note: 'Dry' });
    const { headers } = await exportCsv(project);

    await publishFields(project, { ...NOTE_FIELD, id: 'added' }, NOTE_FIELD);

    expect(await exportCsv(project)).toMatchObject({
      headers: [...headers, 'Note (2)'],
      rows: [{ Note: 'Dry' }],
    });
  });

  it('holds the answers of every version, also to a removed field', async () => {
    const project = await createProject(NOTE_FIELD, PRESSURE_FIELD);
    await project.createDraft({ note: 'Dry', pressure: 4 });
    await publishFields(project, PRESSURE_FIELD);
    await project.createDraft({ pressure: 5 }, { templateVersion: 2 });

    expect((await exportCsv(project)).rows).toMatchObject([
      { Note: 'Dry', 'Pressure (bar)': '4' },
      { Note: '', 'Pressure (bar)': '5' },
    ]);
  });

  it('never mixes two units in a column', async () => {
    const project = await createProject(PRESSURE_FIELD);
    await publishFields(project, { ...PRESSURE_FIELD, unit: 'psi' });
    await project.createDraft({ pressure: 58 }, { templateVersion: 2 });

    expect((await exportCsv(project)).rows).toMatchObject([
      { 'Pressure (bar)': '', 'Pressure (psi)': '58' },
    ]);
  });
});

describe('typed cells', async () => {
  const project = await createProject(
    PRESSURE_FIELD,
    buildField({ id: 'day', label: 'Day', type: 'date' }),
  );
  await project.signForm(
    { pressure: -1.5, day: '2025-03-01' },
    { signedAt: '2025-07-01T22:30:00.000Z' },
  );

  it("writes numbers, dates and the project's local times in XLSX", async () => {
    expect((await exportXlsx(project))[0]?.rows).toMatchObject([
      {
        'Pressure (bar)': -1.5,
        Day: new Date('2025-03-01'),
        Signed: new Date('2025-07-02T00:30:00Z'),
      },
    ]);
  });

  it('writes French CSV with semicolons and decimal commas', async () => {
    expect(await exportCsv(project, { locale: 'fr' })).toMatchObject({
      delimiter: ';',
      rows: [{ 'Pressure (bar)': '-1,5', 'Signé le': '2025-07-02 00:30:00' }],
    });
  });

  it.each([
    ['2025-03-30T00:30:00.000Z', '01:30:00'],
    ['2025-03-30T01:30:00.000Z', '03:30:00'],
  ])('converts %s on the day that the clocks change', (instant, localTime) => {
    expect(buildInstantCell(instant, 'Europe/Paris')).toMatchObject({
      time: localTime,
    });
  });
});

describe('sheets', async () => {
  const template = {
    ...buildRoundTemplate(team.templateId),
    name: 'Round: pumps/valves of the north plant',
  };
  const project = await TestProject.create(team, { template });
  await project.signRound([{ seal: 'yes' }, { seal: 'no' }]);
  await project.createRound([{ seal: 'na' }]);

  it('puts the nested forms of the matching forms on their own sheet', async () => {
    const [rounds, pumps] = await exportXlsx(project, { status: 'signed' });

    const parent = { 'Parent reference': rounds?.rows[0].Reference, 'Parent field': 'Pumps' };
    expect(pumps?.rows).toMatchObject([
      { ...parent, 'Is the seal tight?': 'Yes' },
      { ...parent, 'Is the seal tight?': 'No' },
    ]);
  });

  it('shows the nested forms of an archived form as archived', async () => {
    const archivedProject = await TestProject.create(team, { template });
    await archivedProject.archiveForm(await archivedProject.signRound([{ seal: 'yes' }]));

    expect((await exportXlsx(archivedProject))[1]?.rows).toMatchObject([{ Status: 'Archived' }]);
  });

  it('gives each sheet a name that Excel accepts', async () => {
    expect((await exportXlsx(project)).map(sheet => sheet.name)).toEqual([
      'Round pumps valves of the north',
      'Pump inspection',
    ]);
  });

  it('archives one CSV file for each sheet', async () => {
    const files = unzipSync(await downloadExport(project, { format: 'zip' }));

    expect(Object.keys(files)).toEqual([
      'Round pumps valves of the north plant.csv',
      'Pump inspection.csv',
    ]);
  });

  it('writes a valid workbook when nothing matches', async () => {
    expect(await exportXlsx(project, { status: 'archived' })).toEqual([
      { name: 'Forms', rows: [] },
    ]);
  });

  it('exports an action with the answer that raised it', async () => {
    expect((await exportCsv(project, {}, 'actions')).rows).toMatchObject([
      { Action: 'Replace the seal', Status: 'Open', Question: 'Is the seal tight?', Answer: 'No' },
    ]);
  });

  it('exports each form once when equal creation times span two batches', async () => {
    const largeProject = await TestProject.create(team);
    await largeProject.createDraft();
    await team.operator.pushChanges(
      ...Array.from({ length: 500 }, () =>
        buildCreateInput({
          id: randomUUID(),
          projectId: largeProject.id,
          templateId: team.templateId,
        }),
      ),
    );

    const { rows } = await exportCsv(largeProject);

    expect([rows.length, new Set(rows.map(row => row['Record ID'])).size]).toEqual([501, 501]);
  });
});
