import type { Unzipped } from 'fflate';
import { type HTMLElement, parse } from 'node-html-parser';
import { isTernaryList } from '../vocabulary.js';
import { listElements, listPartElements, readPartTexts } from './office-xml.js';
import { WORKSHEET_PATH_PATTERN } from './prepare-worksheets.js';
import { type SkippedContent, collapseWhitespace } from './source-sheet.js';

const DRAWING_PATH_PATTERN = /^xl\/drawings\/drawing\d*\.xml$/;
/** The position, font, colour and field codes of a worksheet's page header, such as `&C` and `&P`. */
const HEADER_CODE_PATTERN = /&(?:"[^"]*"|K[\dA-F+-]{6}|\d+|[A-Z])/g;
/** Matches `Page 1 of 2` and a blank text. LibreOffice adds a page number to every sheet that it saves. */
const PAGE_NUMBER_PATTERN = /^(?:page|of|sur|[\d /-])*$/i;

/** `localName` is the element that holds one paragraph or comment. */
const TEXT_PARTS = [
  { code: 'page_text_skipped', pathPattern: /^word\/(header|footer)\d*\.xml$/, localName: 'p' },
  { code: 'note_skipped', pathPattern: /^word\/(comments|(foot|end)notes)\.xml$/, localName: 'p' },
  { code: 'note_skipped', pathPattern: /^xl\/comments.*\.xml$/, localName: 'comment' },
  { code: 'note_skipped', pathPattern: DRAWING_PATH_PATTERN, localName: 'p' },
] as const;

function buildItems(code: SkippedContent['code'], texts: string[]): SkippedContent[] {
  return texts
    .map(text => ({ code, text: collapseWhitespace(text).trim() }))
    .filter(({ text }) =>
      code === 'page_text_skipped' ? !PAGE_NUMBER_PATTERN.test(text) : text !== '',
    );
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

/** Returns what a workbook or a Word document holds outside its cells and paragraphs, without repeats. */
export function listSkippedContent(parts: Unzipped): SkippedContent[] {
  const pictureNames = listPartElements(parts, DRAWING_PATH_PATTERN, 'pic')
    .flatMap(picture => listElements(picture, 'cNvPr'))
    .map(({ attributes }) => attributes.descr || attributes.name || `#${attributes.id}`);
  const items = [
    ...TEXT_PARTS.flatMap(({ code, pathPattern, localName }) =>
      buildItems(code, listPartElements(parts, pathPattern, localName).map(joinTextRuns)),
    ),
    ...readPartTexts(parts, WORKSHEET_PATH_PATTERN).flatMap(listWorksheetContent),
    ...buildItems('image_skipped', pictureNames),
  ];
  return [...new Map(items.map(item => [`${item.code}:${item.text}`, item])).values()];
}
