import {
  applyControlPlan,
  createControlPlan,
  createDocument,
  createEquipment,
  createSchedule,
} from '@rondel/api-client';
import { addDays } from '@rondel/domain';
import sharp from 'sharp';
import type { ProjectPlan } from './plant';
import type { SeedContext, SeededProject } from './SeedContext';

/** Returns the ids of the plan's equipment, in order. */
export async function seedEquipment(
  { users }: SeedContext,
  projectId: string,
  plan: ProjectPlan,
): Promise<string[]> {
  const responses = await Promise.all(
    plan.equipment.map(body =>
      createEquipment({ client: users.admin.client, path: { projectId }, body }),
    ),
  );
  return responses.map(response => response.data.id);
}

export async function seedDailySchedule(
  { users, templateIds }: SeedContext,
  project: SeededProject,
): Promise<void> {
  await createSchedule({
    client: users.admin.client,
    path: { projectId: project.id },
    body: {
      templateId: templateIds.forklift,
      assigneeId: users.operator.user.id,
      equipmentId: project.equipmentIds[0] ?? null,
      isPaused: false,
      recurrence: { frequency: 'daily', weekdays: [1, 2, 3, 4, 5, 6, 7], times: ['06:30'] },
    },
  });
}

export async function seedControlPlan(
  { users, templateIds, now }: SeedContext,
  project: SeededProject,
): Promise<void> {
  const { client } = users.admin;
  const { data } = await createControlPlan({
    client,
    body: {
      name: 'Boiler shutdown',
      steps: [
        {
          title: 'Isolate steam and fuel',
          templateId: templateIds.lockout,
          role: 'operator',
          dayOffset: 0,
        },
        {
          title: 'Accept the scaffold',
          templateId: templateIds.scaffold,
          role: 'lead',
          dayOffset: 2,
        },
        {
          title: 'Inspect the feed pump',
          templateId: templateIds.pump,
          role: 'operator',
          dayOffset: 6,
        },
      ],
    },
  });
  const body = { projectId: project.id, startDate: addDays(now, 7).slice(0, 10), dueTime: '17:00' };
  await applyControlPlan({ client, path: { id: data.id }, body });
}

export async function seedDrawing({ users }: SeedContext, project: SeededProject): Promise<void> {
  const content = await sharp('dev/seed/isolationDrawing.svg').png().toBuffer();
  await createDocument({
    client: users.admin.client,
    path: { projectId: project.id },
    query: { title: 'P-101 isolation points' },
    body: { file: new File([new Uint8Array(content)], 'P-101 isolation points.png') },
  });
}
