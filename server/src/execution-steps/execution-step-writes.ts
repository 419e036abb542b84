import {
  type Actor,
  type AuditKind,
  type ExecutionStep,
  listPropertyChanges,
  type ValueChange,
} from '@rondel/domain';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { v7 as generateOrderedId } from 'uuid';
import { requireRow } from '../database/queries.js';
import { executionSteps } from '../database/schema/execution-steps.js';
import { signatures, submissions } from '../database/schema/submissions.js';
import { buildFieldError } from '../http/api-error.js';
import type { Stream } from '../streams/stream.js';
import type { ExecutionStepInput } from './execution-steps.schemas.js';

// Every function here takes the project's stream.

function isProjectStep(stream: Stream, stepId: string): SQL | undefined {
  return and(eq(executionSteps.id, stepId), eq(executionSteps.projectId, stream.id));
}

/** `field` is the request field that the error names. */
export async function assertLinkableForm(
  stream: Stream,
  field: string,
  formId: string | null,
): Promise<void> {
  if (formId === null) {
    return;
  }
  const isLinkable = and(
    eq(submissions.id, formId),
    eq(submissions.projectId, stream.id),
    isNull(submissions.parentSubmissionId),
  );
  if ((await stream.db.$count(submissions, isLinkable)) === 0) {
    throw buildFieldError(
      field,
      'unknown_reference',
      `${field}=${formId} is not a top-level form of the project`,
    );
  }
}

async function assertValidStep(
  stream: Stream,
  { startedAt, actualAt, linkedSubmissionId }: ExecutionStepInput,
): Promise<void> {
  if (startedAt !== null && actualAt !== null && actualAt < startedAt) {
    throw buildFieldError(
      'actualAt',
      'before_start',
      `actualAt=${actualAt} is before startedAt=${startedAt}`,
    );
  }
  await assertLinkableForm(stream, 'linkedSubmissionId', linkedSubmissionId);
}

/** Sends the form again, because phones delete an old closed form while no step links it. */
async function publishLinkedForm(stream: Stream, formId: string | null): Promise<void> {
  if (formId === null) {
    return;
  }
  const rows = await stream.db
    .select({ id: submissions.id, signatureId: signatures.id })
    .from(submissions)
    .leftJoin(signatures, eq(signatures.submissionId, submissions.id))
    .where(eq(submissions.rootSubmissionId, formId));
  for (const { id, signatureId } of rows) {
    stream.publishRecord('submissions', { id, ownerId: id });
    if (signatureId) {
      stream.publishRecord('signatures', { id: signatureId, ownerId: id });
    }
  }
}

function publishStep(
  stream: Stream,
  actor: Actor,
  step: ExecutionStep,
  kind: AuditKind,
  changes: ValueChange[] = [],
): void {
  stream.publishRecord('executionSteps', { id: step.id });
  stream.appendAdministrativeEvent(actor, {
    entityType: 'execution_step',
    entityId: step.id,
    entityName: step.title,
    kind,
    changes,
  });
}

export async function insertExecutionStep(
  stream: Stream,
  actor: Actor,
  input: ExecutionStepInput,
): Promise<ExecutionStep> {
  // Steps planned for the same instant sort by id, which keeps them in creation order.
  const step = { ...input, id: generateOrderedId(), projectId: stream.id };
  await assertValidStep(stream, input);
  await stream.db.insert(executionSteps).values({ ...step, orgId: stream.orgId });
  await publishLinkedForm(stream, step.linkedSubmissionId);
  publishStep(stream, actor, step, 'created');
  return step;
}

export async function updateExecutionStep(
  stream: Stream,
  actor: Actor,
  stepId: string,
  input: ExecutionStepInput,
): Promise<ExecutionStep> {
  const step = { ...input, id: stepId, projectId: stream.id };
  const previous = requireRow(
    await stream.db.select().from(executionSteps).where(isProjectStep(stream, stepId)),
  );
  const changes = listPropertyChanges(previous, step, [
    'title',
    'plannedAt',
    'startedAt',
    'actualAt',
    'linkedSubmissionId',
  ]);
  if (changes.length > 0) {
    await assertValidStep(stream, input);
    await stream.db.update(executionSteps).set(input).where(isProjectStep(stream, stepId));
    await publishLinkedForm(stream, step.linkedSubmissionId);
    publishStep(stream, actor, step, 'updated', changes);
  }
  return step;
}

export async function deleteExecutionStep(
  stream: Stream,
  actor: Actor,
  stepId: string,
): Promise<void> {
  const step = requireRow(
    await stream.db.delete(executionSteps).where(isProjectStep(stream, stepId)).returning(),
  );
  publishStep(stream, actor, step, 'deleted');
}
