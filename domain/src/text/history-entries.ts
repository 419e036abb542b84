import type { FormOutline } from '../forms/form-outline.ts';
import type { ActionItem } from '../records/action.ts';
import type { AuditEvent, ValueChange } from '../records/audit-event.ts';
import type { Locale } from '../records/people.ts';
import type { Field } from '../records/template.ts';
import { indexFields } from '../templates/fields.ts';
import { formatAnswer } from './answer-text.ts';
import {
  type ChangeText,
  formatAuditEvent,
  formatPropertyChange,
  hasAnswerChanges,
  type PropertyFormatters,
} from './audit-text.ts';

export interface HistorySource {
  events: AuditEvent[];
  forms: FormOutline[];
  actions: ActionItem[];
}

export interface HistoryEntry {
  event: AuditEvent;
  title: string;
  /** The title of the event's form or action. */
  subject: string;
  changes: (ChangeText & Pick<ValueChange, 'field'>)[];
}

interface Subject {
  title: string;
  fields?: Map<string, Field>;
}

/** With `getAuthorName`, each value is followed by the name of its author. */
export function formatAnswerChange(
  change: ValueChange,
  field: Field | undefined,
  locale: Locale,
  getAuthorName: PropertyFormatters['getUserName'] | null,
): ChangeText {
  const formatValue = (value: ValueChange['newValue'], authorId?: string | null): string => {
    const text = formatAnswer(field ?? { type: 'text' }, value, locale);
    return getAuthorName && authorId ? `${text} (${getAuthorName(authorId)})` : text;
  };
  return {
    label: field?.label ?? change.field,
    oldText: change.oldValue === null ? null : formatValue(change.oldValue, change.oldAuthorId),
    newText: formatValue(change.newValue, change.newAuthorId),
  };
}

/** Words the `events` that belong to one of `forms` or `actions`, oldest first. */
export function listHistoryEntries(
  { events, forms, actions }: HistorySource,
  locale: Locale,
  formatters: PropertyFormatters,
): HistoryEntry[] {
  const subjects = new Map<string, Subject>(actions.map(({ id, title }) => [id, { title }]));
  for (const { submission, title, template } of forms) {
    subjects.set(submission.id, { title, fields: indexFields(template) });
  }
  // Events arrive in the order that phones synced, which is not the order of the work.
  const sortedEvents = [...events].sort(
    (first, second) => Date.parse(first.at) - Date.parse(second.at),
  );
  return sortedEvents.flatMap(event => {
    const subject = subjects.get(event.entityId);
    if (!subject) {
      return [];
    }
    const hasTwoAuthors = event.kind === 'conflict_resolved' || event.kind === 'answers_excluded';
    const getAuthorName = hasTwoAuthors ? formatters.getUserName : null;
    // The title of a status change already names the new status.
    const changes = (event.kind === 'status_changed' ? [] : event.changes).map(change => ({
      field: change.field,
      ...(hasAnswerChanges(event.kind)
        ? formatAnswerChange(change, subject.fields?.get(change.field), locale, getAuthorName)
        : formatPropertyChange(change, locale, formatters)),
    }));
    return { event, title: formatAuditEvent(event, locale), subject: subject.title, changes };
  });
}
