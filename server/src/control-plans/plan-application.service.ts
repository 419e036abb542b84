import { Injectable } from '@nestjs/common';
import { type Actor, type ExecutionStep, selectAssignee } from '@rondel/domain';
import { and, count, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { TenantActor } from '../auth/access.js';
import { ChangeService } from '../changes/change.service.js';
import { readProjectContext } from '../changes/snapshot-reader.js';
import { submissions } from '../database/schema/submissions.js';
import { insertExecutionStep } from '../execution-steps/execution-step-writes.js';
import { buildFormCreation } from '../projects/form-assignment.js';
import { isTopLevelDraft } from '../projects/open-work-queries.js';
import { updateProject } from '../projects/project-writes.js';
import { readRecord } from '../records/record-reader.js';
import { addCalendarDays, resolveLocalTime } from '../schedules/recurrence.js';
import type { Stream } from '../streams/stream.js';
import { StreamWriter } from '../streams/stream-writer.js';
import { assertValidSteps, readControlPlan } from './control-plan-queries.js';
import type { AppliedPlan, ControlPlan, PlanApplication } from './control-plans.schemas.js';

async function countDraftsByAssignee({ db, id: projectId }: Stream): Promise<Map<string, number>> {
  const rows = await db
    .select({ assigneeId: submissions.assigneeId, draftCount: count() })
    .from(submissions)
    .where(and(eq(submissions.projectId, projectId), isTopLevelDraft))
    .groupBy(submissions.assigneeId);
  return new Map(
    rows.flatMap(({ assigneeId, draftCount }) => (assigneeId ? [[assigneeId, draftCount]] : [])),
  );
}

async function addPlanTemplates(stream: Stream, actor: Actor, plan: ControlPlan): Promise<void> {
  const project = await readRecord(stream.db, 'projects', stream.id);
  const templateIds = [
    ...new Set([...project.templateIds, ...plan.steps.map(step => step.templateId)]),
  ];
  await updateProject(stream, actor, { ...project, templateIds });
}

@Injectable()
export class PlanApplicationService {
  constructor(
    private readonly streams: StreamWriter,
    private readonly changeService: ChangeService,
  ) {}

  /** Adds the plan's templates to the project, then creates a form and an execution step for each step. */
  applyPlan(
    actor: TenantActor,
    planId: string,
    application: PlanApplication,
  ): Promise<AppliedPlan> {
    return this.streams.writeOrganisation(actor.orgId, async (stream, lockProject) => {
      const plan = await readControlPlan(stream.db, actor.orgId, planId);
      await assertValidSteps(stream, plan.steps);
      const projectStream = await lockProject(application.projectId);
      await addPlanTemplates(projectStream, actor, plan);
      return this.createSteps(projectStream, actor, plan, application);
    });
  }

  /** Each form goes to the member who holds the step's role and has the fewest drafts. */
  private async createSteps(
    stream: Stream,
    actor: Actor,
    plan: ControlPlan,
    { startDate, dueTime }: PlanApplication,
  ): Promise<AppliedPlan> {
    const { project, members } = await readProjectContext(stream);
    const draftCounts = await countDraftsByAssignee(stream);
    const steps: ExecutionStep[] = [];
    let unassignedCount = 0;
    for (const { title, templateId, role, dayOffset } of plan.steps) {
      const dueAt = resolveLocalTime(
        addCalendarDays(startDate, dayOffset),
        dueTime,
        project.timeZone,
      );
      const assigneeId = selectAssignee(members, role, draftCounts);
      if (assigneeId) {
        draftCounts.set(assigneeId, (draftCounts.get(assigneeId) ?? 0) + 1);
      } else {
        unassignedCount += 1;
      }
      const creation = await buildFormCreation(stream, randomUUID(), {
        templateId,
        assigneeId,
        dueAt,
        equipmentId: null,
      });
      await this.changeService.applyAtomically(stream, actor, [creation]);
      steps.push(
        await insertExecutionStep(stream, actor, {
          title,
          plannedAt: dueAt,
          startedAt: null,
          actualAt: null,
          linkedSubmissionId: creation.entityId,
        }),
      );
    }
    stream.appendAdministrativeEvent(actor, {
      entityType: 'project',
      entityId: project.id,
      entityName: project.name,
      kind: 'updated',
      changes: [{ field: 'controlPlan', oldValue: null, newValue: plan.name }],
    });
    return { steps, unassignedCount };
  }
}
