import {
  type Account,
  accountSchema,
} from '@earthshine/domain/account/accountApi';
import { MAX_PASSKEY_NAME_LENGTH } from '@earthshine/domain/account/passkeyApi';
import type { AppServices } from '../services/AppServices';
import { type ApiClient, createTokenHeaders } from './client';
import { waitForDownload } from './waitForDownload';

export async function fetchAccount(
  authenticatedApi: ApiClient,
): Promise<Account> {
  const response = await authenticatedApi.get('/account');
  return accountSchema.parse(response.data);
}

export async function registerPasskey(
  authenticatedApi: ApiClient,
  { passkeys, deviceModel }: Pick<AppServices, 'passkeys' | 'deviceModel'>,
): Promise<void> {
  const { data: options } = await authenticatedApi.post(
    '/auth/passkey/register/options',
  );
  await authenticatedApi.post('/auth/passkey/register', {
    ...(await passkeys.createCredential(options)),
    name: deviceModel.slice(0, MAX_PASSKEY_NAME_LENGTH),
  });
}

export async function deletePasskey(
  authenticatedApi: ApiClient,
  passkeyId: string,
): Promise<void> {
  await authenticatedApi.delete(`/auth/passkey/${passkeyId}`);
}

export async function downloadExport(
  { apiUrl, exportFile }: Pick<AppServices, 'apiUrl' | 'exportFile'>,
  token: string | null,
): Promise<void> {
  await waitForDownload(
    exportFile.downloadFile(
      `${apiUrl}/account/export`,
      createTokenHeaders(token),
    ),
  );
}

export async function deleteAccount(
  api: ApiClient,
  token: string,
): Promise<void> {
  await api.delete('/account', { headers: createTokenHeaders(token) });
}
