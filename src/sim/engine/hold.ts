import { SAME_INSTANT_S } from '../tolerances';

export const HOLD_S = 0.5;
const LAPSE_AFTER_S = 20;

export type HoldKind = 'inspiratory' | 'expiratory';

/**
 * An inspiratory hold reads Pplat over total PEEP, so their difference is the driving pressure.
 * An expiratory hold reads total PEEP over set PEEP.
 */
export interface HoldReading {
  readonly pressureCmH2O: number;
  readonly baselineCmH2O: number;
}

export type HoldResult = HoldReading | 'patientEffort';

export interface HoldStatus {
  /** `lapsed` is idle after a wait in which no breath came. */
  readonly state: 'idle' | 'waiting' | 'holding' | 'lapsed';
  /** It stays until the next hold of its kind. */
  readonly result: HoldResult | null;
  /** The result is from before a change that could move it. */
  readonly isOld: boolean;
}

export function isUnderWay({ state }: HoldStatus): boolean {
  return state === 'waiting' || state === 'holding';
}

/** One kind of hold: the request for it, and its last result. */
export class Hold {
  /** Replaced, never changed in place. */
  status: HoldStatus = { state: 'idle', result: null, isOld: false };

  private lapseS = 0;

  constructor(readonly kind: HoldKind) {}

  get isWaiting(): boolean {
    return this.status.state === 'waiting';
  }

  /** Asks for the hold, or cancels it while it is still waiting. */
  toggle(timeS: number): void {
    if (this.isWaiting) this.enter('idle');
    else if (this.status.state !== 'holding') this.wait(timeS);
  }

  wait(timeS: number): void {
    this.lapseS = timeS + LAPSE_AFTER_S;
    this.enter('waiting');
  }

  lapseIfDue(timeS: number): void {
    if (this.isWaiting && timeS >= this.lapseS - SAME_INSTANT_S) this.enter('lapsed');
  }

  /** Once a breath has come, saying that none did would be false. */
  forgetLapse(): void {
    if (this.status.state === 'lapsed') this.enter('idle');
  }

  enter(state: HoldStatus['state']): void {
    this.status = { ...this.status, state };
  }

  finish(result: HoldResult): void {
    this.status = { state: 'idle', result, isOld: false };
  }

  outdate(): void {
    if (this.status.result !== null) this.status = { ...this.status, isOld: true };
  }
}
