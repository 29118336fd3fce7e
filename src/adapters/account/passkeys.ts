import {
  type PasskeyError as NativePasskeyError,
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import {
  PasskeyError,
  type PasskeyErrorCode,
  type PasskeyService,
} from '../../services/accountServices';

const CODE_BY_NATIVE_ERROR: Record<string, PasskeyErrorCode> = {
  UserCancelled: 'passkey_cancelled',
  NoCredentials: 'passkey_missing',
  CredentialAlreadyExists: 'passkey_exists',
};

function throwPasskeyError({ error }: NativePasskeyError): never {
  throw new PasskeyError(CODE_BY_NATIVE_ERROR[error] ?? 'passkey_failed');
}

export const passkeys: PasskeyService = {
  isSupported: () => Passkey.isSupported(),
  createCredential: (options) =>
    Passkey.create(options as PasskeyCreateRequest).catch(throwPasskeyError),
  getAssertion: (options) =>
    Passkey.get(options as PasskeyGetRequest).catch(throwPasskeyError),
};
