import type { Database } from '../database/pool';

interface FollowRow {
  userId: string;
  phenomenonId: string;
  createdAt: Date;
}

export async function selectFollows(
  database: Database,
  userId: string,
): Promise<FollowRow[]> {
  const { rows } = await database.query<FollowRow>(
    `SELECT user_id AS "userId", phenomenon_id AS "phenomenonId", created_at AS "createdAt"
     FROM follows WHERE user_id = $1 ORDER BY created_at, phenomenon_id`,
    [userId],
  );
  return rows;
}

export async function insertFollow(
  database: Database,
  userId: string,
  phenomenonId: string,
  now: number,
): Promise<void> {
  await database.query(
    `INSERT INTO follows (user_id, phenomenon_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [userId, phenomenonId, new Date(now)],
  );
}

export async function deleteFollow(
  database: Database,
  userId: string,
  phenomenonId: string,
): Promise<void> {
  await database.query(
    'DELETE FROM follows WHERE user_id = $1 AND phenomenon_id = $2',
    [userId, phenomenonId],
  );
}

export async function copyFollows(
  database: Database,
  fromUserId: string,
  toUserId: string,
): Promise<void> {
  await database.query(
    `INSERT INTO follows (user_id, phenomenon_id, created_at)
     SELECT $2, phenomenon_id, created_at FROM follows WHERE user_id = $1
     ON CONFLICT DO NOTHING`,
    [fromUserId, toUserId],
  );
}
