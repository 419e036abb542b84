import {
  type ActionStatus,
  findField,
  findNewActionStatus,
  type Message,
  type MessageTarget,
  type RecordSet,
} from '@rondel/domain';
import { findSubject, isCommentOfEvent } from './recordSets';

export interface ThreadItem {
  message: Message;
  isRejected: boolean;
  /** The status that the message's author set along with it. */
  newStatus: ActionStatus | null;
  /** Set for a field's message that is shown in its form's thread. */
  fieldLabel: string | null;
}

export interface Thread {
  projectId: string;
  /** The name of the form, the field or the action. */
  title: string;
  /** Oldest first. A form's thread includes the messages on its fields. */
  items: ThreadItem[];
}

export function buildThread(
  records: RecordSet,
  { targetId, fieldId }: MessageTarget,
  rejectedMessages: Message[],
): Thread | null {
  const subject = findSubject(records, targetId);
  if (!subject) {
    return null;
  }
  const findFieldLabel = (id: string | null): string | null =>
    subject.template && id !== null ? (findField(subject.template, id)?.label ?? null) : null;
  const rejectedIds = new Set(rejectedMessages.map(({ id }) => id));
  const storedMessages = (records.messages ?? []).filter(({ id }) => !rejectedIds.has(id));

  const items = [...storedMessages, ...rejectedMessages]
    .filter(
      message => message.targetId === targetId && (fieldId === null || message.fieldId === fieldId),
    )
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .map(message => {
      const event = records.auditEvents?.find(candidate => isCommentOfEvent(message, candidate));
      return {
        message,
        isRejected: rejectedIds.has(message.id),
        newStatus: event ? findNewActionStatus(event) : null,
        fieldLabel: fieldId === null ? findFieldLabel(message.fieldId) : null,
      };
    });
  return { projectId: subject.projectId, title: findFieldLabel(fieldId) ?? subject.title, items };
}
