import type { Actor } from '@rondel/domain';
import { and, eq, isNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { saveNotifications } from '../changes/record-writer.js';
import { projectMembers, projectTemplates } from '../database/schema/projects.js';
import type { Stream } from '../streams/stream.js';
import type { LockProject } from '../streams/stream-writer.js';
import type { Template } from './templates.schemas.js';

/** A project's record omits retired templates, so phones must pull it again. */
export async function republishProjects(
  { db }: Stream,
  lockProject: LockProject,
  templateId: string,
): Promise<void> {
  const rows = await db
    .select({ projectId: projectTemplates.projectId })
    .from(projectTemplates)
    .where(eq(projectTemplates.templateId, templateId));
  for (const { projectId } of rows) {
    const projectStream = await lockProject(projectId);
    projectStream.publishRecord('projects', { id: projectId });
  }
}

/** Notifies each member once, however many of their projects use `template`. */
export async function notifyProjectMembers(
  { db, receivedAt }: Stream,
  lockProject: LockProject,
  actor: Actor,
  template: Template,
): Promise<void> {
  const members = await db
    .selectDistinctOn([projectMembers.userId], {
      userId: projectMembers.userId,
      projectId: projectMembers.projectId,
    })
    .from(projectMembers)
    .innerJoin(projectTemplates, eq(projectTemplates.projectId, projectMembers.projectId))
    .where(and(eq(projectTemplates.templateId, template.id), isNull(projectMembers.accessLostAt)))
    .orderBy(projectMembers.userId, projectMembers.projectId);
  const recipients = members.filter(member => member.userId !== actor.userId);

  for (const projectId of new Set(recipients.map(recipient => recipient.projectId))) {
    await saveNotifications(
      await lockProject(projectId),
      recipients
        .filter(recipient => recipient.projectId === projectId)
        .map(recipient => ({
          ...recipient,
          id: randomUUID(),
          kind: 'document_published',
          targetType: 'template',
          targetId: template.id,
          fieldId: null,
          title: template.draft.name,
          actorName: actor.name,
          read: false,
          createdAt: receivedAt,
        })),
    );
  }
}
