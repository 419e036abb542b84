import { describe, expect, it } from 'vitest';
import { importContent, importCsv, importText, importWorkbook } from './import-files.js';

const LADDER_OUTLINE = [
  ['Structure', 'Rungs are secure', 'Feet are intact'],
  ['Marking', 'Rating is legible'],
];

describe('sections', () => {
  it.each([
    [
      'unnumbered rows',
      'No.,Item,Yes,No\n,Structure\n1,Rungs are secure\n2,Feet are intact\n\n,Marking\n3,Rating is legible',
    ],
    [
      'merged rows',
      '#,Check,Pass,Fail\nStructure\n1,Rungs are secure\n2,Feet are intact\nMarking\n3,Rating is legible',
    ],
    [
      'outline numbers',
      'Item,Description,OK\n1,Structure\n1.1,Rungs are secure\n1.2,Feet are intact\n2,Marking\n2.1,Rating is legible',
    ],
    [
      'a merged column',
      'Category,Question\nStructure,Rungs are secure\n,Feet are intact\nMarking,Rating is legible',
    ],
    [
      'an unsorted column',
      'Section,Question\nStructure,Rungs are secure\nMarking,Rating is legible\nStructure,Feet are intact',
    ],
    [
      'repeated headers',
      'Structure,Yes,No\nRungs are secure\nFeet are intact\nMarking,Yes,No\nRating is legible',
    ],
    [
      'table captions',
      'Structure\nItem,Yes,No\nRungs are secure\nFeet are intact\n\nMarking\nItem,Yes,No\nRating is legible',
    ],
    [
      'rows without boxes',
      'Item,Yes,No\nStructure\nRungs are secure,☐,☐\nFeet are intact,☐,☐\nMarking\nRating is legible,☐,☐',
    ],
  ])('reads sections from %s', async (_layout, csv) => {
    expect((await importCsv(csv)).outline).toEqual(LADDER_OUTLINE);
  });

  it.each([
    ['bullets', 'Structure\n- Rungs are secure\n- Feet are intact\nMarking\n- Rating is legible'],
    ['colons', 'Structure:\nRungs are secure\nFeet are intact\nMarking:\nRating is legible'],
    [
      'outline numbers',
      '1 Structure\n1.1 Rungs are secure\n1.2 Feet are intact\n2 Marking\n2.1 Rating is legible',
    ],
    [
      'Markdown',
      '```md\n## Structure\n- [ ] Rungs are secure\n- [ ] Feet are intact\n## Marking\n- [ ] Rating is legible\n```',
    ],
    [
      'copied cells',
      'Section\tQuestion\nStructure\tRungs are secure\n\tFeet are intact\nMarking\tRating is legible',
    ],
  ])('reads pasted text with %s', async (_layout, text) => {
    expect((await importText(text)).outline).toEqual(LADDER_OUTLINE);
  });

  it('finds section rows beside a column that is filled in every row', async () => {
    const { outline } = await importCsv(
      'No.,Item,Yes,Site',
      ',Structure,,North',
      '1,Rungs are secure,,North',
    );

    expect(outline).toEqual([['Structure', 'Rungs are secure']]);
  });

  it('mentions a section that only its capitals suggest', async () => {
    const { warnings } = await importCsv('Item,Yes,No', 'PPE', 'Gloves are worn');

    expect(warnings).toMatchObject([{ code: 'section_assumed', row: 2, value: 'PPE' }]);
  });
});

describe('titles', () => {
  it('names the template after the text above the header', async () => {
    const { name } = await importCsv(
      'Site:,,Date:',
      'Ladder inspection',
      '',
      'Item,Yes,No',
      'Rungs are secure',
    );

    expect(name).toBe('Ladder inspection');
  });

  it('names a pasted list after a first line that is set apart', async () => {
    const { name } = await importText(
      'Ladder inspection',
      '',
      'Rungs are secure',
      'Feet are intact',
    );

    expect(name).toBe('Ladder inspection');
  });

  it('names each untitled sheet after its tab', async () => {
    const rows = [['Item', 'Yes', 'No'], ['Clean?']];

    const { templates } = await importWorkbook({ Ladders: rows, Hoists: rows });

    expect(templates).toMatchObject([{ name: 'Ladders' }, { name: 'Hoists' }]);
  });
});

