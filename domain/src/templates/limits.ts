export const MAX_SECTION_COUNT = 1000;
export const MAX_OPTION_COUNT = 500;
export const MAX_UNIT_LENGTH = 40;
