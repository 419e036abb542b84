import { buildField, buildRule, buildTemplateContent } from '@rondel/domain/testing';
import type { TestServer } from '../support/testServers';
import { PROJECT_COUNT } from './steps';

export const PRESSURE_LIMIT = 1000;

const IS_SEAL_LEAKING = { fieldId: 'seal', condition: 'equals', value: 'no' } as const;

/** Optional, so that a random draft can be signed. */
const FIELDS = [
  buildField({ id: 'seal', type: 'ternary', required: false }),
  buildField({ id: 'cause', type: 'text', required: false, visibleIf: IS_SEAL_LEAKING }),
  buildField({ id: 'pressure', type: 'number', required: false }),
  buildField({ id: 'note', type: 'text', required: false }),
  buildField({ id: 'photos', type: 'photo', required: false }),
];

const RULES = [
  buildRule({ id: 'leak', ...IS_SEAL_LEAKING }),
  buildRule({ id: 'high', fieldId: 'pressure', condition: 'above', value: `${PRESSURE_LIMIT}` }),
];

/** Creates projects with a group and a template each. The second one's forms need a countersignature. */
export async function createProjects(server: TestServer) {
  const { templateId: nestedTemplateId } = await server.publishTemplate(
    buildTemplateContent({ fields: FIELDS, rules: RULES, isNestedOnly: true }),
  );
  const nested = { type: 'nested', required: false, nestedTemplateId } as const;
  const fields = [
    ...FIELDS,
    buildField({ ...nested, id: 'valve' }),
    buildField({ ...nested, id: 'repairs', isRepeating: true, visibleIf: IS_SEAL_LEAKING }),
  ];
  const projects = [];
  for (let index = 0; index < PROJECT_COUNT; index += 1) {
    const template = await server.publishTemplate(
      buildTemplateContent({ fields, rules: RULES, requiresCountersign: index === 1 }),
    );
    const group = await server.createGroup(`Crew ${template.templateId}`);
    const project = await server.createProject({
      groupIds: [group.id],
      templateIds: [template.templateId],
    });
    projects.push({ project, group, template });
  }
  return projects;
}

export type SimulatedProject = Awaited<ReturnType<typeof createProjects>>[number];
