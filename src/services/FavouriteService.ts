import { listRecords } from '@/database/queries/records';
import { createFavouritesStore } from '@/stores/favouritesStore';
import type { ChangeWriter } from './changes/ChangeWriter';
import type { SessionContext } from './SessionContext';

/** Keeps the favourite project ids in the key-value store. They sync as changes, like any record. */
export class FavouriteService {
  readonly store = createFavouritesStore();
  private readonly storageKey: string;

  constructor(
    private readonly context: SessionContext,
    private readonly changes: ChangeWriter,
  ) {
    this.storageKey = `favourites:${context.user.id}`;
  }

  async loadFavourites(): Promise<void> {
    const storedJson = await this.context.adapters.keyValueStore.getItem(this.storageKey);
    this.store.setState({ projectIds: JSON.parse(storedJson ?? '[]') });
  }

  async setFavourite(projectId: string, isFavourite: boolean): Promise<void> {
    await this.changes.submitChanges([
      { type: 'favourite.set', projectId, entityId: projectId, payload: { isFavourite } },
    ]);
    await this.refreshFromRecords();
  }

  async refreshFromRecords(): Promise<void> {
    const favourites = await this.context.database.runRead(db => listRecords(db, 'favourites'));
    const projectIds = favourites
      .filter(favourite => favourite.isFavourite)
      .map(favourite => favourite.projectId)
      .sort();
    if (projectIds.join() !== this.store.getState().projectIds.join()) {
      await this.context.adapters.keyValueStore.setItem(
        this.storageKey,
        JSON.stringify(projectIds),
      );
      this.store.setState({ projectIds });
    }
  }

  deleteFavourites(): Promise<void> {
    return this.context.adapters.keyValueStore.removeItem(this.storageKey);
  }
}
