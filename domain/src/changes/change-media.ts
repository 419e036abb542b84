import { listAnswerMediaIds, listValueMediaIds } from '../forms/answers.ts';
import type { Change } from './change.ts';

/** Returns the ids of the media files that `change` refers to. */
export function listChangeMediaIds(change: Change): string[] {
  switch (change.type) {
    case 'submission.answer':
      return change.payload.edits.flatMap(edit => listValueMediaIds(edit.value));
    case 'submission.sign':
      return [change.payload.mediaId, ...listAnswerMediaIds(change.payload.answers)];
    case 'submission.countersign':
      return [change.payload.mediaId];
    case 'action.transition':
    case 'message.create':
      return change.payload.photo ? [change.payload.photo.mediaId] : [];
    default:
      return [];
  }
}
