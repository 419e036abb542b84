import { Injectable } from '@nestjs/common';
import {
  type Actor,
  applyAuthoredChanges,
  type AuthoredChange,
  buildChange,
  loadStoredRecords,
  type ProjectChangeInput,
  type WrittenRecords,
} from '@rondel/domain';
import { randomUUID } from 'node:crypto';
import { requireRow } from '../database/queries.js';
import { ApiError } from '../http/api-error.js';
import { deriveId } from '../records/derive-id.js';
import type { Stream, TransactionScope } from '../streams/stream.js';
import { type ProjectBatch, saveBatches } from './record-writer.js';
import { createRecordReader, readProjectContexts } from './snapshot-reader.js';

export interface StreamChanges {
  /** A locked project. */
  stream: Stream;
  changes: AuthoredChange[];
}

/** Runs inside the transaction of `batches`, after their records are saved. */
export type BatchListener = (scope: TransactionScope, batches: ProjectBatch[]) => Promise<void>;

/** The one write path for forms, actions and messages, from phones, the console and integrations. */
@Injectable()
export class ChangeService {
  private readonly batchListeners: BatchListener[] = [];

  addBatchListener(listener: BatchListener): void {
    this.batchListeners.push(listener);
  }

  /**
   * Loads the records of all `inputs`, runs their handlers and saves the results. The number of
   * queries does not depend on the number of projects.
   */
  async applyBatches(scope: TransactionScope, inputs: StreamChanges[]): Promise<ProjectBatch[]> {
    const { db, orgId } = scope;
    const projectIds = inputs.map(({ stream }) => stream.id);
    const contexts = await readProjectContexts(db, projectIds);
    const allChanges = inputs.flatMap(({ changes }) => changes).map(({ change }) => change);
    const storedRecords = await loadStoredRecords(createRecordReader(db, orgId), allChanges);

    const batches = inputs.map(({ stream, changes }) => {
      const context = requireRow(contexts.filter(({ project }) => project.id === stream.id));
      const result = applyAuthoredChanges({ ...context, ...storedRecords }, changes, deriveId);
      return { ...result, stream, project: context.project };
    });

    await saveBatches(db, batches);
    for (const listener of this.batchListeners) {
      await listener(scope, batches);
    }
    return batches;
  }

  /** Applies changes made on the server. Any rejection throws, which rolls back the transaction. */
  async applyAtomically(
    stream: Stream,
    actor: Actor,
    inputs: ProjectChangeInput[],
  ): Promise<WrittenRecords> {
    const changes = inputs.map(input => ({
      actor,
      change: buildChange(input, randomUUID(), stream.receivedAt),
    }));
    const { outcomes, records } = requireRow(
      await this.applyBatches(stream, [{ stream, changes }]),
    );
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
