import { describe, expect, it } from 'vitest';
import { importWorkbook } from './import-files.js';

/** Each row is `type | name | label | relevant | constraint`. */
function importSurvey(...rows: string[]) {
  const splitRows = (lines: string[]) =>
    lines.map(line => line.split('|').map(cell => cell.trim()));
  return importWorkbook({
    survey: splitRows(['type | name | label | relevant | constraint', ...rows]),
    choices: splitRows([
      'list_name | name | label',
      'yn | 1 | Yes',
      'yn | 0 | No',
      'level | lo | Low',
      'level | hi | High',
    ]),
  });
}

describe('XLSForm structure', () => {
  it('turns groups into sections, in order', async () => {
    const { outline } = await importSurvey(
      'text | site | Site',
      'begin group | cab | Cab',
      'text | seat | Seat',
      'end group',
      'text | notes | Notes',
    );

    expect(outline).toEqual([
      ['Checks', 'Site'],
      ['Cab', 'Seat'],
      ['Checks', 'Notes'],
    ]);
  });

  it('turns a repeat into a repeating nested template', async () => {
    const { fields, templates } = await importSurvey(
      'begin_repeat | tyre | Tyre',
      'decimal | depth | Depth',
      'end_repeat',
    );

    expect(templates[1]).toMatchObject({ name: 'Tyre', isNestedOnly: true });
    expect(fields).toMatchObject([
      { type: 'nested', isRepeating: true, nestedTemplateId: templates[1]?.id },
    ]);
  });

  it('reports a repeat that would be a fourth level', async () => {
    const { warnings } = await importSurvey(
      'begin repeat | a',
      'begin repeat | b',
      'begin repeat | c',
      'text | d',
      'end repeat',
      'end repeat',
      'end repeat',
    );

    expect(warnings).toMatchObject([{ code: 'repeat_too_deep', row: 4 }]);
  });

  it('reports a group that never ends', async () => {
    const { warnings } = await importSurvey('begin group | cab | Cab', 'text | seat | Seat');

    expect(warnings).toMatchObject([{ code: 'unbalanced_group', row: 2 }]);
  });

  it('takes the labels of the default language', async () => {
    const { fields } = await importWorkbook({
      SURVEY: [
        ['TYPE', 'NAME', 'label::English (en)', 'label::Français (fr)'],
        ['text', 'seat', 'Seat', 'Siège'],
      ],
      SETTINGS: [['default_language'], ['Français (fr)']],
    });

    expect(fields).toMatchObject([{ label: 'Siège' }]);
  });
});

describe('XLSForm questions', () => {
  it.each([
    ['select_one yn', { type: 'ternary' }],
    ['select one from level', { type: 'choice', options: ['Low', 'High'] }],
    ['integer', { type: 'number' }],
    ['image', { type: 'photo' }],
  ])('maps the type %s', async (type, expected) => {
    expect((await importSurvey(`${type} | check | Check`)).fields).toMatchObject([expected]);
  });

  it.each([
    ['geopoint', 'unsupported_type'],
    ['select_multiple level', 'approximated_type'],
  ])('reports the type %s with its row', async (type, code) => {
    const { warnings } = await importSurvey('text | site | Site', `${type} | check | Check`);

    expect(warnings).toMatchObject([{ code, row: 3, sheetName: 'survey' }]);
  });

  it('turns a numeric constraint into input bounds', async () => {
    const { fields } = await importSurvey('integer | axles | Axles | | . > 0 and . <= 6');

    expect(fields).toMatchObject([{ min: 1, max: 6 }]);
  });
});

describe('XLSForm relevant', () => {
  it.each([
    ['select_one yn', "${source} = '0'", 'equals', 'no'],
    ['select_one level', 'selected(${source}, "lo")', 'equals', 'Low'],
    ['decimal', '${source}<2.5', 'below', '2.5'],
    ['integer', '${source} >= 5', 'above', '4'],
  ])('maps a condition on %s: %s', async (type, expression, condition, value) => {
    const { fields } = await importSurvey(
      `${type} | source | Source`,
      `text | why | Why? | ${expression}`,
    );

    expect(fields[1]?.visibleIf).toEqual({ fieldId: 'field1', condition, value });
  });

  it('puts the condition of a group on its section', async () => {
    const { sections } = await importSurvey(
      'select_one yn | towing | Towing?',
      'begin group | trailer | Trailer | ${towing} = 1',
      'text | plate | Plate',
      'end group',
    );

    expect(sections[1]?.visibleIf).toEqual({
      fieldId: 'field1',
      condition: 'equals',
      value: 'yes',
    });
  });

  it.each([
    '${source} != 5',
    '${source} >= 2.5',
    '${source} > 1 and ${source} < 9',
    '${later} = 1',
  ])('reports %s and leaves the field visible', async expression => {
    const { fields, warnings } = await importSurvey(
      'decimal | source | Source',
      `text | why | Why? | ${expression}`,
    );

    expect(fields[1]?.visibleIf).toBeUndefined();
    expect(warnings).toMatchObject([{ code: 'unsupported_expression', row: 3 }]);
  });
});
