import type {
  DeliveryReport,
  InboxItem,
} from '@earthshine/domain/alerts/alertApi';
import type { AlertText } from '@earthshine/domain/alerts/alertText';
import type { Alert, StoredAlert } from '@earthshine/domain/alerts/alertTypes';
import type { Database } from '../database/pool';

const MAX_INBOX_LENGTH = 100;

export type AlertRecord = StoredAlert & AlertText;
type AlertRow = Omit<AlertRecord, 'fireAt'> & { fireAt: Date };
type InboxRow = Omit<InboxItem, 'sentAt' | 'phenomenon'> & { sentAt: Date };

const ALERT_COLUMNS = `
  id, push_token AS "pushToken", phenomenon_id AS "phenomenonId", rarity,
  window_id AS "windowId", observing_day AS "observingDay", season_key AS "seasonKey",
  kind, fire_at AS "fireAt", title, body, state, is_revoked AS "isRevoked"`;

/** Returns the offered and scheduled alerts, ascending by time. */
export async function selectAlertsSince(
  database: Database,
  userId: string,
  since: number,
): Promise<AlertRecord[]> {
  const { rows } = await database.query<AlertRow>(
    `SELECT ${ALERT_COLUMNS} FROM alerts
     WHERE user_id = $1 AND fire_at >= $2 AND state <> 'cancelled' ORDER BY fire_at`,
    [userId, new Date(since)],
  );
  return rows.map((row) => ({ ...row, fireAt: row.fireAt.getTime() }));
}

export async function insertAlert(
  database: Database,
  userId: string,
  pushToken: string,
  alert: Alert & AlertText,
): Promise<void> {
  await database.query(
    `INSERT INTO alerts (user_id, push_token, phenomenon_id, rarity, window_id,
                         observing_day, season_key, kind, fire_at, title, body)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
    [
      userId,
      pushToken,
      alert.phenomenonId,
      alert.rarity,
      alert.windowId,
      alert.observingDay,
      alert.seasonKey,
      alert.kind,
      new Date(alert.fireAt),
      alert.title,
      alert.body,
    ],
  );
}

export async function updateAlertText(
  database: Database,
  alertId: string,
  { title, body }: AlertText,
): Promise<void> {
  await database.query(
    'UPDATE alerts SET title = $2, body = $3 WHERE id = $1',
    [alertId, title, body],
  );
}

export async function revokeAlert(
  database: Database,
  alertId: string,
): Promise<void> {
  await database.query('UPDATE alerts SET is_revoked = true WHERE id = $1', [
    alertId,
  ]);
}

/** Cancellation is final, so a repeated or late report changes nothing. */
export async function applyDeliveryReport(
  database: Database,
  userId: string,
  { scheduledIds, cancelledIds }: DeliveryReport,
): Promise<void> {
  await database.query(
    `UPDATE alerts
     SET state = CASE WHEN id = ANY($3) THEN 'cancelled' ELSE 'scheduled' END
     WHERE user_id = $1 AND (id = ANY($2) OR id = ANY($3)) AND state <> 'cancelled'`,
    [userId, scheduledIds, cancelledIds],
  );
}

export async function markAlertOpened(
  database: Database,
  userId: string,
  alertId: string,
): Promise<void> {
  await database.query(
    'UPDATE alerts SET is_opened = true WHERE user_id = $1 AND id = $2',
    [userId, alertId],
  );
}

/** Returns the latest alerts that the phone scheduled and whose time has passed, newest first. */
export async function selectInbox(
  database: Database,
  userId: string,
  now: number,
): Promise<InboxRow[]> {
  const { rows } = await database.query<InboxRow>(
    `SELECT id, user_id AS "userId", phenomenon_id AS "phenomenonId", window_id AS "windowId",
            kind, fire_at AS "sentAt", title, body, is_opened AS opened
     FROM alerts WHERE user_id = $1 AND fire_at <= $2 AND state = 'scheduled'
     ORDER BY fire_at DESC LIMIT $3`,
    [userId, new Date(now), MAX_INBOX_LENGTH],
  );
  return rows;
}

export async function selectAlertExport(
  database: Database,
  userId: string,
): Promise<object[]> {
  const { rows } = await database.query(
    `SELECT ${ALERT_COLUMNS}, is_opened AS opened FROM alerts
     WHERE user_id = $1 ORDER BY fire_at`,
    [userId],
  );
  return rows;
}

export async function moveAlerts(
  database: Database,
  fromUserId: string,
  toUserId: string,
): Promise<void> {
  await database.query('UPDATE alerts SET user_id = $2 WHERE user_id = $1', [
    fromUserId,
    toUserId,
  ]);
}
