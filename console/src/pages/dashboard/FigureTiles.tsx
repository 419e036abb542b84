import { Paper, SimpleGrid, Text, ThemeIcon } from '@mantine/core';
import { LIGHT_PALETTE, type Tone } from '@rondel/domain';
import { FileCheck, type LucideIcon, ShieldCheck, Signature, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormatters } from '@console/hooks/useFormatters';
import { buildActionsPath, buildFormsPath } from '@console/pages/supervision/listPaths';
import classes from './Dashboard.module.css';
import type { FigureProps } from './figureProps';

interface TileProps {
  label: string;
  value: string;
  tone: Tone;
  icon: LucideIcon;
  to: string;
}

function Tile({ label, value, tone, icon: Icon, to }: TileProps): ReactNode {
  const { tint, solid } = LIGHT_PALETTE.tones[tone];
  return (
    <Paper
      component={Link}
      to={to}
      withBorder
      radius="lg"
      className={classes.tile}
      style={{ '--tile-tint': tint, '--tile-color': solid }}
    >
      <div>
        <Text fz={24} fw={700} lh={1.25} c={solid}>
          {value}
        </Text>
        <Text fz={13} fw={600} lh={1.4}>
          {label}
        </Text>
      </div>
      <ThemeIcon color={tone} size={40} radius="lg">
        <Icon size={19} />
      </ThemeIcon>
    </Paper>
  );
}

export function FigureTiles({ dashboard, projectId }: FigureProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatPercentage } = useFormatters();
  const { compliance, periodStart } = dashboard;
  return (
    <SimpleGrid cols={{ base: 1, xs: 2, md: 4 }}>
      <Tile
        label={t('dashboard.completion')}
        value={formatPercentage(dashboard.completion)}
        tone="info"
        icon={FileCheck}
        to={buildFormsPath({ projectId, view: 'active' })}
      />
      <Tile
        label={t('dashboard.compliance')}
        value={formatPercentage(compliance)}
        tone="success"
        icon={ShieldCheck}
        to={buildFormsPath({
          projectId,
          view: 'completed',
          signedFrom: periodStart,
          sort: 'score',
          order: 'asc',
        })}
      />
      <Tile
        label={t('dashboard.overdueActions')}
        value={formatCount(dashboard.overdueActionCount)}
        tone="danger"
        icon={TriangleAlert}
        to={buildActionsPath({ projectId, view: 'overdue', sort: 'dueAt', order: 'asc' })}
      />
      <Tile
        label={t('dashboard.awaitingCountersignature')}
        value={formatCount(dashboard.awaitingCountersignatureCount)}
        tone="accent"
        icon={Signature}
        to={buildFormsPath({ projectId, view: 'awaiting_countersignature' })}
      />
    </SimpleGrid>
  );
}
