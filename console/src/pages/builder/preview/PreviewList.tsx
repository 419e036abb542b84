import { Text } from '@mantine/core';
import type { Field, Section } from '@rondel/domain';
import { useVirtualizer } from '@tanstack/react-virtual';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getRowWindow } from '../getRowWindow';
import { listTemplateRows } from '../templateRows';
import classes from './PhonePreview.module.css';

const ESTIMATED_ROW_HEIGHT_PX = 104;
const OVERSCAN_ROW_COUNT = 6;
/** Leaves room for the section title above the selected field. */
const SCROLL_PADDING_PX = 38;

interface PreviewListProps {
  sections: Section[];
  selectedFieldId?: string;
  renderField: (field: Field) => ReactNode;
}

/** Scrolls to the selected field when the selection changes or the field appears. */
export function PreviewList({
  sections,
  selectedFieldId,
  renderField,
}: PreviewListProps): ReactNode {
  const { t } = useTranslation();
  const contentRef = useRef<HTMLDivElement>(null);
  const rows = useMemo(
    () => listTemplateRows(sections).filter(row => row.kind !== 'footer'),
    [sections],
  );
  const virtualizer = useVirtualizer({
    count: rows.length,
    getScrollElement: () => contentRef.current,
    estimateSize: () => ESTIMATED_ROW_HEIGHT_PX,
    getItemKey: useCallback((index: number) => rows[index]?.key ?? index, [rows]),
    overscan: OVERSCAN_ROW_COUNT,
    scrollPaddingStart: SCROLL_PADDING_PX,
  });
  const { windowRows, windowStyle } = getRowWindow(virtualizer, rows);
  const selectedIndex = rows.findIndex(({ key }) => key === selectedFieldId);
  const isSelectionVisible = selectedIndex !== -1;
  const scrollToSelection = useEffectEvent(() =>
    virtualizer.scrollToIndex(selectedIndex, { align: 'start' }),
  );

  useEffect(() => {
    if (isSelectionVisible) {
      scrollToSelection();
    }
  }, [selectedFieldId, isSelectionVisible]);

  return (
    <div ref={contentRef} className={classes.content}>
      {rows.length === 0 && (
        <Text fz={13} c="dimmed" ta="center" p="xl">
          {t('builder.preview.empty')}
        </Text>
      )}
      <div style={windowStyle}>
        {windowRows.map(row => (
          <div
            key={row.key}
            ref={virtualizer.measureElement}
            data-index={row.rowIndex}
            className={row.kind === 'field' ? classes.fieldRow : classes.sectionTitle}
          >
            {row.kind === 'field' ? renderField(row.field) : row.section.title}
          </div>
        ))}
      </div>
    </div>
  );
}
