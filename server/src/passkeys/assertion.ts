import type { SignInResponse } from '@earthshine/domain/account/accountApi';
import type { PasskeyAssertion } from '@earthshine/domain/account/passkeyApi';
import {
  generateAuthenticationOptions,
  type PublicKeyCredentialRequestOptionsJSON,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import type { Session } from '../auth/sessions';
import { signInUser } from '../auth/signIn';
import { lockUser } from '../auth/userQueries';
import { runTransaction } from '../database/pool';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import {
  insertChallenge,
  selectPasskey,
  updatePasskeyUse,
} from './passkeyQueries';
import { getRelyingPartyId } from './relyingParty';
import {
  CHALLENGE_LIFETIME_MS,
  createExpectations,
  rejectPasskey,
} from './verification';

/** Lists no credentials: the phone offers its own, so the options reveal no account. */
export async function createAssertionOptions({
  pool,
  clock,
  settings,
}: AppDependencies): Promise<PublicKeyCredentialRequestOptionsJSON> {
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(settings),
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  });
  const expiresAt = clock.getTime() + CHALLENGE_LIFETIME_MS;
  await insertChallenge(pool, options.challenge, null, expiresAt);
  return options;
}

export async function signInWithPasskey(
  dependencies: AppDependencies,
  assertion: PasskeyAssertion,
  previousSession: Session | null,
): Promise<SignInResponse> {
  const { pool, clock } = dependencies;
  const passkey = await selectPasskey(pool, assertion.id);
  if (!passkey) {
    throw new ApiError(400, 'passkey_unknown', 'id: no such passkey');
  }
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...createExpectations(dependencies, null),
    credential: passkey.credential,
    response: {
      ...assertion,
      rawId: assertion.id,
      type: 'public-key',
      clientExtensionResults: {},
    },
  }).catch(rejectPasskey);
  if (!verified) {
    rejectPasskey();
  }

  return runTransaction(pool, async (client) => {
    const user = (await lockUser(client, passkey.userId)) ?? rejectPasskey();
    const { newCounter } = authenticationInfo;
    await updatePasskeyUse(client, assertion.id, newCounter, clock.getTime());
    return signInUser(dependencies, client, user, previousSession);
  });
}
