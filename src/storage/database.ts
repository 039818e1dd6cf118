import { Dexie, type Table } from 'dexie';
import type { CaseRecord, LogRecord, PreferencesRecord } from './records';

/** A blocked database never rejects: it just waits. */
export const BLOCKED_AFTER_MS = 4000;

export class Database extends Dexie {
  declare readonly savedCases: Table<CaseRecord, string>;
  declare readonly sessionLogs: Table<LogRecord, string>;
  declare readonly preferences: Table<PreferencesRecord, string>;

  constructor() {
    super('ventilator-simulation');
    this.version(1).stores({
      savedCases: 'id, [userId+updatedAt], deleted',
      sessionLogs: 'id, userId',
      preferences: 'userId',
    });
  }

  /** Runs an operation that the user is waiting for. It always settles, and its error can be shown as it is. */
  async attempt<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      return await Dexie.Promise.resolve(operation()).timeout(BLOCKED_AFTER_MS);
    } catch (error) {
      this.reconnect();
      throw new Error(explain(error as Error), { cause: error });
    }
  }

  /** Dexie remembers a failed open, and iOS can lose a connection: this lets a retry start with a new one. */
  reconnect(): void {
    this.close({ disableAutoOpen: false });
  }

  purgeDeletedCases(): Promise<number> {
    return this.savedCases.where('deleted').equals(1).delete();
  }
}

function explain(error: Error & { inner?: Error }): string {
  const names = [error.name, error.inner?.name];
  if (names.includes('QuotaExceededError')) return "This device's storage is full. Free some space and try again.";
  if (names.includes('TimeoutError')) return "This device's storage is blocked or busy. Try again.";
  return `This device's storage failed (${error.inner?.name ?? error.name}). Try again.`;
}
