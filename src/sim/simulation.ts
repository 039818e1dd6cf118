import { BreathCycle, NonFiniteError, type BreathObserver } from './engine/breath-cycle';
import type { HoldKind, HoldStatus } from './engine/hold';
import type { Phase } from './engine/phase';
import type { SampleRing } from './engine/sample-ring';
import { AlarmEpisodes } from './monitor/alarm-episodes';
import { AlarmRules } from './monitor/alarm-rules';
import type { AlarmId } from './monitor/alarms';
import { Monitor, type Measurement } from './monitor/monitor';
import { observe, type Observation } from './monitor/observation';
import type { Readings } from './monitor/readings';
import { alarmEvent, holdEvent, settingEvents, type SessionEvent } from './session-event';
import { proposeChange } from './settings/conflicts';
import { FIELD_KEYS, FIELDS, isSameSettings } from './settings/fields';
import { hasSetRate, MODES } from './settings/modes';
import type { Change, FieldKey, Settings } from './settings/settings';
import { SAME_INSTANT_S } from './tolerances';

const APNOEA_AFTER_S = 20;

/** A patient on a ventilator, from rest. It has no clock: time passes only in `advance`. */
export class Simulation {
  private readonly monitor = new Monitor();
  private readonly alarms = new AlarmEpisodes((id) => {
    this.onEvent(alarmEvent(this.timeS, id));
  });
  private readonly rules: AlarmRules;
  private readonly cycle: BreathCycle;
  private apnoeaDueS = APNOEA_AFTER_S;
  private cached: { measurement: Measurement; hold: HoldStatus; observation: Observation } | null = null;

  constructor(
    private current: Settings,
    private readonly onEvent: (event: SessionEvent) => void = () => undefined,
  ) {
    this.rules = new AlarmRules(this.alarms, current);
    this.cycle = new BreathCycle(current, this.breathObserver());
  }

  get settings(): Settings {
    return this.current;
  }

  get timeS(): number {
    return this.cycle.timeS;
  }

  get phase(): Phase {
    return this.cycle.phase;
  }

  get samples(): SampleRing {
    return this.cycle.samples;
  }

  /** Highest priority first. The same list until it changes. */
  get activeAlarms(): readonly AlarmId[] {
    return this.alarms.active;
  }

  /** Whole seconds until the tone comes back; 0 when it is not silenced. */
  get silenceLeftS(): number {
    return this.alarms.silenceLeftS(this.timeS);
  }

  /** The same object until something in it changes. */
  get observation(): Observation {
    const [{ measurement }, hold] = [this.monitor, this.hold('inspiratory')];
    if (this.cached?.measurement !== measurement || this.cached.hold !== hold) {
      this.cached = { measurement, hold, observation: observe(measurement, hold) };
    }
    return this.cached.observation;
  }

  get readings(): Readings {
    return this.observation.readings;
  }

  hold(kind: HoldKind): HoldStatus {
    return this.cycle.holdStatus(kind);
  }

  /** Runs 10 ms steps. Returns false if the model gave a non-finite value and stayed at its last valid state. */
  advance(steps: number): boolean {
    try {
      for (let step = 0; step < steps; step++) {
        this.cycle.step();
        this.watchForApnoea();
        this.alarms.clearExpired(this.timeS);
      }
      return true;
    } catch (error) {
      if (!(error instanceof NonFiniteError)) throw error;
      this.cycle.recover();
      this.outdate();
      return false;
    }
  }

  /** Applies a change and returns null, or keeps the old settings and returns the reason. */
  change(change: Change): string | null {
    const before = this.current;
    const proposal = proposeChange(before, change);
    if ('refusal' in proposal) return proposal.refusal;
    if (isSameSettings(proposal.settings, before)) return null;

    const after = (this.current = proposal.settings);
    const changedKeys = FIELD_KEYS.filter((key) => key in change && after[key] !== before[key]);
    for (const event of settingEvents(this.timeS, changedKeys, before, after)) this.onEvent(event);
    if (changedKeys.some((key) => this.canMoveBreath(key))) this.outdate();
    this.cycle.configure(after);
    this.rules.setLimits(this.timeS, after, changedKeys);
    return null;
  }

  /** Asks for a hold at its next moment, or cancels one that is still waiting. */
  toggleHold(kind: HoldKind): void {
    this.cycle.toggleHold(kind);
  }

  toggleSilence(): void {
    this.alarms.toggleSilence(this.timeS);
  }

  private breathObserver(): BreathObserver {
    const { monitor, rules } = this;
    return {
      moved: (from, to, phase): void => {
        monitor.stack?.addSpan(from, to, phase);
      },
      breathStarted: (breath): void => {
        this.apnoeaDueS = this.timeS + APNOEA_AFTER_S;
        rules.breathStarted();
        const isSimv = MODES[this.current.mode].schedule === 'intermittent';
        if (monitor.startBreath(breath, isSimv)) rules.stackMeasured(this.timeS, monitor.measurement);
      },
      breathCut: (neededCmH2O): void => {
        if (monitor.stack) monitor.stack.wasCut = true;
        rules.breathCut(this.timeS, neededCmH2O, monitor.isStackOld);
      },
      effortUnanswered: (): void => {
        if (monitor.stack) monitor.stack.unansweredEffortCount++;
      },
      holdEnded: (kind, result): void => {
        this.onEvent(holdEvent(this.timeS, kind, result));
        if (kind === 'inspiratory' && result !== 'patientEffort') rules.plateauRead(result);
      },
    };
  }

  private canMoveBreath(key: FieldKey): boolean {
    if (key === 'highPressureCmH2O') return this.monitor.isMovedByLimit(this.current.highPressureCmH2O);
    return !FIELDS[key].isInert;
  }

  /** What has been measured so far no longer describes the next breath. */
  private outdate(): void {
    this.monitor.outdate();
    this.rules.outdate();
    this.cycle.outdateHolds();
  }

  private watchForApnoea(): void {
    if (this.timeS < this.apnoeaDueS - SAME_INSTANT_S) return;
    if (hasSetRate(this.current.mode) || this.phase !== 'expiration') return;
    this.apnoeaDueS = Infinity;
    this.monitor.showApnoea();
    this.rules.apnoeaStarted(this.monitor.measurement);
  }
}
