import { open } from 'node:fs/promises';
import { type GribRecord, parseField, parseMessageLength } from './gribHeader';

/** Sections 0 to 5 of a GFS message take about 200 bytes. */
const HEADER_BYTES = 4096;

/** Lists the usable records of a local GRIB2 file, reading only their headers. */
export async function listFileRecords(filePath: string): Promise<GribRecord[]> {
  const file = await open(filePath);
  try {
    const { size } = await file.stat();
    const buffer = Buffer.alloc(HEADER_BYTES);
    const records: GribRecord[] = [];
    let offset = 0;
    do {
      const { bytesRead } = await file.read({ buffer, position: offset });
      const header = buffer.subarray(0, bytesRead);
      const length = parseMessageLength(header, size - offset);
      const field = parseField(header.subarray(0, length));
      if (field) {
        records.push({ ...field, location: filePath, offset, length });
      }
      offset += length;
    } while (offset < size);
    return records;
  } finally {
    await file.close();
  }
}
