import type {
  ActionStatus,
  AuditKind,
  Collection,
  MessageTarget,
  RecordTypes,
  SubmissionStatus,
} from '@rondel/domain';
import { type SQL, sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// Each table stores the domain record in `data`. SQLite derives the columns that queries filter on,
// so a write supplies only `id` and `data`.

const extractProperty = (property: string): SQL => sql.raw(`json_extract(data, '$.${property}')`);
const deriveText = (property: string) =>
  text().generatedAlwaysAs(extractProperty(property), { mode: 'stored' });
const deriveInteger = (property: string) =>
  integer().generatedAlwaysAs(extractProperty(property), { mode: 'stored' });

/** Spread last, so that SQLite reads the small columns without paging through `data`. */
const buildRecordColumns = <Name extends Collection>() => ({
  id: text().primaryKey(),
  /** During a full sync: the server has not sent this record again yet. */
  isStale: integer({ mode: 'boolean' }).notNull().default(false),
  data: text({ mode: 'json' }).$type<RecordTypes[Name]>().notNull(),
});

const buildProjectRecordColumns = <Name extends Collection>() => ({
  projectId: deriveText('projectId').notNull(),
  ...buildRecordColumns<Name>(),
});

export const organisations = sqliteTable('organisations', buildRecordColumns<'organisations'>());
export const users = sqliteTable('users', buildRecordColumns<'users'>());
export const groups = sqliteTable('groups', buildRecordColumns<'groups'>());
export const projects = sqliteTable('projects', buildRecordColumns<'projects'>());
export const equipment = sqliteTable('equipment', buildProjectRecordColumns<'equipment'>());
export const documents = sqliteTable('documents', buildProjectRecordColumns<'documents'>());
export const favourites = sqliteTable('favourites', buildProjectRecordColumns<'favourites'>());
export const readReceipts = sqliteTable(
  'read_receipts',
  buildProjectRecordColumns<'readReceipts'>(),
);

export const templates = sqliteTable(
  'templates',
  {
    templateId: deriveText('templateId').notNull(),
    version: deriveInteger('version').notNull(),
    name: deriveText('name').notNull(),
    ...buildRecordColumns<'templates'>(),
  },
  table => [index('templates_version_index').on(table.templateId, table.version)],
);

export const submissions = sqliteTable(
  'submissions',
  {
    templateId: deriveText('templateId').notNull(),
    templateVersion: deriveInteger('templateVersion').notNull(),
    rootSubmissionId: deriveText('rootSubmissionId').notNull(),
    parentSubmissionId: deriveText('parentSubmissionId'),
    status: deriveText('status').$type<SubmissionStatus>().notNull(),
    progress: deriveInteger('progress').notNull(),
    assigneeId: deriveText('assigneeId'),
    dueAt: deriveText('dueAt'),
    equipmentId: deriveText('equipmentId'),
    signedBy: deriveText('signedBy'),
    signedAt: deriveText('signedAt'),
    correctsSubmissionId: deriveText('correctsSubmissionId'),
    supersededById: deriveText('supersededById'),
    updatedAt: deriveText('updatedAt').notNull(),
    ...buildProjectRecordColumns<'submissions'>(),
  },
  table => [
    index('submissions_root_index').on(table.rootSubmissionId),
    // These two cover a project's lists and search, which would otherwise read a page for each form.
    index('submissions_status_index').on(
      table.status,
      table.projectId,
      table.parentSubmissionId,
      table.updatedAt,
      table.id,
      table.supersededById,
    ),
    index('submissions_search_index').on(
      table.updatedAt,
      table.id,
      table.templateId,
      table.templateVersion,
      table.equipmentId,
    ),
    index('submissions_due_index')
      .on(table.dueAt)
      .where(sql`due_at is not null`),
    index('submissions_equipment_index')
      .on(table.equipmentId)
      .where(sql`equipment_id is not null`),
    index('submissions_corrections_index')
      .on(table.correctsSubmissionId)
      .where(sql`corrects_submission_id is not null`),
  ],
);

export const signatures = sqliteTable(
  'signatures',
  {
    submissionId: deriveText('submissionId').notNull(),
    ...buildProjectRecordColumns<'signatures'>(),
  },
  table => [index('signatures_submission_index').on(table.submissionId)],
);

export const actions = sqliteTable(
  'actions',
  {
    status: deriveText('status').$type<ActionStatus>().notNull(),
    assigneeId: deriveText('assigneeId'),
    dueAt: deriveText('dueAt').notNull(),
    sourceSubmissionId: deriveText('sourceSubmissionId'),
    equipmentId: deriveText('equipmentId'),
    updatedAt: deriveText('updatedAt').notNull(),
    ...buildProjectRecordColumns<'actions'>(),
  },
  table => [
    index('actions_status_index').on(table.status, table.projectId, table.assigneeId, table.dueAt),
    index('actions_source_index').on(table.sourceSubmissionId),
    index('actions_due_index').on(
      table.status,
      table.dueAt,
      table.id,
      table.assigneeId,
      table.projectId,
    ),
    index('actions_equipment_index')
      .on(table.equipmentId, table.status)
      .where(sql`equipment_id is not null`),
  ],
);

export const executionSteps = sqliteTable('execution_steps', {
  linkedSubmissionId: deriveText('linkedSubmissionId'),
  ...buildProjectRecordColumns<'executionSteps'>(),
});

export const messages = sqliteTable(
  'messages',
  {
    targetType: deriveText('targetType').$type<MessageTarget['targetType']>().notNull(),
    targetId: deriveText('targetId').notNull(),
    fieldId: deriveText('fieldId'),
    createdAt: deriveText('createdAt').notNull(),
    ...buildProjectRecordColumns<'messages'>(),
  },
  table => [index('messages_target_index').on(table.targetId, table.createdAt)],
);

export const notifications = sqliteTable(
  'notifications',
  {
    read: deriveInteger('read').notNull(),
    targetId: deriveText('targetId').notNull(),
    createdAt: deriveText('createdAt').notNull(),
    ...buildProjectRecordColumns<'notifications'>(),
  },
  table => [
    index('notifications_created_index').on(table.createdAt, table.id),
    index('notifications_read_index').on(table.read),
  ],
);

export const auditEvents = sqliteTable(
  'audit_events',
  {
    entityId: deriveText('entityId').notNull(),
    kind: deriveText('kind').$type<AuditKind>().notNull(),
    at: deriveText('at').notNull(),
    ...buildProjectRecordColumns<'auditEvents'>(),
  },
  table => [index('audit_events_entity_index').on(table.entityId)],
);

export const projectRecordTables = {
  equipment,
  documents,
  submissions,
  signatures,
  actions,
  executionSteps,
  messages,
  notifications,
  favourites,
  readReceipts,
  auditEvents,
};

export const recordTables = {
  organisations,
  users,
  groups,
  templates,
  projects,
  ...projectRecordTables,
} satisfies Record<Collection, unknown>;
