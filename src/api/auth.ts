import {
  type SignInResponse,
  signInResponseSchema,
  type VerifyRequest,
} from '@earthshine/domain/account/accountApi';
import type { PasskeyService } from '../services/accountServices';
import { type ApiClient, createTokenHeaders } from './client';

export async function createGuest(api: ApiClient): Promise<SignInResponse> {
  const response = await api.post('/auth/guest');
  return signInResponseSchema.parse(response.data);
}

export async function requestEmailCode(
  api: ApiClient,
  email: string,
): Promise<void> {
  await api.post('/auth/email-code', { email });
}

/** The server merges the data of `guestToken` into the account. */
export async function verifyEmailCode(
  api: ApiClient,
  request: VerifyRequest,
  guestToken: string | null,
): Promise<SignInResponse> {
  const response = await api.post('/auth/verify', request, {
    headers: createTokenHeaders(guestToken),
  });
  return signInResponseSchema.parse(response.data);
}

export async function assertPasskey(
  api: ApiClient,
  passkeys: PasskeyService,
  guestToken: string | null,
): Promise<SignInResponse> {
  const { data: options } = await api.post('/auth/passkey/assert/options');
  const assertion = await passkeys.getAssertion(options);
  const response = await api.post('/auth/passkey/assert', assertion, {
    headers: createTokenHeaders(guestToken),
  });
  return signInResponseSchema.parse(response.data);
}

export async function revokeToken(
  api: ApiClient,
  token: string,
): Promise<void> {
  await api.post('/auth/logout', {}, { headers: createTokenHeaders(token) });
}
