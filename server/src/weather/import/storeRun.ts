import { isDeepStrictEqual } from 'node:util';
import type { Pool } from 'pg';
import { listHourTimes } from '../estimateProvider';
import { decodeRecord } from '../grib/gribDecoder';
import type { GribRecord } from '../grib/gribHeader';
import {
  getPointCount,
  type Grid,
  POINTS_PER_TILE,
  type RunLayout,
} from '../runLayout';
import { labelErrors } from '../sources/location';
import type { PublishedRun } from '../sources/publishedRun';
import { insertRun } from '../weatherQueries';
import { MISSING_CODE, WEATHER_VARIABLES } from '../weatherVariables';
import {
  findInterpolation,
  getRunHours,
  type Interpolation,
  listSteps,
} from './runSteps';
import { StagingFile } from './StagingFile';

export interface ImportContext {
  pool: Pool;
  /** An empty directory, which the caller deletes afterwards. */
  workDirectory: string;
  onProgress(line: string): void;
}

/** Returns true when the item numbered `doneCount` completes another tenth of the total. */
function isProgressDue(doneCount: number, totalCount: number): boolean {
  return (
    Math.floor((10 * doneCount) / totalCount) >
    Math.floor((10 * (doneCount - 1)) / totalCount)
  );
}

/** Decodes `records` into `stagingFile`, and returns the grid that they share. */
async function stageRecords(
  { workDirectory, onProgress }: ImportContext,
  stagingFile: StagingFile,
  records: GribRecord[],
): Promise<Grid> {
  let runGrid: Grid | undefined;
  for (const [index, record] of records.entries()) {
    await labelErrors(record.location, async () => {
      const { grid, codes } = await decodeRecord(record, workDirectory);
      runGrid ??= grid;
      if (!isDeepStrictEqual(grid, runGrid)) {
        throw new Error(
          `the grid of the message at byte ${record.offset} differs from the rest of the run`,
        );
      }
      stagingFile.writeCodes(record, codes);
    });
    if (isProgressDue(index + 1, records.length)) {
      onProgress(`Decoded ${index + 1} of ${records.length} records`);
    }
  }
  return runGrid!;
}

/** `interpolations` has one element per code of a series. */
function buildTile(
  stagingFile: StagingFile,
  interpolations: (Interpolation | null)[],
  firstPointIndex: number,
  pointCount: number,
): Buffer {
  const seriesLength = interpolations.length;
  const tile = Buffer.alloc(pointCount * seriesLength, MISSING_CODE);
  for (const [codeIndex, interpolation] of interpolations.entries()) {
    if (!interpolation) {
      continue;
    }
    const { previous, next, fraction } = interpolation;
    const previousCodes = stagingFile.readCodes(
      previous,
      firstPointIndex,
      pointCount,
    );
    const nextCodes =
      next === previous
        ? previousCodes
        : stagingFile.readCodes(next, firstPointIndex, pointCount);
    for (let index = 0; index < pointCount; index += 1) {
      const previousCode = previousCodes[index];
      const nextCode = nextCodes[index];
      if (previousCode !== MISSING_CODE && nextCode !== MISSING_CODE) {
        tile[index * seriesLength + codeIndex] = Math.round(
          previousCode + (nextCode - previousCode) * fraction,
        );
      }
    }
  }
  return tile;
}

function* generateTiles(
  { onProgress }: ImportContext,
  stagingFile: StagingFile,
  interpolations: (Interpolation | null)[],
  grid: Grid,
): Generator<Buffer> {
  const tileCount = Math.ceil(getPointCount(grid) / POINTS_PER_TILE);
  for (let tileIndex = 0; tileIndex < tileCount; tileIndex += 1) {
    const firstPointIndex = tileIndex * POINTS_PER_TILE;
    const pointCount = Math.min(
      POINTS_PER_TILE,
      getPointCount(grid) - firstPointIndex,
    );
    yield buildTile(stagingFile, interpolations, firstPointIndex, pointCount);
    if (isProgressDue(tileIndex + 1, tileCount)) {
      onProgress(`Stored ${tileIndex + 1} of ${tileCount} tiles`);
    }
  }
}

/** Decodes a run, resamples it to full hours and makes it the run in use. */
export async function storeRun(
  context: ImportContext,
  run: PublishedRun,
  checkedAt: number,
): Promise<RunLayout> {
  const records = await run.listRecords();
  const hours = getRunHours(records);
  const variables = WEATHER_VARIABLES.filter((variable) =>
    records.some((record) => record.variable === variable),
  );
  const stepsPerVariable = variables.map((variable) =>
    listSteps(records, variable),
  );
  const interpolations = stepsPerVariable.flatMap((steps) =>
    listHourTimes(hours).map((time) => findInterpolation(steps, time)),
  );

  const stagingFile = new StagingFile(context.workDirectory);
  try {
    const grid = await stageRecords(
      context,
      stagingFile,
      stepsPerVariable.flat(),
    );
    const layout = { grid, hours, variables };
    await insertRun(
      context.pool,
      { issuedAt: run.issuedAt, checkedAt, layout },
      generateTiles(context, stagingFile, interpolations, grid),
    );
    return layout;
  } finally {
    stagingFile.close();
  }
}
