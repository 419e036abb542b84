import {
  assignForm,
  createExecutionStep,
  type ExecutionStepInput,
  pullRecords,
  type SyncPage,
} from '@rondel/api-client';
import { addDays, addMilliseconds, HOUR_MS, type Instant } from '@rondel/domain';
import type { ApiUser } from '../support/ApiUser';
import { getFraction } from './answers';
import type { SeedContext, SeededProject } from './SeedContext';

export async function seedAssignedForms(
  { users, templateIds, now }: SeedContext,
  { id, plan }: SeededProject,
): Promise<void> {
  for (const [index, templateName] of plan.templates.entries()) {
    const assignee = index === 1 ? users.operator2 : users.operator;
    const dueDate = addDays(now, 1 + 12 * getFraction(plan.name + templateName)).slice(0, 10);
    await assignForm({
      client: users.admin.client,
      path: { id },
      body: {
        templateId: templateIds[templateName],
        assigneeId: assignee.user.id,
        dueAt: `${dueDate}T15:00:00Z`,
      },
    });
  }
}

/** Adds a draft with a message, a submitted form, an archived one, and the execution timeline. */
export async function seedOverhaul(
  { users, templateIds, forms, now }: SeedContext,
  project: SeededProject,
): Promise<void> {
  const projectId = project.id;
  const plan = {
    key: 'overhaul',
    projectId,
    equipmentId: project.equipmentIds[0] ?? null,
    at: addMilliseconds(now, -2 * HOUR_MS),
    hasDefect: false,
  };
  const dueAt = addMilliseconds(now, 2 * HOUR_MS);
  const lockout = await forms.createSignedForm({
    ...plan,
    author: users.operator2,
    templateId: templateIds.lockout,
  });
  const draft = await forms.createHalfFilledDraft(
    { ...plan, author: users.operator, templateId: templateIds.pump },
    dueAt,
  );
  const duplicate = await forms.createHalfFilledDraft(
    { ...plan, author: users.operator2, templateId: templateIds.pump },
    dueAt,
  );

  const { id: operatorId, displayName } = users.operator.user;
  const text = `@${displayName} please take the bearing reading after ten minutes at full load.`;
  await users.lead.pushChanges([
    {
      type: 'submission.archive',
      projectId,
      entityId: duplicate.id,
      payload: { reason: 'Started twice for the same pump.' },
    },
    {
      type: 'message.create',
      projectId,
      entityId: draft.id,
      payload: {
        targetType: 'submission',
        targetId: draft.id,
        fieldId: null,
        text,
        photo: null,
        mentionedUserIds: [operatorId],
      },
    },
  ]);

  const getStepTime = (dayOffset: number, time: string): Instant =>
    `${addDays(now, dayOffset).slice(0, 10)}T${time}:00Z`;
  const steps: ExecutionStepInput[] = [
    {
      title: 'Drain the suction line',
      plannedAt: getStepTime(-4, '08:00'),
      actualAt: getStepTime(-4, '07:52'),
    },
    {
      title: 'Isolate the motor',
      plannedAt: getStepTime(-2, '14:00'),
      linkedSubmissionId: lockout.id,
    },
    { title: 'Inspect pump P-101', plannedAt: dueAt, linkedSubmissionId: draft.id },
    { title: 'Pressure test', plannedAt: getStepTime(5, '09:00') },
    { title: 'Return to service', plannedAt: getStepTime(10, '06:00') },
  ];
  for (const body of steps) {
    await createExecutionStep({ client: users.admin.client, path: { projectId }, body });
  }
}

export async function markNotificationsRead(apiUser: ApiUser, before: Instant): Promise<void> {
  let page: SyncPage | undefined;
  do {
    page = (
      await pullRecords({ client: apiUser.client, query: { since: page?.cursor ?? undefined } })
    ).data;
    const notifications =
      page.records.notifications?.filter(({ read, createdAt }) => !read && createdAt < before) ??
      [];
    await apiUser.pushChanges(
      notifications.map(({ id, projectId }) => ({
        type: 'notification.read',
        projectId,
        entityId: projectId,
        payload: { notificationIds: [id] },
      })),
    );
  } while (page.hasMoreRecords);
}
