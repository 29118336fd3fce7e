import {
  type SignInResponse,
  signInResponseSchema,
  type User,
} from '@earthshine/domain/account/accountApi';
import { makeAutoObservable, runInAction } from 'mobx';
import { z } from 'zod';
import { createGuest } from '../api/auth';
import type { ApiClient } from '../api/client';
import type { AppServices } from '../services/AppServices';
import { PersistedValue } from './PersistedValue';

/** One Keychain value, which binds `isDeletionPending` to its token. */
const sessionSchema = signInResponseSchema.extend({
  isDeletionPending: z.boolean(),
});
type Session = z.infer<typeof sessionSchema>;

const signInPromptSchema = z.object({
  email: z.string(),
  reason: z.enum(['expired', 'deletionRefused']),
});
export type SignInPrompt = z.infer<typeof signInPromptSchema>;

/** Its presence marks this install. The iOS Keychain outlives an uninstall, and it does not. */
const installationSchema = z.object({
  signInPrompt: signInPromptSchema.nullable(),
  knownAccounts: z.array(signInResponseSchema.shape.user),
});

type Services = Pick<
  AppServices,
  'storage' | 'secureStorage' | 'crashReporter'
>;

export class SessionStore {
  /** Set when the server has refused an account's token, until Sign-in is shown. */
  signInPrompt: SignInPrompt | null = null;
  /** The accounts that signed in on this phone and did not sign out, the latest last. */
  knownAccounts: User[] = [];

  private session: Session | null = null;
  private isClosed = false;
  private guestCreation: Promise<void> | null = null;
  private readonly installation: PersistedValue<
    z.infer<typeof installationSchema>
  >;

  constructor(
    private readonly services: Services,
    private readonly api: ApiClient,
  ) {
    this.installation = new PersistedValue(services.storage, {
      key: 'installation',
      version: 1,
      schema: installationSchema,
    });
    makeAutoObservable<this, 'services' | 'api' | 'guestCreation'>(this, {
      services: false,
      api: false,
      guestCreation: false,
    });
  }

  /** The account or guest that the server knows; null when there is none. */
  get user(): User | null {
    return this.session?.user ?? null;
  }

  /** The id of the signed-in account; null for a guest too. */
  get accountId(): string | null {
    return this.user?.email ? this.user.id : null;
  }

  /** Null once a deletion is requested, which stops all authenticated requests. */
  get token(): string | null {
    return this.session && !this.isDeletionPending ? this.session.token : null;
  }

  get isDeletionPending(): boolean {
    return this.isClosed || this.session?.isDeletionPending === true;
  }

  async load(): Promise<void> {
    const installation = await this.installation.load();
    if (!installation) {
      await this.services.secureStorage.removeValue();
      return;
    }
    const session = await this.readSession();
    runInAction(() => {
      this.session = session;
      this.signInPrompt = installation.signInPrompt;
      this.knownAccounts = installation.knownAccounts;
    });
  }

  /** Creates a guest unless there is a session. Concurrent calls share one request. */
  async ensureSession(): Promise<void> {
    if (this.session || this.isClosed) {
      return;
    }
    this.guestCreation ??= this.startGuestSession().finally(() => {
      this.guestCreation = null;
    });
    await this.guestCreation;
  }

  async startSession(response: SignInResponse): Promise<void> {
    const { user } = response;
    if (user.email !== null) {
      this.knownAccounts = [...this.listOtherAccounts(user.id), user];
    }
    await Promise.all([
      this.setSignInPrompt(null),
      this.saveSession({ ...response, isDeletionPending: false }),
    ]);
  }

  endSession(): Promise<void> {
    this.session = null;
    return this.services.secureStorage.removeValue();
  }

  setSignInPrompt(signInPrompt: SignInPrompt | null): Promise<void> {
    this.signInPrompt = signInPrompt;
    return this.saveInstallation();
  }

  /** Returns the known accounts that had the address of `accountId` before it. The server no longer has them. */
  listPreviousAccountIds(accountId: string | null): string[] {
    const account = this.knownAccounts.find(({ id }) => id === accountId);
    return this.listOtherAccounts(accountId)
      .filter(({ email }) => email === account?.email)
      .map(({ id }) => id);
  }

  removeKnownAccount(accountId: string): Promise<void> {
    this.knownAccounts = this.listOtherAccounts(accountId);
    return this.saveInstallation();
  }

  /** Resolves to the token whose account is to be deleted; null without a session. */
  async markDeletionPending(): Promise<string | null> {
    const { session } = this;
    if (session) {
      await this.saveSession({ ...session, isDeletionPending: true });
    }
    return session?.token ?? null;
  }

  /** Withholds the token and refuses new sessions for the rest of this runtime. */
  close(): void {
    this.isClosed = true;
  }

  private listOtherAccounts(accountId: string | null): User[] {
    return this.knownAccounts.filter(({ id }) => id !== accountId);
  }

  private saveInstallation(): Promise<void> {
    const { signInPrompt, knownAccounts } = this;
    return this.installation.save({ signInPrompt, knownAccounts });
  }

  /** A lost Keystore key must not stop the launch, so it counts as being signed out. */
  private async readSession(): Promise<Session | null> {
    const { secureStorage, crashReporter } = this.services;
    try {
      const text = await secureStorage.loadValue();
      return text === null ? null : sessionSchema.parse(JSON.parse(text));
    } catch {
      crashReporter.recordError(new Error('The stored session is unreadable'));
      return null;
    }
  }

  private async startGuestSession(): Promise<void> {
    const response = await createGuest(this.api);
    // The user may have signed in meanwhile.
    if (!this.session) {
      await this.startSession(response);
    }
  }

  private async saveSession(session: Session): Promise<void> {
    if (!this.isClosed) {
      this.session = session;
      await this.services.secureStorage.saveValue(JSON.stringify(session));
    }
  }
}
