import type { Actor } from '@rondel/domain';
import { eq } from 'drizzle-orm';
import { projectTemplates } from '../database/schema/projects.js';
import { notifyPublication } from '../documents/publication-notifications.js';
import type { Stream } from '../streams/stream.js';
import type { LockProject } from '../streams/stream-writer.js';
import type { Template } from './templates.schemas.js';

async function listProjectIds({ db }: Stream, templateId: string): Promise<string[]> {
  const rows = await db
    .select({ projectId: projectTemplates.projectId })
    .from(projectTemplates)
    .where(eq(projectTemplates.templateId, templateId));
  return rows.map(row => row.projectId);
}

/** A project's record omits retired templates, so phones must pull it again. */
export async function republishProjects(
  stream: Stream,
  lockProject: LockProject,
  templateId: string,
): Promise<void> {
  for (const projectId of await listProjectIds(stream, templateId)) {
    const projectStream = await lockProject(projectId);
    projectStream.publishRecord('projects', { id: projectId });
  }
}

/** Notifies each member once, however many of their projects use the template. */
export async function notifyProjectMembers(
  stream: Stream,
  lockProject: LockProject,
  actor: Actor,
  { id, draft }: Template,
): Promise<void> {
  const target = { targetType: 'template', targetId: id, title: draft.name } as const;
  const notifiedIds = new Set<string>();
  for (const projectId of await listProjectIds(stream, id)) {
    const projectStream = await lockProject(projectId);
    const userIds = await notifyPublication(projectStream, actor, target, notifiedIds);
    userIds.forEach(userId => notifiedIds.add(userId));
  }
}
