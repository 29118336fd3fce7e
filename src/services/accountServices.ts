/** One value in the Keychain or Keystore. */
export interface SecureStorage {
  loadValue(): Promise<string | null>;
  saveValue(value: string): Promise<void>;
  removeValue(): Promise<void>;
}

export type PasskeyErrorCode =
  'passkey_cancelled' | 'passkey_missing' | 'passkey_exists' | 'passkey_failed';

export class PasskeyError extends Error {
  constructor(readonly code: PasskeyErrorCode) {
    super(`Passkey request failed with code ${code}`);
  }
}

/** Takes the server's WebAuthn options and returns the JSON for it to verify. Rejects with a `PasskeyError`. */
export interface PasskeyService {
  isSupported(): boolean;
  createCredential(options: object): Promise<object>;
  getAssertion(options: object): Promise<object>;
}

export const EXPORT_ARCHIVE_NAME = 'earthshine-export.zip';

/** The temporary files of the user's export. They can be larger than the phone's memory. */
export interface ExportFileService {
  /** Stores the response as `EXPORT_ARCHIVE_NAME`. Resolves to the HTTP status, and rejects when the transfer fails. */
  downloadFile(url: string, headers: Record<string, string>): Promise<number>;
  writeFile(fileName: string, text: string): Promise<void>;
  copyFile(sourceUri: string, fileName: string): Promise<void>;
  /** Opens one share sheet for all the files. */
  shareFiles(): Promise<void>;
  removeFiles(): Promise<void>;
}

/** It takes no user or context, so a report cannot identify anyone. */
export interface CrashReporter {
  recordError(error: unknown): void;
}

export interface AccountServices {
  appVersion: string;
  deviceModel: string;
  secureStorage: SecureStorage;
  passkeys: PasskeyService;
  exportFile: ExportFileService;
  crashReporter: CrashReporter;
}
