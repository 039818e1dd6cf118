import { readGroupedSettings } from './settings/grouped-settings';
import type { Readings } from './monitor/readings';
import { Simulation } from './simulation';
import { SAME_INSTANT_S, STEP_S } from './engine/time';

const MAX_RUN_S = 86_400;

export type CaseReadings = Omit<Readings, 'drivingPressureCmH2O'>;

/** Runs a case of the reference file's form from rest, takes the readings, then does an inspiratory hold. */
export function runCase(source: unknown): CaseReadings {
  const simulation = new Simulation(readGroupedSettings(source));
  const { runSeconds } = source as { runSeconds?: unknown };
  if (typeof runSeconds !== 'number' || runSeconds < 0 || runSeconds > MAX_RUN_S) {
    throw new Error(`runSeconds must be a number from 0 to ${MAX_RUN_S}.`);
  }
  const advance = (steps: number): void => {
    if (!simulation.advance(steps)) throw new Error('Simulation reset: the model gave a non-finite value.');
  };

  advance(Math.floor(runSeconds / STEP_S + SAME_INSTANT_S));
  const { drivingPressureCmH2O: _notReported, ...readings } = simulation.readings;
  simulation.toggleHold('inspiratory');
  while (simulation.hold('inspiratory').state !== 'idle') advance(1);
  return { ...readings, pplatCmH2O: simulation.readings.pplatCmH2O };
}
