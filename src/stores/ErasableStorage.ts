import type { KeyValueStorage } from '../services/coreServices';

/** Drops every write after `erase`, so that no throttled or late write can restore deleted data. */
export class ErasableStorage implements KeyValueStorage {
  private isErased = false;
  private readonly pendingWrites = new Set<Promise<void>>();

  constructor(private readonly storage: KeyValueStorage) {}

  getItem(key: string): Promise<string | null> {
    return this.storage.getItem(key);
  }

  getMany(keys: string[]): Promise<Record<string, string | null>> {
    return this.storage.getMany(keys);
  }

  getAllKeys(): Promise<string[]> {
    return this.storage.getAllKeys();
  }

  setItem(key: string, value: string): Promise<void> {
    return this.runWrite(() => this.storage.setItem(key, value));
  }

  setMany(valuesByKey: Record<string, string>): Promise<void> {
    return this.runWrite(() => this.storage.setMany(valuesByKey));
  }

  removeItem(key: string): Promise<void> {
    return this.runWrite(() => this.storage.removeItem(key));
  }

  removeMany(keys: string[]): Promise<void> {
    return this.runWrite(() => this.storage.removeMany(keys));
  }

  clear(): Promise<void> {
    return this.runWrite(() => this.storage.clear());
  }

  async erase(): Promise<void> {
    this.isErased = true;
    await Promise.allSettled([...this.pendingWrites]);
    await this.storage.clear();
  }

  private async runWrite(startWrite: () => Promise<void>): Promise<void> {
    if (this.isErased) {
      return;
    }
    const write = startWrite();
    this.pendingWrites.add(write);
    await write.finally(() => this.pendingWrites.delete(write));
  }
}
