import { Select, SimpleGrid, Stack, Text } from '@mantine/core';
import type { ImportColumnRole, ImportTable } from '@rondel/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '@console/components/Panel';
import { describeLocation } from './describeLocation';

interface ColumnMappingProps {
  tables: ImportTable[];
  /** The corrections so far, in the format of the import's `mapping` parameter. */
  mapping: string | undefined;
  onChange: (mapping: string) => void;
}

export function ColumnMapping({ tables, mapping, onChange }: ColumnMappingProps): ReactNode {
  const { t } = useTranslation();
  const [tableIndex, setTableIndex] = useState(0);
  const roleLabels: Record<ImportColumnRole, string> = t('imports.roles', { returnObjects: true });
  const roleOptions = Object.entries(roleLabels).map(([value, label]) => ({ value, label }));

  function correctRole(columnIndex: number, role: string): void {
    const correction = `${tableIndex}:${columnIndex}:${role}`;
    onChange(mapping ? `${mapping},${correction}` : correction);
  }

  return (
    <Panel title={t('imports.columnsTitle')}>
      <Text fz={13} c="dimmed" mt={-8}>
        {t('imports.columnsDescription')}
      </Text>
      {tables.length > 1 && (
        <Select
          label={t('imports.table')}
          data={tables.map((table, index) => ({
            value: String(index),
            label: describeLocation(table),
          }))}
          value={String(tableIndex)}
          onChange={value => value && setTableIndex(Number(value))}
        />
      )}
      {tables[tableIndex]?.columns.map(({ heading, sample, role }, index) => {
        const name = heading || t('imports.column', { position: index + 1 });
        return (
          (heading || sample) && (
            <SimpleGrid key={index} cols={{ base: 1, xs: 2 }} spacing={8}>
              <Stack gap={0} justify="center">
                <Text size="sm" fw={500} truncate>
                  {name}
                </Text>
                <Text fz={12} c="dimmed" truncate>
                  {sample}
                </Text>
              </Stack>
              <Select<string>
                aria-label={name}
                data={roleOptions}
                value={role}
                comboboxProps={{ width: 220, position: 'bottom-end' }}
                onChange={value => value && correctRole(index, value)}
              />
            </SimpleGrid>
          )
        );
      })}
    </Panel>
  );
}
