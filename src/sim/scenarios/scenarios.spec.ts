import { describe, expect, it } from 'vitest';
import { runCase } from '../case-runner';
import { start, startScenario } from '../testing/run';
import { judgeAims } from './aims';
import { findScenario, SCENARIOS } from './scenarios';

// Steady states from a continuous-time solver, as displayed. Each failing answer lists its unmet aims' values.
const TABLE = {
  'oversized-breaths': {
    sees: { mlPerKg: 14.4, drivingPressureCmH2O: 16.7, alarms: ['drivingPressure'] },
    passes: [{ tidalVolumeMl: 400, setRate: 18 }],
    fails: [[{ tidalVolumeMl: 400 }, ['4.8']]],
  },
  'stiff-lungs': {
    sees: { mlPerKg: 3.4, minuteVentLpm: 2.6, alarms: ['lowMinuteVent'] },
    passes: [{ inspPressureCmH2O: 14, inspTimeS: 0.9, setRate: 22 }],
    fails: [[{ inspPressureCmH2O: 22 }, ['9.3', '21.3']]],
  },
  'breathing-trial': {
    sees: { rrTotal: 34, vteMl: 209, minuteVentLpm: 7.1, alarms: [] },
    passes: [{ mode: 'PSV', pressureSupportCmH2O: 12 }],
    fails: [[{ peepCmH2O: 10 }, ['3.0']]],
  },
  ards: {
    sees: { pplatCmH2O: 32, drivingPressureCmH2O: 20, alarms: ['drivingPressure'] },
    passes: [{ tidalVolumeMl: 420, setRate: 24 }],
    fails: [[{ tidalVolumeMl: 400, setRate: 26, peepCmH2O: 5 }, ['5']]],
  },
  'simv-without-support': {
    sees: { smallestMlPerKg: 1.6, alarms: ['lowVte'] },
    passes: [{ pressureSupportCmH2O: 10 }],
    fails: [[{ setRate: 12 }, [expect.stringMatching(/^1\.6 to 6\.\d$/)]]],
  },
  'severe-asthma': {
    sees: { pipCmH2O: 54.2, pplatCmH2O: 30.9, autoPeepCmH2O: 10.3, alarms: ['drivingPressure'] },
    passes: [{ tidalVolumeMl: 450, setRate: 12, peakFlowLpm: 80 }],
    fails: [[{ tidalVolumeMl: 450 }, ['4.6', '13.5']]],
  },
  'copd-missed-efforts': {
    sees: { rrTotal: 10, mlPerKg: 14.7, inspTimeS: 1.8, alarms: [] },
    passes: [{ pressureSupportCmH2O: 12, cycleOffPercent: 45 }],
    fails: [[{ triggerSensitivityLpm: 0.5 }, ['missed efforts', expect.any(String)]]],
  },
  'double-triggering': {
    sees: { rrTotal: 36, pipCmH2O: 28, vteMl: 706, mlPerKg: 10.7, alarms: ['highRate'] },
    passes: [{ tidalVolumeMl: 480 }, { mode: 'PC_CMV', inspPressureCmH2O: 5, inspTimeS: 1.2 }],
    fails: [
      [{ flowPattern: 'decelerating', peakFlowLpm: 30 }, [expect.stringContaining('below PEEP')]],
      [{ triggerSensitivityLpm: 10 }, ['10.0']],
    ],
  },
};

const aimsOf = (id, { sim }) => judgeAims(findScenario(id), sim.settings, sim.observation);

describe.each(Object.entries(TABLE))('%s', (scenarioId, { sees, passes, fails }) => {
  it('shows its problem', () => {
    const { sim, run, hold } = startScenario(scenarioId);
    run(180);
    const { readings, settledStacks } = sim.observation;
    const { ibwKg } = sim.settings;
    const seen = {
      ...readings,
      mlPerKg: readings.vteMl / ibwKg,
      smallestMlPerKg: Math.min(...settledStacks.map(({ vteMl }) => vteMl)) / ibwKg,
      inspTimeS: settledStacks.at(-1).inspirationS,
    };
    if (sim.settings.muscleAmplitudeCmH2O === 0) hold('inspiratory');
    const { alarms, ...values } = sees;
    expect(sim.activeAlarms).toEqual(alarms);
    for (const [key, value] of Object.entries(values)) {
      expect(seen[key] ?? sim.readings[key], key).toBeCloseTo(value, key === 'vteMl' ? 0 : 1);
    }
  });

  it('never has its aims met as it opens', () => {
    for (let runSeconds = 0; runSeconds < 60; runSeconds++) {
      expect(runCase({ scenarioId, runSeconds }).aimsMet).toBe(false);
    }
  });

  it.each(passes)('passes on %j, whenever it is set', (answer) => {
    for (const atS of [0, 7.3, 30, 61.1]) {
      expect(runCase({ scenarioId, runSeconds: atS + 60, changes: [{ atS, ...answer }] }).aimsMet).toBe(true);
    }
  });

  it.each(fails)('does not pass on %j', (answer, unmetValues) => {
    const session = startScenario(scenarioId);
    session.run(30);
    session.sim.change(answer);
    session.run(120);
    session.hold('inspiratory');
    const unmet = aimsOf(scenarioId, session).filter(({ isMet }) => !isMet);
    expect(unmet.map(({ value }) => value)).toEqual(unmetValues);
  });
});

