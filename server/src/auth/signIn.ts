import type {
  SignInResponse,
  User,
} from '@earthshine/domain/account/accountApi';
import type { PoolClient } from 'pg';
import { listUserDataHandlers } from '../account/userDataHandlers';
import type { AppDependencies } from '../dependencies';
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
}

/** Starts a session for `user`, whose row `client` has locked. A guest's `previousSession` is merged into it. */
export async function signInUser(
  dependencies: AppDependencies,
  client: PoolClient,
  user: User,
  previousSession: Session | null,
): Promise<SignInResponse> {
  if (previousSession?.email === null) {
    await mergeGuest(dependencies, client, previousSession.userId, user.id);
  }
  const now = dependencies.clock.getTime();
  return { token: await createSessionToken(client, user.id, now), user };
}
