import {
  type FormOutline,
  hasAnswerChanges,
  type HistoryEntry,
  listHistoryEntries,
  listOutlineActions,
  listOutlineEntries,
  listOutlineForms,
  NO_VALUE,
} from '@rondel/domain';
import type { Content } from 'pdfmake/interfaces.js';
import type { FormReportData } from '../report-data.js';
import { buildCaptioned, buildTable, SMALL_TEXT } from './blocks.js';
import type { RenderContext } from './render-context.js';
import { buildText } from './text-runs.js';

/** First entries are only counted, because the report's answers already show them. */
function listChangeLines(
  { strings }: RenderContext,
  entry: HistoryEntry,
  form?: FormOutline,
): string[] {
  const visibleFieldIds = new Set(form && listOutlineEntries(form).map(({ field }) => field.id));
  const changes = entry.changes.filter(
    change => !hasAnswerChanges(entry.event.kind) || visibleFieldIds.has(change.field),
  );
  const listedChanges = changes.filter(
    change => entry.event.kind !== 'answers_changed' || change.oldText !== null,
  );
  const entryCount = changes.length - listedChanges.length;
  return [
    ...(entryCount > 0 ? [strings.formatEntryCount(entryCount)] : []),
    ...listedChanges.map(({ label, oldText, newText }) =>
      oldText === null ? `${label} · ${newText}` : `${label} · ${oldText} → ${newText}`,
    ),
  ];
}

export function buildHistoryTable(
  context: RenderContext,
  { detail, userNames }: FormReportData,
  outline: FormOutline,
): Content {
  const { strings, locale, formatDateTime } = context;
  const forms = new Map(listOutlineForms(outline).map(form => [form.submission.id, form]));
  const source = {
    events: detail.auditEvents,
    forms: [...forms.values()],
    actions: listOutlineActions(outline, detail.actions),
  };
  const entries = listHistoryEntries(source, locale, {
    formatDateTime,
    getUserName: userId => userNames.get(userId) ?? NO_VALUE,
    getEquipmentName: id => detail.equipment.find(item => item.id === id)?.tag ?? NO_VALUE,
  });
  return buildTable({
    title: strings.history,
    widths: [20, 22, 58],
    headers: [strings.time, strings.person, strings.event],
    rows: entries.map(entry => {
      const { event, title, subject } = entry;
      const lines = listChangeLines(context, entry, forms.get(event.entityId)).concat(
        event.note ?? [],
      );
      return [
        formatDateTime(event.at),
        buildCaptioned(
          buildText(event.actorName),
          event.isAfterAccessLoss ? strings.afterAccessLoss : null,
        ),
        [
          buildText(event.entityId === outline.submission.id ? title : `${title} · ${subject}`),
          ...lines.map(line => buildText(line, SMALL_TEXT)),
        ],
      ];
    }),
  });
}
