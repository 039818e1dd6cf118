import { computed, signal, type Signal, type WritableSignal } from '@angular/core';
import { findScenario, type Scenario } from '../../sim/scenarios/scenarios';
import type { SessionEvent } from '../../sim/session-event';
import { isSameSettings } from '../../sim/settings/fields';
import type { CaseDraft, CaseText } from '../../storage/saved-case';
import type { SessionLog, UserStore } from '../../storage/user-store';
import { LiveSimulation } from './live-simulation';
import { LogWriter } from './log-writer';

/** With nothing else to log, the time run is stored this often. */
const LOG_EVERY_S = 5;

/** One sitting at the Simulator: a live simulation, its log, and the case that it would be saved as. */
export class Session {
  readonly logId = crypto.randomUUID();
  readonly live: LiveSimulation;
  /** The scenario that the case came from, whatever has been changed since. */
  readonly scenario: Scenario | undefined;
  /** It opens on the scenario's brief, and runs only from Start. */
  readonly opensOnBrief: boolean;
  readonly logFailure: Signal<string | null>;

  private readonly writer: LogWriter;
  private readonly events: SessionEvent[] = [];
  private readonly startedAt = Date.now();
  private loggedS = 0;
  /** The case as it was opened or last saved. */
  private readonly baseline: WritableSignal<CaseDraft>;

  readonly text: Signal<CaseText> = computed(() => this.baseline());
  readonly title = computed(() => this.text().name || 'New case');
  readonly hasUnsavedChanges = computed(() => !isSameSettings(this.live.settings(), this.baseline().settings));

  constructor(
    readonly store: UserStore,
    draft: CaseDraft,
    private readonly caseRef: string,
  ) {
    this.baseline = signal(draft);
    this.scenario = findScenario(draft.sourceScenarioId);
    this.opensOnBrief = draft.settings === this.scenario?.settings;
    this.writer = new LogWriter(store, () => this.log);
    this.logFailure = this.writer.failure;
    this.live = new LiveSimulation(draft.settings, {
      eventLogged: (event): void => {
        this.events.push(event);
        this.writeLog();
      },
      timePassed: (): void => {
        if (this.live.timeS >= this.loggedS + LOG_EVERY_S) this.writeLog();
      },
      stopped: (): void => {
        if (this.live.timeS > this.loggedS) this.writeLog();
      },
    });
  }

  get log(): SessionLog {
    const { logId: id, caseRef, startedAt } = this;
    return { id, caseRef, startedAt, durationS: Math.floor(this.live.timeS), events: [...this.events] };
  }

  /** The draft's id is fixed from the start: the first save makes the case, and later ones update it. */
  async save(text: CaseText): Promise<void> {
    const draft = { ...this.baseline(), ...text, settings: this.live.settings() };
    await this.store.saveCase(draft);
    this.baseline.set(draft);
  }

  private writeLog(): void {
    this.loggedS = this.live.timeS;
    this.writer.write();
  }
}
