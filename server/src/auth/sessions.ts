import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@earthshine/domain/time/durations';
import type { Request } from 'express';
import type { Pool, PoolClient } from 'pg';
import { type Database, runTransaction } from '../database/pool';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import {
  insertSession,
  isDeletedSession,
  selectSession,
  updateSessionLastUse,
} from './sessionQueries';
import { lockUser } from './userQueries';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** Spares most requests a database write. */
const LAST_USE_PRECISION_MS = HOUR_MS;

export interface Session {
  userId: string;
  /** Null for a guest. */
  email: string | null;
  tokenHash: Buffer;
}

export interface AccountSession extends Session {
  email: string;
}

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

function getTokenHash(request: Request): Buffer {
  const match = request.headers.authorization?.match(/^Bearer (\S+)$/i);
  return hashToken(match?.[1] ?? '');
}

/** `account_deleted` makes the phone erase its data, so only a deleted user's token gets it. */
async function createUnauthorizedError(
  database: Database,
  tokenHash: Buffer,
): Promise<ApiError> {
  const [code, message] = (await isDeletedSession(database, tokenHash))
    ? ['account_deleted', 'Authorization: the account was deleted']
    : ['unauthorized', 'Authorization: expected a valid bearer token'];
  return new ApiError(401, code, message, { 'WWW-Authenticate': 'Bearer' });
}

export async function createSessionToken(
  database: Database,
  userId: string,
  now: number,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(database, hashToken(token), userId, now);
  return token;
}

/** Returns null when the request's bearer token is missing, unknown or expired. */
export async function findSession(
  { pool, clock }: AppDependencies,
  request: Request,
): Promise<Session | null> {
  const tokenHash = getTokenHash(request);
  const row = await selectSession(pool, tokenHash);
  if (!row) {
    return null;
  }
  const now = clock.getTime();
  const idleMs = now - row.lastUsedAt.getTime();
  if (idleMs >= SESSION_IDLE_TIMEOUT_MS) {
    return null;
  }
  if (idleMs >= LAST_USE_PRECISION_MS) {
    await updateSessionLastUse(pool, tokenHash, now);
  }
  return { userId: row.userId, email: row.email, tokenHash };
}

/** Returns the session of a guest or an account. Throws a 401 without one. */
export async function requireSession(
  dependencies: AppDependencies,
  request: Request,
): Promise<Session> {
  const session = await findSession(dependencies, request);
  if (!session) {
    throw await createUnauthorizedError(
      dependencies.pool,
      getTokenHash(request),
    );
  }
  return session;
}

/** Like `requireSession`, but throws a 403 for a guest. */
export async function requireAccountSession(
  dependencies: AppDependencies,
  request: Request,
): Promise<AccountSession> {
  const { email, ...session } = await requireSession(dependencies, request);
  if (email === null) {
    throw new ApiError(
      403,
      'account_required',
      'Authorization: expected the token of an account, not of a guest',
    );
  }
  return { ...session, email };
}

/**
 * Runs `runQueries` in a transaction that holds the lock on the user's row, so
 * that it cannot overlap the user's deletion. Throws a 401 when the user is gone.
 */
export function runUserTransaction<Result>(
  pool: Pool,
  { userId, tokenHash }: Session,
  runQueries: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  return runTransaction(pool, async (client) => {
    if (!(await lockUser(client, userId))) {
      throw await createUnauthorizedError(client, tokenHash);
    }
    return runQueries(client);
  });
}
