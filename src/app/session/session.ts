import { computed, signal, type Signal, type WritableSignal } from '@angular/core';
import { FIELD_KEYS } from '../../sim/settings/fields';
import type { HoldKind } from '../../sim/engine/hold';
import type { SampleRing } from '../../sim/engine/sample-ring';
import { findScenario, type Scenario } from '../../sim/scenarios/scenarios';
import type { SessionEvent } from '../../sim/session-event';
import type { Settings } from '../../sim/settings/settings';
import { Simulation } from '../../sim/simulation';
import type { CaseDraft, CaseText } from '../../storage/saved-case';
import type { SessionLog, UserStore } from '../../storage/user-store';
import { FrameLoop } from './frame-loop';
import { LogWriter } from './log-writer';

/** With nothing else to log, the time run is stored this often. */
const LOG_EVERY_S = 5;

export type RunState = 'running' | 'paused' | 'reset';

/** One sitting at the Simulator: a simulation in real time, its log, and the case that it would be saved as. */
export class Session {
  readonly logId = crypto.randomUUID();
  readonly scenario: Scenario | undefined;
  readonly logFailure: Signal<string | null>;
  /** The plot's hook. Samples go straight from the ring to the canvas, past Angular. */
  onFrame: (() => void) | null = null;

  private readonly simulation: Simulation;
  private readonly writer: LogWriter;
  private readonly events: SessionEvent[] = [];
  private readonly startedAt = Date.now();
  private readonly mirrors: (() => void)[] = [];
  private readonly loop = new FrameLoop((steps) => {
    this.advance(steps);
  });
  private loggedS = 0;

  private readonly state = signal<RunState>('running');
  private readonly isOnScreen = signal(false);
  /** The case as it was opened or last saved. */
  private readonly baseline: WritableSignal<CaseDraft>;

  readonly runState = this.state.asReadonly();
  readonly isRunning = computed(() => this.isOnScreen() && this.state() === 'running');
  readonly text: Signal<CaseText> = computed(() => this.baseline());
  readonly title = computed(() => this.text().name || 'New case');
  readonly hasUnsavedChanges = computed(() => {
    const [now, before] = [this.settings(), this.baseline().settings];
    return FIELD_KEYS.some((key) => now[key] !== before[key]);
  });

  readonly settings = this.mirror((simulation) => simulation.settings);
  readonly readings = this.mirror((simulation) => simulation.readings);
  readonly alarms = this.mirror((simulation) => simulation.activeAlarms);
  readonly silenceLeftS = this.mirror((simulation) => simulation.silenceLeftS);
  readonly holds = (['inspiratory', 'expiratory'] as const).map((kind) => ({
    kind,
    state: this.mirror((simulation) => simulation.hold(kind).state),
    result: this.mirror((simulation) => simulation.hold(kind).result),
  }));

  constructor(
    readonly store: UserStore,
    draft: CaseDraft,
    private readonly caseRef: string,
  ) {
    this.baseline = signal(draft);
    this.scenario = findScenario(draft.sourceScenarioId);
    this.writer = new LogWriter(store, () => this.log);
    this.logFailure = this.writer.failure;
    this.simulation = new Simulation(draft.settings, (event) => {
      this.events.push(event);
      this.writeLog();
    });
    this.publish();
  }

  get samples(): SampleRing {
    return this.simulation.samples;
  }

  /** Simulated time, with the part of a step that real time has run past it, for smooth scrolling. */
  get displayTimeS(): number {
    return this.simulation.timeS + this.loop.spareS;
  }

  get log(): SessionLog {
    const { logId: id, caseRef, startedAt } = this;
    return { id, caseRef, startedAt, durationS: Math.floor(this.simulation.timeS), events: [...this.events] };
  }

  setOnScreen(isOnScreen: boolean): void {
    this.isOnScreen.set(isOnScreen);
    this.startOrStop();
  }

  setRunState(state: RunState): void {
    this.state.set(state);
    this.startOrStop();
  }

  /** Returns null, or the reason that the change was refused. */
  change(change: Partial<Settings>): string | null {
    const refusal = this.simulation.change(change);
    this.publish();
    return refusal;
  }

  toggleHold(kind: HoldKind): void {
    this.simulation.toggleHold(kind);
    this.publish();
  }

  toggleSilence(): void {
    this.simulation.toggleSilence();
    this.publish();
  }

  /** The draft's id is fixed from the start: the first save makes the case, and later ones update it. */
  async save(text: CaseText): Promise<void> {
    const draft = { ...this.baseline(), ...text, settings: this.settings() };
    await this.store.saveCase(draft);
    this.baseline.set(draft);
    // Asks the system not to evict the database when it runs short of space.
    void navigator.storage.persist();
  }

  private advance(steps: number): void {
    if (!this.simulation.advance(steps)) this.setRunState('reset');
    if (this.simulation.timeS >= this.loggedS + LOG_EVERY_S) this.writeLog();
    this.publish();
    this.onFrame?.();
  }

  private startOrStop(): void {
    if (this.isRunning()) {
      this.loop.start();
    } else {
      this.loop.stop();
      if (this.simulation.timeS > this.loggedS) this.writeLog();
    }
  }

  private writeLog(): void {
    this.loggedS = this.simulation.timeS;
    this.writer.write();
  }

  /** A signal that follows the simulation, and wakes Angular only when its value has changed. */
  private mirror<Value>(read: (simulation: Simulation) => Value): Signal<Value> {
    const published = signal<Value | undefined>(undefined);
    this.mirrors.push(() => {
      published.set(read(this.simulation));
    });
    return published as Signal<Value>;
  }

  private publish(): void {
    for (const update of this.mirrors) update();
  }
}
