import { Button, Group, Radio, ScrollArea, Stack, Text } from '@mantine/core';
import type { ImportWarning } from '@rondel/api-client';
import { Check, TriangleAlert } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '@console/components/Caption';
import { Panel } from '@console/components/Panel';
import { Tag } from '@console/components/Tag';
import { describeLocation } from './describeLocation';
import type { ImportOptions } from './useImportReview';

const PAGE_SIZE = 100;
const DECIMAL_SEPARATORS = ['point', 'comma'] as const;

interface WarningListProps {
  warnings: ImportWarning[];
  options: ImportOptions;
  onOptionsChange: (changes: ImportOptions) => void;
}

export function WarningList({ warnings, options, onOptionsChange }: WarningListProps): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const asksSeparator =
    options.decimalSeparator !== undefined ||
    warnings.some(({ code }) => code === 'ambiguous_number');
  return (
    <Panel
      title={t('imports.warningsTitle')}
      actions={
        warnings.length === 0 ? (
          <Tag tone="success" icon={Check}>
            {t('imports.noWarnings')}
          </Tag>
        ) : (
          <Tag tone="warning" icon={TriangleAlert}>
            {warnings.length}
          </Tag>
        )
      }
    >
      {asksSeparator && (
        <Radio.Group
          label={t('imports.decimalSeparator.label')}
          value={options.decimalSeparator ?? null}
          onChange={decimalSeparator => onOptionsChange({ decimalSeparator })}
        >
          <Group mt={4}>
            {DECIMAL_SEPARATORS.map(value => (
              <Radio key={value} value={value} label={t(`imports.decimalSeparator.${value}`)} />
            ))}
          </Group>
        </Radio.Group>
      )}
      {warnings.length > 0 && (
        <ScrollArea.Autosize
          mah={420}
          type="auto"
          offsetScrollbars="present"
          viewportProps={{ tabIndex: 0 }}
        >
          <Stack component="ul" gap="sm" m={0} p={0}>
            {warnings.slice(0, visibleCount).map((warning, index) => (
              <Stack component="li" key={index} gap={0}>
                <Text fz={12} fw={600} c="warning.8">
                  {describeLocation(warning)}
                </Text>
                <Text size="sm" fw={500} style={{ overflowWrap: 'anywhere' }}>
                  {warning.value}
                </Text>
                <Caption>{t(`imports.warnings.${warning.code}`)}</Caption>
              </Stack>
            ))}
          </Stack>
          {warnings.length > visibleCount && (
            <Button
              size="xs"
              variant="default"
              mt="sm"
              onClick={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            >
              {t('imports.showMore')}
            </Button>
          )}
        </ScrollArea.Autosize>
      )}
    </Panel>
  );
}
