import { Dexie } from 'dexie';
import { groupSettings } from '../sim/settings/grouped-settings';
import type { Database } from './database';
import { DEFAULT_PREFERENCES, type CaseRecord, type LogRecord, type Preferences } from './records';
import { nameProblem, notesProblem, readCase, type CaseDraft, type DamagedCase, type SavedCase } from './saved-case';

export type SessionLog = Omit<LogRecord, 'userId'>;

/** One user's cases, logs and preferences. Nothing else reads or writes them, so no query can miss the scope. */
export class UserStore {
  constructor(
    private readonly db: Database,
    readonly userId: string,
  ) {}

  /** Newest first. */
  async listCases(limit: number): Promise<(SavedCase | DamagedCase)[]> {
    const records = await this.db.savedCases
      .where('[userId+updatedAt]')
      .between([this.userId, Dexie.minKey], [this.userId, Dexie.maxKey])
      .reverse()
      .filter(({ deleted }) => !deleted)
      .limit(limit)
      .toArray();
    return records.map(readCase);
  }

  async getCase(id: string): Promise<SavedCase | DamagedCase | null> {
    const record = this.ifOwn(await this.db.attempt(() => this.db.savedCases.get(id)));
    return record && !record.deleted ? readCase(record) : null;
  }

  /** Creates or updates by the draft's id, so a retry or a double tap cannot make a second case. */
  async saveCase({ id, name, notes, sourceScenarioId, settings }: CaseDraft): Promise<void> {
    const problem = nameProblem(name) ?? notesProblem(notes);
    if (problem !== null) throw new Error(problem);
    await this.rewriteCase(id, (existing) => ({
      id,
      userId: this.userId,
      name: name.trim(),
      notes: notes.trim(),
      sourceScenarioId,
      ...groupSettings(settings),
      createdAt: existing?.createdAt ?? Date.now(),
      updatedAt: Date.now(),
      deleted: 0,
    }));
  }

  deleteCase(id: string): Promise<void> {
    return this.rewriteCase(id, (existing) => existing && { ...existing, deleted: 1 });
  }

  async getLog(id: string): Promise<SessionLog | null> {
    return this.ifOwn(await this.db.attempt(() => this.db.sessionLogs.get(id)));
  }

  async saveLog(log: SessionLog): Promise<void> {
    await this.db.attempt(() => this.db.sessionLogs.put({ ...log, userId: this.userId }));
  }

  async getPreferences(): Promise<Preferences> {
    return { ...DEFAULT_PREFERENCES, ...(await this.db.preferences.get(this.userId)) };
  }

  async updatePreferences(change: Partial<Preferences>): Promise<void> {
    await this.db.attempt(() => this.db.preferences.upsert(this.userId, change));
  }

  /** Removes all that the device holds for this user. */
  async eraseAll(): Promise<void> {
    const { db, userId } = this;
    await db.attempt(() =>
      db.transaction('rw', db.tables, async () => {
        await db.savedCases.filter((record) => record.userId === userId).delete();
        await db.sessionLogs.where({ userId }).delete();
        await db.preferences.delete(userId);
      }),
    );
  }

  private rewriteCase(id: string, rewrite: (existing: CaseRecord | null) => CaseRecord | null): Promise<void> {
    const { db } = this;
    return db.attempt(() =>
      db.transaction('rw', db.savedCases, async () => {
        const existing = this.ifOwn(await db.savedCases.get(id));
        const record = rewrite(existing);
        // `add` fails on an id that is taken, so another user's case can never be overwritten.
        if (record) await (existing ? db.savedCases.put(record) : db.savedCases.add(record));
      }),
    );
  }

  private ifOwn<Row extends { userId: string }>(record: Row | undefined): Row | null {
    return record?.userId === this.userId ? record : null;
  }
}
