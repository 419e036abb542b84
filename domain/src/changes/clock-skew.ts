import { addMilliseconds, type Instant } from '../time.ts';
import type { Change } from './change.ts';

/**
 * Shifts each future time in `change` back by the sender's skew (`sentAt` minus `receivedAt`), and
 * at least to `receivedAt`.
 */
export function correctClockSkew<Input extends Change>(
  change: Input,
  sentAt: Instant,
  receivedAt: Instant,
): Input {
  function correctInstant(instant: Instant): Instant {
    if (instant <= receivedAt) {
      return instant;
    }
    const ageMs = Math.max(0, Date.parse(sentAt) - Date.parse(instant));
    // A clock that jumped by centuries must not yield an instant before the epoch.
    return addMilliseconds(receivedAt, -Math.min(ageMs, Date.parse(receivedAt)));
  }

  const updatedAt = correctInstant(change.updatedAt);
  if (change.type !== 'submission.answer') {
    return { ...change, updatedAt };
  }
  const edits = change.payload.edits.map(edit => ({
    ...edit,
    editedAt: correctInstant(edit.editedAt),
  }));
  return { ...change, updatedAt, payload: { edits } };
}
