import { hasLeadRights, type HomeTile, type Role } from '../records/people.ts';

const LEAD_TILES: HomeTile[] = ['to_countersign', 'to_verify'];

/** Operators can neither countersign nor verify, so they get their own actions in that position. */
export function listTilesForRole(tiles: HomeTile[], role: Role): HomeTile[] {
  if (hasLeadRights(role)) {
    return tiles;
  }
  if (tiles.includes('my_actions')) {
    return tiles.filter(tile => !LEAD_TILES.includes(tile));
  }
  return [...new Set(tiles.map(tile => (LEAD_TILES.includes(tile) ? 'my_actions' : tile)))];
}
