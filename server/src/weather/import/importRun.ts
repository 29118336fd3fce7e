import { DAY_MS } from '@earthshine/domain/time/durations';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import { getLastHourTime } from '../runLayout';
import { findPathRun } from '../sources/pathSource';
import { getCoverageEnd } from '../sources/publishedRun';
import { findTemplateRun, isTemplate } from '../sources/templateSource';
import {
  deleteReplacedRuns,
  selectCurrentRun,
  updateRunCheckTime,
} from '../weatherQueries';
import { type ImportContext, storeRun } from './storeRun';

export interface ImportRequest {
  /** A GRIB2 file, a directory or a template. */
  source: string;
  now: number;
  /** Replaces the run in use even with the same run, or with one that ends earlier. */
  isForced: boolean;
}

async function updateCurrentRun(
  context: ImportContext,
  { source, now, isForced }: ImportRequest,
): Promise<string> {
  const run = isTemplate(source)
    ? await findTemplateRun(source, now)
    : await findPathRun(source);
  const runName = `run ${toIsoTime(run.issuedAt)}`;
  // Such a run would outrank every later one.
  if (run.issuedAt > now + DAY_MS) {
    throw new Error(`corrupt date or wrong clock: ${runName} is in the future`);
  }

  const currentRun = await selectCurrentRun(context.pool);
  if (currentRun && !isForced) {
    const { id, issuedAt, layout } = currentRun;
    const endsAt = getLastHourTime(layout.hours);
    if (run.issuedAt === issuedAt && run.endsAt === endsAt) {
      await updateRunCheckTime(context.pool, id, now);
      return `Weather ${runName} is up to date`;
    }
    if (getCoverageEnd(run) < getCoverageEnd({ issuedAt, endsAt })) {
      throw new Error(
        `${runName} is outdated or incomplete: it ends at ${toIsoTime(run.endsAt)}, before the run in use`,
      );
    }
  }

  const { grid, hours, variables } = await storeRun(context, run, now);
  return (
    `Imported weather ${runName}: ${variables.join(', ')} at ${grid.columnCount} x ${grid.rowCount} points, ` +
    `from ${toIsoTime(hours.start)} to ${toIsoTime(getLastHourTime(hours))}`
  );
}

/**
 * Prunes old runs, imports the source's best run, and returns a summary line.
 * It blocks the event loop, so a server calls it through `runImporterProcess`.
 */
export async function importRun(
  context: ImportContext,
  request: ImportRequest,
): Promise<string> {
  // PostgreSQL releases the lock of a killed importer when its connection closes.
  const lockClient = await context.pool.connect();
  try {
    const { rows } = await lockClient.query<{ is_acquired: boolean }>(
      "SELECT pg_try_advisory_lock(hashtext('weather_import')) AS is_acquired",
    );
    if (!rows[0].is_acquired) {
      if (request.isForced) {
        throw new Error('another weather import is running');
      }
      // Each process checks at startup, so scheduled imports overlap in normal operation.
      return 'Weather import skipped: another one is running';
    }
    await deleteReplacedRuns(context.pool);
    return await updateCurrentRun(context, request);
  } finally {
    await lockClient
      .query('SELECT pg_advisory_unlock_all()')
      .finally(() => lockClient.release());
  }
}
