/** Gives the user `rowCount` rows in `table` by copying the only one, which has revision 1. */
export function fillAccount(runQuery, table, userId, rowCount) {
  return runQuery(
    `WITH last_revision AS (INSERT INTO sync_revisions VALUES ($1, $2))
     INSERT INTO ${table} (user_id, id, revision, updated_at, content)
     SELECT user_id, gen_random_uuid(), generate_series(2, $2), updated_at, content
     FROM ${table} WHERE user_id = $1`,
    [userId, rowCount],
  );
}
