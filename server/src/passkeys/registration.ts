import type { PasskeyRegistration } from '@earthshine/domain/account/passkeyApi';
import {
  generateRegistrationOptions,
  type PublicKeyCredentialCreationOptionsJSON,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { type AccountSession, runUserTransaction } from '../auth/sessions';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import {
  insertChallenge,
  insertPasskey,
  selectPasskeySummaries,
} from './passkeyQueries';
import { getRelyingPartyId } from './relyingParty';
import {
  CHALLENGE_LIFETIME_MS,
  createExpectations,
  rejectPasskey,
} from './verification';

export async function createRegistrationOptions(
  { pool, clock, settings }: AppDependencies,
  session: AccountSession,
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  const { userId, email } = session;
  const passkeys = await selectPasskeySummaries(pool, userId);
  const options = await generateRegistrationOptions({
    rpName: 'Earthshine',
    rpID: getRelyingPartyId(settings),
    userID: Uint8Array.from(Buffer.from(userId)),
    userName: email,
    userDisplayName: email,
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials: passkeys.map(({ id }) => ({ id })),
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
  });
  const expiresAt = clock.getTime() + CHALLENGE_LIFETIME_MS;
  await runUserTransaction(pool, session, (client) =>
    insertChallenge(client, options.challenge, userId, expiresAt),
  );
  return options;
}

export async function registerPasskey(
  dependencies: AppDependencies,
  session: AccountSession,
  { name, id, response }: PasskeyRegistration,
): Promise<void> {
  const { pool, clock } = dependencies;
  const { userId } = session;
  const { registrationInfo } = await verifyRegistrationResponse({
    ...createExpectations(dependencies, userId),
    response: {
      id,
      rawId: id,
      type: 'public-key',
      response,
      clientExtensionResults: {},
    },
  }).catch(rejectPasskey);
  const { credential } = registrationInfo ?? rejectPasskey();

  const isNew = await runUserTransaction(pool, session, (client) =>
    insertPasskey(client, { userId, credential }, name, clock.getTime()),
  );
  if (!isNew) {
    throw new ApiError(409, 'passkey_exists', 'id: already registered');
  }
}