it('words each aim as the specification has it', () => {
  const texts = SCENARIOS.map(({ id }) => aimsOf(id, startScenario(id)).map(({ text }) => text));
  expect(texts.map((list) => list.join('; ').replaceAll('\u00a0', ' '))).toEqual([
    'Breaths of 6 to 8 mL/kg; Driving P ≤ 15 cmH₂O; Minute ventilation 5.5 to 9 L/min',
    'Breaths of 5 to 7 mL/kg; Driving P ≤ 15 cmH₂O; Minute ventilation 6 to 10 L/min',
    'Breaths of 5 to 8 mL/kg; One breath per effort',
    'Breaths of 4 to 6.5 mL/kg; Pplat ≤ 30, Driving P ≤ 15 cmH₂O; Minute ventilation 8.5 to 12 L/min; PEEP ≥ 10 cmH₂O',
    'Breaths of 5 to 8 mL/kg; One breath per effort',
    'Breaths of 5 to 8 mL/kg; Auto-PEEP ≤ 3 cmH₂O; Pplat ≤ 30 cmH₂O; Minute ventilation 4 to 8 L/min',
    'One breath per effort; Breaths of 5 to 8 mL/kg',
    'One breath per effort; Breaths of 5 to 8 mL/kg; No flow starvation; Flow trigger ≤ 3 L/min',
  ]);
});

it('judges only settled readings, and a hold since the last change', () => {
  const session = startScenario('ards');
  const values = () => aimsOf('ards', session).map(({ value }) => value);
  session.sim.change({ tidalVolumeMl: 420, setRate: 24 });
  session.run(30);
  expect(values()).toEqual(['6.0', 'needs a hold', '10.1', '12']);
  session.hold('inspiratory');
  expect(values()).toEqual(['6.0', '27.0, 15.0', '10.1', '12']);
  session.sim.change({ peepCmH2O: 10 });
  expect(values()).toEqual(['measuring', 'needs a hold', 'measuring', '10']);
  session.sim.change({ mode: 'PSV' });
  session.run(21);
  expect(values()).toEqual(['no breaths', 'needs a hold', 'no breaths', '10']);
});

it('counts timed breaths and second triggers against one breath per effort', () => {
  const stacking = startScenario('double-triggering');
  stacking.run(30);
  expect(aimsOf('double-triggering', stacking)[0].value).toBe('extra breaths');
  const paced = startScenario('simv-without-support');
  paced.sim.change({ mode: 'VC_CMV', setRate: 30 });
  paced.run(60);
  expect(aimsOf('simv-without-support', paced)[1].value).toContain('extra breaths');
});

it('lets no hold spoil one breath per effort', () => {
  // These efforts last 0.4 s, so the hold swallows one whole.
  const session = start({ mode: 'PSV', muscleAmplitudeCmH2O: 8, patientRate: 30, inspTimeFraction: 0.2 });
  session.run(29.5);
  session.hold('expiratory');
  session.run(6);
  expect(session.startTimes().filter((timeS) => timeS > 29 && timeS < 32)).toEqual([]);
  expect(aimsOf('breathing-trial', session)[1].value).toBe('yes');
});

it('needs both pressures of a hold within their limits', () => {
  const session = startScenario('ards');
  session.sim.change({ tidalVolumeMl: 448 });
  session.hold('inspiratory');
  expect(aimsOf('ards', session)[1]).toMatchObject({ value: '28.0, 16.0', isMet: false });
});

it.each([
  [2, false],
  [3, true],
])('with Paw held %s above PEEP, no flow starvation is met: %s', (pressureSupportCmH2O, isMet) => {
  const session = startScenario('double-triggering');
  session.sim.change({ mode: 'PSV', pressureSupportCmH2O });
  session.run(30);
  expect(aimsOf('double-triggering', session)[2].isMet).toBe(isMet);
});

it.each([{ ibwKg: 70 }, { complianceMlPerCmH2O: 46 }, { patientRate: 16 }])(
  'is not met on another patient: %j',
  (other) => {
    const changes = [{ atS: 0, tidalVolumeMl: 420, setRate: 18, ...other }];
    expect(runCase({ scenarioId: 'oversized-breaths', runSeconds: 60, changes }).aimsMet).toBe(false);
  },
);

it('has eight scenarios that cover every mode and difficulty', () => {
  expect(SCENARIOS.map(({ id }) => id)).toEqual(Object.keys(TABLE));
  expect(new Set(SCENARIOS.map(({ settings }) => settings.mode)).size).toBe(5);
  expect(new Set(SCENARIOS.map(({ difficulty }) => difficulty)).size).toBe(3);
  for (const { learningPoints } of SCENARIOS) expect([2, 3, 4]).toContain(learningPoints.length);
});
