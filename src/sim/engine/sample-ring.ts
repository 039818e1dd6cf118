import { ML_PER_S_PER_LPM } from '../settings/modes';
import type { PatientState } from './patient';

/** About 40 s: the longest sweep, and two breaths at the lowest set rate. A power of two, for `slot`. */
const CAPACITY = 4096;

export const NO_MARK = 0;
export const TIMED_BREATH = 1;
export const TRIGGERED_BREATH = 2;

/**
 * The latest samples, numbered from the start of the run. There is one per step, and one on each side
 * of every jump, so that square flow keeps its corners.
 */
export class SampleRing {
  readonly timeS = new Float64Array(CAPACITY);
  readonly pressureCmH2O = new Float64Array(CAPACITY);
  readonly flowLpm = new Float64Array(CAPACITY);
  readonly volumeMl = new Float64Array(CAPACITY);
  /** Set on the first sample of each breath. */
  readonly mark = new Uint8Array(CAPACITY);

  /** When the latest missed efforts peaked, oldest first. An effort is known to be missed only once it is over. */
  missedEffortsS: readonly number[] = [];
  lastTriggerS = -Infinity;

  /** The number that the next sample will get. */
  end = 0;

  /** The number of the oldest sample still held. */
  get start(): number {
    return Math.max(0, this.end - CAPACITY);
  }

  /** Where a sample lies in the arrays. */
  slot(sample: number): number {
    return sample & (CAPACITY - 1);
  }

  timeOf(sample: number): number {
    return this.timeS[this.slot(sample)];
  }

  /** The last sample before a time, or the oldest one held. */
  sampleBefore(timeS: number): number {
    let low = this.start;
    let high = this.end - 1;
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (this.timeOf(middle) < timeS) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  /** The first sample of the latest breath (1), or of the one before (2); failing that, the oldest one held. */
  breathStart(breathsBack: 1 | 2): number {
    let found = 0;
    for (let sample = this.end - 1; sample > this.start; sample--) {
      if (this.mark[this.slot(sample)] !== NO_MARK && ++found === breathsBack) return sample;
    }
    return this.start;
  }

  push(state: PatientState): void {
    const slot = this.slot(this.end++);
    this.timeS[slot] = state.timeS;
    this.pressureCmH2O[slot] = state.airwayCmH2O;
    this.flowLpm[slot] = state.flowMlPerS / ML_PER_S_PER_LPM;
    this.volumeMl[slot] = state.volumeMl;
    this.mark[slot] = NO_MARK;
  }

  /** Makes the newest sample the first of a breath. */
  markBreath(isTriggered: boolean): void {
    this.mark[this.slot(this.end - 1)] = isTriggered ? TRIGGERED_BREATH : TIMED_BREATH;
    if (isTriggered) this.lastTriggerS = this.timeOf(this.end - 1);
  }

  markMissedEffort(peakS: number): void {
    const oldestS = this.timeOf(this.start);
    this.missedEffortsS = [...this.missedEffortsS.filter((timeS) => timeS >= oldestS), peakS];
  }
}
