import type { DeriveId } from '../ids.ts';
import type { Actor, ProjectChange } from './change.ts';
import type { HandlerContext } from './handler-context.ts';
import { answerSubmission } from './handlers/answer-submission.ts';
import { correctSubmission } from './handlers/correct-submission.ts';
import { countersignSubmission } from './handlers/countersign-submission.ts';
import { createMessage } from './handlers/create-message.ts';
import { createNestedSubmission, createSubmission } from './handlers/create-submission.ts';
import { createAction, updateAction } from './handlers/manage-action.ts';
import {
  archiveSubmission,
  assignSubmission,
  setSubmissionEquipment,
} from './handlers/manage-submission.ts';
import { signSubmission } from './handlers/sign-submission.ts';
import { transitionAction } from './handlers/transition-action.ts';
import { createReadReceipt, markNotificationsRead, setFavourite } from './handlers/user-state.ts';
import { type ChangeOutcome, ChangeRejection } from './rejection.ts';
import type { ProjectSnapshot } from './snapshot.ts';
import { UnitOfWork, type WrittenRecords } from './unit-of-work.ts';

export interface AuthoredChange {
  actor: Actor;
  change: ProjectChange;
}

export interface BatchResult {
  /** One outcome for each change, in order. */
  outcomes: ChangeOutcome[];
  /** The records to save. A rejected change can write records too. */
  records: WrittenRecords;
  /** The snapshot's counts after the batch. */
  openActionCounts: ReadonlyMap<string, number>;
}

function runHandler(context: HandlerContext, change: ProjectChange): void {
  switch (change.type) {
    case 'submission.create':
      return createSubmission(context, change);
    case 'submission.create_nested':
      return createNestedSubmission(context, change);
    case 'submission.correct':
      return correctSubmission(context, change);
    case 'submission.answer':
      return answerSubmission(context, change);
    case 'submission.assign':
      return assignSubmission(context, change);
    case 'submission.set_equipment':
      return setSubmissionEquipment(context, change);
    case 'submission.sign':
      return signSubmission(context, change);
    case 'submission.countersign':
      return countersignSubmission(context, change);
    case 'submission.archive':
      return archiveSubmission(context, change);
    case 'action.create':
      return createAction(context, change);
    case 'action.transition':
      return transitionAction(context, change);
    case 'action.update':
      return updateAction(context, change);
    case 'message.create':
      return createMessage(context, change);
    case 'notification.read':
      return markNotificationsRead(context, change);
    case 'favourite.set':
      return setFavourite(context, change);
    case 'receipt.create':
      return createReadReceipt(context, change);
  }
}

/** Applies `changes` to one project, in order. A rejection never blocks later changes. */
export function applyAuthoredChanges(
  snapshot: ProjectSnapshot,
  changes: AuthoredChange[],
  deriveId: DeriveId,
): BatchResult {
  const records = new UnitOfWork(snapshot);
  const outcomes = changes.map(({ actor, change }): ChangeOutcome => {
    const { clientId, projectId, updatedAt } = change;
    if (projectId !== snapshot.project.id) {
      throw new Error(
        `Change belongs to another project: clientId=${clientId}, projectId=${projectId}, expected=${snapshot.project.id}`,
      );
    }
    try {
      runHandler({ records, actor, deriveId, projectId, clientId, changedAt: updatedAt }, change);
      return { clientId, status: 'applied' };
    } catch (error) {
      if (error instanceof ChangeRejection) {
        return { clientId, status: 'rejected', code: error.code };
      }
      throw error;
    }
  });
  return {
    outcomes,
    records: records.getWrittenRecords(),
    openActionCounts: records.openActionCounts,
  };
}

/** Like `applyAuthoredChanges`, for the changes of one actor. */
export function applyChanges(
  snapshot: ProjectSnapshot,
  changes: ProjectChange[],
  actor: Actor,
  deriveId: DeriveId,
): BatchResult {
  const authoredChanges = changes.map(change => ({ actor, change }));
  return applyAuthoredChanges(snapshot, authoredChanges, deriveId);
}
