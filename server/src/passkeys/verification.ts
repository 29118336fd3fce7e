import { MINUTE_MS } from '@earthshine/domain/time/durations';
import { isConnectionError } from '../database/connectionErrors';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { consumeChallenge } from './passkeyQueries';
import { getRelyingPartyId, listAllowedOrigins } from './relyingParty';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

interface Expectations {
  expectedChallenge(challenge: string): Promise<boolean>;
  expectedOrigin: string[];
  expectedRPID: string;
  requireUserVerification: true;
}

/** Returns the checks that registration and assertion share. `userId` is null for an assertion. */
export function createExpectations(
  { pool, clock, settings }: AppDependencies,
  userId: string | null,
): Expectations {
  return {
    expectedChallenge: (challenge) =>
      consumeChallenge(pool, challenge, userId, clock.getTime()),
    expectedOrigin: listAllowedOrigins(settings),
    expectedRPID: getRelyingPartyId(settings),
    requireUserVerification: true,
  };
}

/** A database outage during the challenge check is not the passkey's fault, so that `cause` is rethrown. */
export function rejectPasskey(cause?: unknown): never {
  if (isConnectionError(cause)) {
    throw cause;
  }
  throw new ApiError(
    400,
    'passkey_rejected',
    'response: the challenge, origin, user verification or signature is invalid',
  );
}
