import { Group, Paper, Text, Title, UnstyledButton } from '@mantine/core';
import type { Section } from '@rondel/domain';
import { GitBranch, TriangleAlert } from 'lucide-react';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@console/components/Tag';
import { useBuilder } from '../BuilderContext';
import { AddFieldMenu } from './AddFieldMenu';
import { DropSlot } from './DropSlot';
import { FieldRow, type ShiftField } from './FieldRow';
import classes from './Outline.module.css';
import { SectionMenu } from './SectionMenu';
import type { OutlineTags } from './useOutlineTags';

interface SectionCardProps {
  section: Section;
  tags: OutlineTags;
  onShiftField: ShiftField;
}

export function SectionCard({ section, tags, onShiftField }: SectionCardProps): ReactNode {
  const { t } = useTranslation();
  const { draft, editDraft, selection, setSelection, problems } = useBuilder();
  const menuProps = { section, editDraft, setSelection };
  const title = section.title.trim() || t('builder.untitledSection');
  const conditionText = tags.describeVisibility(section);
  return (
    <Paper
      component="section"
      aria-label={title}
      className={classes.section}
      data-selected={selection.sectionId === section.id || undefined}
      withBorder
      radius="lg"
      px="md"
      pt="sm"
      pb={10}
    >
      <Group justify="space-between" wrap="nowrap" gap={8}>
        <Group gap={8} miw={0}>
          <Title order={2} miw={0}>
            <UnstyledButton
              fw="inherit"
              maw="100%"
              onClick={() => setSelection({ sectionId: section.id, focusesInspector: true })}
            >
              {title}
            </UnstyledButton>
          </Title>
          {problems.some(problem => problem.sectionId === section.id) && (
            <Tag tone="warning" icon={TriangleAlert}>
              {t('builder.tags.problem')}
            </Tag>
          )}
          {conditionText && (
            <Tag tone="info" icon={GitBranch}>
              {t('builder.tags.condition', { conditionText })}
            </Tag>
          )}
        </Group>
        <SectionMenu
          {...menuProps}
          title={title}
          index={draft.sections.indexOf(section)}
          isLast={section === draft.sections.at(-1)}
        />
      </Group>
      <div role="list">
        {section.fields.map((field, index) => (
          <Fragment key={field.id}>
            <DropSlot sectionId={section.id} index={index} />
            <FieldRow
              field={field}
              isSelected={selection.fieldId === field.id}
              onSelect={setSelection}
              onShift={onShiftField}
              {...tags.getFieldTagValues(field)}
            />
          </Fragment>
        ))}
      </div>
      <DropSlot sectionId={section.id} index={section.fields.length} />
      {section.fields.length === 0 && (
        <Text size="sm" c="dimmed" mb={8}>
          {t('builder.section.empty')}
        </Text>
      )}
      <AddFieldMenu {...menuProps} />
    </Paper>
  );
}
