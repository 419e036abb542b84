import type { Content } from 'pdfmake/interfaces.js';
import type { ActionRow } from '../../supervision/list.schemas.js';
import { buildCaptioned, buildTable } from './blocks.js';
import { buildText } from './fonts.js';
import type { RenderContext } from './render-context.js';
import { buildActionStatus } from './status-texts.js';

type ListedAction = Pick<ActionRow, 'title' | 'status' | 'dueAt' | 'assigneeName' | 'equipment'>;

export function buildActionTable(context: RenderContext, actions: ListedAction[]): Content {
  const { strings, formatDateTime } = context;
  return buildTable({
    title: strings.actions,
    widths: [44, 22, 20, 14],
    headers: [strings.action, strings.assignee, strings.due, strings.status],
    rows: actions.map(action => [
      buildCaptioned(buildText(action.title), action.equipment?.tag, action.equipment?.name),
      buildText(action.assigneeName ?? strings.unassigned),
      formatDateTime(action.dueAt),
      buildActionStatus(context, action),
    ]),
  });
}
