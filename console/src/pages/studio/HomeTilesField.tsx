import { Group, Stack, Switch, Text, ThemeIcon } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { StudioSettings } from '@rondel/api-client';
import { HOME_TILE_TONES, HOME_TILES } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoveButtons } from '@console/components/MoveButtons';
import { TILE_ICONS } from './tileIcons';

export function HomeTilesField({ form }: { form: UseFormReturnType<StudioSettings> }): ReactNode {
  const { t } = useTranslation();
  const shownTiles = form.values.homeTiles;
  const tiles = [...new Set([...shownTiles, ...HOME_TILES])];
  return (
    <Stack gap={8}>
      {tiles.map((tile, index) => {
        const tone = HOME_TILE_TONES[tile];
        const Icon = TILE_ICONS[tile];
        const name = t(`studio.tiles.${tile}`);
        const isShown = index < shownTiles.length;
        return (
          <Group key={tile} gap="sm" wrap="nowrap">
            <ThemeIcon
              variant={isShown ? 'filled' : 'light'}
              color={isShown ? tone : 'neutral'}
              size={30}
            >
              <Icon size={16} />
            </ThemeIcon>
            <Text size="sm" fw={500} flex={1} c={isShown ? undefined : 'dimmed'}>
              {name}
            </Text>
            {isShown && (
              <MoveButtons
                name={name}
                index={index}
                itemCount={shownTiles.length}
                onMove={targetIndex =>
                  form.setFieldValue(
                    'homeTiles',
                    shownTiles.toSpliced(index, 1).toSpliced(targetIndex, 0, tile),
                  )
                }
              />
            )}
            <Switch
              aria-label={name}
              checked={isShown}
              onChange={() =>
                form.setFieldValue(
                  'homeTiles',
                  isShown ? shownTiles.toSpliced(index, 1) : [...shownTiles, tile],
                )
              }
            />
          </Group>
        );
      })}
    </Stack>
  );
}
