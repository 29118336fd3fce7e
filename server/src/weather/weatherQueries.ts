import type { Pool } from 'pg';
import { type Database, runTransaction } from '../database/pool';
import { getSeriesLength, POINTS_PER_TILE, type RunLayout } from './runLayout';

export interface StoredRun {
  id: number;
  issuedAt: number;
  checkedAt: number;
  layout: RunLayout;
}

export async function selectCurrentRun(
  database: Database,
): Promise<StoredRun | null> {
  const {
    rows: [row],
  } = await database.query<{
    id: number;
    issued_at: Date;
    checked_at: Date;
    layout: RunLayout;
  }>(
    'SELECT id, issued_at, checked_at, layout FROM weather_runs ORDER BY id DESC LIMIT 1',
  );
  return row
    ? {
        id: row.id,
        issuedAt: row.issued_at.getTime(),
        checkedAt: row.checked_at.getTime(),
        layout: row.layout,
      }
    : null;
}

/** Returns the series of each grid point, by point index. */
export async function selectSeries(
  database: Database,
  { id, layout }: StoredRun,
  pointIndexes: number[],
): Promise<Map<number, Uint8Array>> {
  const { rows } = await database.query<{
    point_index: number;
    series: Buffer;
  }>(
    `SELECT point_index, substring(series FROM point_index % $3 * $4 + 1 FOR $4) AS series
     FROM unnest($2::integer[]) AS point_index
     JOIN weather_tiles ON run_id = $1 AND tile_index = point_index / $3`,
    [id, pointIndexes, POINTS_PER_TILE, getSeriesLength(layout)],
  );
  // Copied, because a cached Buffer would retain Node's whole allocation pool.
  return new Map(
    rows.map((row) => [row.point_index, new Uint8Array(row.series)]),
  );
}

/** Inserts a run in one transaction, so readers see all of it or none. */
export async function insertRun(
  pool: Pool,
  { issuedAt, checkedAt, layout }: Omit<StoredRun, 'id'>,
  tiles: Iterable<Buffer>,
): Promise<void> {
  await runTransaction(pool, async (client) => {
    const { rows } = await client.query<{ id: number }>(
      'INSERT INTO weather_runs (issued_at, checked_at, layout) VALUES ($1, $2, $3) RETURNING id',
      [new Date(issuedAt), new Date(checkedAt), layout],
    );
    let tileIndex = 0;
    for (const tile of tiles) {
      await client.query(
        'INSERT INTO weather_tiles (run_id, tile_index, series) VALUES ($1, $2, $3)',
        [rows[0].id, tileIndex, tile],
      );
      tileIndex += 1;
    }
  });
}

export async function updateRunCheckTime(
  database: Database,
  runId: number,
  checkedAt: number,
): Promise<void> {
  await database.query(
    'UPDATE weather_runs SET checked_at = $2 WHERE id = $1',
    [runId, new Date(checkedAt)],
  );
}

/** Deletes the runs that were replaced so long ago that no request can still be reading them. */
export async function deleteReplacedRuns(database: Database): Promise<void> {
  await database.query(
    `DELETE FROM weather_runs WHERE id < (
       SELECT max(id) FROM weather_runs WHERE imported_at < now() - interval '30 minutes'
     )`,
  );
}
