import { createStore, type StoreApi } from 'zustand/vanilla';

export type FavouritesStore = StoreApi<{ projectIds: string[] }>;

export function createFavouritesStore(): FavouritesStore {
  return createStore<{ projectIds: string[] }>(() => ({ projectIds: [] }));
}
