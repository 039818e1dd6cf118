import type { AuthBackend, AuthClient, AuthFailure, SessionStore } from './auth-client';
import { normaliseEmail } from './email';
import { failureMessage } from './failure-message';

export interface User {
  readonly id: string;
  readonly email: string;
}

/**
 * Who is signed in, and the ways in and out. The stored session is the only truth: offline with an
 * expired token, the client takes 26 s to report that nobody is signed in, though the session stands.
 */
export class Authenticator {
  private connection: { client: Promise<AuthClient>; store: DetachableStore } | null = null;

  constructor(
    private readonly backend: AuthBackend,
    private readonly storage: SessionStore,
    private readonly onChange: () => void,
  ) {}

  get user(): User | null {
    try {
      const { user } = JSON.parse(this.storage.getItem(this.backend.storageKey) ?? '') as { user: Partial<User> };
      return typeof user.id === 'string' ? { id: user.id, email: user.email ?? '' } : null;
    } catch {
      return null;
    }
  }

  /** Loads the client, which from then on keeps the session fresh. */
  connect(): Promise<AuthClient> {
    if (this.connection) return this.connection.client;
    const store = new DetachableStore(this.storage);
    const client = this.backend.connect(store);
    this.connection = { client, store };
    client.then(
      (loaded) => loaded.onAuthStateChange(this.onChange),
      () => (this.connection = null),
    );
    return client;
  }

  /** Resolves to null, or to the reason that it failed. */
  sendCode(email: string): Promise<string | null> {
    return this.ask((client) =>
      client.signInWithOtp({ email: normaliseEmail(email), options: { shouldCreateUser: true } }),
    );
  }

  /** Resolves to null, or to the reason that it failed. */
  async verifyCode(email: string, token: string): Promise<string | null> {
    const failure = await this.ask((client) =>
      client.verifyOtp({ email: normaliseEmail(email), token, type: 'email' }),
    );
    return failure ?? (this.user ? null : 'The sign-in service sent no session. Send a new code and try again.');
  }

  /** Takes effect at once. The old client tells the server when it can, and cannot touch the next session. */
  signOut(): void {
    const old = this.connection;
    this.connection = null;
    old?.store.detach(this.backend.storageKey);
    this.storage.removeItem(this.backend.storageKey);
    this.onChange();
    void old?.client.then((client) => client.signOut({ scope: 'local' }).finally(() => client.dispose?.()));
  }

  private async ask(request: (client: AuthClient) => Promise<{ error: AuthFailure | null }>): Promise<string | null> {
    const client = await this.connect().catch(() => null);
    if (!client) return failureMessage({ status: 0, message: 'The client could not be loaded.' });
    try {
      const { error } = await request(client);
      return error && failureMessage(error);
    } catch (error) {
      return `Sign-in failed on this device: ${(error as Error).message}`;
    }
  }
}

/** Passes through to the device's storage until detached, and then keeps a private copy of the session. */
class DetachableStore implements SessionStore {
  private copy: Map<string, string | null> | null = null;

  constructor(private readonly storage: SessionStore) {}

  detach(sessionKey: string): void {
    this.copy = new Map([[sessionKey, this.storage.getItem(sessionKey)]]);
  }

  getItem(key: string): string | null {
    return this.copy ? (this.copy.get(key) ?? null) : this.storage.getItem(key);
  }

  setItem(key: string, value: string): void {
    if (this.copy) this.copy.set(key, value);
    else this.storage.setItem(key, value);
  }

  removeItem(key: string): void {
    if (this.copy) this.copy.delete(key);
    else this.storage.removeItem(key);
  }
}
