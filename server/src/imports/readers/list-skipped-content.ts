import type { Unzipped } from 'fflate';
import { type HTMLElement, parse } from 'node-html-parser';
import { isTernaryList } from '../vocabulary.js';
import { listElements, listPartElements, readPartTexts } from './office-xml.js';
import { WORKSHEET_PATH_PATTERN } from './prepare-worksheets.js';
import { type SkippedContent, collapseWhitespace } from './source-sheet.js';

const DRAWING_PATH_PATTERN = /^xl\/drawings\/drawing\d*\.xml$/;
/** The position, font, colour and field codes of a worksheet's page header, such as `&C` and `&P`. */
const HEADER_CODE_PATTERN = /&(?:"[^"]*"|K[\dA-F+-]{6}|\d+|[A-Z])/g;

/** `localName` is the element that holds one paragraph or comment. */
const TEXT_PARTS = [
  { code: 'page_text_skipped', pathPattern: /^word\/(header|footer)\d*\.xml$/, localName: 'p' },
  { code: 'note_skipped', pathPattern: /^word\/(comments|(foot|end)notes)\.xml$/, localName: 'p' },
  { code: 'note_skipped', pathPattern: /^xl\/comments.*\.xml$/, localName: 'comment' },
  { code: 'note_skipped', pathPattern: DRAWING_PATH_PATTERN, localName: 'p' },
] as const;

function buildItems(code: SkippedContent['code'], texts: string[]): SkippedContent[] {
  const distinctTexts = new Set(texts.map(text => collapseWhitespace(text).trim()).filter(Boolean));
  return [...distinctTexts].map(text => ({ code, text }));
}

function joinTextRuns(element: HTMLElement): string {
  return listElements(element, 't')
    .map(({ text }) => text)
    .join('');
}

/** Page headers and drop-down lists follow the cells, which are too many to parse a second time. */
function listWorksheetContent(xml: string): SkippedContent[] {
  const root = parse(xml.slice(xml.lastIndexOf('sheetData')));
  const pageTexts = listElements(root, 'headerFooter')
    .flatMap(({ children }) => children)
    .map(({ text }) => text.replace(HEADER_CODE_PATTERN, ' '));
  const dropDownTexts = listElements(root, 'dataValidation')
    .filter(({ attributes }) => attributes.type === 'list')
    .flatMap(validation => listElements(validation, 'formula1'))
    .map(({ text }) => text.replaceAll('"', ''))
    .filter(text => !isTernaryList(text.split(',')));
  return [
    ...buildItems('page_text_skipped', pageTexts),
    ...buildItems('drop_down_skipped', dropDownTexts),
  ];
}

/** Returns what a workbook or a Word document holds outside its cells and paragraphs. */
export function listSkippedContent(parts: Unzipped): SkippedContent[] {
  const pictureNames = listPartElements(parts, DRAWING_PATH_PATTERN, 'pic')
    .flatMap(picture => listElements(picture, 'cNvPr'))
    .map(({ attributes }) => attributes.descr || attributes.name || `#${attributes.id}`);
  return [
    ...TEXT_PARTS.flatMap(({ code, pathPattern, localName }) =>
      buildItems(code, listPartElements(parts, pathPattern, localName).map(joinTextRuns)),
    ),
    ...readPartTexts(parts, WORKSHEET_PATH_PATTERN).flatMap(listWorksheetContent),
    ...buildItems('image_skipped', pictureNames),
  ];
}
