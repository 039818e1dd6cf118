import type { AuthBackend, AuthFailure, AuthService, Reply, SessionStore } from './auth-client';
import { ClientStore } from './client-store';
import { normaliseEmail } from './email';
import { failureMessage, FOREIGN_REPLY, isTimeout, NO_ANSWER } from './failure-message';
import { codeAfterReply, readPendingCode, unconfirmedCode, type PendingCode } from './pending-code';

const DELETION_UNCONFIRMED = 'The sign-in service did not answer, and may have deleted the account. Retry to be sure.';

export interface User {
  readonly id: string;
  readonly email: string;
}

/**
 * Who is signed in, and the ways in and out. The stored session is the only truth: offline with an
 * expired token, the client takes 26 s to report that nobody is signed in, though the session stands.
 */
export class Authenticator {
  private readonly pendingKey: string;
  private readonly endedKey: string;
  private connection: { service: Promise<AuthService>; store: ClientStore } | null = null;

  constructor(
    private readonly backend: AuthBackend,
    private readonly storage: SessionStore,
    private readonly onChange: () => void,
  ) {
    this.pendingKey = `${backend.storageKey}:pending`;
    this.endedKey = `${backend.storageKey}:ended`;
  }

  get user(): User | null {
    const user = (this.readJson(this.backend.storageKey) as { user?: Partial<User> | null } | null)?.user;
    return typeof user?.id === 'string' ? { id: user.id, email: user.email ?? '' } : null;
  }

  get pendingCode(): PendingCode | null {
    return readPendingCode(this.readJson(this.pendingKey), Date.now());
  }

  /** The address of a sign-in that the service ended, until somebody signs in. */
  get endedEmail(): string | null {
    return this.storage.getItem(this.endedKey);
  }

  /** Loads the client, which from then on keeps the session fresh. */
  connect(): Promise<AuthService> {
    if (this.connection) return this.connection.service;
    const store = new ClientStore(this.storage, this.backend.storageKey, () => {
      this.endSession();
    });
    const service = this.backend.connect(store);
    this.connection = { service, store };
    service.then(
      ({ auth }) => auth.onAuthStateChange(this.onChange),
      () => (this.connection = null),
    );
    return service;
  }

  /** Resolves to null, or to the reason that it failed. Either way, `pendingCode` says whether a code may come. */
  async sendCode(address: string): Promise<string | null> {
    const email = normaliseEmail(address);
    const earlier = this.pendingCode;
    const failure = await this.ask(async ({ auth }) => {
      // The user may leave for the mailbox, and the app be closed, before the reply comes.
      this.keepPending(unconfirmedCode(email, Date.now()));
      const reply = await auth.signInWithOtp({ email, options: { shouldCreateUser: true } });
      this.keepPending(codeAfterReply(email, reply.error, Date.now()) ?? earlier);
      return reply;
    });
    return failure && failureMessage(failure);
  }

  /** Resolves to null, or to the reason that it failed. */
  async verifyCode(address: string, token: string): Promise<string | null> {
    const failure = await this.ask(({ auth }) =>
      auth.verifyOtp({ email: normaliseEmail(address), token, type: 'email' }),
    );
    if (failure) return failureMessage(failure);
    if (!this.user) return 'The sign-in service sent no session. Send a new code and try again.';
    this.keepPending(null);
    this.storage.removeItem(this.endedKey);
    return null;
  }

  /**
   * Resolves to null once the service has deleted this user, or to the reason that it has not.
   * The session stays until `signOut`, and while it does a repeat succeeds.
   */
  async deleteUser(id: string): Promise<string | null> {
    let deletedId: unknown;
    const failure = await this.ask(async (service) => {
      const reply = await service.deleteSignedInUser();
      deletedId = reply.data;
      return reply;
    });
    if (failure) return isTimeout(failure) ? DELETION_UNCONFIRMED : failureMessage(failure);
    return deletedId === id ? null : FOREIGN_REPLY;
  }

  /** Takes effect at once. The old client tells the server when it can, and cannot touch the next session. */
  signOut(): void {
    const old = this.connection;
    this.connection = null;
    old?.store.detach();
    this.storage.removeItem(this.backend.storageKey);
    this.storage.removeItem(this.endedKey);
    this.onChange();
    void old?.service.then(({ auth }) => auth.signOut({ scope: 'local' }).finally(() => auth.dispose?.()));
  }

  private endSession(): void {
    const { user } = this;
    this.storage.removeItem(this.backend.storageKey);
    if (user) this.storage.setItem(this.endedKey, user.email);
  }

  private keepPending(code: PendingCode | null): void {
    if (code) this.storage.setItem(this.pendingKey, JSON.stringify(code));
    else this.storage.removeItem(this.pendingKey);
  }

  private readJson(key: string): unknown {
    try {
      return JSON.parse(this.storage.getItem(key) ?? 'null');
    } catch {
      return null;
    }
  }

  private async ask(request: (service: AuthService) => Promise<Reply>): Promise<AuthFailure | null> {
    const service = await this.connect().catch(() => null);
    if (!service) return { status: NO_ANSWER, message: 'The client could not be loaded.' };
    try {
      return (await request(service)).error;
    } catch (error) {
      return { message: (error as Error).message };
    }
  }
}
