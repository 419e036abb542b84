import {
  AUDIT_KINDS,
  buildFormOutline,
  formatOutlineTitle,
  listOutlineForms,
  SIGNATURE_EVENT_KINDS,
  type AuditEvent,
  type Equipment,
  type Photo,
  type RecordSet,
  type Signature,
  type TemplateVersion,
} from '@rondel/domain';
import { findSubject, isCommentOfEvent } from './recordSets';

/** The length of an instant up to its minute, `2027-01-08T09:41`. */
const MINUTE_PREFIX_LENGTH = 16;

export interface HistoryEntry {
  event: AuditEvent;
  /** The template of the form that the event is about. */
  template: TemplateVersion | null;
  /** Names the nested form that the event is about, such as `Valve check 2`. */
  nestedTitle: string | null;
  isUnsynced: boolean;
  signature: Signature | null;
  /** The photo sent with a status change. */
  photo: Photo | null;
}

export interface History {
  title: string;
  /** Newest first. A form's history includes that of the forms nested in it. */
  entries: HistoryEntry[];
  equipment: Equipment[];
}

function listSubtreeIds(records: RecordSet, parentId: string): string[] {
  const children = (records.submissions ?? []).filter(form => form.parentSubmissionId === parentId);
  return [parentId, ...children.flatMap(child => listSubtreeIds(records, child.id))];
}

function indexOutlineTitles(records: RecordSet, entityId: string): Map<string, string> {
  const submission = records.submissions?.find(({ id }) => id === entityId);
  const forms = submission ? listOutlineForms(buildFormOutline(records, submission)) : [];
  return new Map(forms.map(form => [form.submission.id, formatOutlineTitle(form)]));
}

/** Events with the same time, which one change wrote, keep the order of `AUDIT_KINDS`. */
function compareEvents(first: AuditEvent, second: AuditEvent): number {
  return (
    Date.parse(first.at) - Date.parse(second.at) ||
    AUDIT_KINDS.indexOf(first.kind) - AUDIT_KINDS.indexOf(second.kind)
  );
}

/** Answer edits with equal keys would be displayed under identical headings. */
function getGroupKey({ event, isUnsynced }: HistoryEntry): string {
  const { id, kind, entityId, userId, actorName, at, isAfterAccessLoss } = event;
  const minute = at.slice(0, MINUTE_PREFIX_LENGTH);
  return kind === 'answers_changed'
    ? [entityId, userId, actorName, minute, isAfterAccessLoss, isUnsynced].join()
    : id;
}

function groupAnswerEdits(entries: HistoryEntry[]): HistoryEntry[] {
  const groups: HistoryEntry[] = [];
  for (const entry of entries) {
    const group = groups.at(-1);
    if (group && getGroupKey(group) === getGroupKey(entry)) {
      group.event = { ...group.event, changes: [...group.event.changes, ...entry.event.changes] };
    } else {
      groups.push({ ...entry });
    }
  }
  return groups;
}

export function buildHistory(
  records: RecordSet,
  entityId: string,
  unsyncedEventIds: string[],
): History | null {
  const subject = findSubject(records, entityId);
  if (!subject) {
    return null;
  }
  const templatesByEntityId = new Map(
    listSubtreeIds(records, entityId).map(id => [id, findSubject(records, id)?.template]),
  );
  const titlesById = indexOutlineTitles(records, entityId);
  // The outline leaves out discarded items, which keep their template's name.
  const getFormTitle = (id: string): string | null =>
    titlesById.get(id) ?? templatesByEntityId.get(id)?.name ?? null;
  const unsyncedIds = new Set(unsyncedEventIds);
  const entries = (records.auditEvents ?? [])
    .filter(event => templatesByEntityId.has(event.entityId))
    .sort(compareEvents)
    .map(event => ({
      event,
      template: templatesByEntityId.get(event.entityId) ?? null,
      nestedTitle: event.entityId === entityId ? null : getFormTitle(event.entityId),
      isUnsynced: unsyncedIds.has(event.id),
      signature:
        records.signatures?.find(
          ({ submissionId, role }) =>
            submissionId === event.entityId && SIGNATURE_EVENT_KINDS[role] === event.kind,
        ) ?? null,
      photo: records.messages?.find(message => isCommentOfEvent(message, event))?.photo ?? null,
    }));
  return {
    title: subject.title,
    entries: groupAnswerEdits(entries).reverse(),
    equipment: records.equipment ?? [],
  };
}
