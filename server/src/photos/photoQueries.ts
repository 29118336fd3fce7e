import type { RemotePhoto } from '@earthshine/domain/journal/photoApi';
import type { Database } from '../database/pool';
import type { RecordKey } from '../sync/recordQueries';

/** Bounds the size of an entry's row. */
const MAX_PHOTO_TOMBSTONE_COUNT = 200;
const COLUMNS =
  'id, entry_id AS "entryId", remote_key AS "remoteKey", width, height';

async function queryKeys(
  database: Database,
  sql: string,
  values: unknown[],
): Promise<string[]> {
  const { rows } = await database.query<{ remote_key: string }>(sql, values);
  return rows.map((row) => row.remote_key);
}

export async function selectEntryPhotos(
  database: Database,
  userId: string,
  entryIds: string[],
): Promise<RemotePhoto[]> {
  const { rows } = await database.query<RemotePhoto>(
    `SELECT ${COLUMNS} FROM photos
     WHERE user_id = $1 AND entry_id = ANY($2) ORDER BY upload_order`,
    [userId, entryIds],
  );
  return rows;
}

/** Resolves to the ids of removed photos, by entry id. */
export async function selectRemovedPhotoIds(
  database: Database,
  userId: string,
  entryIds: string[],
): Promise<Map<string, string[]>> {
  const { rows } = await database.query<{ id: string; photoIds: string[] }>(
    `SELECT id, removed_photo_ids AS "photoIds" FROM journal_entries
     WHERE user_id = $1 AND id = ANY($2)`,
    [userId, entryIds],
  );
  return new Map(rows.map(({ id, photoIds }) => [id, photoIds]));
}

export async function selectPhoto(
  database: Database,
  userId: string,
  column: 'id' | 'remote_key',
  value: string,
): Promise<RemotePhoto | undefined> {
  const { rows } = await database.query<RemotePhoto>(
    `SELECT ${COLUMNS} FROM photos WHERE user_id = $1 AND ${column} = $2`,
    [userId, value],
  );
  return rows[0];
}

export function selectUserPhotoKeys(
  database: Database,
  userId: string,
): Promise<string[]> {
  return queryKeys(
    database,
    'SELECT remote_key FROM photos WHERE user_id = $1',
    [userId],
  );
}

/** Resolves to those of `keys` that no photo has. */
export function selectOrphanKeys(
  database: Database,
  keys: string[],
): Promise<string[]> {
  return queryKeys(
    database,
    'SELECT unnest($1::uuid[]) AS remote_key EXCEPT SELECT remote_key FROM photos',
    [keys],
  );
}

export async function hasAnyPhoto(database: Database): Promise<boolean> {
  const { rowCount } = await database.query('SELECT FROM photos LIMIT 1');
  return rowCount === 1;
}

export async function selectUsedByteCount(
  database: Database,
  userId: string,
): Promise<number> {
  const { rows } = await database.query<{ sum: string | null }>(
    'SELECT sum(byte_count) FROM photos WHERE user_id = $1',
    [userId],
  );
  return Number(rows[0].sum);
}

export async function insertPhoto(
  database: Database,
  userId: string,
  { id, entryId, remoteKey, width, height }: RemotePhoto,
  byteCount: number,
): Promise<void> {
  await database.query(
    `INSERT INTO photos (user_id, id, entry_id, remote_key, width, height, byte_count)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [userId, id, entryId, remoteKey, width, height, byteCount],
  );
}

export async function replacePhotoWithTombstone(
  database: Database,
  userId: string,
  { id, entryId }: RemotePhoto,
): Promise<void> {
  await database.query('DELETE FROM photos WHERE user_id = $1 AND id = $2', [
    userId,
    id,
  ]);
  await database.query(
    `UPDATE journal_entries SET removed_photo_ids = ($3::uuid || removed_photo_ids)[1:$4]
     WHERE user_id = $1 AND id = $2`,
    [userId, entryId, id, MAX_PHOTO_TOMBSTONE_COUNT],
  );
}

/** Resolves to the keys of the deleted photos. It leaves no tombstones, so that a restored entry can get them back. */
export function deleteEntryPhotos(
  database: Database,
  { userId, id }: RecordKey,
): Promise<string[]> {
  return queryKeys(
    database,
    'DELETE FROM photos WHERE user_id = $1 AND entry_id = $2 RETURNING remote_key',
    [userId, id],
  );
}
