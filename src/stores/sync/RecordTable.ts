import { createAtom } from 'mobx';
import { z } from 'zod';
import type { AppServices } from '../../services/AppServices';
import {
  type LocalRecord,
  type RecordFormat,
  syncStateSchema,
} from './localRecord';

/** The records of every user of this phone, each under its own storage key. Reads are observable. */
export class RecordTable<Content> {
  /** The stored text of the records that `load` could not parse. They stay in storage. */
  readonly unreadableTexts: string[] = [];

  private readonly recordsById = new Map<string, LocalRecord<Content>>();
  /** Records are immutable, so one atom replaces thousands of observables. */
  private readonly atom = createAtom('RecordTable');
  private readonly keyPrefix: string;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly services: Pick<AppServices, 'storage' | 'crashReporter'>,
    private readonly format: RecordFormat<Content>,
  ) {
    this.keyPrefix = `${format.name}/`;
  }

  listRecords(): LocalRecord<Content>[] {
    this.atom.reportObserved();
    return [...this.recordsById.values()];
  }

  getRecord(id: string): LocalRecord<Content> | undefined {
    this.atom.reportObserved();
    return this.recordsById.get(id);
  }

  async load(): Promise<void> {
    const { storage, crashReporter } = this.services;
    const schema = z.object({
      version: z.literal(this.format.version),
      value: z.object({
        id: z.string(),
        userId: z.string().nullable(),
        updatedAt: z.number(),
        syncState: syncStateSchema,
        errorCode: z.string().optional(),
        content: this.format.contentSchema.nullable(),
      }),
    });
    const keys = await storage.getAllKeys();
    const textsByKey = await storage.getMany(
      keys.filter((key) => key.startsWith(this.keyPrefix)),
    );
    const texts = Object.values(textsByKey).filter((text) => text !== null);
    for (const text of texts) {
      try {
        const record = schema.parse(JSON.parse(text)).value;
        this.recordsById.set(record.id, record);
      } catch {
        this.unreadableTexts.push(text);
      }
    }
    if (this.unreadableTexts.length > 0) {
      crashReporter.recordError(
        new Error(`A stored ${this.format.name} record is unreadable`),
      );
    }
    this.atom.reportChanged();
  }

  /**
   * Calls `getRecords` once the earlier writes have finished, so that it reads
   * current records. Its results become visible only after they are stored.
   */
  writeRecords(getRecords: () => LocalRecord<Content>[]): Promise<void> {
    return this.enqueueWrite(async () => {
      const { version } = this.format;
      const records = getRecords();
      if (records.length === 0) {
        return;
      }
      const storageEntries = records.map((value) => [
        this.keyPrefix + value.id,
        JSON.stringify({ version, value }),
      ]);
      await this.services.storage.setMany(Object.fromEntries(storageEntries));
      records.forEach((record) => this.recordsById.set(record.id, record));
      this.atom.reportChanged();
    });
  }

  removeUserRecords(userId: string): Promise<void> {
    return this.enqueueWrite(async () => {
      const ids = this.listRecords()
        .filter((record) => record.userId === userId)
        .map(({ id }) => id);
      if (ids.length === 0) {
        return;
      }
      await this.services.storage.removeMany(
        ids.map((id) => this.keyPrefix + id),
      );
      ids.forEach((id) => this.recordsById.delete(id));
      this.atom.reportChanged();
    });
  }

  private enqueueWrite(runWrite: () => Promise<void>): Promise<void> {
    const write = this.lastWrite.then(runWrite, runWrite);
    this.lastWrite = write;
    return write;
  }
}
