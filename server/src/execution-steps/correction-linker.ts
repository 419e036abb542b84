import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { WrittenRecords } from '@rondel/domain';
import { eq } from 'drizzle-orm';
import { buildSystemActor } from '../auth/access.js';
import { ChangeService } from '../changes/change.service.js';
import { executionSteps } from '../database/schema/execution-steps.js';
import { recordColumns } from '../records/record-columns.js';
import type { Stream } from '../streams/stream.js';
import { updateExecutionStep } from './execution-step-writes.js';

async function relinkSteps(
  stream: Stream,
  originalId: string,
  correctionId: string,
): Promise<void> {
  const steps = await stream.db
    .select(recordColumns.executionSteps)
    .from(executionSteps)
    .where(eq(executionSteps.linkedSubmissionId, originalId));
  for (const step of steps) {
    await updateExecutionStep(stream, buildSystemActor(stream.orgId), step.id, {
      ...step,
      linkedSubmissionId: correctionId,
    });
  }
}

/** Follows the events' order, because one batch can also correct a correction. */
async function linkStepsToCorrections(stream: Stream, records: WrittenRecords): Promise<void> {
  for (const { entityId } of records.auditEvents.filter(event => event.kind === 'superseded')) {
    const original = records.submissions.find(({ id }) => id === entityId);
    if (original?.supersededById && original.status !== 'signed') {
      await relinkSteps(stream, original.id, original.supersededById);
    }
  }
}

/**
 * A form that is corrected before its countersignature never becomes `signed`, so its steps move to
 * the correction. The steps of a signed form keep their link, and so their finish time.
 */
@Injectable()
export class CorrectionLinker implements OnModuleInit {
  constructor(private readonly changeService: ChangeService) {}

  onModuleInit(): void {
    this.changeService.addBatchListener(async (_scope, batches) => {
      for (const { stream, records } of batches) {
        await linkStepsToCorrections(stream, records);
      }
    });
  }
}
