import {
  type AnswerValue,
  appendEdit,
  areAnswersEqual,
  buildChange,
  type Change,
  type ChangeInput,
  type ChangeOf,
  ChangeRejection,
  type FieldEdit,
  getPhotos,
  listChangeMediaIds,
  type RejectionCode,
  type Submission,
} from '@rondel/domain';
import type { Executor } from '@/database/LocalDatabase';
import { saveLocalRecords } from '@/database/queries/recordWrites';
import { findStoredAnswer, type StoredAnswer } from '@/database/queries/storedAnswer';
import { attachUploads } from '@/database/queries/uploads';
import { outbox } from '@/database/syncTables';
import { Emitter } from '@/utils/Emitter';
import { generateId } from '@/utils/generateId';
import type { SessionContext } from '../SessionContext';
import { evaluateChanges, groupChangesByProject, type LocalResult } from './evaluateChanges';
import { findJoinableChange, joinAuditEvent } from './joinEdits';

/** The function form receives the stored value inside the transaction, for editing a photo list. */
export type AnswerUpdate =
  AnswerValue | null | ((storedValue: AnswerValue | null) => AnswerValue | null);

export interface LocalEdit {
  /** More keystrokes are likely, so sync waits longer and History gets whole words. */
  isTyping: boolean;
}

async function saveBatch(
  db: Executor,
  batch: Change[],
  { records, subjects }: LocalResult,
): Promise<void> {
  await saveLocalRecords(db, records);
  for (const change of batch) {
    const { clientId, projectId } = change;
    const subject = subjects.get(change.entityId);
    await db
      .insert(outbox)
      .values({ ...subject, state: 'unsent', clientId, projectId, change })
      .onConflictDoUpdate({ target: outbox.clientId, set: { change } });
    const ownerId = subject?.ownerId ?? null;
    await attachUploads(db, listChangeMediaIds(change), { projectId, ownerId });
  }
}

/** The phone's only write path: it updates the records and the outbox in one transaction. */
export class ChangeWriter {
  readonly localEdits = new Emitter<LocalEdit>();

  constructor(private readonly context: SessionContext) {}

  /** Applies all of `inputs`, or throws the first `ChangeRejection` and applies none. */
  async submitChanges(inputs: ChangeInput[]): Promise<void> {
    const { database, clock, user } = this.context;
    await database.runWrite(async db => {
      const changes = inputs.map(input => buildChange(input, generateId(), clock.createStamp()));
      for (const batch of groupChangesByProject(changes)) {
        const result = await evaluateChanges(db, user, batch);
        if (result.rejectionCode) {
          throw new ChangeRejection(result.rejectionCode);
        }
        await saveBatch(db, batch, result);
      }
    });
    this.localEdits.emit({ isTyping: false });
  }

  /** An answer to a form that was just locked is still queued, for History, before this throws. */
  async saveAnswer(
    submissionId: string,
    fieldId: string,
    update: AnswerUpdate,
    localEdit: LocalEdit = { isTyping: false },
  ): Promise<void> {
    const rejectionCode = await this.context.database.runWrite(async db => {
      const stored = await findStoredAnswer(db, submissionId, fieldId);
      if (!stored) {
        throw new ChangeRejection('record_not_found');
      }
      const value = typeof update === 'function' ? update(stored.value) : update;
      if (areAnswersEqual(stored.value, value)) {
        return null;
      }
      const submission = { id: submissionId, projectId: stored.projectId };
      const edit = this.buildEdit(stored, fieldId, value);
      return this.saveEdit(db, submission, edit, await findJoinableChange(db, submissionId, edit));
    });
    this.localEdits.emit(localEdit);
    if (rejectionCode) {
      throw new ChangeRejection(rejectionCode);
    }
  }

  private buildEdit(stored: StoredAnswer, fieldId: string, value: AnswerValue | null): FieldEdit {
    const hasPhotos = Array.isArray(value) || Array.isArray(stored.value);
    return {
      fieldId,
      value,
      editId: generateId(),
      editedAt: this.context.clock.createStamp(),
      baseEditId: stored.editId,
      ...(hasPhotos && { basePhotos: getPhotos(stored.value) }),
    };
  }

  private async saveEdit(
    db: Executor,
    submission: Pick<Submission, 'id' | 'projectId'>,
    edit: FieldEdit,
    joinableChange: ChangeOf<'submission.answer'> | null,
  ): Promise<RejectionCode | null> {
    const change: ChangeOf<'submission.answer'> = buildChange(
      {
        type: 'submission.answer',
        projectId: submission.projectId,
        entityId: submission.id,
        payload: { edits: [edit] },
      },
      joinableChange?.clientId ?? generateId(),
      edit.editedAt,
    );
    // The earlier edits of a joined change are already applied, so only the new one is evaluated.
    const result = await evaluateChanges(db, this.context.user, [change]);
    if (joinableChange && result.rejectionCode) {
      // On a locked form the earlier value already shows its action, so the server must get it too.
      return this.saveEdit(db, submission, edit, null);
    }
    if (joinableChange) {
      change.payload = { edits: appendEdit(joinableChange.payload.edits, edit) };
      result.records.auditEvents = await Promise.all(
        (result.records.auditEvents ?? []).map(event => joinAuditEvent(db, event)),
      );
    }
    await saveBatch(db, [change], result);
    return result.rejectionCode;
  }
}
