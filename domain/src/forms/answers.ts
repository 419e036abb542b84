import { MAX_PHOTOS_PER_FIELD, MAX_TEXT_LENGTH } from '../limits.ts';
import type { Answers, AnswerValue, Photo, SignatureAnswer } from '../records/submission.ts';
import { type Field, TERNARY_VALUES } from '../records/template.ts';
import { parseDecimal } from '../text/numbers.ts';
import { isCalendarDate } from '../time.ts';

export type OptionalAnswer = AnswerValue | null | undefined;

export type AnswerError =
  | 'wrong_type'
  | 'not_a_number'
  | 'below_min'
  | 'above_max'
  | 'too_long'
  | 'unknown_option'
  | 'invalid_date'
  | 'too_many_photos';

export function isSignatureAnswer(value: OptionalAnswer): value is SignatureAnswer {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function getPhotos(value: OptionalAnswer): Photo[] {
  return Array.isArray(value) ? value : [];
}

export function isBlank(value: OptionalAnswer): boolean {
  if (typeof value === 'string') {
    return value.trim() === '';
  }
  return Array.isArray(value) ? value.length === 0 : value === null || value === undefined;
}

/** Converts a number field's text to its answer. Invalid text is kept, so a draft never loses it. */
export function parseNumberAnswer(text: string): AnswerValue | null {
  return isBlank(text) ? null : (parseDecimal(text) ?? text);
}

function validateNumber(field: Field, value: OptionalAnswer): AnswerError | null {
  if (typeof value !== 'number') {
    return 'not_a_number';
  }
  if (field.min !== undefined && value < field.min) {
    return 'below_min';
  }
  return field.max !== undefined && value > field.max ? 'above_max' : null;
}

/** Returns null for a valid or blank `value`. */
export function validateAnswer(field: Field, value: OptionalAnswer): AnswerError | null {
  if (isBlank(value)) {
    return null;
  }
  switch (field.type) {
    case 'text':
      if (typeof value !== 'string') {
        return 'wrong_type';
      }
      return value.length > MAX_TEXT_LENGTH ? 'too_long' : null;
    case 'number':
      return validateNumber(field, value);
    case 'ternary':
      return TERNARY_VALUES.some(option => option === value) ? null : 'unknown_option';
    case 'choice':
      return field.options?.some(option => option === value) ? null : 'unknown_option';
    case 'date':
      return typeof value === 'string' && isCalendarDate(value) ? null : 'invalid_date';
    case 'photo':
      if (!Array.isArray(value)) {
        return 'wrong_type';
      }
      return value.length > MAX_PHOTOS_PER_FIELD ? 'too_many_photos' : null;
    case 'signature':
      return isSignatureAnswer(value) && !isBlank(value.name) ? null : 'wrong_type';
    case 'nested':
      return 'wrong_type';
  }
}

export function isAnswered(field: Field, value: OptionalAnswer): boolean {
  return !isBlank(value) && validateAnswer(field, value) === null;
}

export function arePhotosEqual(first: Photo, second: Photo | undefined): boolean {
  return (
    first.mediaId === second?.mediaId &&
    (first.markupPaths ?? []).join() === (second.markupPaths ?? []).join()
  );
}

export function areAnswersEqual(first: OptionalAnswer, second: OptionalAnswer): boolean {
  if (Array.isArray(first) && Array.isArray(second)) {
    return (
      first.length === second.length &&
      first.every((photo, index) => arePhotosEqual(photo, second[index]))
    );
  }
  if (isSignatureAnswer(first) && isSignatureAnswer(second)) {
    return first.name === second.name && first.mediaId === second.mediaId;
  }
  return (first ?? null) === (second ?? null);
}

export function listValueMediaIds(value: OptionalAnswer): string[] {
  return isSignatureAnswer(value) ? [value.mediaId] : getPhotos(value).map(photo => photo.mediaId);
}

export function listAnswerMediaIds(answers: Answers): string[] {
  return Object.values(answers).flatMap(listValueMediaIds);
}

export function hasAnyAnswer(answers: Answers): boolean {
  return Object.values(answers).some(value => !isBlank(value));
}
