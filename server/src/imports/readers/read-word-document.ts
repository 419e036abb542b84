import mammoth from 'mammoth';
import { type HTMLElement, parse } from 'node-html-parser';
import type { SourceRow, SourceSheet } from './source-sheet.js';

type Block = Pick<SourceRow, 'cells' | 'isParagraph' | 'isHeading'> & { element: HTMLElement };

const CONVERSION_OPTIONS = {
  styleMap: ["p[style-name='Title'] => h1:fresh"],
  convertImage: mammoth.images.imgElement(() => Promise.resolve({ src: '' })),
};

/** mammoth appends footnotes and endnotes as list items, which would become questions. */
const NOTE_SELECTOR = '[id^="footnote-"], [id^="endnote-"]';

function isBold(element: HTMLElement): boolean {
  const boldText = element
    .querySelectorAll('strong')
    .map(({ text }) => text)
    .join('');
  return boldText.trim() !== '' && boldText.trim() === element.text.trim();
}

function getSpan(cell: HTMLElement, attribute: 'colspan' | 'rowspan'): number {
  return Number(cell.getAttribute(attribute) ?? 1);
}

/** A merged cell keeps its text in its first row and column, as it does in a workbook. */
function readTable(table: HTMLElement): Block[] {
  const rowElements = table.querySelectorAll('tr').filter(row => row.closest('table') === table);
  const blocks = rowElements.map((element): Block => ({
    element,
    cells: [],
    isHeading: isBold(element),
  }));
  for (const [rowIndex, { element, cells }] of blocks.entries()) {
    let columnIndex = 0;
    for (const cell of element.children) {
      while (cells[columnIndex] !== undefined) {
        columnIndex += 1;
      }
      for (const coveredBlock of blocks.slice(rowIndex, rowIndex + getSpan(cell, 'rowspan'))) {
        for (let offset = 0; offset < getSpan(cell, 'colspan'); offset += 1) {
          coveredBlock.cells[columnIndex + offset] = '';
        }
      }
      cells[columnIndex] = cell.structuredText;
    }
  }
  return blocks.map(block => ({ ...block, cells: Array.from(block.cells, cell => cell ?? '') }));
}

function readList(list: HTMLElement): Block[] {
  return list.children.flatMap(item => {
    const sublists = item.children.filter(
      child => child.tagName === 'UL' || child.tagName === 'OL',
    );
    sublists.forEach(sublist => sublist.remove());
    const text = item.text.trim();
    const isHeading = sublists.length > 0 && !text.endsWith('?');
    const block = { element: item, cells: [text && `• ${text}`], isParagraph: true, isHeading };
    return [block, ...sublists.flatMap(readList)];
  });
}

function readBlocks(element: HTMLElement): Block[] {
  switch (element.tagName) {
    case 'TABLE':
      return readTable(element);
    case 'UL':
    case 'OL':
      return readList(element);
    default: {
      const isHeading = /^H\d$/.test(element.tagName) || isBold(element);
      return element.text
        .split('\n')
        .map(line => ({ element, cells: [line], isParagraph: true, isHeading }));
    }
  }
}

export async function readWordDocument(archive: Buffer): Promise<SourceSheet> {
  const { value: html } = await mammoth.convertToHtml({ buffer: archive }, CONVERSION_OPTIONS);
  const root = parse(html);
  root.querySelectorAll('input').forEach(checkbox => checkbox.replaceWith('☐'));
  root.querySelectorAll(NOTE_SELECTOR).forEach(note => note.remove());
  const rows: SourceRow[] = [];
  const imageRows: SourceRow[] = [];
  for (const { element, ...block } of root.children.flatMap(readBlocks)) {
    const row = { ...block, sheetName: null, rowNumber: rows.length + 1 };
    rows.push(row);
    if (element.querySelector('img')) {
      imageRows.push(row);
    }
  }
  return { name: null, rows, imageRows };
}
