import {
  type AlertPrefs,
  DEFAULT_ALERT_PREFS,
} from '@earthshine/domain/alerts/alertPrefs';
import type { Database } from '../database/pool';

export async function selectSavedPrefs(
  database: Database,
  userId: string,
): Promise<AlertPrefs | undefined> {
  const { rows } = await database.query<AlertPrefs>(
    `SELECT enabled, kinds, quiet_start AS "quietStart", quiet_end AS "quietEnd",
            radius_km AS "radiusKm", min_verdict AS "minVerdict", push_token AS "pushToken"
     FROM alert_prefs WHERE user_id = $1`,
    [userId],
  );
  return rows[0];
}

export async function selectPrefs(
  database: Database,
  userId: string,
): Promise<AlertPrefs> {
  return (await selectSavedPrefs(database, userId)) ?? DEFAULT_ALERT_PREFS;
}

export async function upsertPrefs(
  database: Database,
  userId: string,
  prefs: AlertPrefs,
): Promise<void> {
  await database.query(
    `INSERT INTO alert_prefs
       (user_id, enabled, kinds, quiet_start, quiet_end, radius_km, min_verdict, push_token)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (user_id) DO UPDATE
     SET enabled = $2, kinds = $3, quiet_start = $4, quiet_end = $5,
         radius_km = $6, min_verdict = $7, push_token = $8`,
    [
      userId,
      prefs.enabled,
      prefs.kinds,
      prefs.quietStart,
      prefs.quietEnd,
      prefs.radiusKm,
      prefs.minVerdict,
      prefs.pushToken,
    ],
  );
}
