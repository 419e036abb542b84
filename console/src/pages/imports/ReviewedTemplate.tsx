import { Group, Table, TextInput } from '@mantine/core';
import type { ImportedTemplate } from '@rondel/api-client';
import { type Condition, findField, MAX_NAME_LENGTH } from '@rondel/domain';
import { Flag } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '@console/components/Panel';
import { Tag } from '@console/components/Tag';
import { useFormatters } from '@console/hooks/useFormatters';
import { ConditionTag } from '@console/pages/builder/ConditionTag';
import { describeCondition } from '@console/pages/builder/describeCondition';
import { FIELD_TYPE_ICONS } from '@console/pages/builder/fieldTypeIcons';
import classes from './ReviewedTemplate.module.css';
import type { ReviewRow } from './reviewRows';
import { RowsCheckbox, type RowSelection } from './RowsCheckbox';

function VisibilityTag({
  template,
  condition,
}: {
  template: ImportedTemplate;
  condition?: Condition;
}): ReactNode {
  const { locale } = useFormatters();
  const sourceField = condition && findField(template, condition.fieldId);
  return (
    condition &&
    sourceField && (
      <ConditionTag conditionText={describeCondition(condition, sourceField, locale)} />
    )
  );
}

function FieldCells({ row, selection }: { row: ReviewRow; selection: RowSelection }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { template, field } = row;
  const Icon = FIELD_TYPE_ICONS[field.type];
  return (
    <>
      <Table.Td>
        <RowsCheckbox label={field.label} rows={[row]} selection={selection} />
      </Table.Td>
      <Table.Td className={classes.typeCell}>
        <Group gap={6} wrap="nowrap">
          <Icon size={15} />
          {[t(`builder.fieldTypes.${field.type}`), field.unit, field.options?.length]
            .filter(Boolean)
            .join(' · ')}
        </Group>
      </Table.Td>
      <Table.Td className={classes.tagsCell}>
        <Group gap={4} justify="flex-end">
          <VisibilityTag template={template} condition={field.visibleIf} />
          {field.failingValue && field.failingValue !== 'no' && (
            <Tag>{t(`imports.failingTags.${field.failingValue}`)}</Tag>
          )}
          {template.rules
            .filter(rule => rule.fieldId === field.id)
            .map(rule => (
              <Tag key={rule.id} tone="danger" icon={Flag}>
                <span title={rule.actionTitle}>{describeCondition(rule, field, locale)}</span>
              </Tag>
            ))}
          {!field.required && <Tag>{t('builder.tags.optional')}</Tag>}
        </Group>
      </Table.Td>
    </>
  );
}

interface ReviewedTemplateProps {
  template: ImportedTemplate;
  rows: ReviewRow[];
  /** Those of `rows` that are on the current page. */
  pageRows: ReviewRow[];
  selection: RowSelection;
  onRename: (name: string) => void;
}

export function ReviewedTemplate({
  template,
  rows,
  pageRows,
  selection,
  onRename,
}: ReviewedTemplateProps): ReactNode {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState<string>();

  function commitName(): void {
    if (typedName?.trim()) {
      onRename(typedName.trim());
    }
    setTypedName(undefined);
  }

  return (
    <Panel>
      <TextInput
        label={t(template.isNestedOnly ? 'imports.nestedTemplateName' : 'imports.templateName')}
        maxLength={MAX_NAME_LENGTH}
        value={typedName ?? template.name}
        onChange={({ target }) => setTypedName(target.value)}
        onBlur={commitName}
      />
      <Table.ScrollContainer type="native" minWidth={0} mx={-10}>
        <Table aria-label={template.name} verticalSpacing={8}>
          {[...new Set(pageRows.map(row => row.section))].map(section => (
            <Table.Tbody key={section.id}>
              <Table.Tr bg="var(--rondel-background)">
                <Table.Th colSpan={3} fw={600}>
                  <Group gap={8}>
                    <RowsCheckbox
                      label={section.title}
                      rows={rows.filter(row => row.section === section)}
                      selection={selection}
                    />
                    <VisibilityTag template={template} condition={section.visibleIf} />
                  </Group>
                </Table.Th>
              </Table.Tr>
              {pageRows
                .filter(row => row.section === section)
                .map(row => (
                  <Table.Tr key={row.key} className={classes.fieldRow}>
                    <FieldCells row={row} selection={selection} />
                  </Table.Tr>
                ))}
            </Table.Tbody>
          ))}
        </Table>
      </Table.ScrollContainer>
    </Panel>
  );
}
