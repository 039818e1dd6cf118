import type { HoldStatus } from '../engine/hold';
import type { Measurement } from './monitor';
import { AVERAGE_KEYS, READING_KEYS, type ReadingKey, type Readings } from './readings';

/** All that the monitor shows: the breaths' readings, with those of the last inspiratory hold. */
export interface Observation extends Pick<Measurement, 'settledStacks' | 'isApnoea'> {
  readonly readings: Readings;
  /** Readings from before a change, and averages that have not settled. */
  readonly dimmed: readonly ReadingKey[];
}

export function observe(measurement: Measurement, { result, isOld }: HoldStatus): Observation {
  const { settledStacks, isApnoea } = measurement;
  const plateau = result === 'patientEffort' ? null : result;
  const held = {
    pplatCmH2O: plateau && plateau.pressureCmH2O,
    drivingPressureCmH2O: plateau && plateau.pressureCmH2O - plateau.baselineCmH2O,
  };
  const readings = { ...measurement.readings, ...held };
  const isDimmed = (key: ReadingKey): boolean => {
    if (key in held) return isOld;
    return AVERAGE_KEYS.includes(key) ? settledStacks === null && !isApnoea : measurement.isOld;
  };
  const dimmed = READING_KEYS.filter((key) => readings[key] !== null && isDimmed(key));
  return { readings, dimmed, settledStacks, isApnoea };
}
