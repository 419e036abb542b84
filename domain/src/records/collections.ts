import type { ActionItem } from './action.ts';
import type { AuditEvent } from './audit-event.ts';
import type { Message } from './message.ts';
import type { Notification } from './notification.ts';
import type { Group, Organisation, User } from './people.ts';
import type {
  Equipment,
  ExecutionStep,
  Favourite,
  Project,
  ProjectDocument,
  ReadReceipt,
} from './project.ts';
import type { Signature, Submission } from './submission.ts';
import type { TemplateVersion } from './template.ts';

/** The record type of each collection that phones synchronise. */
export interface RecordTypes {
  organisations: Organisation;
  users: User;
  groups: Group;
  templates: TemplateVersion;
  projects: Project;
  equipment: Equipment;
  documents: ProjectDocument;
  submissions: Submission;
  signatures: Signature;
  actions: ActionItem;
  executionSteps: ExecutionStep;
  messages: Message;
  notifications: Notification;
  favourites: Favourite;
  readReceipts: ReadReceipt;
  auditEvents: AuditEvent;
}

export type Collection = keyof RecordTypes;

/** Ordered so that a record refers only to its own collection and earlier ones. */
export const COLLECTIONS = [
  'organisations',
  'users',
  'groups',
  'templates',
  'projects',
  'equipment',
  'documents',
  'submissions',
  'signatures',
  'actions',
  'executionSteps',
  'messages',
  'notifications',
  'favourites',
  'readReceipts',
  'auditEvents',
] as const satisfies Collection[];

/** Records grouped by collection. An empty collection may be left out. */
export type RecordSet = { [Name in Collection]?: RecordTypes[Name][] };
