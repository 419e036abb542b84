import {
  getFormVersionId,
  type AuditEvent,
  type Message,
  type RecordSet,
  type TemplateVersion,
} from '@rondel/domain';

/** A form or an action. */
export interface Subject {
  projectId: string;
  title: string;
  /** Null for an action. */
  template: TemplateVersion | null;
}

export function findSubject(records: RecordSet, subjectId: string): Subject | null {
  const action = records.actions?.find(({ id }) => id === subjectId);
  if (action) {
    return { projectId: action.projectId, title: action.title, template: null };
  }
  const form = records.submissions?.find(({ id }) => id === subjectId);
  const template = form && records.templates?.find(({ id }) => id === getFormVersionId(form));
  return form && template ? { projectId: form.projectId, title: template.name, template } : null;
}

/** True when one status change wrote both `message` and `event`. */
export function isCommentOfEvent(message: Message, event: AuditEvent): boolean {
  return (
    event.kind === 'status_changed' &&
    event.entityId === message.targetId &&
    event.at === message.createdAt &&
    event.userId === message.authorId &&
    (event.note ?? '') === message.text
  );
}
