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

/** Sorted by planned time. */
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
        first.plannedAt.localeCompare(second.plannedAt) || first.title.localeCompare(second.title),
    )
    .map(step => ({
      step,
      linkedForm: forms.find(form => form.id === step.linkedSubmissionId) ?? null,
    }));
}
