import { Injectable } from '@nestjs/common';
import {
  type Actor,
  applyChanges,
  type BatchResult,
  buildChange,
  loadSnapshot,
  type ProjectChange,
  type ProjectChangeInput,
  type WrittenRecords,
} from '@rondel/domain';
import { randomUUID } from 'node:crypto';
import { ApiError } from '../http/api-error.js';
import { deriveId } from '../records/derive-id.js';
import type { Stream } from '../streams/stream.js';
import { saveBatchResult } from './record-writer.js';
import { createSnapshotReader, readProjectContext } from './snapshot-reader.js';

/** Runs inside the transaction of each batch, after its records are saved. */
export type BatchListener = (stream: Stream, records: WrittenRecords) => Promise<void>;

/** The one write path for forms, actions and messages, from phones, the console and integrations. */
@Injectable()
export class ChangeService {
  private readonly batchListeners: BatchListener[] = [];

  addBatchListener(listener: BatchListener): void {
    this.batchListeners.push(listener);
  }

  /** Loads the records of `changes`, runs their handlers and saves the results on a project's stream. */
  async applyBatch(stream: Stream, actor: Actor, changes: ProjectChange[]): Promise<BatchResult> {
    const snapshot = await loadSnapshot(
      createSnapshotReader(stream),
      await readProjectContext(stream),
      changes,
    );
    const result = applyChanges(snapshot, changes, actor, deriveId);
    await saveBatchResult(stream, snapshot.project, result);
    for (const listener of this.batchListeners) {
      await listener(stream, result.records);
    }
    return result;
  }

  /** Applies changes made on the server. Any rejection throws, which rolls back the transaction. */
  async applyAtomically(
    stream: Stream,
    actor: Actor,
    inputs: ProjectChangeInput[],
  ): Promise<WrittenRecords> {
    const changes = inputs.map(input => buildChange(input, randomUUID(), stream.receivedAt));
    const { outcomes, records } = await this.applyBatch(stream, actor, changes);
    const code = outcomes.find(outcome => outcome.code)?.code;
    if (code === 'record_not_found') {
      throw new ApiError('not_found');
    }
    if (code) {
      const field = code === 'assignee_not_member' ? 'assigneeId' : '';
      throw new ApiError('change_rejected', {
        errors: [{ field, code, message: `Change rejected: code=${code}` }],
      });
    }
    return records;
  }
}
