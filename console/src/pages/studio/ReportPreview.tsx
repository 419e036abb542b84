import { Box, Divider, Group, Text } from '@mantine/core';
import type { StudioSettings } from '@rondel/api-client';
import { ensureContrast, LIGHT_PALETTE } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo } from '@console/components/Logo';
import { OrganisationLogo } from './OrganisationLogo';
import classes from './StudioPreview.module.css';

const SAMPLE_ROWS = [
  { width: '58%', tone: 'danger' },
  { width: '46%', tone: 'success' },
  { width: '66%', tone: 'success' },
  { width: '38%', tone: 'neutral' },
  { width: '62%', tone: 'success' },
  { width: '50%', tone: 'success' },
  { width: '70%', tone: 'success' },
];

/** The header and footer of a PDF report, around the outline of a form. */
export function ReportPreview({
  name,
  logoMediaId,
  primaryColor,
  reportHeader,
  reportFooter,
}: StudioSettings): ReactNode {
  const { t } = useTranslation();
  const brandColor = ensureContrast(primaryColor, LIGHT_PALETTE.paper);
  return (
    <div role="img" aria-label={t('studio.reportPreview')} className={classes.report}>
      <Group gap={6} wrap="nowrap">
        {logoMediaId ? (
          <OrganisationLogo mediaId={logoMediaId} width={64} height={20} />
        ) : (
          <Logo size={20} />
        )}
        <Text fz={10} fw={700} c={brandColor} flex={1}>
          {name}
        </Text>
        <Text fz={9} c="dimmed" ta="right" maw="50%">
          {reportHeader}
        </Text>
      </Group>
      <Divider size={1.5} color={brandColor} />
      <Text fz={15} fw={700} my={4}>
        {t('studio.samples.report')}
      </Text>
      {SAMPLE_ROWS.map(({ width, tone }) => (
        <Group key={width} justify="space-between" py={3}>
          <Box w={width} h={6} bdrs="xl" bg="var(--rondel-border)" />
          <Box w={32} h={13} bdrs={3} bg={`${tone}.1`} />
        </Group>
      ))}
      <Divider mt="auto" />
      <div>
        <Group justify="space-between" fz={9} c="dimmed">
          <b>{t('studio.samples.report')}</b>
          {t('studio.samples.page')}
        </Group>
        <Text fz={9} c="dimmed">
          {reportFooter}
        </Text>
      </div>
    </div>
  );
}
