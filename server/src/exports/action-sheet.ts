import { type ActionItem, formatActionStatus, formatReference, type Locale } from '@rondel/domain';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { actions } from '../database/schema/actions.js';
import { equipment } from '../database/schema/equipment.js';
import { users } from '../database/schema/organisations.js';
import { projects } from '../database/schema/projects.js';
import { selectExternalId } from '../integration-api/common/external-ids.js';
import { recordColumns } from '../records/record-columns.js';
import { buildAnswerCell, buildInstantCell } from './cells.js';
import {
  ASSIGNMENT_COLUMNS,
  type ContextRow,
  contextSelection,
  TECHNICAL_COLUMNS,
} from './context-columns.js';
import type { Sheet } from './formats/sheet.js';
import { type FixedColumn, matchBatch, readRowBatches } from './row-batches.js';
import { EXPORT_LABELS } from './strings.js';

type ActionRow = ActionItem & ContextRow;

const COLUMNS: FixedColumn<ActionRow>[] = [
  ['title', row => row.title],
  ['status', (row, locale) => formatActionStatus(row.status, locale)],
  ...ASSIGNMENT_COLUMNS,
  ['doneAt', row => buildInstantCell(row.doneAt, row.timeZone)],
  ['verifiedAt', row => buildInstantCell(row.verifiedAt, row.timeZone)],
  ['form', row => row.sourceAnswer?.templateName ?? null],
  ['formReference', row => row.sourceSubmissionId && formatReference(row.sourceSubmissionId)],
  ['field', row => row.sourceAnswer?.fieldLabel ?? null],
  [
    'answer',
    ({ sourceAnswer }, locale) =>
      sourceAnswer && buildAnswerCell({ type: sourceAnswer.fieldType }, sourceAnswer.value, locale),
  ],
  ['unit', row => row.sourceAnswer?.unit ?? null],
  ...TECHNICAL_COLUMNS,
];

function readActionRows(db: Executor, condition: SQL | undefined): Promise<ActionRow[]> {
  return db
    .select({
      ...recordColumns.actions,
      ...contextSelection,
      externalId: selectExternalId(actions, 'actions'),
    })
    .from(actions)
    .innerJoin(projects, eq(projects.id, actions.projectId))
    .leftJoin(users, eq(users.id, actions.assigneeId))
    .leftJoin(equipment, eq(equipment.id, actions.equipmentId))
    .where(matchBatch(actions, condition))
    .orderBy(actions.createdAt, actions.id);
}

export async function createActionSheet(
  db: Executor,
  condition: SQL | undefined,
  locale: Locale,
): Promise<Sheet> {
  const labels = EXPORT_LABELS[locale];
  return {
    name: labels.actions,
    headers: COLUMNS.map(([label]) => labels[label]),
    rowCount: await db.$count(actions, condition),
    rowBatches: readRowBatches(
      actions,
      isUnread => readActionRows(db, and(condition, isUnread)),
      row => COLUMNS.map(([, getCell]) => getCell(row, locale)),
    ),
  };
}
