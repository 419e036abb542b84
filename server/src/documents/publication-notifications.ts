import type { Actor, NotificationTarget } from '@rondel/domain';
import { randomUUID } from 'node:crypto';
import { defineBulkInsert } from '../database/queries.js';
import { notifications } from '../database/schema/messages.js';
import { readMembers } from '../projects/project-queries.js';
import type { Stream } from '../streams/stream.js';

const insertNotifications = defineBulkInsert(notifications);

/** Tells the project's members, except `actor`, that a document or a template was published. */
export async function notifyPublication(
  projectStream: Stream,
  actor: Actor,
  target: Pick<NotificationTarget, 'targetType' | 'targetId' | 'title'>,
): Promise<void> {
  const { db, orgId, id: projectId, receivedAt } = projectStream;
  const members = await readMembers(db, projectId);
  const rows = members
    .filter(member => member.id !== actor.userId)
    .map(member => ({
      ...target,
      id: randomUUID(),
      orgId,
      projectId,
      userId: member.id,
      kind: 'document_published' as const,
      fieldId: null,
      actorName: actor.name,
      read: false,
      createdAt: receivedAt,
    }));
  await insertNotifications(db, rows);
  rows.forEach(({ id, userId }) => projectStream.publishRecord('notifications', { id, userId }));
}
