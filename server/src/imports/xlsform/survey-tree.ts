import type { ImportContext } from '../import-context.js';
import { joinCells } from '../readers/source-sheet.js';
import type { SheetRecord } from './xlsform-sheets.js';

const BOUNDARY_PATTERN = /^(begin|end)[ _](group|repeat)$/;

export interface SurveyNode extends SheetRecord {
  kind: 'question' | 'group' | 'repeat';
  children: SurveyNode[];
}

/** Nests the rows between each `begin` and its `end`. */
export function buildSurveyTree(context: ImportContext, records: SheetRecord[]): SurveyNode[] {
  const rootNodes: SurveyNode[] = [];
  const openNodes: SurveyNode[] = [];
  for (const record of records) {
    const [, boundary, kind] =
      BOUNDARY_PATTERN.exec(record.values.get('type')?.toLowerCase() ?? '') ?? [];
    const siblings = openNodes.at(-1)?.children ?? rootNodes;
    if (!boundary) {
      siblings.push({ ...record, kind: 'question', children: [] });
    } else if (boundary === 'begin') {
      const node: SurveyNode = {
        ...record,
        kind: kind === 'repeat' ? 'repeat' : 'group',
        children: [],
      };
      siblings.push(node);
      openNodes.push(node);
    } else if (openNodes.pop()?.kind !== kind) {
      context.addWarning('unbalanced_group', record.row, joinCells(record.row));
    }
  }
  openNodes.forEach(({ row }) => context.addWarning('unbalanced_group', row, joinCells(row)));
  return rootNodes;
}
