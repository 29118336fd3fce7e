import type {
  SignInResponse,
  User,
} from '@earthshine/domain/account/accountApi';
import type { PoolClient } from 'pg';
import { enqueueTombstone } from '../account/tombstoneJob';
import { listUserDataHandlers } from '../account/userDataHandlers';
import type { AppDependencies } from '../dependencies';
import { deleteSession } from './sessionQueries';
import { createSessionToken, type Session } from './sessions';
import { deleteUserRow, lockUser } from './userQueries';

async function mergeGuest(
  dependencies: AppDependencies,
  client: PoolClient,
  guestId: string,
  accountId: string,
): Promise<void> {
  if (!(await lockUser(client, guestId))) {
    return;
  }
  for (const handler of listUserDataHandlers(dependencies)) {
    await handler.mergeGuest?.(client, guestId, accountId);
  }
  await deleteUserRow(client, guestId);
  // A restored guest would hold a copy of the account's data, which its deletion cannot reach.
  await enqueueTombstone(client, guestId);
}

/**
 * Starts a session for `user`, whose row `client` has locked. A guest's
 * `previousSession` is merged into it, and the user's own is replaced by it.
 */
export async function signInUser(
  dependencies: AppDependencies,
  client: PoolClient,
  user: User,
  previousSession: Session | null,
): Promise<SignInResponse> {
  if (previousSession?.email === null) {
    await mergeGuest(dependencies, client, previousSession.userId, user.id);
  } else if (previousSession?.userId === user.id) {
    await deleteSession(client, previousSession.tokenHash);
  }
  const now = dependencies.clock.getTime();
  return { token: await createSessionToken(client, user.id, now), user };
}
