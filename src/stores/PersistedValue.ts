import { z } from 'zod';
import type { KeyValueStorage } from '../services/coreServices';

interface StorageFormat<Value> {
  key: string;
  /** Increment it, and migrate the earlier versions, when a released format changes. */
  version: number;
  schema: z.ZodType<Value>;
}

/** One versioned value in the phone's key-value storage. */
export class PersistedValue<Value> {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly format: StorageFormat<Value>,
  ) {}

  /** Resolves to null when nothing is stored. Rejects an unreadable value, so that it is not overwritten. */
  async load(): Promise<Value | null> {
    const { key, version, schema } = this.format;
    const text = await this.storage.getItem(key);
    if (text === null) {
      return null;
    }
    return z
      .object({ version: z.literal(version), value: schema })
      .parse(JSON.parse(text)).value;
  }

  save(value: Value): Promise<void> {
    const { key, version } = this.format;
    return this.storage.setItem(key, JSON.stringify({ version, value }));
  }

  remove(): Promise<void> {
    return this.storage.removeItem(this.format.key);
  }
}
