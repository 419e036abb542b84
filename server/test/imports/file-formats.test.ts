import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import {
  buildWordDocument,
  buildWorkbook,
  importContent,
  importCsv,
  WORD_NAMESPACE,
} from './import-files.js';

const HEADING_STYLE = '<w:pStyle w:val="Heading1"/>';
const LIST_STYLE = '<w:numPr><w:ilvl w:val="0"/><w:numId w:val="1"/></w:numPr>';

function buildParagraph(text: string, properties = '') {
  return `<w:p><w:pPr>${properties}</w:pPr><w:r><w:t>${text}</w:t></w:r></w:p>`;
}

function buildCell(text: string, properties = '') {
  return `<w:tc><w:tcPr>${properties}</w:tcPr>${buildParagraph(text)}</w:tc>`;
}

function buildTable(...rows: string[][]) {
  return `<w:tbl>${rows.map(cells => `<w:tr>${cells.join('')}</w:tr>`).join('')}</w:tbl>`;
}

function importWord(...blocks: string[]) {
  return importContent('checklist.docx', buildWordDocument(...blocks));
}

describe('Word documents', () => {
  it('reads a title, headings and lists', async () => {
    const result = await importWord(
      buildParagraph('Scaffold inspection', HEADING_STYLE),
      buildParagraph('Base', HEADING_STYLE),
      buildParagraph('Plates &amp; sole boards are level', LIST_STYLE),
      buildParagraph('Platform', HEADING_STYLE),
      buildParagraph('Gaps are &lt; 25 mm', LIST_STYLE),
    );

    expect(result).toMatchObject({
      name: 'Scaffold inspection',
      outline: [
        ['Base', 'Plates & sole boards are level'],
        ['Platform', 'Gaps are < 25 mm'],
      ],
    });
  });

  it('keeps columns aligned beside a vertically merged cell', async () => {
    const { outline } = await importWord(
      buildTable(
        [buildCell('Area'), buildCell('Check')],
        [buildCell('Base', '<w:vMerge w:val="restart"/>'), buildCell('Plates are level')],
        [buildCell('', '<w:vMerge/>'), buildCell('Ground is firm')],
      ),
    );

    expect(outline).toEqual([['Base', 'Plates are level', 'Ground is firm']]);
  });

  it('reads a row merged across the table as a section', async () => {
    const { outline } = await importWord(
      buildTable(
        [buildCell('No'), buildCell('Check')],
        [buildCell('Base', '<w:gridSpan w:val="2"/>')],
        [buildCell('1'), buildCell('Plates are level')],
      ),
    );

    expect(outline).toEqual([['Base', 'Plates are level']]);
  });

  it('reports an instruction after a table', async () => {
    const { warnings } = await importWord(
      buildTable(
        [buildCell('Check'), buildCell('Result')],
        [buildCell('Plates are level'), buildCell('')],
      ),
      buildParagraph('Return this sheet to the site office.'),
    );

    expect(warnings).toMatchObject([{ code: 'row_skipped', row: 3 }]);
  });
});

