import type { EffortProfile, LungProfile } from '../settings/settings';
import { Muscles } from './muscles';
import type { AirwayTarget, FlowTarget, PressureTarget } from './ventilator-plan';

/** The patient at one instant. */
export interface PatientState {
  readonly timeS: number;
  /** Above the relaxed volume at the set PEEP, trapped gas included. */
  readonly volumeMl: number;
  readonly flowMlPerS: number;
  readonly airwayCmH2O: number;
  readonly muscleCmH2O: number;
}

export const AT_REST: PatientState = { timeS: 0, volumeMl: 0, flowMlPerS: 0, airwayCmH2O: 0, muscleCmH2O: 0 };

/**
 * One compartment and its muscles, under the equation of motion:
 *
 *     Paw = PEEP + V/C + R·flow − Pmus
 *
 * It answers what a state would become, and keeps none: the breath cycle decides which answer comes true.
 */
export class Patient {
  readonly muscles: Muscles;
  private lung: LungProfile;

  constructor(profile: LungProfile & EffortProfile) {
    this.lung = profile;
    this.muscles = new Muscles(profile);
  }

  configure(profile: LungProfile & EffortProfile, timeS: number): void {
    this.lung = profile;
    this.muscles.configure(profile, timeS);
  }

  /** V/C: at the end of expiration, this is auto-PEEP. */
  recoilCmH2O(volumeMl: number): number {
    return volumeMl / this.lung.complianceMlPerCmH2O;
  }

  /** The first instant under a new target. Pressure and flow jump, and volume does not. */
  connected(state: PatientState, target: AirwayTarget): PatientState {
    const from = target.kind === 'flow' ? { ...state, flowMlPerS: target.startFlowMlPerS } : state;
    return this.advanced(from, target, state.timeS);
  }

  /** The state at a later time, under the target that it is already connected to. */
  advanced(from: PatientState, target: AirwayTarget, timeS: number): PatientState {
    return target.kind === 'pressure' ? this.underPressure(from, target, timeS) : this.underFlow(from, target, timeS);
  }

  private get resistanceCmH2OPerMlPerS(): number {
    return this.lung.resistanceCmH2OPerLPerS / 1000;
  }

  /**
   * The ventilator holds P above PEEP, and the lung settles towards C·(P + Pmus) with the time constant τ = R·C.
   * With Pmus changing in a straight line across the span t:
   *
   *     V = V₀ + (C·(P + Pmus₀) − V₀)·s + C·(Pmus − Pmus₀)·(1 − s·τ/t),   where s = 1 − e^(−t/τ)
   *     flow = (P + Pmus − V/C) / R
   */
  private underPressure(from: PatientState, target: PressureTarget, timeS: number): PatientState {
    const { complianceMlPerCmH2O: compliance } = this.lung;
    const { peepCmH2O, abovePeepCmH2O } = target;
    const muscleCmH2O = this.muscles.pressureCmH2OAt(timeS);
    const timeConstants = (timeS - from.timeS) / (this.resistanceCmH2OPerMlPerS * compliance);
    const settled = -Math.expm1(-timeConstants);
    const followed = timeConstants > 0 ? 1 - settled / timeConstants : 0;
    const volumeMl =
      from.volumeMl +
      (compliance * (abovePeepCmH2O + from.muscleCmH2O) - from.volumeMl) * settled +
      compliance * (muscleCmH2O - from.muscleCmH2O) * followed;
    const flowMlPerS = (abovePeepCmH2O + muscleCmH2O - this.recoilCmH2O(volumeMl)) / this.resistanceCmH2OPerMlPerS;
    return { timeS, volumeMl, flowMlPerS, airwayCmH2O: peepCmH2O + abovePeepCmH2O, muscleCmH2O };
  }

  /**
   * The ventilator sets the flow, in a straight line across the span t, and Paw is whatever that takes:
   *
   *     V = V₀ + t·(flow₀ + flow)/2
   *     Paw = PEEP + V/C + R·flow − Pmus
   */
  private underFlow(from: PatientState, target: FlowTarget, timeS: number): PatientState {
    const spanS = timeS - from.timeS;
    const muscleCmH2O = this.muscles.pressureCmH2OAt(timeS);
    const flowMlPerS = from.flowMlPerS + target.flowSlopeMlPerS2 * spanS;
    const volumeMl = from.volumeMl + (spanS * (from.flowMlPerS + flowMlPerS)) / 2;
    const airwayCmH2O =
      target.peepCmH2O + this.recoilCmH2O(volumeMl) + this.resistanceCmH2OPerMlPerS * flowMlPerS - muscleCmH2O;
    return { timeS, volumeMl, flowMlPerS, airwayCmH2O, muscleCmH2O };
  }
}
