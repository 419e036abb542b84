import { buildDraft } from '../changes/handlers/submission-writes.ts';
import { getTemplateVersionId } from '../ids.ts';
import type { ActionItem } from '../records/action.ts';
import type { User } from '../records/people.ts';
import type { Project } from '../records/project.ts';
import type { Photo, Submission } from '../records/submission.ts';
import type { ActionRule, Field, TemplateContent, TemplateVersion } from '../records/template.ts';

export const TEST_TIME = '2027-01-08T09:00:00.000Z';

type TemplateOverrides<Template> = Partial<Template> & { fields?: Field[] };

export function buildField(overrides: Partial<Field> = {}): Field {
  return { id: 'seal', label: 'Is the seal tight?', type: 'ternary', required: true, ...overrides };
}

export function buildRule(overrides: Partial<ActionRule> = {}): ActionRule {
  return {
    id: 'rule1',
    fieldId: 'seal',
    condition: 'equals',
    value: 'no',
    actionTitle: 'Replace the seal',
    dueDays: 3,
    assigneeRole: 'operator',
    ...overrides,
  };
}

/** `fields` is a shorthand for one section that holds them. */
export function buildTemplateContent({
  fields = [buildField()],
  ...overrides
}: TemplateOverrides<TemplateContent> = {}): TemplateContent {
  return {
    name: 'Pump inspection',
    sections: [{ id: 'section1', title: 'Checks', fields }],
    rules: [],
    requiresCountersign: false,
    isNestedOnly: false,
    ...overrides,
  };
}

export function buildTemplate({
  templateId = 'template',
  version = 1,
  ...overrides
}: TemplateOverrides<TemplateVersion> = {}): TemplateVersion {
  return {
    id: getTemplateVersionId(templateId, version),
    templateId,
    version,
    publishedAt: TEST_TIME,
    ...buildTemplateContent(overrides),
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'operator',
    orgId: 'organisation',
    email: 'operator@plant.test',
    displayName: 'Day Operator',
    role: 'operator',
    groupIds: ['group'],
    locale: 'en',
    pushEnabled: true,
    removedAt: null,
    ...overrides,
  };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: 'project',
    name: 'Pump house',
    site: 'North plant',
    groupIds: ['group'],
    templateIds: ['template'],
    startDate: '2027-01-01',
    endDate: null,
    timeZone: 'UTC',
    formCount: 0,
    formProgressSum: 0,
    actionCount: 0,
    completedActionCount: 0,
    ...overrides,
  };
}

export function buildSubmission(overrides: Partial<Submission> = {}): Submission {
  return buildDraft(
    { id: 'form', projectId: 'project', templateId: 'template', templateVersion: 1, ...overrides },
    'operator',
    TEST_TIME,
  );
}

export function buildAction(overrides: Partial<ActionItem> = {}): ActionItem {
  return {
    id: 'action',
    projectId: 'project',
    title: 'Replace the seal',
    status: 'open',
    assigneeId: 'operator',
    dueAt: '2027-01-11T09:00:00.000Z',
    sourceSubmissionId: null,
    sourceFieldId: null,
    sourceAnswer: null,
    equipmentId: null,
    createdBy: 'lead',
    createdAt: TEST_TIME,
    updatedAt: TEST_TIME,
    doneChangeId: null,
    doneAt: null,
    verifiedAt: null,
    ...overrides,
  };
}

export function buildPhoto(mediaId: string): Photo {
  return { mediaId, width: 1600, height: 1200 };
}
