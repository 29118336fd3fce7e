import type { Database } from '../../database/pool';
import type { KpInterval } from './kpParser';

export interface KpImport {
  /** Increases with each import. */
  revision: number;
  checkedAt: number;
}

export async function selectKpImport(
  database: Database,
): Promise<KpImport | null> {
  const {
    rows: [row],
  } = await database.query<{ revision: number; checked_at: Date }>(
    'SELECT revision, checked_at FROM kp_forecast',
  );
  return row
    ? { revision: row.revision, checkedAt: row.checked_at.getTime() }
    : null;
}

export async function selectKpIntervals(
  database: Database,
): Promise<KpInterval[]> {
  const { rows } = await database.query<{ intervals: KpInterval[] }>(
    'SELECT intervals FROM kp_forecast',
  );
  return rows[0]?.intervals ?? [];
}

export async function replaceKpIntervals(
  database: Database,
  intervals: KpInterval[],
  checkedAt: number,
): Promise<void> {
  await database.query(
    `INSERT INTO kp_forecast (intervals, checked_at) VALUES ($1, $2)
     ON CONFLICT (is_singleton) DO UPDATE
     SET intervals = $1, checked_at = $2, revision = kp_forecast.revision + 1`,
    [JSON.stringify(intervals), new Date(checkedAt)],
  );
}
