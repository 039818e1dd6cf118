export const HOLD_S = 0.5;
const LAPSE_AFTER_S = 20;

export type HoldKind = 'inspiratory' | 'expiratory';
export type HoldState = 'idle' | 'waiting' | 'holding';

/**
 * An inspiratory hold reads Pplat over total PEEP, so their difference is the driving pressure.
 * An expiratory hold reads total PEEP over set PEEP.
 */
export interface HoldReading {
  readonly pressureCmH2O: number;
  readonly baselineCmH2O: number;
}

export type HoldResult = HoldReading | 'patientEffort';

/** One hold button: its request, and the result that stays on screen. */
export class Hold {
  state: HoldState = 'idle';
  result: HoldResult | null = null;
  /** Simulated time at which a waiting request gives up. */
  lapseS = Infinity;

  constructor(readonly kind: HoldKind) {}

  get reading(): HoldReading | null {
    return this.result === 'patientEffort' ? null : this.result;
  }

  wait(timeS: number): void {
    this.state = 'waiting';
    this.lapseS = timeS + LAPSE_AFTER_S;
  }

  enter(state: Exclude<HoldState, 'waiting'>): void {
    this.state = state;
    this.lapseS = Infinity;
  }
}
