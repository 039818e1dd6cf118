import type { SessionStore } from './auth-client';

/** One client's view of the device's storage. Once detached, it has only a private copy of its session. */
export class ClientStore implements SessionStore {
  private copy: Map<string, string | null> | null = null;

  constructor(
    private readonly storage: SessionStore,
    private readonly sessionKey: string,
    /** Called in place of removing the session, which a client does only when the service has refused it. */
    private readonly endSession: () => void,
  ) {}

  detach(): void {
    this.copy = new Map([[this.sessionKey, this.storage.getItem(this.sessionKey)]]);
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
    else if (key === this.sessionKey) this.endSession();
    else this.storage.removeItem(key);
  }
}
