import type { Photo } from '@rondel/domain';
import type { Content, TableCell } from 'pdfmake/interfaces.js';
import type { ActionRow } from '../../supervision/list.schemas.js';
import { buildCaptioned, buildSpanningRow, buildTable } from './blocks.js';
import { buildPhotoLines } from './image-blocks.js';
import type { RenderContext } from './render-context.js';
import { buildActionStatus } from './status-texts.js';
import { buildText } from './text-runs.js';

const COLUMN_WIDTHS = [44, 22, 20, 14];

interface ListedAction extends Pick<
  ActionRow,
  'title' | 'status' | 'dueAt' | 'assigneeName' | 'equipment'
> {
  /** The photos of the action's thread, which show the work that was done. */
  photos?: Photo[];
}

function buildActionRows(context: RenderContext, action: ListedAction): TableCell[][] {
  const { strings, formatDateTime } = context;
  return [
    [
      buildCaptioned(buildText(action.title), action.equipment?.tag, action.equipment?.name),
      buildText(action.assigneeName ?? strings.unassigned),
      formatDateTime(action.dueAt),
      buildActionStatus(context, action),
    ],
    ...buildPhotoLines(context, `${strings.photos} · ${action.title}`, action.photos ?? []).map(
      line => buildSpanningRow(COLUMN_WIDTHS.length, line),
    ),
  ];
}

export function buildActionTable(context: RenderContext, actions: ListedAction[]): Content {
  const { strings } = context;
  return buildTable({
    title: strings.actions,
    widths: COLUMN_WIDTHS,
    headers: [strings.action, strings.assignee, strings.due, strings.status],
    rows: actions.flatMap(action => buildActionRows(context, action)),
  });
}
