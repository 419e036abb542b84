import { type Answers, type EditStamp, SIGNATURE_ROLES, SUBMISSION_STATUSES } from '@rondel/domain';
import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  check,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';
import { equipment } from './equipment.js';
import { referenceUser, roleEnum } from './organisations.js';
import { buildProjectColumns } from './projects.js';
import { templateVersions } from './templates.js';

export const submissionStatusEnum = pgEnum('submission_status', SUBMISSION_STATUSES);
export const signatureRoleEnum = pgEnum('signature_role', SIGNATURE_ROLES);

export const referenceSubmission = () => uuid().references((): AnyPgColumn => submissions.id);

export const submissions = pgTable(
  'submissions',
  {
    id: uuid().primaryKey(),
    ...buildProjectColumns(),
    /** `formatReference(id)` without the hyphen, for search. */
    reference: text().notNull(),
    templateId: uuid().notNull(),
    templateVersion: integer().notNull(),
    nestedVersions: jsonb().$type<Record<string, number>>().notNull(),
    rootSubmissionId: referenceSubmission().notNull(),
    parentSubmissionId: referenceSubmission(),
    parentFieldId: text(),
    itemKey: text(),
    status: submissionStatusEnum().notNull(),
    answers: jsonb().$type<Answers>().notNull(),
    editStamps: jsonb().$type<Record<string, EditStamp>>().notNull(),
    progress: integer().notNull(),
    assigneeId: referenceUser(),
    dueAt: instant(),
    equipmentId: uuid().references(() => equipment.id),
    createdBy: referenceUser(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    signatureId: uuid(),
    signedBy: referenceUser(),
    signedAt: instant(),
    /** The SHA-256 of the canonical signed content. */
    contentHash: text(),
    checkCount: integer().notNull(),
    passedCheckCount: integer().notNull(),
    failedFieldIds: text().array().notNull(),
    correctsSubmissionId: referenceSubmission(),
    correctionReason: text(),
    supersededById: referenceSubmission(),
    archiveReason: text(),
  },
  table => [
    foreignKey({
      name: 'submissions_template_version_fk',
      columns: [table.templateId, table.templateVersion],
      foreignColumns: [templateVersions.templateId, templateVersions.version],
    }),
    index().on(table.rootSubmissionId),
    index().on(table.projectId, table.updatedAt),
    index().on(table.orgId, table.updatedAt),
    index().on(table.orgId, table.createdAt, table.id),
    index().on(table.projectId, table.createdAt, table.id),
    index('submissions_reference_index').on(table.reference.op('text_pattern_ops')),
    index('submissions_draft_due_at_index')
      .on(table.dueAt)
      .where(sql`${table.status} = 'draft'`),
    index('submissions_signed_at_index')
      .on(table.orgId, table.signedAt)
      .where(sql`${table.signedAt} is not null`),
    index('submissions_status_index').on(table.orgId, table.status, table.parentSubmissionId),
    // The few forms whose nested forms the dashboard and the lists leave out.
    index('submissions_uncounted_index')
      .on(table.id)
      .where(sql`${table.status} in ('draft', 'archived') or ${table.supersededById} is not null`),
    index('submissions_equipment_index')
      .on(table.equipmentId)
      .where(sql`${table.equipmentId} is not null`),
    index('submissions_corrections_index')
      .on(table.correctsSubmissionId)
      .where(sql`${table.correctsSubmissionId} is not null`),
    check('submissions_progress_check', sql`${table.progress} between 0 and 100`),
    check(
      'submissions_position_check',
      sql`num_nulls(${table.parentSubmissionId}, ${table.parentFieldId}, ${table.itemKey}) in (0, 3)`,
    ),
    check(
      'submissions_signature_check',
      sql`${table.status} in ('draft', 'archived') or num_nulls(${table.signatureId}, ${table.signedBy}, ${table.signedAt}, ${table.contentHash}) = 0`,
    ),
  ],
);

export const signatures = pgTable(
  'signatures',
  {
    id: uuid().primaryKey(),
    ...buildProjectColumns(),
    submissionId: referenceSubmission().notNull(),
    userId: referenceUser().notNull(),
    userName: text().notNull(),
    userRole: roleEnum().notNull(),
    role: signatureRoleEnum().notNull(),
    mediaId: uuid().notNull(),
    signedAt: instant().notNull(),
    deviceId: text().notNull(),
  },
  table => [uniqueIndex().on(table.submissionId, table.role)],
);
