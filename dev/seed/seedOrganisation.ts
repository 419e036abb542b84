import { createGroup, createProject, inviteUser, issueApiKey } from '@rondel/api-client';
import { addDays, type TemplateContent } from '@rondel/domain';
import { ApiUser, type ServiceUrls } from '../support/ApiUser';
import { createOrganisation } from '../support/createOrganisation';
import { TEST_LOGINS } from '../testLogins';
import { FormWriter } from './FormWriter';
import { renderSeedImages } from './images';
import { PROJECT_PLANS, type ProjectPlan } from './plant';
import type { SeedContext, SeededProject } from './SeedContext';
import { markNotificationsRead, seedAssignedForms, seedOverhaul } from './seedCurrentWork';
import { HISTORY_DAY_COUNT, seedHistory } from './seedHistory';
import { seedControlPlan, seedDailySchedule, seedDrawing, seedEquipment } from './seedPlanning';
import {
  buildFireRoundTemplate,
  buildPumpTemplate,
  EXTINGUISHER_TEMPLATE,
  FORKLIFT_TEMPLATE,
  LOCKOUT_TEMPLATE,
  SCAFFOLD_TEMPLATE,
  VALVE_TEMPLATE,
} from './templates';

const EXTRA_SEEDERS = {
  overhaul: seedOverhaul,
  drawing: seedDrawing,
  dailySchedule: seedDailySchedule,
  controlPlan: seedControlPlan,
};

interface SeedTarget extends ServiceUrls {
  serverEnvironment: Record<string, string>;
}

async function seedUsers(target: SeedTarget): Promise<SeedContext['users']> {
  const admin = await createOrganisation(target, 'Demo Industries', TEST_LOGINS.admin);

  async function inviteAndSignIn(name: keyof typeof TEST_LOGINS): Promise<ApiUser> {
    await inviteUser({ client: admin.client, body: TEST_LOGINS[name] });
    return ApiUser.signIn(target, TEST_LOGINS[name].email);
  }

  return {
    admin,
    lead: await inviteAndSignIn('lead'),
    operator: await inviteAndSignIn('operator'),
    operator2: await inviteAndSignIn('operator2'),
  };
}

async function seedTemplates(admin: ApiUser): Promise<Pick<SeedContext, 'templateIds' | 'forms'>> {
  const contents = new Map<string, TemplateContent>();

  async function publishTemplate(content: TemplateContent): Promise<string> {
    const templateId = await admin.publishTemplate(content);
    contents.set(templateId, content);
    return templateId;
  }

  const extinguisher = await publishTemplate(EXTINGUISHER_TEMPLATE);
  const templateIds = {
    extinguisher,
    fireRound: await publishTemplate(buildFireRoundTemplate(extinguisher)),
    forklift: await publishTemplate(FORKLIFT_TEMPLATE),
    scaffold: await publishTemplate(SCAFFOLD_TEMPLATE),
    lockout: await publishTemplate(LOCKOUT_TEMPLATE),
    pump: await publishTemplate(buildPumpTemplate(await publishTemplate(VALVE_TEMPLATE))),
  };
  return { templateIds, forms: new FormWriter(contents, await renderSeedImages()) };
}

async function seedProject(
  context: SeedContext,
  plan: ProjectPlan,
  groupId: string,
): Promise<SeededProject> {
  const getDate = (dayOffset: number): string => addDays(context.now, dayOffset).slice(0, 10);
  const { data } = await createProject({
    client: context.users.admin.client,
    body: {
      name: plan.name,
      site: plan.site,
      startDate: getDate(-HISTORY_DAY_COUNT - 1),
      endDate: plan.endDayOffset === null ? null : getDate(plan.endDayOffset),
      timeZone: 'Europe/London',
      groupIds: [groupId],
      templateIds: plan.templates.map(name => context.templateIds[name]),
    },
  });
  const project = { id: data.id, plan, equipmentIds: await seedEquipment(context, data.id, plan) };
  await seedHistory(context, project);
  await seedAssignedForms(context, project);
  for (const extra of plan.extras) {
    await EXTRA_SEEDERS[extra](context, project);
  }
  return project;
}

/** Creates the sample plant through the organisation CLI and the real API. */
export async function seedOrganisation(
  target: SeedTarget,
): Promise<SeedContext & { projects: SeededProject[] }> {
  const users = await seedUsers(target);
  const { client } = users.admin;
  const context = { users, ...(await seedTemplates(users.admin)), now: new Date().toISOString() };
  const memberIds = Object.values(users).map(({ user }) => user.id);
  const seedGroup = async (name: string): Promise<string> =>
    (await createGroup({ client, body: { name, memberIds } })).data.id;
  const groupIds = {
    Maintenance: await seedGroup('Maintenance'),
    Safety: await seedGroup('Safety'),
  };

  const projects = await Promise.all(
    PROJECT_PLANS.map(plan => seedProject(context, plan, groupIds[plan.group])),
  );
  await Promise.all(
    Object.values(users).map(user => markNotificationsRead(user, addDays(context.now, -2))),
  );
  await issueApiKey({
    client,
    body: { name: 'Maintenance system', permission: 'read', projectIds: null },
  });
  return { ...context, projects };
}