describe('content outside the rows', () => {
  const WORKSHEET_PATH = 'xl/worksheets/sheet1.xml';

  async function buildWorkbookParts() {
    return unzipSync(await buildWorkbook({ Hoist: [['Item', 'Result'], ['Hook is sound']] }));
  }

  it.each(['word/header1.xml', 'word/footer2.xml'])('reports the text of %s', async path => {
    const parts = unzipSync(buildWordDocument(buildParagraph('Hook is sound', LIST_STYLE)));
    parts[path] = strToU8(buildParagraph('Form QA-12 &amp; annex'));

    const { warnings } = await importContent('hoist.docx', zipSync(parts));

    expect(warnings).toMatchObject([
      { code: 'page_text_skipped', row: null, value: 'Form QA-12 & annex' },
    ]);
  });

  it('does not report a footer that holds only the page number', async () => {
    const parts = unzipSync(buildWordDocument(buildParagraph('Hook is sound', LIST_STYLE)));
    parts['word/footer1.xml'] = strToU8(buildParagraph('Page 1 of 2'));

    expect((await importContent('hoist.docx', zipSync(parts))).warnings).toEqual([]);
  });

  it('reports a footnote instead of making it a question', async () => {
    const reference = '<w:r><w:footnoteReference w:id="1"/></w:r></w:p>';
    const parts = unzipSync(
      buildWordDocument(buildParagraph('Hook is sound', LIST_STYLE).replace('</w:p>', reference)),
    );
    parts['word/footnotes.xml'] = strToU8(
      `<w:footnotes xmlns:w="${WORD_NAMESPACE}"><w:footnote w:id="1">${buildParagraph('See EN 1677')}</w:footnote></w:footnotes>`,
    );

    expect(await importContent('hoist.docx', zipSync(parts))).toMatchObject({
      fields: [{ label: 'Hook is sound' }],
      warnings: [{ code: 'note_skipped', value: 'See EN 1677' }],
    });
  });

  it.each([
    [
      'note_skipped',
      'xl/comments1.xml',
      '<comment ref="A2"><text><t>Hook gauge</t></text></comment>',
    ],
    ['note_skipped', 'xl/drawings/drawing1.xml', '<a:p><a:r><a:t>Hook gauge</a:t></a:r></a:p>'],
    [
      'image_skipped',
      'xl/drawings/drawing1.xml',
      '<xdr:pic><xdr:cNvPr id="2" name="Hook gauge"/></xdr:pic>',
    ],
  ])('gives %s for %s', async (code, path, xml) => {
    const parts = { ...(await buildWorkbookParts()), [path]: strToU8(xml) };

    const { warnings } = await importContent('hoist.xlsx', zipSync(parts));

    expect(warnings).toMatchObject([{ code, value: 'Hook gauge' }]);
  });

  it.each([
    [
      'page_text_skipped',
      'QA-12',
      '<headerFooter><oddFooter>&amp;LQA-12&amp;R&amp;P</oddFooter></headerFooter>',
    ],
    [
      'drop_down_skipped',
      'Low,High',
      '<dataValidation type="list"><formula1>"Low,High"</formula1></dataValidation>',
    ],
  ])('gives %s for a worksheet with %s', async (code, value, xml) => {
    const parts = await buildWorkbookParts();
    parts[WORKSHEET_PATH] = strToU8(
      strFromU8(parts[WORKSHEET_PATH]!).replace('</worksheet>', `${xml}</worksheet>`),
    );

    const { warnings } = await importContent('hoist.xlsx', zipSync(parts));

    expect(warnings).toMatchObject([{ code, value }]);
  });
});

describe('limits and unreadable files', () => {
  it('reads 5,000 rows', async () => {
    const { fields } = await importCsv(`Item,Result\n${'Bolt is tight,\n'.repeat(4999)}`);

    expect(fields).toHaveLength(4999);
  });

  it.each([
    ['too_many_rows', 'bolts.csv', `Item,Result\n${'Bolt is tight,\n'.repeat(5000)}`],
    ['too_many_columns', 'wide.csv', `Item,Result${',Day'.repeat(199)}`],
    ['not_utf8', 'windows.csv', Buffer.from('Libellé;Type', 'latin1')],
    ['not_utf8', 'unicode.txt', Buffer.from('Item\tType', 'utf16le')],
    ['empty_file', 'blank.csv', ',,\n\n'],
    ['unsupported_format', 'scan.pdf', '%PDF-1.7'],
    ['damaged_file', 'renamed.xlsx', 'Item,Result'],
  ])('refuses with %s for %s', async (code, fileName, content) => {
    await expect(importContent(fileName, content)).rejects.toMatchObject({ code });
  });

  it('refuses a workbook that was cut short', async () => {
    const workbook = await buildWorkbook({ Hoist: [['Hook is sound']] });

    await expect(importContent('hoist.xlsx', workbook.subarray(0, 500))).rejects.toMatchObject({
      code: 'damaged_file',
    });
  });

  it('refuses a workbook over 50 MB unpacked', async () => {
    const workbook = zipSync({ 'xl/workbook.xml': new Uint8Array(51 * 1024 * 1024) }, { level: 1 });

    await expect(importContent('hoist.xlsx', workbook)).rejects.toMatchObject({
      code: 'unpacked_too_large',
    });
  });

  it('names the row of an unclosed quote', async () => {
    await expect(
      importCsv('Item,Result', '"Hook is sound,', 'Chain is sound,'),
    ).rejects.toMatchObject({ code: 'unclosed_quote', details: { rowNumber: 2 } });
  });
});
