import type { HoldReading } from '../engine/hold';
import type { AlarmLimits, FieldKey } from '../settings/settings';
import { SAME_INSTANT_S } from '../tolerances';
import { CLEARS_AFTER_S, type AlarmEpisodes } from './alarm-episodes';
import { DRIVING_PRESSURE_LIMIT_CMH2O } from './alarms';
import type { Measurement } from './monitor';
import { asDisplayed, type BreathReadings } from './readings';

/** Two low stacks this close together raise low Vte. */
const LOW_VTE_PAIR_S = 20;

const AVERAGE_ALARMS = [
  {
    id: 'lowMinuteVent',
    limit: 'lowMinuteVentLpm',
    isBeyond: ({ minuteVentLpm }: BreathReadings, limits: AlarmLimits): boolean =>
      minuteVentLpm !== null && asDisplayed('minuteVentLpm', minuteVentLpm) < limits.lowMinuteVentLpm,
  },
  {
    id: 'highRate',
    limit: 'highRr',
    isBeyond: ({ rrTotal }: BreathReadings, limits: AlarmLimits): boolean =>
      rrTotal !== null && asDisplayed('rrTotal', rrTotal) > limits.highRr,
  },
] as const;

interface Exhalation {
  readonly timeS: number;
  /** As displayed. */
  readonly vteMl: number;
  readonly isOld: boolean;
}

/** What causes each alarm. Limits are compared with values as they are displayed. */
export class AlarmRules {
  /** The last readings that were fit to judge, and whether they still are. */
  private judged: { readonly readings: BreathReadings; readonly isOld: boolean } | null = null;
  private exhalations: readonly Exhalation[] = [];
  private lastLowVteS = -Infinity;
  private cuts: readonly { readonly timeS: number; readonly neededCmH2O: number }[] = [];

  constructor(
    private readonly episodes: AlarmEpisodes,
    private limits: AlarmLimits,
  ) {}

  apnoeaStarted({ readings }: Measurement): void {
    this.judged = { readings, isOld: true };
    this.episodes.clear('highRate');
    this.episodes.persist('apnoea');
    this.episodes.persist('lowMinuteVent');
  }

  breathStarted(): void {
    this.episodes.clear('apnoea');
  }

  breathCut(timeS: number, neededCmH2O: number, isOld: boolean): void {
    this.cuts = [...since(timeS - CLEARS_AFTER_S, this.cuts), { timeS, neededCmH2O }];
    // A breath under way keeps its old limit, but is no cause once the limit has been raised clear of it.
    if (neededCmH2O > this.limits.highPressureCmH2O) this.episodes.occur('highPressure', timeS, isOld);
  }

  stackMeasured(timeS: number, { readings, isOld, settledStacks }: Measurement): void {
    this.judgeVte({ timeS, vteMl: asDisplayed('vteMl', readings.vteMl ?? 0), isOld });
    if (settledStacks === null) return;
    this.judged = { readings, isOld: false };
    for (const { id, isBeyond } of AVERAGE_ALARMS) {
      if (isBeyond(readings, this.limits)) this.episodes.persist(id);
      else this.episodes.subside(id, timeS);
    }
    this.episodes.clearUnconfirmed();
  }

  plateauRead({ pressureCmH2O, baselineCmH2O }: HoldReading): void {
    const isHigh = asDisplayed('drivingPressureCmH2O', pressureCmH2O - baselineCmH2O) > DRIVING_PRESSURE_LIMIT_CMH2O;
    if (isHigh) this.episodes.persist('drivingPressure');
    else this.episodes.clear('drivingPressure');
  }

  /** After a change that can move a breath, what was measured can keep an alarm on, but can raise none. */
  outdate(): void {
    this.judged &&= { ...this.judged, isOld: true };
    this.exhalations = this.exhalations.map((exhalation) => ({ ...exhalation, isOld: true }));
    this.episodes.doubt(['highPressure', 'lowMinuteVent', 'lowVte', 'highRate']);
  }

  /** Judges each alarm again whose limit the user has just moved. */
  setLimits(timeS: number, limits: AlarmLimits, moved: readonly FieldKey[]): void {
    this.limits = limits;
    if (moved.includes('highPressureCmH2O')) this.rejudgePressure(timeS);
    if (moved.includes('lowVteMl')) this.rejudgeVte(timeS);
    for (const { id, limit, isBeyond } of AVERAGE_ALARMS) {
      if (!moved.includes(limit) || this.judged === null) continue;
      if (!isBeyond(this.judged.readings, limits)) this.episodes.clear(id);
      else if (!this.judged.isOld) this.episodes.persist(id);
    }
  }

  private judgeVte(exhalation: Exhalation): void {
    const { timeS, vteMl, isOld } = exhalation;
    this.exhalations = [...since(timeS - CLEARS_AFTER_S - LOW_VTE_PAIR_S, this.exhalations), exhalation];
    if (vteMl >= this.limits.lowVteMl) return;
    const isSecond = !isOld && isPair(this.lastLowVteS, timeS);
    if (isSecond || this.episodes.isOn('lowVte')) this.episodes.occur('lowVte', timeS, isOld);
    if (!isOld) this.lastLowVteS = timeS;
  }

  private rejudgeVte(timeS: number): void {
    const low = this.exhalations.filter(({ vteMl }) => vteMl < this.limits.lowVteMl);
    const [lastS = -Infinity, beforeS = -Infinity] = low.flatMap((one) => (one.isOld ? [] : [one.timeS])).reverse();
    this.lastLowVteS = lastS;
    const cause = since(timeS - CLEARS_AFTER_S, low).at(-1);
    if (!cause) this.episodes.clear('lowVte');
    else if (this.episodes.isOn('lowVte') || isPair(beforeS, lastS))
      this.episodes.occur('lowVte', cause.timeS, cause.isOld);
  }

  /** It stays on while the new limit would still have cut a recent breath. Only a breath that is cut raises it. */
  private rejudgePressure(timeS: number): void {
    const recent = since(timeS - CLEARS_AFTER_S, this.cuts);
    if (recent.every(({ neededCmH2O }) => neededCmH2O <= this.limits.highPressureCmH2O)) {
      this.episodes.clear('highPressure');
    }
  }
}

function isPair(firstS: number, secondS: number): boolean {
  return secondS - firstS <= LOW_VTE_PAIR_S + SAME_INSTANT_S;
}

function since<Timed extends { readonly timeS: number }>(startS: number, items: readonly Timed[]): Timed[] {
  return items.filter(({ timeS }) => timeS > startS);
}
