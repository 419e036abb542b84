import { strFromU8, strToU8, type Unzipped } from 'fflate';
import { listElements, listPartElements } from './office-xml.js';

export const WORKSHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;

const STYLES_PATH_PATTERN = /^xl\/styles\.xml$/;
const BUILT_IN_PERCENT_FORMAT_IDS = ['9', '10'];
/** In a number format, a quoted or escaped `%` is printed without scaling the value. */
const FORMAT_LITERAL_PATTERN = /"[^"]*"|[\\_*]./g;
const ERROR_CELL_PATTERN = /(<(?:\w+:)?c [^<>]*)\bt="e"/g;
/** A styled cell without a text type, from its start tag over its formula to the end of its value. */
const NUMBER_CELL_PATTERN =
  /<(?:\w+:)?c (?![^<>]*\bt="[^n])[^<>]*\bs="(\d+)"[^<>/]*>\s*(?:<\/?(?:\w+:)?f\b[^<]*){0,2}<(?:\w+:)?v>[^<]+/g;

function listPercentStyleIndexes(parts: Unzipped): Set<number> {
  const customFormatIds = listPartElements(parts, STYLES_PATH_PATTERN, 'numFmts')
    .flatMap(formats => listElements(formats, 'numFmt'))
    .filter(({ attributes }) =>
      attributes.formatCode?.replace(FORMAT_LITERAL_PATTERN, '').includes('%'),
    )
    .map(({ attributes }) => attributes.numFmtId);
  const formatIds = new Set([...BUILT_IN_PERCENT_FORMAT_IDS, ...customFormatIds]);
  return new Set(
    listPartElements(parts, STYLES_PATH_PATTERN, 'cellXfs')
      .flatMap(styles => listElements(styles, 'xf'))
      .flatMap(({ attributes }, index) => (formatIds.has(attributes.numFmtId) ? [index] : [])),
  );
}

/**
 * Keeps two things that read-excel-file discards. An error cell such as `#REF!` becomes text, and
 * the stored value of a cell that is formatted as a percentage gets a `%` suffix: `0.8%` for 80%.
 */
export function prepareWorksheets(parts: Unzipped): Unzipped {
  const percentStyleIndexes = listPercentStyleIndexes(parts);
  const prepareWorksheet = (xml: string): string =>
    xml
      .replace(ERROR_CELL_PATTERN, '$1t="str"')
      .replace(NUMBER_CELL_PATTERN, (cell, styleIndex) =>
        percentStyleIndexes.has(Number(styleIndex)) ? `${cell}%` : cell,
      );
  const worksheets = Object.entries(parts)
    .filter(([path]) => WORKSHEET_PATH_PATTERN.test(path))
    .map(([path, content]) => [path, strToU8(prepareWorksheet(strFromU8(content)))]);
  return { ...parts, ...Object.fromEntries(worksheets) };
}
