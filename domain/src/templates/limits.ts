export const MAX_SECTION_COUNT = 1000;
export const MAX_OPTION_COUNT = 500;
export const MAX_UNIT_LENGTH = 40;

export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_UNPACKED_MEGABYTES = 50;
/** Counts the rows that are not blank, over all the sheets of a file. */
export const MAX_IMPORT_ROW_COUNT = 5000;
export const MAX_IMPORT_COLUMN_COUNT = 200;
export const MAX_IMPORT_TEMPLATE_COUNT = 200;
