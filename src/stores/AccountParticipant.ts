/** How a store with personal data takes part in sign-in, sign-out and deletion. */
export interface AccountParticipant {
  /** Runs once the session has started, for example to attach a guest's records. */
  handleSignIn?(accountId: string): Promise<void>;
  /** Resolves to the number of records that are still unsynced, which the user is asked to discard. */
  syncBeforeSignOut?(): Promise<number>;
  /** Runs when the user confirms a deletion, before the server is asked, and so also offline. */
  handleDeletionRequest?(): Promise<void>;
  /** Resolves when no work is in flight. It runs before both `clear` methods, when the token is already gone. */
  stopWork?(): Promise<void>;
  /** Removes the account's records from the phone, at sign-out. */
  clearAccountData?(accountId: string): Promise<void>;
  /** Removes everything outside key-value storage, such as files and notifications, at deletion. */
  clearDeviceData?(): Promise<void>;
}
