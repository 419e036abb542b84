/** Counts the top form as the first level. */
export const MAX_NESTING_DEPTH = 3;
export const MAX_FIELDS_PER_TEMPLATE = 5000;
export const MAX_ITEMS_PER_FIELD = 200;
export const MAX_TEXT_LENGTH = 2000;
/** A draft keeps longer text than a valid answer, so that pasted text is flagged and not cut. */
export const MAX_DRAFT_TEXT_LENGTH = 20_000;
export const MAX_NAME_LENGTH = 200;
export const MAX_DUE_DAYS = 3650;

export const MAX_PHOTOS_PER_FIELD = 10;
export const MAX_PHOTO_EDGE_PX = 1600;
export const MAX_PHOTO_BYTES = 1_000_000;
export const MAX_MARKUP_PATH_COUNT = 50;
export const MAX_MARKUP_PATH_LENGTH = 10_000;
export const MAX_DOCUMENT_BYTES = 25 * 1024 * 1024;
export const DOCUMENT_CONTENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];
export const MAX_LOGO_BYTES = 2 * 1024 * 1024;
export const LOGO_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

export const MAX_INVITATIONS_PER_REQUEST = 500;
export const MAX_EQUIPMENT_PER_IMPORT = 5000;

export const MAX_CHANGES_PER_PUSH = 500;

/** Age after which closed records leave the phone. */
export const RETENTION_DAYS = 90;

/** Lifetime of a cached auth session, and of the right to upload work after losing access. */
export const OFFLINE_GRACE_DAYS = 14;
