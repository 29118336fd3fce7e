import type { PoolClient } from 'pg';
import {
  deleteUserRow,
  lockUser,
  selectUserIdsByHash,
} from '../auth/userQueries';
import { runTransaction } from '../database/pool';
import type { AppDependencies } from '../dependencies';
import { deleteUser } from './deleteUser';

async function deleteRestoredUser(
  dependencies: AppDependencies,
  client: PoolClient,
  userId: string,
): Promise<void> {
  const user = await lockUser(client, userId);
  if (user?.email) {
    await deleteUser(dependencies, client, user);
  } else {
    // A guest may only have been merged, so its token must not make a phone erase its data.
    await deleteUserRow(client, userId);
  }
}

/** Deletes the users that have a tombstone. Only a database that was restored from a backup has any. */
export async function deleteRestoredUsers(
  dependencies: AppDependencies,
): Promise<void> {
  const { pool, userTombstones, logger } = dependencies;
  const userIds = await selectUserIdsByHash(
    pool,
    await userTombstones.listHashes(),
  );
  for (const userId of userIds) {
    await runTransaction(pool, (client) =>
      deleteRestoredUser(dependencies, client, userId),
    );
  }
  if (userIds.length > 0) {
    logger.warn({ userCount: userIds.length }, 'Deleted restored users again');
  }
}
