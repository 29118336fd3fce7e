import {
  browserSupportsWebAuthn,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import { version } from '../../../package.json';
import {
  type AccountServices,
  EXPORT_ARCHIVE_NAME,
  type ExportFileService,
  PasskeyError,
  type PasskeyErrorCode,
  type PasskeyService,
  type SecureStorage,
} from '../../../src/services/accountServices';

const secureStorage: SecureStorage = {
  loadValue: async () => localStorage.getItem('keychain'),
  saveValue: async (value) => localStorage.setItem('keychain', value),
  removeValue: async () => localStorage.removeItem('keychain'),
};

const CODE_BY_ERROR_NAME: Record<string, PasskeyErrorCode> = {
  NotAllowedError: 'passkey_cancelled',
  InvalidStateError: 'passkey_exists',
};

function throwPasskeyError({ name }: Error): never {
  throw new PasskeyError(CODE_BY_ERROR_NAME[name] ?? 'passkey_failed');
}

const passkeys: PasskeyService = {
  isSupported: browserSupportsWebAuthn,
  createCredential: (options) =>
    startRegistration({
      optionsJSON: options as PublicKeyCredentialCreationOptionsJSON,
    }).catch(throwPasskeyError),
  getAssertion: (options) =>
    startAuthentication({
      optionsJSON: options as PublicKeyCredentialRequestOptionsJSON,
    }).catch(throwPasskeyError),
};

/** Saves each file of the export as a browser download. */
function createExportFile(): ExportFileService {
  const urlsByName = new Map<string, string>();
  const addFile = (fileName: string, blob: Blob): void => {
    urlsByName.set(fileName, URL.createObjectURL(blob));
  };
  return {
    downloadFile: async (url, headers) => {
      const response = await fetch(url, { headers });
      addFile(EXPORT_ARCHIVE_NAME, await response.blob());
      return response.status;
    },
    writeFile: async (fileName, text) => addFile(fileName, new Blob([text])),
    copyFile: async (sourceUri, fileName) =>
      addFile(fileName, await (await fetch(sourceUri)).blob()),
    shareFiles: async () =>
      urlsByName.forEach((href, download) =>
        Object.assign(document.createElement('a'), { href, download }).click(),
      ),
    removeFiles: async () => {
      urlsByName.forEach((url) => URL.revokeObjectURL(url));
      urlsByName.clear();
    },
  };
}

export function createAccountStandIns(): AccountServices {
  return {
    appVersion: version,
    deviceModel: 'Browser preview',
    secureStorage,
    passkeys,
    exportFile: createExportFile(),
    crashReporter: { recordError: console.error },
  };
}
