import { listFields } from '@rondel/domain';
import { useWindowVirtualizer } from '@tanstack/react-virtual';
import { Search } from 'lucide-react';
import { type ReactNode, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilder } from '../BuilderContext';
import { FieldSelect } from '../FieldSelect';
import { getRowWindow } from '../getRowWindow';
import { listTemplateRows } from '../templateRows';
import type { ShiftField } from './FieldRow';
import { SectionCard } from './SectionCard';
import { useOutlineTags } from './useOutlineTags';

const ESTIMATED_ROW_HEIGHT_PX = 58;
/** Also covers the page header above the list, which the virtualiser does not measure. */
const OVERSCAN_ROW_COUNT = 15;
/** The browser's own search finds only the rows that are drawn. */
const MIN_SEARCHABLE_ROW_COUNT = 25;

export function SectionList({ onShiftField }: { onShiftField: ShiftField }): ReactNode {
  const { t } = useTranslation();
  const { draft, setSelection } = useBuilder();
  const tags = useOutlineTags();
  const rows = useMemo(() => listTemplateRows(draft.sections), [draft.sections]);
  const virtualizer = useWindowVirtualizer({
    count: rows.length,
    estimateSize: () => ESTIMATED_ROW_HEIGHT_PX,
    getItemKey: useCallback((index: number) => rows[index]?.key ?? index, [rows]),
    overscan: OVERSCAN_ROW_COUNT,
  });
  const { windowRows, windowStyle } = getRowWindow(virtualizer, rows);

  function revealField(fieldId: string): void {
    const rowIndex = rows.findIndex(({ key }) => key === fieldId);
    virtualizer.scrollToIndex(rowIndex, { align: 'center' });
    setSelection({ fieldId, focusesInspector: true });
  }

  return (
    <div>
      {rows.length >= MIN_SEARCHABLE_ROW_COUNT && (
        <FieldSelect
          aria-label={t('builder.findField')}
          placeholder={t('builder.findField')}
          leftSection={<Search size={16} />}
          mb="md"
          fields={listFields(draft)}
          value={null}
          onOptionSubmit={revealField}
        />
      )}
      <div style={windowStyle}>
        {[...new Set(windowRows.map(row => row.section))].map(section => (
          <SectionCard
            key={section.id}
            section={section}
            rows={windowRows.filter(row => row.section === section)}
            measureRow={virtualizer.measureElement}
            tags={tags}
            onShiftField={onShiftField}
          />
        ))}
      </div>
    </div>
  );
}
