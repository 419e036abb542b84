import type { Actor, NotificationTarget } from '@rondel/domain';
import { randomUUID } from 'node:crypto';
import { saveNotifications } from '../changes/record-writer.js';
import { readMembers } from '../projects/project-queries.js';
import type { Stream } from '../streams/stream.js';

/** Notifies the project's members, except `actor` and `excludedUserIds`. Returns their ids. */
export async function notifyPublication(
  projectStream: Stream,
  actor: Actor,
  target: Pick<NotificationTarget, 'targetType' | 'targetId' | 'title'>,
  excludedUserIds: ReadonlySet<string> = new Set(),
): Promise<string[]> {
  const { db, id: projectId, receivedAt } = projectStream;
  const recipients = (await readMembers(db, projectId)).filter(
    ({ id }) => id !== actor.userId && !excludedUserIds.has(id),
  );
  await saveNotifications(
    projectStream,
    recipients.map(recipient => ({
      ...target,
      id: randomUUID(),
      projectId,
      userId: recipient.id,
      kind: 'document_published',
      fieldId: null,
      actorName: actor.name,
      read: false,
      createdAt: receivedAt,
    })),
  );
  return recipients.map(recipient => recipient.id);
}
