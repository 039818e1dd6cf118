import type { CaseRecord } from './records';
import { readCase } from './saved-case';
import type { UserKeys } from './user-keys';

const PREFIX = 'case/';

/** A second copy of each of a user's cases, under a key of its own, for when the system reclaims the database. */
export class CaseCopies {
  constructor(
    private readonly keys: UserKeys,
    private readonly userId: string,
  ) {}

  async ids(): Promise<string[]> {
    const names = await this.keys.names();
    return names.filter((name) => name.startsWith(PREFIX)).map((name) => name.slice(PREFIX.length));
  }

  /** Null if there is none, or if it is damaged. */
  async get(id: string): Promise<CaseRecord | null> {
    const copy = (await this.keys.get(PREFIX + id)) as CaseRecord | null;
    return copy?.id === id && copy.userId === this.userId && isCopyable(copy) ? copy : null;
  }

  /** Never rejects: the case itself is stored, and the next start copies it again. */
  async keep(record: CaseRecord): Promise<void> {
    if (isCopyable(record)) await this.keys.set(PREFIX + record.id, record).catch(console.warn);
  }

  remove(id: string): Promise<void> {
    return this.keys.remove(PREFIX + id);
  }
}

function isCopyable(record: CaseRecord): boolean {
  return !record.deleted && readCase(record).settings !== null;
}
