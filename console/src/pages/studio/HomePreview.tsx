import { Box, Group, Indicator, Paper, SimpleGrid, Stack, Text, ThemeIcon } from '@mantine/core';
import type { StudioSettings } from '@rondel/api-client';
import {
  ensureContrast,
  HOME_TILE_TONES,
  HOME_TILES,
  LIGHT_PALETTE,
  type HomeTile,
} from '@rondel/domain';
import { Bell, CalendarDays, Factory, ListChecks, Search, User } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressMeter } from '@console/components/ProgressMeter';
import { OrganisationLogo } from './OrganisationLogo';
import classes from './StudioPreview.module.css';
import { TILE_ICONS } from './tileIcons';

const TABS = [
  { name: 'projects', icon: Factory },
  { name: 'actions', icon: ListChecks },
  { name: 'calendar', icon: CalendarDays },
  { name: 'search', icon: Search },
  { name: 'profile', icon: User },
] as const;

const SAMPLE_PROJECTS = [
  { name: 'maintenance', percentage: 72 },
  { name: 'safety', percentage: 100 },
  { name: 'quality', percentage: 38 },
] as const;

function TilePreview({ tile }: { tile: HomeTile }): ReactNode {
  const { t } = useTranslation();
  const tone = HOME_TILE_TONES[tile];
  const Icon = TILE_ICONS[tile];
  const sampleCount = HOME_TILES.length - HOME_TILES.indexOf(tile);
  return (
    <Paper
      withBorder
      radius="lg"
      p={10}
      bg={`linear-gradient(90deg, var(--rondel-surface) 45%, var(--mantine-color-${tone}-1))`}
    >
      <Group justify="space-between">
        <Text fz={20} fw={700} lh={1} c={tone}>
          {sampleCount}
        </Text>
        <ThemeIcon color={tone} size={26}>
          <Icon size={14} />
        </ThemeIcon>
      </Group>
      <Text fz={11} fw={600} mt={2}>
        {t(`studio.tiles.${tile}`)}
      </Text>
    </Paper>
  );
}

/** The phone's Projects screen, with sample figures. */
export function HomePreview({
  name,
  logoMediaId,
  primaryColor,
  homeTiles,
}: StudioSettings): ReactNode {
  const { t } = useTranslation();
  const brandColor = ensureContrast(primaryColor, LIGHT_PALETTE.fill);
  return (
    <div role="img" aria-label={t('studio.phonePreview')} className={classes.phone}>
      <Stack gap={8} p={12} pt={22} flex={1} mih={0} style={{ overflow: 'hidden' }}>
        <Group gap={8} wrap="nowrap" mb={4}>
          {logoMediaId && <OrganisationLogo mediaId={logoMediaId} width={32} height={32} />}
          <Box flex={1} miw={0}>
            <span className={classes.wordmark}>Rondel</span>
            <Text fz={11} c="dimmed" truncate>
              {name}
            </Text>
          </Box>
          <Indicator label={2} size={15} color={brandColor} offset={3} zIndex={1}>
            <ThemeIcon variant="default" size={32} radius={10}>
              <Bell size={16} />
            </ThemeIcon>
          </Indicator>
        </Group>
        <SimpleGrid cols={2} spacing={8}>
          {homeTiles.map(tile => (
            <TilePreview key={tile} tile={tile} />
          ))}
        </SimpleGrid>
        <Text fz={10} fw={600} c="dimmed" tt="uppercase" lts={0.5} mt={6}>
          {t('studio.tabs.projects')}
        </Text>
        {SAMPLE_PROJECTS.map(project => (
          <Paper key={project.name} withBorder radius="lg" px={12} py={10}>
            <Text fz={13} fw={600}>
              {t(`studio.samples.${project.name}`)}
            </Text>
            <ProgressMeter label={t('common.navigation.forms')} percentage={project.percentage} />
          </Paper>
        ))}
      </Stack>
      <div className={classes.tabBar}>
        {TABS.map(({ name: tab, icon: Icon }) => (
          <Stack
            key={tab}
            align="center"
            gap={2}
            fz={9}
            fw={600}
            c={tab === 'projects' ? brandColor : 'dimmed'}
          >
            <Icon size={17} />
            {t(`studio.tabs.${tab}`)}
          </Stack>
        ))}
      </div>
    </div>
  );
}
