import { parseEquipmentRows } from './parseEquipmentRows';

describe('parseEquipmentRows', () => {
  it.each([
    ['spreadsheet cells', 'P-101\tFeed pump, 2" inlet\tBay 1\r\n'],
    [
      'a French header in another order',
      'Désignation;Emplacement;Repère\nFeed pump, 2" inlet;Bay 1;P-101',
    ],
    ['CSV with quoted cells', 'Tag,Name,Location\n\nP-101,"Feed pump, 2"" inlet","Bay\n1"'],
    [
      'the tag column beside an id column',
      'ID\tTag\tName\tArea\n7\tP-101\tFeed pump, 2" inlet\tBay 1',
    ],
  ])('reads %s', (_format, text) => {
    expect(parseEquipmentRows(text)).toEqual({
      rows: [{ tag: 'P-101', name: 'Feed pump, 2" inlet', location: 'Bay 1' }],
      problems: [],
    });
  });

  it('reports the row that repeats a tag in another case', () => {
    expect(parseEquipmentRows('P-101\tPump\n\np-101\tSpare').problems).toEqual([
      { rowNumber: 3, code: 'duplicate_tag' },
    ]);
  });

  it('reports a row without a name', () => {
    expect(parseEquipmentRows('P-101\tPump\nP-102').problems).toEqual([
      { rowNumber: 2, code: 'missing_cell' },
    ]);
  });

  it('reports a quote that would merge the following rows', () => {
    expect(parseEquipmentRows('P-101\t"Pump\nP-102\tSpare').problems).toEqual([
      { rowNumber: 1, code: 'unclosed_quote' },
    ]);
  });
});
