import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import {
  buildWorkbook,
  importContent,
  importCsv,
  importText,
  importWorkbook,
} from './import-files.js';

async function importLimits(header: string, cells: string) {
  const { rules } = await importCsv(`Item;${header}`, `Pressure;${cells}`);
  return rules.map(rule => `${rule.condition} ${rule.value}`).join(', ');
}

describe('a CSV from French Excel', () => {
  it('gives the same template as a clean file', async () => {
    const clean = await importCsv(
      'Question,Type,Required,Unit,Min,Max',
      'Débit,Number,yes,m³/h,1.5,12.25',
    );

    const french = await importCsv(
      '\uFEFFLIBELLÉ;TYPE;OBLIGATOIRE;UNITÉ;MINI;MAXI\r\nDébit;nombre;VRAI;m³/h;1,5;12,25\r\n',
    );

    expect(french.templates).toEqual(clean.templates);
    expect(french.rules).toMatchObject([{ value: '1.5' }, { value: '12.25' }]);
  });
});

describe('a section column', () => {
  it('ignores punctuation after a repeated title', async () => {
    const { outline } = await importCsv('Section,Item', 'Cab,Horn works', 'Cab.,Seat is secure');

    expect(outline).toEqual([['Cab', 'Horn works', 'Seat is secure']]);
  });
});

describe('tolerances', () => {
  it('reads scientific notation without asking for the decimal separator', async () => {
    const { rules } = await importCsv('Item,Max', 'Speed,1.450E+03');

    expect(rules).toMatchObject([{ value: '1450' }]);
  });

  it('leaves a field with a tolerance without input bounds', async () => {
    const { fields } = await importCsv('Item,Min,Max', 'Pressure,2,6');

    expect(fields).toEqual([{ id: 'field1', label: 'Pressure', type: 'number', required: true }]);
  });

  it.each([
    ['0;', 'below 0'],
    ['−18;-2,5', 'below -18, above -2.5'],
    ['2 bar;6 bar', 'below 2, above 6'],
    ['-;≤ 6', 'above 6'],
    ['1 200;1,500.5', 'below 1200, above 1500.5'],
    ['0.125;8.05E+01', 'below 0.125, above 80.5'],
  ])('reads the limits %s', async (cells, expected) => {
    expect(await importLimits('Min;Max', cells)).toBe(expected);
  });

  it.each([
    ['2,5 - 6', 'below 2.5, above 6'],
    ['-25 à -18 °C', 'below -25, above -18'],
    ['max 80', 'above 80'],
    ['≥ 4', 'below 4'],
    ['0.2 ± 0.1', 'below 0.1, above 0.3'],
    ['230 V ± 10%', 'below 207, above 253'],
  ])('reads the range %s', async (cell, expected) => {
    expect(await importLimits('Tolerance', cell)).toBe(expected);
  });

  it('reads limits around zero as deviations from the nominal value', async () => {
    expect(await importLimits('Nominal;Min;Max', '50;-0.1;+0.2')).toBe('below 49.9, above 50.2');
  });

  it.each(['6;2', 'see manual;6', '2 bar;90 psi', '2027-02-06;'])(
    'reports the unreadable limits %s',
    async cells => {
      const result = await importCsv('Item;Min;Max', `Pressure;${cells}`);

      expect(result).toMatchObject({
        rules: [],
        warnings: [{ code: 'invalid_tolerance', row: 2 }],
      });
    },
  );

  it('reports a nominal value that has no tolerance', async () => {
    const { warnings } = await importCsv('Item;Target', 'Pressure;6');

    expect(warnings).toMatchObject([{ code: 'invalid_tolerance', value: '6' }]);
  });

  it('reports a tolerance that has no direction', async () => {
    const { warnings } = await importCsv('Item;Tolerance', 'Pressure;6');

    expect(warnings).toMatchObject([{ code: 'invalid_tolerance', value: '6' }]);
  });

  it('does not guess whether 1,500 has thousands or decimals', async () => {
    const result = await importCsv('Item;Max', 'Speed;1,500');

    expect(result).toMatchObject({
      rules: [],
      warnings: [{ code: 'ambiguous_number', value: '1,500' }],
    });
  });

  it.each([
    ['point', '1500'],
    ['comma', '1.5'],
  ] as const)('reads 1,500 with a decimal %s as %s', async (decimalSeparator, value) => {
    const { rules } = await importContent('motor.csv', 'Item;Max\nSpeed;1,500', {
      decimalSeparator,
    });

    expect(rules).toMatchObject([{ value }]);
  });

  it('trusts a number that a workbook stores as a number', async () => {
    const { rules } = await importWorkbook({
      Shaft: [
        ['Item', 'Max'],
        ['Diameter', 1.125],
      ],
    });

    expect(rules).toMatchObject([{ value: '1.125' }]);
  });

  it.each([
    [0.8, '0%', '80'],
    [0.07, '0.0%', '7'],
    [0.01125, '0.000\\ %', '1.125'],
    [0.8, '0.0"%"', '0.8'],
  ])('reads %s in the format %s as the displayed %s', async (storedValue, format, value) => {
    const result = await importWorkbook({
      Room: [
        ['Item', 'Max'],
        ['Humidity', { value: storedValue, format }],
      ],
    });

    expect(result).toMatchObject({ rules: [{ condition: 'above', value }], warnings: [] });
  });

  it('does not guess whether percentages beside a nominal value are relative', async () => {
    const result = await importCsv('Item;Nominal;Min;Max', 'Speed;50;-5%;5%');

    expect(result).toMatchObject({ rules: [], warnings: [{ code: 'invalid_tolerance' }] });
  });

  it('reports a formula error in place of a limit', async () => {
    const parts = unzipSync(
      await buildWorkbook({
        Pump: [
          ['Item', 'Unit', 'Max'],
          ['Pressure', 'bar', 77],
        ],
      }),
    );
    const path = 'xl/worksheets/sheet1.xml';
    parts[path] = strToU8(strFromU8(parts[path]!).replace('><v>77<', ' t="e"><v>#REF!<'));

    const { warnings } = await importContent('pump.xlsx', zipSync(parts));

    expect(warnings).toMatchObject([{ code: 'invalid_tolerance', value: '#REF!' }]);
  });
});

