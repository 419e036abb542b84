import {
  freezeNestedVersions,
  loadTemplateTree,
  type Member,
  type ProjectChangeInput,
  type Submission,
  type TemplateVersion,
} from '@rondel/domain';
import { and, eq } from 'drizzle-orm';
import { readProjectContext } from '../changes/snapshot-reader.js';
import { isLatestVersion } from '../database/conditions.js';
import { templates, templateVersions } from '../database/schema/templates.js';
import { buildFieldError } from '../http/api-error.js';
import { recordColumns } from '../records/record-columns.js';
import { readRecords } from '../records/record-reader.js';
import type { Stream } from '../streams/stream.js';
import type { FormAssignment } from './projects.schemas.js';

type FrozenVersions = Pick<Submission, 'templateVersion' | 'nestedVersions'>;

export function assertAssigneeIsMember(members: Member[], assigneeId: string | null): void {
  if (assigneeId !== null && !members.some(member => member.id === assigneeId)) {
    throw buildFieldError(
      'assigneeId',
      'assignee_not_member',
      `assigneeId=${assigneeId} is not a member of the project`,
    );
  }
}

export async function assertEquipmentInService(
  stream: Stream,
  equipmentId: string | null,
): Promise<void> {
  const [equipment] = equipmentId ? await readRecords(stream.db, 'equipment', [equipmentId]) : [];
  if (equipmentId !== null && (equipment?.projectId !== stream.id || equipment.isRetired)) {
    throw buildFieldError(
      'equipmentId',
      'unknown_reference',
      `equipmentId=${equipmentId} is not in service in the project`,
    );
  }
}

async function findLatestVersion(
  { db, orgId }: Stream,
  templateId: string,
): Promise<TemplateVersion | undefined> {
  const [version] = await db
    .select(recordColumns.templates)
    .from(templates)
    .innerJoin(templateVersions, isLatestVersion)
    .where(and(eq(templates.orgId, orgId), eq(templates.id, templateId)));
  return version;
}

/**
 * Checks an assignment's references and returns the latest template versions. The change handler
 * tolerates stale references from phones; the console and the API get a field error instead.
 */
export async function resolveAssignment(
  stream: Stream,
  { templateId, assigneeId, equipmentId }: Omit<FormAssignment, 'dueAt'>,
): Promise<FrozenVersions> {
  const { project, members } = await readProjectContext(stream);
  const latestVersions = await loadTemplateTree(templateId, id => findLatestVersion(stream, id));
  const template = latestVersions.get(templateId);
  if (!template || template.isNestedOnly || !project.templateIds.includes(templateId)) {
    throw buildFieldError(
      'templateId',
      'unknown_reference',
      `templateId=${templateId} is not a published template of the project`,
    );
  }
  assertAssigneeIsMember(members, assigneeId);
  await assertEquipmentInService(stream, equipmentId);
  return {
    templateVersion: template.version,
    nestedVersions: freezeNestedVersions(template, latestVersions),
  };
}

/** Returns the change that creates a form on its template's latest version. */
export async function buildFormCreation(
  stream: Stream,
  submissionId: string,
  assignment: FormAssignment,
): Promise<ProjectChangeInput> {
  const { templateId, assigneeId, dueAt, equipmentId } = assignment;
  const versions = await resolveAssignment(stream, assignment);
  return {
    type: 'submission.create',
    projectId: stream.id,
    entityId: submissionId,
    payload: { ...versions, templateId, assigneeId, dueAt, equipmentId },
  };
}
