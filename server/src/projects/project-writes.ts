import { type Actor, listPropertyChanges, type Project } from '@rondel/domain';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { assertReferences } from '../database/references.js';
import { groups } from '../database/schema/organisations.js';
import { projectGroups, projects, projectTemplates } from '../database/schema/projects.js';
import { streams } from '../database/schema/streams.js';
import { templates } from '../database/schema/templates.js';
import { notifyPublication } from '../documents/publication-notifications.js';
import { buildFieldError } from '../http/api-error.js';
import { readRecord } from '../records/record-reader.js';
import { resetOccurrences } from '../schedules/reset-occurrences.js';
import { listNameChanges } from '../streams/name-changes.js';
import type { Stream } from '../streams/stream.js';
import type { LockProject } from '../streams/stream-writer.js';
import { readLatestVersions } from '../templates/template-queries.js';
import { refreshProjectMembers } from './project-members.js';
import type { ProjectInput } from './projects.schemas.js';

// Both writes change membership, so they run inside `StreamWriter.writeOrganisation`.

function assertValidDates({ startDate, endDate }: ProjectInput): void {
  if (endDate !== null && endDate < startDate) {
    throw buildFieldError(
      'endDate',
      'before_start',
      `endDate=${endDate} is before startDate=${startDate}`,
    );
  }
}

function pickColumns(input: ProjectInput): Omit<ProjectInput, 'groupIds' | 'templateIds'> {
  const { name, site, startDate, endDate, timeZone } = input;
  return { name, site, startDate, endDate, timeZone };
}

async function replaceGroupsAndTemplates(
  stream: Stream,
  { groupIds, templateIds }: ProjectInput,
): Promise<void> {
  const { db, orgId, id: projectId } = stream;
  await assertReferences(stream, groups, 'groupIds', groupIds);
  await assertReferences(stream, templates, 'templateIds', templateIds);
  await db.delete(projectGroups).where(eq(projectGroups.projectId, projectId));
  // `Project.templateIds` omits retired templates. Their links stay, for when they are restored.
  const currentTemplateIds = db
    .select({ id: templates.id })
    .from(templates)
    .where(and(eq(templates.orgId, orgId), isNull(templates.retiredAt)));
  await db
    .delete(projectTemplates)
    .where(
      and(
        eq(projectTemplates.projectId, projectId),
        inArray(projectTemplates.templateId, currentTemplateIds),
      ),
    );
  if (groupIds.length > 0) {
    await db.insert(projectGroups).values(groupIds.map(groupId => ({ orgId, projectId, groupId })));
  }
  if (templateIds.length > 0) {
    await db
      .insert(projectTemplates)
      .values(templateIds.map(templateId => ({ orgId, projectId, templateId })))
      .onConflictDoNothing();
  }
  await refreshProjectMembers(stream);
}

async function notifyAddedTemplates(
  stream: Stream,
  actor: Actor,
  previous: Project,
  { templateIds }: ProjectInput,
): Promise<void> {
  const addedIds = templateIds.filter(templateId => !previous.templateIds.includes(templateId));
  if (addedIds.length === 0) {
    return;
  }
  const versions = await readLatestVersions(stream.db, stream.orgId);
  for (const { templateId, name, isNestedOnly } of versions.values()) {
    if (addedIds.includes(templateId) && !isNestedOnly) {
      await notifyPublication(stream, actor, {
        targetType: 'template',
        targetId: templateId,
        title: name,
      });
    }
  }
}

export async function insertProject(
  { db, orgId }: Stream,
  lockProject: LockProject,
  actor: Actor,
  input: ProjectInput,
): Promise<Project> {
  assertValidDates(input);
  const id = randomUUID();
  await db.insert(projects).values({ id, orgId, ...pickColumns(input) });
  await db.insert(streams).values({ id, orgId });
  const projectStream = await lockProject(id);
  await replaceGroupsAndTemplates(projectStream, input);
  projectStream.publishRecord('projects', { id });
  projectStream.appendAdministrativeEvent(actor, {
    entityType: 'project',
    entityId: id,
    entityName: input.name,
    kind: 'created',
  });
  return readRecord(db, 'projects', id);
}

export async function updateProject(
  projectStream: Stream,
  actor: Actor,
  input: ProjectInput,
): Promise<Project> {
  assertValidDates(input);
  const { db, id } = projectStream;
  const previous = await readRecord(db, 'projects', id);
  await db.update(projects).set(pickColumns(input)).where(eq(projects.id, id));
  await replaceGroupsAndTemplates(projectStream, input);
  await notifyAddedTemplates(projectStream, actor, previous, input);
  if (input.timeZone !== previous.timeZone) {
    await resetOccurrences(projectStream);
  }
  const changes = [
    ...listPropertyChanges(previous, input, ['name', 'site', 'startDate', 'endDate', 'timeZone']),
    ...(await listNameChanges(db, 'groups', groups, previous.groupIds, input.groupIds)),
    ...(await listNameChanges(db, 'templates', templates, previous.templateIds, input.templateIds)),
  ];
  if (changes.length > 0) {
    projectStream.publishRecord('projects', { id });
    projectStream.appendAdministrativeEvent(actor, {
      entityType: 'project',
      entityId: id,
      entityName: input.name,
      kind: 'updated',
      changes,
    });
  }
  return readRecord(db, 'projects', id);
}
