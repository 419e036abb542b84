import { type Column, getTableColumns, sql } from 'drizzle-orm';
import { actions } from '../database/schema/actions.js';
import { documents, readReceipts } from '../database/schema/documents.js';
import { equipment } from '../database/schema/equipment.js';
import { executionSteps } from '../database/schema/execution-steps.js';
import { messages, notifications } from '../database/schema/messages.js';
import { groups, organisations, users } from '../database/schema/organisations.js';
import { favourites, projects } from '../database/schema/projects.js';
import { auditEvents } from '../database/schema/streams.js';
import { signatures, submissions } from '../database/schema/submissions.js';
import { templateVersions } from '../database/schema/templates.js';
import { actionItemSchema } from './action.schemas.js';
import { auditEventSchema, messageSchema, notificationSchema } from './activity.schemas.js';
import { groupSchema, organisationSchema, userSchema } from './people.schemas.js';
import {
  equipmentSchema,
  executionStepSchema,
  favouriteSchema,
  projectDocumentSchema,
  projectSchema,
  readReceiptSchema,
} from './project.schemas.js';
import { signatureSchema, submissionSchema } from './submission.schemas.js';
import { templateVersionSchema } from './template.schemas.js';

/** Returns the columns that `schema` declares, leaving out those that only the server needs. */
function pickColumns<Columns extends Record<string, Column>, Key extends string>(
  columns: Columns,
  schema: { shape: Record<Key, unknown> },
): Pick<Columns, Key & keyof Columns> {
  const entries = Object.entries(columns).filter(([key]) => key in schema.shape);
  return Object.fromEntries(entries) as Pick<Columns, Key & keyof Columns>;
}

/**
 * For each collection, the selection that yields its domain record. The subqueries spell out their
 * table names, because Drizzle leaves columns unqualified in a single-table select.
 */
export const recordColumns = {
  organisations: pickColumns(getTableColumns(organisations), organisationSchema),
  users: {
    ...pickColumns(getTableColumns(users), userSchema),
    groupIds: sql<
      string[]
    >`array(select group_id from group_members where group_members.user_id = users.id order by 1)`,
  },
  groups: pickColumns(getTableColumns(groups), groupSchema),
  templates: pickColumns(getTableColumns(templateVersions), templateVersionSchema),
  projects: {
    ...pickColumns(getTableColumns(projects), projectSchema),
    groupIds: sql<
      string[]
    >`array(select group_id from project_groups where project_groups.project_id = projects.id order by 1)`,
    templateIds: sql<string[]>`array(
      select templates.id from project_templates
      join templates on templates.id = project_templates.template_id
      where project_templates.project_id = projects.id and templates.retired_at is null
      order by 1)`,
  },
  equipment: pickColumns(getTableColumns(equipment), equipmentSchema),
  documents: pickColumns(getTableColumns(documents), projectDocumentSchema),
  submissions: pickColumns(getTableColumns(submissions), submissionSchema),
  signatures: pickColumns(getTableColumns(signatures), signatureSchema),
  actions: pickColumns(getTableColumns(actions), actionItemSchema),
  executionSteps: pickColumns(getTableColumns(executionSteps), executionStepSchema),
  messages: pickColumns(getTableColumns(messages), messageSchema),
  notifications: pickColumns(getTableColumns(notifications), notificationSchema),
  favourites: pickColumns(getTableColumns(favourites), favouriteSchema),
  readReceipts: pickColumns(getTableColumns(readReceipts), readReceiptSchema),
  auditEvents: pickColumns(getTableColumns(auditEvents), auditEventSchema),
};
