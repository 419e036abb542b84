import type { ExecutionStep, SubmissionSummary } from '@rondel/domain';
import { eq } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { executionSteps, submissions } from '../recordTables';
import { inList, listRecords } from './records';
import { listSubmissionSummaries } from './submissionSummaries';

export interface TimelineEntry {
  step: ExecutionStep;
  linkedForm: SubmissionSummary | null;
}

/** Sorted by planned time, then by id: the server generates step ids in creation order. */
export async function listTimelineEntries(
  db: Executor,
  projectId: string,
): Promise<TimelineEntry[]> {
  const steps = await listRecords(db, 'executionSteps', eq(executionSteps.projectId, projectId));
  const formIds = steps.flatMap(step => step.linkedSubmissionId ?? []);
  const forms = await listSubmissionSummaries(db, {
    condition: inList(submissions.id, formIds),
    limit: formIds.length,
  });
  return steps
    .sort(
      (first, second) =>
        first.plannedAt.localeCompare(second.plannedAt) || first.id.localeCompare(second.id),
    )
    .map(step => ({
      step,
      linkedForm: forms.find(form => form.id === step.linkedSubmissionId) ?? null,
    }));
}
