import type { Observation } from '../monitor/observation';
import { asDisplayed, formatReading, READINGS, volumePerKg, type ReadingKey } from '../monitor/readings';
import { sumOf, type Stack } from '../monitor/stack';
import { formatNumber, roundTo } from '../settings/field-text';
import { FIELDS } from '../settings/fields';
import type { NumberKey, Settings } from '../settings/settings';
import { isOwnPatient, type Scenario } from './scenarios';

/** Below this height above PEEP, the patient is pulling harder than the ventilator delivers. */
const STARVED_BELOW_CMH2O = 3;

interface Range {
  readonly min?: number;
  readonly max?: number;
}

export type Aim =
  | ({ readonly kind: 'volumePerKg' | 'minuteVent' | 'autoPeep' } & Range)
  | ({ readonly kind: 'setting'; readonly key: NumberKey } & Range)
  | { readonly kind: 'hold'; readonly max: Partial<Record<'pplatCmH2O' | 'drivingPressureCmH2O', number>> }
  | { readonly kind: 'oneBreathPerEffort' | 'noFlowStarvation' };

interface Verdict {
  readonly isMet: boolean;
  /** Its present value, or why it has none. */
  readonly value: string;
}

export interface AimStatus extends Verdict {
  readonly text: string;
}

/** Judged on settled readings, as they are displayed. */
export function judgeAims({ aims }: Scenario, settings: Settings, observation: Observation): AimStatus[] {
  return aims.map((aim) => ({ text: describe(aim), ...judge(aim, settings, observation) }));
}

export function areAimsMet(scenario: Scenario, settings: Settings, observation: Observation): boolean {
  return isOwnPatient(scenario, settings) && judgeAims(scenario, settings, observation).every(({ isMet }) => isMet);
}

function describe(aim: Aim): string {
  switch (aim.kind) {
    case 'volumePerKg':
      return `Breaths of ${describeRange(aim)} mL/kg`;
    case 'minuteVent':
      return `Minute ventilation ${describeRange(aim)} L/min`;
    case 'autoPeep':
      return `Auto-PEEP ${describeRange(aim)} cmH₂O`;
    case 'setting':
      return `${FIELDS[aim.key].label} ${describeRange(aim)} ${FIELDS[aim.key].unit}`;
    case 'hold':
      return `${holdLimitsOf(aim)
        .map(([key, max]) => `${READINGS[key].label} ${describeRange({ max })}`)
        .join(', ')} cmH₂O`;
    case 'oneBreathPerEffort':
      return 'One breath per effort';
    case 'noFlowStarvation':
      return 'No flow starvation';
  }
}

function describeRange({ min, max }: Range): string {
  if (min === undefined) return `≤\u00a0${max ?? ''}`;
  return max === undefined ? `≥\u00a0${min}` : `${min} to ${max}`;
}

function judge(aim: Aim, settings: Settings, observation: Observation): Verdict {
  if (aim.kind === 'setting') {
    const value = settings[aim.key];
    return { isMet: isWithin(aim, value), value: formatNumber(FIELDS[aim.key], value, 'mL') };
  }
  if (aim.kind === 'hold') return judgeHold(holdLimitsOf(aim), observation);

  const { settledStacks: stacks, isApnoea } = observation;
  if (stacks === null) return { isMet: false, value: isApnoea ? 'no breaths' : 'measuring' };
  switch (aim.kind) {
    case 'volumePerKg':
      return judgeVolumes(aim, stacks, settings.ibwKg);
    case 'minuteVent':
      return judgeReading(aim, 'minuteVentLpm', observation);
    case 'autoPeep':
      return judgeReading(aim, 'autoPeepCmH2O', observation);
    case 'oneBreathPerEffort':
      return judgeSynchrony(stacks);
    case 'noFlowStarvation':
      return judgeStarvation(stacks);
  }
}

function isWithin({ min = -Infinity, max = Infinity }: Range, value: number): boolean {
  return value >= min && value <= max;
}

function holdLimitsOf({ max }: Extract<Aim, { kind: 'hold' }>): [ReadingKey, number][] {
  return Object.entries(max) as [ReadingKey, number][];
}

function judgeReading(range: Range, key: ReadingKey, { readings }: Observation): Verdict {
  const value = readings[key];
  return { isMet: value !== null && isWithin(range, asDisplayed(key, value)), value: formatReading(key, value) };
}

function judgeHold(limits: readonly [ReadingKey, number][], observation: Observation): Verdict {
  const isFresh = observation.readings.pplatCmH2O !== null && !observation.dimmed.includes('pplatCmH2O');
  if (!isFresh) return { isMet: false, value: 'needs a hold' };
  const verdicts = limits.map(([key, max]) => judgeReading({ max }, key, observation));
  return { isMet: verdicts.every(({ isMet }) => isMet), value: verdicts.map(({ value }) => value).join(', ') };
}

/** Every stack counts, so that large breaths cannot hide small ones. */
function judgeVolumes(range: Range, stacks: readonly Stack[], ibwKg: number): Verdict {
  const perKg = stacks.map(({ vteMl }) => volumePerKg(vteMl, ibwKg));
  const ends = new Set([Math.min(...perKg), Math.max(...perKg)]);
  const value = Array.from(ends, (end) => end.toFixed(1)).join(' to ');
  return { isMet: perKg.every((one) => isWithin(range, one)), value };
}

function judgeSynchrony(stacks: readonly Stack[]): Verdict {
  const faults = [
    sumOf(stacks, (stack) => stack.unansweredEffortCount) > 0 ? 'missed efforts' : '',
    sumOf(stacks, (stack) => stack.extraBreathCount) > 0 ? 'extra breaths' : '',
  ].filter(Boolean);
  return { isMet: faults.length === 0, value: faults.join(', ') || 'yes' };
}

function judgeStarvation(stacks: readonly Stack[]): Verdict {
  const lowestCmH2O = roundTo(Math.min(...stacks.map((stack) => stack.lowestAbovePeepCmH2O)), 1);
  const side = lowestCmH2O < 0 ? 'below' : 'above';
  return { isMet: lowestCmH2O >= STARVED_BELOW_CMH2O, value: `Paw ${Math.abs(lowestCmH2O).toFixed(1)} ${side} PEEP` };
}
