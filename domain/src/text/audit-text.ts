import { formatReference } from '../ids.ts';
import { ACTION_STATUSES, type ActionStatus } from '../records/action.ts';
import type { AuditEvent, AuditKind, ValueChange } from '../records/audit-event.ts';
import type { Locale } from '../records/people.ts';
import type { Instant } from '../time.ts';

const ANSWER_KINDS: AuditKind[] = [
  'answers_changed',
  'conflict_resolved',
  'answers_excluded',
  'signed',
];

interface AuditStrings {
  formEvents: Partial<Record<AuditKind, string>> & { updated: string };
  actionEvents: Partial<Record<AuditKind | ActionStatus, string>> & { updated: string };
  actionStatuses: Record<ActionStatus, string>;
  properties: Record<string, string>;
  noValue: string;
}

const STRINGS: Record<Locale, AuditStrings> = {
  en: {
    formEvents: {
      created: 'Form created',
      updated: 'Form updated',
      answers_changed: 'Answers edited',
      conflict_resolved: 'Conflict resolved',
      answers_excluded: 'Answers left out of the locked form',
      signed: 'Form signed',
      countersigned: 'Form countersigned',
      signature_rejected: 'Signature not accepted',
      correction_started: 'Correction started',
      superseded: 'Replaced by a correction',
      archived: 'Form archived',
    },
    actionEvents: {
      created: 'Action raised',
      updated: 'Action updated',
      in_progress: 'Work started',
      done: 'Marked done',
      verified: 'Verified and closed',
      reopened: 'Action reopened',
    },
    actionStatuses: {
      open: 'Open',
      in_progress: 'In progress',
      done: 'Done',
      verified: 'Verified',
      reopened: 'Reopened',
    },
    properties: {
      assigneeId: 'Assignee',
      dueAt: 'Due',
      equipmentId: 'Equipment',
      title: 'Title',
      status: 'Status',
      correctionId: 'Correction',
    },
    noValue: 'None',
  },
  fr: {
    formEvents: {
      created: 'Formulaire créé',
      updated: 'Formulaire modifié',
      answers_changed: 'Réponses modifiées',
      conflict_resolved: 'Conflit résolu',
      answers_excluded: 'Réponses absentes du formulaire verrouillé',
      signed: 'Formulaire signé',
      countersigned: 'Formulaire contresigné',
      signature_rejected: 'Signature non acceptée',
      correction_started: 'Correction commencée',
      superseded: 'Remplacé par une correction',
      archived: 'Formulaire archivé',
    },
    actionEvents: {
      created: 'Action créée',
      updated: 'Action modifiée',
      in_progress: 'Travail commencé',
      done: 'Action terminée',
      verified: 'Action vérifiée et close',
      reopened: 'Action rouverte',
    },
    actionStatuses: {
      open: 'Ouverte',
      in_progress: 'En cours',
      done: 'Terminée',
      verified: 'Vérifiée',
      reopened: 'Rouverte',
    },
    properties: {
      assigneeId: 'Responsable',
      dueAt: 'Échéance',
      equipmentId: 'Équipement',
      title: 'Intitulé',
      status: 'Statut',
      correctionId: 'Correction',
    },
    noValue: 'Non défini',
  },
};

/** Each program supplies its own names and time zone. */
export interface PropertyFormatters {
  getUserName: (userId: string) => string;
  getEquipmentName: (equipmentId: string) => string;
  formatDateTime: (instant: Instant) => string;
}

export interface ChangeText {
  label: string;
  /** Null when there was no earlier value. */
  oldText: string | null;
  newText: string;
}

export function formatActionStatus(status: ActionStatus, locale: Locale): string {
  return STRINGS[locale].actionStatuses[status];
}

/** True when the `changes` of such an event name form fields, and false when they name properties. */
export function hasAnswerChanges(kind: AuditKind): boolean {
  return ANSWER_KINDS.includes(kind);
}

/** Returns the status that `event` gave its action, or null for any other event. */
export function findNewActionStatus(
  event: Pick<AuditEvent, 'kind' | 'changes'>,
): ActionStatus | null {
  const newValue = event.kind === 'status_changed' ? event.changes[0]?.newValue : null;
  return ACTION_STATUSES.find(status => status === newValue) ?? null;
}

/** Returns the headline of a form's or an action's event, such as `Form signed`. */
export function formatAuditEvent(
  event: Pick<AuditEvent, 'entityType' | 'kind' | 'changes'>,
  locale: Locale,
): string {
  const { formEvents, actionEvents } = STRINGS[locale];
  return event.entityType === 'action'
    ? (actionEvents[findNewActionStatus(event) ?? event.kind] ?? actionEvents.updated)
    : (formEvents[event.kind] ?? formEvents.updated);
}

function formatPropertyValue(
  property: string,
  value: string,
  locale: Locale,
  formatters: PropertyFormatters,
): string {
  switch (property) {
    case 'assigneeId':
      return formatters.getUserName(value);
    case 'equipmentId':
      return formatters.getEquipmentName(value);
    case 'dueAt':
      return formatters.formatDateTime(value);
    case 'correctionId':
      return formatReference(value);
    case 'status': {
      const status = ACTION_STATUSES.find(candidate => candidate === value);
      return status ? formatActionStatus(status, locale) : value;
    }
    default:
      return value;
  }
}

/** Words a change to a property of a form or an action, such as `dueAt`. */
export function formatPropertyChange(
  { field, oldValue, newValue }: ValueChange,
  locale: Locale,
  formatters: PropertyFormatters,
): ChangeText {
  const formatValue = (value: ValueChange['newValue']): string | null =>
    typeof value === 'string' ? formatPropertyValue(field, value, locale, formatters) : null;
  return {
    label: STRINGS[locale].properties[field] ?? field,
    oldText: formatValue(oldValue),
    newText: formatValue(newValue) ?? STRINGS[locale].noValue,
  };
}
