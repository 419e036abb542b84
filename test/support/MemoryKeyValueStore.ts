import type { KeyValueStore } from '@/platform/keyValueStore';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();
  /** Makes every call throw, as the keychain does while the phone is locked. */
  isUnavailable = false;
  /** Makes `setItem` throw. */
  isFull = false;

  async getItem(key: string) {
    this.assertAvailable();
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.assertAvailable();
    if (this.isFull) {
      throw new Error('Simulated write failure: the key-value store is full');
    }
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.assertAvailable();
    this.items.delete(key);
  }

  private assertAvailable() {
    if (this.isUnavailable) {
      throw new Error('Simulated failure: the key-value store is unavailable');
    }
  }
}
