import type { CaseCopies } from './case-copies';
import type { Database } from './database';
import type { UserRows } from './user-rows';

/** Makes a user's cases and their copies agree again, whichever side has lost something. */
export class CaseRecovery {
  /** Resolves once the latest run has brought back the cases that it could. */
  restored: Promise<void> = Promise.resolve();

  private running: Promise<void> | null = null;
  private isStopped = false;

  constructor(
    private readonly db: Database,
    private readonly rows: UserRows,
    private readonly copies: CaseCopies,
  ) {}

  /** Never rejects: what fails is left for the next run. */
  run(): Promise<void> {
    if (this.running) return this.running;
    const restoring = this.restoreLostCases();
    this.restored = restoring.catch(() => undefined);
    this.running = restoring
      .then(() => this.renewCopies())
      .catch(console.warn)
      .finally(() => (this.running = null));
    return this.running;
  }

  /** From now on it restores nothing, not even copies that it has already read. */
  stop(): void {
    this.isStopped = true;
  }

  /** Case by case, so that a database which has been written to since it was emptied is still made whole. */
  private async restoreLostCases(): Promise<void> {
    const storedIds = new Set(await this.storedIds());
    const lostIds = (await this.copies.ids()).filter((id) => !storedIds.has(id));
    const copies = (await Promise.all(lostIds.map((id) => this.copies.get(id)))).filter((copy) => copy !== null);
    if (copies.length === 0 || this.isStopped) return;
    await this.db.commit(['savedCases'], async ({ savedCases }) => {
      const savedMeanwhile = await savedCases.bulkGet(copies.map(({ id }) => id));
      await savedCases.bulkAdd(copies.filter((_, index) => !savedMeanwhile[index]));
    });
  }

  private async renewCopies(): Promise<void> {
    for (const id of await this.storedIds()) {
      const copy = await this.copies.get(id);
      // Read last, so that no save can come between this and the copy's write.
      const record = await this.db.attempt(() => this.rows.case(id));
      if (record && JSON.stringify(record) !== JSON.stringify(copy)) await this.copies.keep(record);
    }
  }

  private storedIds(): Promise<string[]> {
    return this.db.attempt(() => this.rows.cases().primaryKeys());
  }
}
