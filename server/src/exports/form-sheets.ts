import {
  calculateComplianceScore,
  formatReference,
  getFormState,
  getFormVersionId,
  type Locale,
  pickVisibleAnswers,
} from '@rondel/domain';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { submissions } from '../database/schema/submissions.js';
import { STRINGS as REPORT_STRINGS } from '../reports/rendering/strings.js';
import { buildAnswerCell, buildInstantCell } from './cells.js';
import { ASSIGNMENT_COLUMNS, TECHNICAL_COLUMNS } from './context-columns.js';
import { buildFieldColumns, type FieldColumns } from './field-columns.js';
import {
  countFormsByTemplate,
  type FormRow,
  readFormRows,
  readPublishedVersions,
  type TemplateCount,
} from './form-queries.js';
import { type Cell, deduplicateNames, type Sheet } from './formats/sheet.js';
import { type FixedColumn, readRowBatches } from './row-batches.js';
import { EXPORT_LABELS } from './strings.js';

export interface FormExport {
  db: Executor;
  condition: SQL | undefined;
  locale: Locale;
}

const FIXED_COLUMNS: FixedColumn<FormRow>[] = [
  ['reference', row => formatReference(row.id)],
  ['form', row => row.name],
  ['version', row => row.templateVersion],
  ['status', (row, locale) => REPORT_STRINGS[locale].formStatuses[getFormState(row)]],
  ['progress', row => row.progress],
  ['score', row => calculateComplianceScore(row)],
  ...ASSIGNMENT_COLUMNS,
  ['signer', row => row.signerName],
  ['signedAt', row => buildInstantCell(row.signedAt, row.timeZone)],
  ['countersigner', row => row.countersignerName],
  ['countersignedAt', row => buildInstantCell(row.countersignedAt, row.timeZone)],
  ['parentReference', row => row.parentSubmissionId && formatReference(row.parentSubmissionId)],
  ['parentField', row => row.parentFieldLabel],
  ...TECHNICAL_COLUMNS,
];

/** Returns null for a form whose template version was published after the export began. */
function buildCells(
  row: FormRow,
  { headers, layoutsByVersionId }: FieldColumns,
  locale: Locale,
): Cell[] | null {
  const layout = layoutsByVersionId.get(getFormVersionId(row));
  if (!layout) {
    return null;
  }
  const { template, fields } = layout;
  // Signing drops the answers of hidden fields. A draft still holds them.
  const answers = row.signedAt ? row.answers : pickVisibleAnswers(template, row.answers);
  const answerCells = headers.map((_header, index) => {
    const field = fields[index];
    return field ? buildAnswerCell(field, answers[field.id], locale) : null;
  });
  return FIXED_COLUMNS.map(([, getCell]) => getCell(row, locale)).concat(answerCells);
}

async function createSheet(
  { db, condition, locale }: FormExport,
  name: string,
  counts: TemplateCount[],
  hasTemplatePrefix: boolean,
): Promise<Sheet> {
  const versions = await readPublishedVersions(
    db,
    counts.map(count => count.templateId),
  );
  const fieldColumns = buildFieldColumns(versions, hasTemplatePrefix);
  const fixedHeaders = FIXED_COLUMNS.map(([label]) => EXPORT_LABELS[locale][label]);
  return {
    name,
    headers: deduplicateNames([...fixedHeaders, ...fieldColumns.headers]),
    rowCount: counts.reduce((total, count) => total + count.rowCount, 0),
    rowBatches: readRowBatches(
      submissions,
      isUnread => readFormRows(db, and(condition, isUnread)),
      row => buildCells(row, fieldColumns, locale),
    ),
  };
}

/** Returns one table with the fields of every template among the matching forms. */
export async function createCombinedSheet(
  formExport: FormExport,
  hasTemplatePrefix: boolean,
): Promise<Sheet> {
  const { db, condition, locale } = formExport;
  const counts = await countFormsByTemplate(db, condition);
  return createSheet(formExport, EXPORT_LABELS[locale].forms, counts, hasTemplatePrefix);
}

/** Returns a sheet for each template among the matching forms, or one empty sheet. */
export async function createTemplateSheets(formExport: FormExport): Promise<Sheet[]> {
  const sheets: Sheet[] = [];
  for (const count of await countFormsByTemplate(formExport.db, formExport.condition)) {
    const condition = and(formExport.condition, eq(submissions.templateId, count.templateId));
    sheets.push(await createSheet({ ...formExport, condition }, count.name, [count], false));
  }
  return sheets.length > 0 ? sheets : [await createCombinedSheet(formExport, true)];
}
