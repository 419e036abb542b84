import { DEFAULT_HOME_TILES, type HomeTile, listTilesForRole } from '@rondel/domain';
import { buildTileFilters, type TileContext } from '@/database/queries/homeTiles';
import { countWorkItems } from '@/database/queries/workSections';
import { useFormatters } from './useFormatters';
import { useLocalQuery } from './useLocalQuery';
import { useNow } from './useNow';
import { useCurrentUser, useOrganisation } from './usePeople';
import { useWorkSections, type WorkSections } from './useWorkSections';

function useTileContext(): TileContext {
  const { id, role } = useCurrentUser();
  const now = useNow();
  const endOfDay = useFormatters().createMoment(now).endOf('day').toISOString();
  return { user: { id, role }, now, endOfDay };
}

export function useHomeTiles(): HomeTile[] {
  return listTilesForRole(
    useOrganisation()?.homeTiles ?? DEFAULT_HOME_TILES,
    useCurrentUser().role,
  );
}

/** Undefined while loading. */
export function useTileCount(tile: HomeTile): number | undefined {
  const context = useTileContext();
  return useLocalQuery({
    key: ['tileCount', tile, context],
    read: db => countWorkItems(db, buildTileFilters(tile, context)),
    keepsPreviousData: true,
  }).data;
}

export function useTileWork(tile: HomeTile): WorkSections {
  const context = useTileContext();
  return useWorkSections(['tile', tile, context], () => buildTileFilters(tile, context));
}
