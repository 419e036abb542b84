import { Text } from '@mantine/core';
import type { Section } from '@rondel/domain';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilder } from '../BuilderContext';
import type { IndexedRow } from '../getRowWindow';
import { AddFieldMenu } from './AddFieldMenu';
import { DropSlot } from './DropSlot';
import { FieldRow, type ShiftField } from './FieldRow';
import classes from './Outline.module.css';
import { SectionHeader } from './SectionHeader';
import type { OutlineTags } from './useOutlineTags';

interface SectionCardProps {
  section: Section;
  /** The rows of `section` to draw. */
  rows: IndexedRow[];
  measureRow: Ref<HTMLDivElement>;
  tags: OutlineTags;
  onShiftField: ShiftField;
}

export function SectionCard({
  section,
  rows,
  measureRow,
  tags,
  onShiftField,
}: SectionCardProps): ReactNode {
  const { t } = useTranslation();
  const { draft, editDraft, selection, setSelection, problems } = useBuilder();
  const menuProps = { section, editDraft, setSelection };
  const title = section.title.trim() || t('builder.untitledSection');
  const headerRow = rows.find(row => row.kind === 'header');
  const fieldRows = rows.filter(row => row.kind === 'field');
  const footerRow = rows.find(row => row.kind === 'footer');
  return (
    <section
      aria-label={title}
      className={classes.section}
      data-selected={selection.sectionId === section.id || undefined}
    >
      {headerRow && (
        <div ref={measureRow} data-index={headerRow.rowIndex}>
          <SectionHeader
            {...menuProps}
            title={title}
            index={draft.sections.indexOf(section)}
            isLast={section === draft.sections.at(-1)}
            conditionText={tags.describeVisibility(section)}
            hasProblem={problems.some(problem => problem.sectionId === section.id)}
          />
        </div>
      )}
      <div role="list">
        {fieldRows.map(({ key, rowIndex, field, fieldIndex }) => (
          <div key={key} ref={measureRow} data-index={rowIndex}>
            <DropSlot sectionId={section.id} index={fieldIndex} />
            <FieldRow
              field={field}
              isSelected={selection.fieldId === field.id}
              onSelect={setSelection}
              onShift={onShiftField}
              {...tags.getFieldTagValues(field)}
            />
          </div>
        ))}
      </div>
      {footerRow && (
        <div ref={measureRow} data-index={footerRow.rowIndex} className={classes.sectionFooter}>
          <DropSlot sectionId={section.id} index={section.fields.length} />
          {section.fields.length === 0 && (
            <Text size="sm" c="dimmed" mb={8}>
              {t('builder.section.empty')}
            </Text>
          )}
          <AddFieldMenu {...menuProps} />
        </div>
      )}
    </section>
  );
}
