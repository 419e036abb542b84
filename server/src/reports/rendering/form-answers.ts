import {
  formatAnswer,
  formatOutlineTitle,
  formatReference,
  type FormOutline,
  getPhotos,
  isBlank,
  isSignatureAnswer,
  LIGHT_PALETTE,
  type OutlineEntry,
} from '@rondel/domain';
import type { Content, TableCell } from 'pdfmake/interfaces.js';
import {
  buildCaptioned,
  buildSpanningRow,
  buildTable,
  buildToneText,
  SMALL_TEXT,
} from './blocks.js';
import { buildNestedSignatures } from './form-signatures.js';
import { buildPhotoLines, buildSignatureImage } from './image-blocks.js';
import type { RenderContext } from './render-context.js';
import { buildFormStatus } from './status-texts.js';
import { buildText } from './text-runs.js';

const COLUMN_WIDTHS = [48, 37, 15];
const INDENT_PT = 10;
/** Longer text gets the table's full width. */
const MAX_COLUMN_TEXT_LENGTH = 120;

type Row = TableCell[];

function buildWideRow(depth: number, stack: Content[], fillColor?: string): Row {
  return buildSpanningRow(
    COLUMN_WIDTHS.length,
    [{ stack, marginLeft: depth * INDENT_PT }],
    fillColor,
  );
}

function buildAnswer(
  context: RenderContext,
  { field, value, result, items }: OutlineEntry,
): Content {
  const { strings, locale } = context;
  if (field.type === 'nested') {
    const countText = field.isRepeating ? strings.formatItemCount(items.length) : '';
    return {
      text: items.length === 0 ? strings.notStarted : countText,
      color: LIGHT_PALETTE.mutedText,
    };
  }
  const text = formatAnswer(field, value, locale);
  if (isBlank(value)) {
    return { text, color: LIGHT_PALETTE.mutedText };
  }
  if (result === 'failed') {
    return buildToneText(text, 'danger');
  }
  const answer = buildText(text, { bold: field.type !== 'text' });
  return isSignatureAnswer(value)
    ? [answer, buildSignatureImage(context, value.mediaId, 120)]
    : answer;
}

function buildItemRows(context: RenderContext, item: FormOutline, depth: number): Row[] {
  const { submission, template, equipment, sections } = item;
  const title = buildCaptioned(
    buildText(formatOutlineTitle(item), { bold: true }),
    equipment?.name,
    formatReference(submission.id),
    `${context.strings.templateVersion} ${template.version}`,
  );
  const status = { ...buildFormStatus(context, submission), alignment: 'right' } as const;
  const rows = [
    buildWideRow(
      depth,
      [{ columns: [{ width: '85%', stack: [title] }, status] }],
      LIGHT_PALETTE.fill,
    ),
  ];
  for (const section of sections) {
    if (sections.length > 1) {
      rows.push(buildWideRow(depth, [buildText(section.title, { ...SMALL_TEXT, bold: true })]));
    }
    rows.push(...section.entries.flatMap(entry => buildEntryRows(context, entry, depth)));
  }
  if (item.signatures.length > 0) {
    rows.push(buildWideRow(depth, buildNestedSignatures(context, item)));
  }
  return rows;
}

function buildEntryRows(context: RenderContext, entry: OutlineEntry, depth: number): Row[] {
  const { field, value, result, items } = entry;
  if (getPhotos(value).length > 0) {
    return buildPhotoLines(context, field.label, getPhotos(value)).map(line =>
      buildWideRow(depth, line),
    );
  }
  if (result === null && typeof value === 'string' && value.length > MAX_COLUMN_TEXT_LENGTH) {
    const text = buildText(value, { color: LIGHT_PALETTE.secondaryText, marginTop: 2 });
    return [buildWideRow(depth, [buildText(field.label), text])];
  }
  const resultText = result ? context.strings.results[result] : '';
  const answerRow: Row = [
    buildText(field.label, { marginLeft: depth * INDENT_PT }),
    buildAnswer(context, entry),
    {
      ...buildToneText(resultText, result === 'failed' ? 'danger' : 'success'),
      alignment: 'right',
    },
  ];
  return [answerRow, ...items.flatMap(item => buildItemRows(context, item, depth + 1))];
}

/** Returns one table for each section. Nested forms are indented rows of their field's table. */
export function buildAnswerTables(context: RenderContext, form: FormOutline): Content[] {
  return form.sections.map(({ title, entries }) =>
    buildTable({
      title,
      widths: COLUMN_WIDTHS,
      rows: entries.flatMap(entry => buildEntryRows(context, entry, 0)),
    }),
  );
}
