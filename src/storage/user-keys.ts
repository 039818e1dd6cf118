import { Preferences } from '@capacitor/preferences';
import { StorageError } from './storage-error';

/** One user's values in the platform's own key-value store, which the system does not reclaim. */
export class UserKeys {
  private readonly prefix: string;
  private isErased = false;

  constructor(userId: string) {
    this.prefix = `${userId}/`;
  }

  async names(): Promise<string[]> {
    const { keys } = await Preferences.keys().catch(explain);
    return keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length));
  }

  /** Null if there is no such value, or if it is not JSON. */
  async get(name: string): Promise<unknown> {
    const { value } = await Preferences.get({ key: this.prefix + name }).catch(explain);
    try {
      return JSON.parse(value ?? 'null');
    } catch {
      return null;
    }
  }

  async set(name: string, value: unknown): Promise<void> {
    if (!this.isErased) await Preferences.set({ key: this.prefix + name, value: JSON.stringify(value) }).catch(explain);
  }

  remove(name: string): Promise<void> {
    return Preferences.remove({ key: this.prefix + name }).catch(explain);
  }

  /** Removes every value, and stores none from then on. */
  async eraseAll(): Promise<void> {
    this.isErased = true;
    await Promise.all((await this.names()).map((name) => this.remove(name)));
  }
}

function explain(error: unknown): never {
  throw new StorageError(error as Error);
}
