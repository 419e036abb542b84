import { Divider, SimpleGrid, Text } from '@mantine/core';
import {
  calculateComplianceScore,
  formatOutlineTitle,
  type FormOutline,
  summarizeOutlineChecks,
} from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '@console/components/Caption';
import { DividedList, ListRow } from '@console/components/DividedList';
import { Panel } from '@console/components/Panel';
import { useFormatters } from '@console/hooks/useFormatters';
import { AnswerValue } from './AnswerValue';

function Figure({
  label,
  value,
  color,
}: {
  label: string;
  value: string;
  color?: string;
}): ReactNode {
  return (
    <div role="group" aria-label={label}>
      <Text fz={{ base: 18, xs: 24 }} fw={700} lh={1.25} c={color}>
        {value}
      </Text>
      <Caption>{label}</Caption>
    </div>
  );
}

/** The score and the failed checks of `outline` and of the forms nested in it. */
export function FormSummary({ outline }: { outline: FormOutline }): ReactNode {
  const { t } = useTranslation();
  const { formatPercentage } = useFormatters();
  const { failedChecks, ...counts } = summarizeOutlineChecks(outline);
  const score = calculateComplianceScore(counts);
  const hasFailed = failedChecks.length > 0;
  return (
    <Panel>
      <SimpleGrid cols={3}>
        {outline.submission.signedAt ? (
          <Figure label={t('records.complianceScore')} value={formatPercentage(score)} />
        ) : (
          <Figure
            label={t('records.progress')}
            value={formatPercentage(outline.submission.progress)}
          />
        )}
        <Figure
          label={t('records.checksPassed')}
          value={`${counts.passedCheckCount} / ${counts.checkCount}`}
        />
        <Figure
          label={t('records.failedChecks')}
          value={String(failedChecks.length)}
          color={hasFailed ? 'danger' : undefined}
        />
      </SimpleGrid>
      {hasFailed && (
        <>
          <Divider />
          <DividedList>
            {failedChecks.map(({ form, ...entry }) => (
              <ListRow
                key={`${form.submission.id}:${entry.field.id}`}
                title={entry.field.label}
                caption={form !== outline && formatOutlineTitle(form)}
              >
                <AnswerValue {...entry} />
              </ListRow>
            ))}
          </DividedList>
        </>
      )}
    </Panel>
  );
}
