import {
  type ActionItem,
  type ActionStatus,
  addDays,
  addMilliseconds,
  HOUR_MS,
} from '@rondel/domain';
import { randomUUID } from 'node:crypto';
import { getFraction, pickItem } from './answers';
import type { SeedContext, SeededProject } from './SeedContext';

export const HISTORY_DAY_COUNT = 12 * 7;
const RECENT_DAY_COUNT = 8;

const STATUS_PATHS: Record<ActionStatus, ActionStatus[]> = {
  open: [],
  in_progress: ['in_progress'],
  done: ['in_progress', 'done'],
  reopened: ['in_progress', 'done', 'reopened'],
  verified: ['in_progress', 'done', 'verified'],
};

/** Recent actions take these statuses in turn, so that every status occurs. */
const RECENT_STATUSES: ActionStatus[] = ['done', 'reopened', 'in_progress', 'open', 'open'];

const COMMENTS: Partial<Record<ActionStatus, string>> = {
  done: 'Put right and tested for 20 minutes. No further sign of the fault.',
  reopened: 'The fault was back on my round. Please take another look.',
};

async function advanceAction(
  { users, now }: SeedContext,
  action: ActionItem,
  finalStatus: ActionStatus,
): Promise<void> {
  const assignee =
    Object.values(users).find(({ user }) => user.id === action.assigneeId) ?? users.lead;
  const doneChangeId = randomUUID();
  const stepDurationMs = Math.min(
    18 * HOUR_MS,
    (Date.parse(now) - Date.parse(action.createdAt)) / 4,
  );
  for (const [index, status] of STATUS_PATHS[finalStatus].entries()) {
    const actor = status === 'verified' || status === 'reopened' ? users.lead : assignee;
    await actor.pushChanges([
      {
        type: 'action.transition',
        projectId: action.projectId,
        entityId: action.id,
        payload: { status, comment: COMMENTS[status] ?? null, photo: null, doneChangeId },
        clientId: status === 'done' ? doneChangeId : undefined,
        updatedAt: addMilliseconds(action.createdAt, (index + 1) * stepDurationMs),
      },
    ]);
  }
}

async function seedSignedForm(
  context: SeedContext,
  project: SeededProject,
  ageDays: number,
): Promise<ActionItem[]> {
  const { users, templateIds, forms, now } = context;
  const key = `${project.plan.name}:${ageDays}`;
  const [routineName] = project.plan.templates;
  const templateName =
    pickItem([routineName, ...project.plan.templates], `${key}:template`) ?? routineName;
  const at = addDays(now, -ageDays - 0.2 * getFraction(`${key}:time`));
  const form = await forms.createSignedForm({
    key,
    at,
    author: getFraction(`${key}:author`) < 0.6 ? users.operator : users.operator2,
    projectId: project.id,
    templateId: templateIds[templateName],
    equipmentId:
      templateName === routineName
        ? (pickItem(project.equipmentIds, `${key}:equipment`) ?? null)
        : null,
    hasDefect: getFraction(`${key}:defect`) < (ageDays <= RECENT_DAY_COUNT ? 0.85 : 0.3),
  });
  if (forms.getTemplate(form.templateId).requiresCountersign) {
    await forms.countersignForm(form, users.lead, addMilliseconds(at, HOUR_MS));
  }
  return form.actions;
}

/** Signs twelve weeks of forms, and works through the actions that they raise. */
export async function seedHistory(context: SeedContext, project: SeededProject): Promise<void> {
  let recentActionCount = 0;
  for (let ageDays = HISTORY_DAY_COUNT; ageDays >= 1; ageDays -= 1) {
    const hasForm = getFraction(`${project.plan.name}:${ageDays}`) < project.plan.formFrequency;
    for (const action of hasForm ? await seedSignedForm(context, project, ageDays) : []) {
      const recentStatus =
        ageDays <= RECENT_DAY_COUNT
          ? RECENT_STATUSES[recentActionCount++ % RECENT_STATUSES.length]
          : undefined;
      await advanceAction(context, action, recentStatus ?? 'verified');
    }
  }
}
