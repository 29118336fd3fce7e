import type { SignInResponse } from '@earthshine/domain/account/accountApi';
import { makeAutoObservable, runInAction } from 'mobx';
import { deleteAccount, fetchAccount } from '../api/account';
import { revokeToken } from '../api/auth';
import { type ApiClient, hasErrorCode, RequestError } from '../api/client';
import type { AccountParticipant } from './AccountParticipant';
import type { DeviceStatusStore } from './DeviceStatusStore';
import type { ErasableStorage } from './ErasableStorage';
import { ignoreRequestError } from './ignoreRequestError';
import type { SessionStore, SignInPrompt } from './SessionStore';

/** What a deletion covers. `phone` means that the server knows no user of this phone. */
export type DeletionScope = 'account' | 'guest' | 'phone';

interface Dependencies {
  api: ApiClient;
  authenticatedApi: ApiClient;
  storage: ErasableStorage;
  session: SessionStore;
  deviceStatus: DeviceStatusStore;
  participants: AccountParticipant[];
}

/** Runs sign-in, sign-out and deletion across the session and every participant. */
export class AccountStore {
  /** Set when the phone has been erased. This runtime must then be replaced. */
  completedDeletion: DeletionScope | null = null;
  /** Incremented when an account signs out or is replaced. Whatever may derive from its records is then discarded. */
  generation = 0;

  private erasure: Promise<void> | null = null;

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies' | 'erasure'>(this, {
      dependencies: false,
      erasure: false,
    });
  }

  get deletionScope(): DeletionScope {
    const { user } = this.dependencies.session;
    if (!user) {
      return 'phone';
    }
    return user.email === null ? 'guest' : 'account';
  }

  async completeSignIn(response: SignInResponse): Promise<void> {
    const { session } = this.dependencies;
    const lastAccount = session.knownAccounts.at(-1);
    await session.startSession(response);
    if (lastAccount && lastAccount.id !== response.user.id) {
      this.incrementGeneration();
    }
    await this.callParticipants((participant) =>
      participant.handleSignIn?.(response.user.id),
    );
  }

  /** Resolves to the number of records that `signOut` would discard. */
  async syncBeforeSignOut(): Promise<number> {
    const { session } = this.dependencies;
    const { accountId } = session;
    const counts = await this.callParticipants((participant) =>
      participant.syncBeforeSignOut?.(),
    );
    const unsyncedCount = counts.reduce(
      (sum: number, count = 0) => sum + count,
      0,
    );
    // After a 401, `signOut` cannot tell whose data to remove.
    const hasExpired = accountId !== null && session.accountId === null;
    if (hasExpired && unsyncedCount === 0) {
      await this.clearAccountData(accountId);
    }
    return unsyncedCount;
  }

  /** Also works offline. The discarded token then expires on the server. */
  async signOut(): Promise<void> {
    const { api, session } = this.dependencies;
    const { accountId, token } = session;
    if (accountId === null || token === null) {
      return;
    }
    await session.endSession();
    await this.clearAccountData(accountId);
    await revokeToken(api, token).catch(ignoreRequestError);
  }

  /** Deletes the server's data, then the phone's. If the request fails, the deletion stays pending. */
  async deleteEverything(): Promise<void> {
    const { api, session, deviceStatus } = this.dependencies;
    await this.callParticipants((participant) =>
      participant.handleDeletionRequest?.(),
    );
    if (session.user && !deviceStatus.isOnline) {
      throw new RequestError('unreachable', null);
    }
    const isGuest = this.deletionScope === 'guest';
    const token = await session.markDeletionPending();
    try {
      if (token !== null) {
        await deleteAccount(api, token);
      }
    } catch (error) {
      const isExpired = hasErrorCode(error, 'unauthorized');
      if (isExpired && !isGuest) {
        return this.expireSession('deletionRefused');
      }
      // The server removes an expired guest by itself.
      if (!isExpired && !hasErrorCode(error, 'account_deleted')) {
        throw error;
      }
    }
    await this.erasePhone();
  }

  /** Retries a pending deletion, or else checks whether the session has expired or been deleted. */
  async checkSession(): Promise<void> {
    const { authenticatedApi, session } = this.dependencies;
    if (session.isDeletionPending) {
      await this.deleteEverything().catch(ignoreRequestError);
    } else if (session.user) {
      await fetchAccount(authenticatedApi).catch(ignoreRequestError);
    }
  }

  /** Ignores a 401 without one of the API's codes, such as a proxy's. */
  async handleUnauthorized({ code }: RequestError): Promise<void> {
    if (code === 'account_deleted') {
      await this.erasePhone();
    } else if (code === 'unauthorized') {
      await this.expireSession('expired');
    }
  }

  private async clearAccountData(accountId: string): Promise<void> {
    await this.callParticipants((participant) => participant.stopWork?.());
    const { session } = this.dependencies;
    for (const id of [
      ...session.listPreviousAccountIds(accountId),
      accountId,
    ]) {
      await this.callParticipants((participant) =>
        participant.clearAccountData?.(id),
      );
      await session.removeKnownAccount(id);
    }
    this.incrementGeneration();
  }

  private incrementGeneration(): void {
    this.generation += 1;
  }

  /** Keeps all local data. An account is asked to sign in, and a guest is replaced. */
  private async expireSession(reason: SignInPrompt['reason']): Promise<void> {
    const { session } = this.dependencies;
    const { user } = session;
    if (!user) {
      return;
    }
    await session.endSession();
    if (user.email === null) {
      await session.ensureSession().catch(ignoreRequestError);
    } else {
      await session.setSignInPrompt({ email: user.email, reason });
    }
  }

  /** Runs once, unless it fails: a second run could erase the next runtime's data. */
  private erasePhone(): Promise<void> {
    this.erasure ??= this.runErasure().catch((error: unknown) => {
      this.erasure = null;
      throw error;
    });
    return this.erasure;
  }

  /** Removes the token last, so that an interrupted erasure resumes at the next launch. */
  private async runErasure(): Promise<void> {
    const { session, storage } = this.dependencies;
    const scope = this.deletionScope;
    session.close();
    await this.callParticipants((participant) => participant.stopWork?.());
    await this.callParticipants((participant) =>
      participant.clearDeviceData?.(),
    );
    await storage.erase();
    await session.endSession();
    runInAction(() => {
      this.completedDeletion = scope;
    });
  }

  private callParticipants<Result>(
    callParticipant: (participant: AccountParticipant) => Result,
  ): Promise<Awaited<Result>[]> {
    return Promise.all(this.dependencies.participants.map(callParticipant));
  }
}
