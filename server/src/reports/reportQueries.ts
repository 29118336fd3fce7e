import type { SightingReport } from '@earthshine/domain/forecast/signals/signalTypes';
import type { OwnReport } from '@earthshine/domain/reports/reportsApi';
import type { Database } from '../database/pool';

export interface SiteReport extends SightingReport {
  phenomenonId: string;
  siteId: string;
}

export async function selectReportsSince(
  database: Database,
  phenomenonIds: string[],
  since: number,
): Promise<SiteReport[]> {
  const { rows } = await database.query<
    Omit<SiteReport, 'reportedAt'> & { reportedAt: Date }
  >(
    `SELECT user_id AS "userId", phenomenon_id AS "phenomenonId",
            site_id AS "siteId", is_seen AS "isSeen", reported_at AS "reportedAt"
     FROM sighting_reports
     WHERE phenomenon_id = ANY($1) AND reported_at >= $2`,
    [phenomenonIds, new Date(since)],
  );
  return rows.map((row) => ({ ...row, reportedAt: row.reportedAt.getTime() }));
}

/** A user has one report per site and observing day. */
export interface ReportKey {
  userId: string;
  phenomenonId: string;
  siteId: string;
  /** YYYY-MM-DD. */
  observingDate: string;
}

export async function upsertReport(
  database: Database,
  { userId, phenomenonId, siteId, observingDate }: ReportKey,
  isSeen: boolean,
  now: number,
): Promise<void> {
  await database.query(
    `INSERT INTO sighting_reports
       (user_id, phenomenon_id, site_id, observing_date, is_seen, reported_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (user_id, phenomenon_id, site_id, observing_date)
     DO UPDATE SET is_seen = $5, reported_at = $6`,
    [userId, phenomenonId, siteId, observingDate, isSeen, new Date(now)],
  );
}

export async function selectOwnReport(
  database: Database,
  { userId, phenomenonId, siteId, observingDate }: ReportKey,
): Promise<OwnReport> {
  const { rows } = await database.query<OwnReport>(
    `SELECT is_seen AS "isSeen" FROM sighting_reports
     WHERE (user_id, phenomenon_id, site_id, observing_date) = ($1, $2, $3, $4)`,
    [userId, phenomenonId, siteId, observingDate],
  );
  return rows[0] ?? { isSeen: null };
}

export async function selectReportExport(
  database: Database,
  userId: string,
): Promise<object[]> {
  const { rows } = await database.query(
    `SELECT phenomenon_id AS "phenomenonId", site_id AS "siteId",
            is_seen AS "isSeen", reported_at AS "reportedAt"
     FROM sighting_reports WHERE user_id = $1 ORDER BY reported_at`,
    [userId],
  );
  return rows;
}
