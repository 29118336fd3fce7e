import type { User } from '@earthshine/domain/account/accountApi';
import type { PoolClient } from 'pg';
import { computeHmac } from '../auth/computeHmac';
import { deleteEmailCode } from '../auth/emailCodeQueries';
import { deleteUserRow } from '../auth/userQueries';
import type { AppDependencies } from '../dependencies';
import { enqueueTombstone } from './tombstoneJob';
import { listUserDataHandlers } from './userDataHandlers';

/** Deletes all data of `user`, whose row `client` has locked. */
export async function deleteUser(
  dependencies: AppDependencies,
  client: PoolClient,
  { id, email }: User,
): Promise<void> {
  for (const handler of listUserDataHandlers(dependencies)) {
    await handler.prepareDeletion?.(client, id);
  }
  if (email !== null) {
    await deleteEmailCode(client, computeHmac(dependencies.settings, email));
  }
  await deleteUserRow(client, id);
  await enqueueTombstone(client, id);
}