describe('labels', () => {
  it.each([
    'Rungs, feet, and stays are sound',
    '2.5 bar is reached',
    '-20 °C is held',
    '"Stop" button works',
    '=SUM(A1) is printed',
  ])('keeps the pasted line %s as it is', async label => {
    const { outline } = await importText(label, 'Horn works');

    expect(outline).toEqual([['Checks', label, 'Horn works']]);
  });

  it('reads rows that print Yes and No as questions', async () => {
    const { outline } = await importCsv('Horn works,Yes,No', 'Lights work,Yes,No');

    expect(outline).toEqual([['Checks', 'Horn works', 'Lights work']]);
  });

  it('reads a question whose cells are all heading words', async () => {
    const { outline } = await importCsv('Label,Type,Required', 'Description,Text,Yes');

    expect(outline).toEqual([['Checks', 'Description']]);
  });
});

describe('column mapping', () => {
  it('finds the label column under an unknown heading', async () => {
    const { outline } = await importCsv('Section,Wording,Type', 'Cab,Horn works,Yes/No');

    expect(outline).toEqual([['Cab', 'Horn works']]);
  });

  it('maps a second table by its own header', async () => {
    const { fields } = await importCsv(
      'Item,Yes,No',
      'Horn works',
      'Unit,Parameter,Value',
      'bar,Tyre pressure',
    );

    expect(fields).toMatchObject([
      { type: 'ternary' },
      { label: 'Tyre pressure', type: 'number', unit: 'bar' },
    ]);
  });

  it('applies a corrected role', async () => {
    const { outline } = await importContent(
      'cab.csv',
      'Question,Français,Result\nHorn works,Klaxon',
      { mapping: [[0, 1, 'label']] },
    );

    expect(outline).toEqual([['Checks', 'Klaxon']]);
  });
});

describe('warnings', () => {
  it.each([
    [
      'text above the header',
      'Hoist\nSerial:,,Date:\nItem,Yes,No\nHook is sound',
      { code: 'row_skipped', row: 2, value: 'Serial: | Date:' },
    ],
    [
      'a header with no row under it',
      '- Hook is sound\nYes;No;Chain is oiled?',
      { code: 'row_skipped', row: 2, value: 'Yes | No | Chain is oiled?' },
    ],
    [
      'a row without a label',
      'Item,Type\nHook is sound,Yes/No\n\n,Photo',
      { code: 'row_skipped', row: 4 },
    ],
    [
      'a note on a section row',
      'No.,Item,Yes\n,Brakes,Weekly only\n1,Pads are sound,x',
      { code: 'cell_ignored', row: 2, value: 'Weekly only' },
    ],
    ['a total', 'Item,Yes,No\nHook is sound\nTotal,1,0', { code: 'row_skipped', row: 3 }],
    [
      'a section without questions',
      'No.,Item\n1,Hook is sound\n2,Chain is sound\nBrakes',
      { code: 'row_skipped', row: 4 },
    ],
    [
      'an unknown column',
      'Item,Result,Frequency\nHook is sound,,Weekly',
      { code: 'column_ignored', row: 1, value: 'Frequency' },
    ],
    [
      'text that spilled into the next cell',
      'Item,Yes,No\nHook, chain and brake are sound',
      { code: 'cell_ignored', row: 2 },
    ],
    ['an unknown type', 'Item,Type\nPosition,GPS', { code: 'unknown_type', row: 2, value: 'GPS' }],
    ['a choice without options', 'Item,Type\nWear,Choice', { code: 'missing_options', row: 2 }],
    [
      'a tolerance on a text field',
      'Item,Type,Max\nWear,Text,5',
      { code: 'cell_ignored', value: 'Max: 5' },
    ],
    [
      'an overlong label',
      `Item,Type\n${'word '.repeat(500)},Text`,
      { code: 'content_truncated', row: 2 },
    ],
  ])('reports %s', async (_content, csv, expected) => {
    expect((await importCsv(csv)).warnings).toMatchObject([expected]);
  });

  it('reports a sheet of notes instead of making it a template', async () => {
    const result = await importWorkbook({
      Notes: [['Revised in March'], ['Print on A4']],
      Hoist: [['Item', 'Yes', 'No'], ['Hook is sound']],
    });

    expect(result).toMatchObject({
      templates: [{ name: 'checklist' }],
      warnings: [{ code: 'no_questions', sheetName: 'Notes' }],
    });
  });
});
