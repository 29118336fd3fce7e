import {
  appendFileSync,
  closeSync,
  openSync,
  readSync,
  unlinkSync,
} from 'node:fs';
import path from 'node:path';
import type { GribField } from '../grib/gribHeader';

/**
 * Holds a run's decoded fields on disk. Each tile needs a part of every field,
 * and those of a global run would take over 500 MB of memory.
 */
export class StagingFile {
  private readonly descriptor: number;
  private readonly offsetByField = new Map<GribField, number>();
  private byteCount = 0;

  constructor(directory: string) {
    const filePath = path.join(directory, 'fields.bin');
    this.descriptor = openSync(filePath, 'ax+');
    // The system then frees the space even when the process is killed.
    unlinkSync(filePath);
  }

  writeCodes(field: GribField, codes: Uint8Array): void {
    appendFileSync(this.descriptor, codes);
    this.offsetByField.set(field, this.byteCount);
    this.byteCount += codes.length;
  }

  readCodes(
    field: GribField,
    firstPointIndex: number,
    pointCount: number,
  ): Uint8Array {
    const codes = Buffer.allocUnsafe(pointCount);
    readSync(this.descriptor, codes, {
      position: this.offsetByField.get(field)! + firstPointIndex,
    });
    return codes;
  }

  close(): void {
    closeSync(this.descriptor);
  }
}
