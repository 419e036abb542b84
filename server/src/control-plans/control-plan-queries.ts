import { and, eq, isNotNull } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { controlPlans } from '../database/schema/control-plans.js';
import { templates } from '../database/schema/templates.js';
import { buildFieldError } from '../http/api-error.js';
import type { Stream } from '../streams/stream.js';
import { readLatestVersions } from '../templates/template-queries.js';
import type { ControlPlan, ControlPlanStep } from './control-plans.schemas.js';

export async function readControlPlan(
  db: Executor,
  orgId: string,
  planId: string,
): Promise<ControlPlan> {
  return requireRow(
    await db
      .select()
      .from(controlPlans)
      .where(and(eq(controlPlans.id, planId), eq(controlPlans.orgId, orgId))),
  );
}

/** Throws a field error unless every template can start a form and the day offsets never decrease. */
export async function assertValidSteps(
  { db, orgId }: Stream,
  steps: ControlPlanStep[],
): Promise<void> {
  const versions = await readLatestVersions(db, orgId);
  const retiredTemplates = await db
    .select({ id: templates.id })
    .from(templates)
    .where(and(eq(templates.orgId, orgId), isNotNull(templates.retiredAt)));
  retiredTemplates.forEach(({ id }) => versions.delete(id));
  for (const [index, { templateId, dayOffset }] of steps.entries()) {
    const version = versions.get(templateId);
    if (!version || version.isNestedOnly) {
      throw buildFieldError(
        `steps.${index}.templateId`,
        'unknown_reference',
        `templateId=${templateId} is not a published top-level template`,
      );
    }
    if (dayOffset < (steps[index - 1]?.dayOffset ?? 0)) {
      throw buildFieldError(
        `steps.${index}.dayOffset`,
        'too_small',
        `dayOffset=${dayOffset} is less than that of the previous step`,
      );
    }
  }
}