describe('field settings', () => {
  it.each([
    ['x', true],
    ['OUI', true],
    ['1', true],
    ['non', false],
    ['', false],
  ])('reads required=%j as %s', async (cell, required) => {
    expect((await importCsv('Item,Required', `Horn works,${cell}`)).fields).toMatchObject([
      { required },
    ]);
  });

  it.each([
    ['Good/Worn/N/A', ['Good', 'Worn', 'N/A']],
    ['1/4, 1/2, Full', ['1/4', '1/2', 'Full']],
    ['1,5 mm | 2,5 mm', ['1,5 mm', '2,5 mm']],
  ])('splits the options %s', async (cell, options) => {
    expect((await importCsv('Item;Options', `Wear;${cell}`)).fields).toMatchObject([
      { type: 'choice', options },
    ]);
  });

  it('creates the listed action on the failing answer', async () => {
    const { rules } = await importCsv(
      'Question,Failing answer,Action',
      'Any leaks?,Yes,Repair the leak',
    );

    expect(rules).toMatchObject([
      { condition: 'equals', value: 'yes', actionTitle: 'Repair the leak' },
    ]);
  });

  it.each([
    ['Tyre pressure: ____ bar', { label: 'Tyre pressure', type: 'number', unit: 'bar' }],
    ['Driver signature: ______', { label: 'Driver signature', type: 'signature' }],
    ['Date:', { label: 'Date', type: 'date' }],
    ['Date label is legible', { type: 'ternary' }],
    ['Lights work? Yes / No / N/A', { label: 'Lights work?', type: 'ternary' }],
    ['Photo of the plate', { type: 'photo' }],
    ['Comments', { type: 'text', required: false }],
  ])('infers the field for %s', async (line, expected) => {
    expect((await importText('Horn works', line)).fields[1]).toMatchObject(expected);
  });
});
