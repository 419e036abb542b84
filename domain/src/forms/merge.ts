import { MAX_PHOTOS_PER_FIELD } from '../limits.ts';
import type { AnswerValue, EditStamp, Photo } from '../records/submission.ts';
import { getLaterInstant, type Instant } from '../time.ts';
import { areAnswersEqual, arePhotosEqual, getPhotos } from './answers.ts';

export interface FieldEdit {
  fieldId: string;
  /** Null clears the answer. */
  value: AnswerValue | null;
  editId: string;
  editedAt: Instant;
  /** The edit that the device was showing, or null when the field had none. */
  baseEditId: string | null;
  /** Photo fields: the list that the device was showing. Its difference from `value` is merged. */
  basePhotos?: Photo[];
}

export interface AuthoredValue {
  value: AnswerValue | null;
  authorId: string | null;
}

export interface StampedAnswer {
  value: AnswerValue | null;
  stamp: EditStamp | undefined;
}

interface MergeResult {
  value: AnswerValue | null;
  stamp: EditStamp;
  /** The value that lost a conflict and must go to History. */
  loser: AuthoredValue | null;
}

function isLaterThan(edit: FieldEdit, stamp: EditStamp): boolean {
  return edit.editedAt === stamp.editedAt
    ? edit.editId > stamp.editId
    : edit.editedAt > stamp.editedAt;
}

/** The stored time never decreases, so a slow clock cannot let an older concurrent edit win. */
function buildStamp(stored: StampedAnswer, edit: FieldEdit, authorId: string | null): EditStamp {
  const editedAt = getLaterInstant(edit.editedAt, stored.stamp?.editedAt ?? edit.editedAt);
  return { editId: edit.editId, authorId, editedAt };
}

/** Returns the photos that `edit` adds or marks up. */
function listEditedPhotos(edit: FieldEdit): Photo[] {
  return getPhotos(edit.value).filter(
    photo => !edit.basePhotos?.some(basePhoto => arePhotosEqual(photo, basePhoto)),
  );
}

export function isPhotoEdit(edit: FieldEdit): boolean {
  return edit.basePhotos !== undefined || Array.isArray(edit.value);
}

function mergePhotoEdit(
  stored: StampedAnswer,
  edit: FieldEdit,
  authorId: string | null,
): MergeResult {
  const photosById = new Map(getPhotos(stored.value).map(photo => [photo.mediaId, photo]));
  const keptIds = new Set(getPhotos(edit.value).map(photo => photo.mediaId));
  for (const { mediaId } of edit.basePhotos ?? []) {
    if (!keptIds.has(mediaId)) {
      photosById.delete(mediaId);
    }
  }
  for (const photo of listEditedPhotos(edit)) {
    photosById.set(photo.mediaId, photo);
  }
  const photos = [...photosById.values()];
  const excessPhotos = photos.slice(MAX_PHOTOS_PER_FIELD);
  return {
    value: photos.length > 0 ? photos.slice(0, MAX_PHOTOS_PER_FIELD) : null,
    stamp: buildStamp(stored, edit, authorId),
    loser: excessPhotos.length > 0 ? { value: excessPhotos, authorId } : null,
  };
}

/**
 * An edit of the current value always applies. Between concurrent edits the later one wins, except
 * that a user's answer always replaces a value that an API key prefilled.
 */
export function mergeEdit(
  stored: StampedAnswer,
  edit: FieldEdit,
  authorId: string | null,
): MergeResult {
  if (isPhotoEdit(edit)) {
    return mergePhotoEdit(stored, edit, authorId);
  }
  const stamp = buildStamp(stored, edit, authorId);
  if (!stored.stamp || stored.stamp.editId === edit.baseEditId) {
    return { value: edit.value, stamp, loser: null };
  }
  const isConflict = !areAnswersEqual(stored.value, edit.value);
  const replacesPrefill = stored.stamp.authorId === null && authorId !== null;
  if (replacesPrefill || isLaterThan(edit, stored.stamp)) {
    const loser = { value: stored.value, authorId: stored.stamp.authorId };
    return { value: edit.value, stamp, loser: isConflict ? loser : null };
  }
  const loser = { value: edit.value, authorId };
  return { value: stored.value, stamp: stored.stamp, loser: isConflict ? loser : null };
}

/** Adds `edit` to the edits of an unsent change. Re-editing a field keeps its first base. */
export function appendEdit(edits: FieldEdit[], edit: FieldEdit): FieldEdit[] {
  const previousEdit = edits.find(candidate => candidate.fieldId === edit.fieldId);
  if (!previousEdit) {
    return [...edits, edit];
  }
  const { value, editId, editedAt } = edit;
  return [
    ...edits.filter(candidate => candidate !== previousEdit),
    { ...previousEdit, value, editId, editedAt },
  ];
}
