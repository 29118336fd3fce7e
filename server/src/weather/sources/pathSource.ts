import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { listFileRecords } from '../grib/gribFile';
import type { GribRecord } from '../grib/gribHeader';
import { listSteps, NO_CLOUD_COVER_MESSAGE } from '../import/runSteps';
import { labelErrors } from './location';
import { getCoverageEnd, type PublishedRun } from './publishedRun';

/** GFS names its files by forecast hour, without an extension: `gfs.t00z.pgrb2.0p25.f007`. */
const GRIB_FILE_NAME_PATTERN = /^[^.].*\.(gri?b2?|f\d{3})$/i;

async function listGribFiles(sourcePath: string): Promise<string[]> {
  if (!(await stat(sourcePath)).isDirectory()) {
    return [sourcePath];
  }
  const filePaths = (await readdir(sourcePath, { recursive: true }))
    .map((relativePath) => path.join(sourcePath, relativePath))
    .filter((filePath) => GRIB_FILE_NAME_PATTERN.test(path.basename(filePath)));
  if (filePaths.length === 0) {
    throw new Error(
      `${sourcePath}: no file name ends in .grib2, .grb2, .grib, .grb or a forecast hour such as .f006`,
    );
  }
  return filePaths.sort();
}

/** Returns the highest-ranking run in a local GRIB2 file or directory. */
export async function findPathRun(sourcePath: string): Promise<PublishedRun> {
  const records: GribRecord[] = [];
  for (const filePath of await listGribFiles(sourcePath)) {
    records.push(
      ...(await labelErrors(filePath, () => listFileRecords(filePath))),
    );
  }
  const runs: PublishedRun[] = [];
  for (const issuedAt of new Set(records.map((record) => record.issuedAt))) {
    const runRecords = records.filter((record) => record.issuedAt === issuedAt);
    const lastStep = listSteps(runRecords, 'cloudCoverPct').at(-1);
    if (lastStep) {
      runs.push({
        issuedAt,
        endsAt: lastStep.validAt,
        listRecords: async () => runRecords,
      });
    }
  }
  if (runs.length === 0) {
    throw new Error(`${sourcePath}: ${NO_CLOUD_COVER_MESSAGE}`);
  }
  return runs.sort(
    (first, second) =>
      getCoverageEnd(second) - getCoverageEnd(first) ||
      second.issuedAt - first.issuedAt,
  )[0];
}
