import { expect, it } from 'vitest';
import { findScenario, SCENARIOS } from './scenarios';
import { start } from '../testing/run';

// Steady-state values from a continuous-time solver. A pair is [value, tolerance].
const TABLE = [
  {
    id: 'oversized-breaths',
    sees: { mlPerKg: [14.4, 0.05], pplatCmH2O: [21.7, 0.05], alarms: ['drivingPressure'] },
    answer: { tidalVolumeMl: 400, setRate: 18 },
    then: { mlPerKg: [7.7, 0.05], pplatCmH2O: [13.9, 0.05], alarms: [] },
  },
  {
    id: 'stiff-lungs',
    sees: { vteMl: [186, 0.5], minuteVentLpm: [2.6, 0.05], alarms: ['lowMinuteVent'] },
    answer: { inspPressureCmH2O: 14, inspTimeS: 0.9, setRate: 22 },
    then: { vteMl: [321, 0.5], minuteVentLpm: [7.1, 0.05], alarms: [] },
  },
  {
    id: 'breathing-trial',
    sees: { rrTotal: [16, 0.1], vteMl: [409, 12], alarms: [] },
    answer: { complianceMlPerCmH2O: 30, muscleAmplitudeCmH2O: 8, patientRate: 32 },
    then: { vteMl: [143, 4], alarms: ['lowVte'] },
  },
  {
    id: 'ards',
    sees: { pplatCmH2O: [32, 0.05], drivingPressureCmH2O: [20, 0.05], alarms: ['drivingPressure'] },
    answer: { tidalVolumeMl: 400, setRate: 26 },
    then: { pplatCmH2O: [26.4, 0.05], drivingPressureCmH2O: [14.3, 0.05], minuteVentLpm: [10.4, 0.05], alarms: [] },
  },
  {
    id: 'simv-without-support',
    sees: { medianVteMl: [110, 5], mandatoryPerMin: [6, 0], alarms: ['lowVte'] },
    answer: { pressureSupportCmH2O: 10 },
    then: { medianVteMl: [387, 11], mandatoryPerMin: [6, 0], alarms: [] },
  },
  {
    id: 'severe-asthma',
    sees: { autoPeepCmH2O: [10.4, 0.05], pipCmH2O: [36.6, 0.05], pplatCmH2O: [19.5, 0.05], alarms: [] },
    answer: { tidalVolumeMl: 450, setRate: 10, peakFlowLpm: 55 },
    then: { autoPeepCmH2O: [0.6, 0.05], pplatCmH2O: [8.1, 0.05], alarms: [] },
  },
  {
    id: 'copd-missed-efforts',
    sees: { rrTotal: [11, 0.1], vteMl: [829, 24], inspTimeS: [2.5, 0.05], alarms: [] },
    answer: { pressureSupportCmH2O: 12, cycleOffPercent: 45 },
    then: { rrTotal: [22, 0.1], vteMl: [360, 10], alarms: [] },
  },
  {
    id: 'double-triggering',
    sees: { rrTotal: [36, 0.1], smallestVteMl: [17, 3], largestVteMl: [706, 21], alarms: ['highRate'] },
    answer: { flowPattern: 'decelerating', peakFlowLpm: 35 },
    then: { rrTotal: [18, 0.1], vteMl: [371, 11], alarms: [] },
  },
];

function observe({ sim, run, breaths, hold }) {
  run(180);
  const { rrTotal, inspToExpRatio } = sim.readings;
  const lastMinute = breaths.filter((breath) => breath.timeS >= sim.timeS - 60);
  const volumes = lastMinute.map((breath) => breath.readings.vteMl).sort((a, b) => a - b);
  const seen = {
    ...sim.readings,
    mlPerKg: sim.settings.tidalVolumeMl / sim.settings.ibwKg,
    inspTimeS: ((60 / rrTotal) * inspToExpRatio) / (1 + inspToExpRatio),
    smallestVteMl: volumes[0],
    medianVteMl: volumes[volumes.length >> 1],
    largestVteMl: volumes.at(-1),
    mandatoryPerMin: lastMinute.filter((breath) => Math.abs(breath.flow - sim.settings.peakFlowLpm) < 1e-9).length,
  };
  hold('inspiratory');
  const { pplatCmH2O, drivingPressureCmH2O } = sim.readings;
  return { ...seen, pplatCmH2O, drivingPressureCmH2O, alarms: sim.activeAlarms };
}

function expectToSee(seen, { alarms, ...values }) {
  expect(seen.alarms).toEqual(alarms);
  for (const [key, [value, tolerance]] of Object.entries(values)) {
    expect(Math.abs(seen[key] - value), `${key} is ${seen[key]}`).toBeLessThanOrEqual(tolerance);
  }
}

it.each(TABLE)('$id shows its problem, and its answer works', ({ id, sees, answer, then }) => {
  const session = start(findScenario(id).settings);
  expectToSee(observe(session), sees);
  expect(session.sim.change(answer)).toBeNull();
  expectToSee(observe(session), then);
});

it('has eight scenarios that cover every mode and difficulty', () => {
  expect(SCENARIOS.map(({ id }) => id)).toEqual(TABLE.map(({ id }) => id));
  expect(new Set(SCENARIOS.map(({ settings }) => settings.mode)).size).toBe(5);
  expect(new Set(SCENARIOS.map(({ difficulty }) => difficulty)).size).toBe(3);
  for (const { learningPoints } of SCENARIOS) expect([2, 3, 4]).toContain(learningPoints.length);
});
