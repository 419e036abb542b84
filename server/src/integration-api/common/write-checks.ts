import { readProjectContext } from '../../changes/snapshot-reader.js';
import { buildFieldError } from '../../http/api-error.js';
import { assertAssigneeIsMember } from '../../projects/form-assignment.js';
import type { Stream } from '../../streams/stream.js';

/** Lets an upsert repeat a value that only creation can set. */
export function assertUnchanged(
  field: string,
  currentValue: string | null,
  requestedValue: string | null | undefined,
): void {
  if (requestedValue !== undefined && requestedValue !== currentValue) {
    throw buildFieldError(
      field,
      'immutable',
      `The existing record has ${field}=${currentValue}, which cannot change`,
    );
  }
}

export async function assertAssignable(stream: Stream, assigneeId: string | null): Promise<void> {
  assertAssigneeIsMember((await readProjectContext(stream)).members, assigneeId);
}
