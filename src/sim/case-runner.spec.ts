import { describe, expect, it } from 'vitest';
import { runCase } from './case-runner';
import cases from './testing/reference-cases.json';

describe('reference cases', () => {
  it('has all 31', () => expect(cases).toHaveLength(31));

  it.each(cases)('$name', (reference) => {
    const readings = runCase(reference);
    for (const [key, expected] of Object.entries(reference.expected)) {
      expect(readings[key], key).toBeTypeOf('number');
      expect(Math.abs(readings[key] - expected), key).toBeLessThanOrEqual(reference.tolerance[key]);
    }
  });
});

it('makes the changes in order of time, and reports alarms and events from before the closing hold', () => {
  const changes = [
    { atS: 35, setRate: 4 },
    { atS: 0.29, tidalVolumeMl: 600, peepCmH2O: 6 },
  ];
  const result = runCase({
    ...cases[0],
    lung: { ...cases[0].lung, complianceMlPerCmH2O: 30 },
    runSeconds: 70,
    changes,
  });
  expect(result.alarms).toEqual(['lowMinuteVent']);
  expect(result.events).toEqual([
    { tS: expect.closeTo(0.29), kind: 'setting', field: 'tidalVolumeMl', from: '500', to: '600' },
    { tS: expect.closeTo(0.29), kind: 'setting', field: 'peepCmH2O', from: '5', to: '6' },
    { tS: expect.closeTo(0.29), kind: 'setting', field: 'lowVteMl', from: '250', to: '300' },
    { tS: 35, kind: 'setting', field: 'setRate', from: '15', to: '4' },
    { tS: 62, kind: 'alarm', field: 'lowMinuteVent', from: 'off', to: 'on' },
  ]);
  expect(result.pplatCmH2O).toBeCloseTo(6 + 600 / 30, 6);
  expect(result).not.toHaveProperty('aimsMet');
});

it("lets groups beside a scenario replace the scenario's values", () => {
  expect(runCase({ scenarioId: 'ards', vent: { tidalVolumeMl: 420, setRate: 24 }, runSeconds: 30 }).aimsMet).toBe(true);
});

describe('a bad case', () => {
  const [good] = cases;
  it.each([
    [{ lung: { ...good.lung, complianceMlPerCmH2O: 0 } }, 'lung.complianceMlPerCmH2O must be a number from 5 to 150'],
    [{ vent: { ...good.vent, mode: 'APRV' } }, 'vent.mode must be one of'],
    [{ effort: null }, 'is missing'],
    [{ vent: { ...good.vent, mode: 'PC_CMV', setRate: 30, inspTimeS: 2 } }, 'Inspiratory time too long'],
    [{ runSeconds: 1e9 }, 'runSeconds must be'],
    [{ scenarioId: 'sepsis' }, 'scenarioId must be one of oversized-breaths'],
    [{ changes: {} }, 'changes must be a list'],
    [{ changes: [null] }, 'changes[0].atS must be a number from 0 to 180'],
    [{ changes: [{ atS: 181, setRate: 4 }] }, 'changes[0].atS must be'],
    [{ changes: [{ atS: 1, rate: 4 }] }, 'no setting named "rate"'],
    [{ changes: [{ atS: 1, mode: 'APRV' }] }, 'at 1 s was refused. vent.mode must be one of'],
    [{ changes: [{ atS: 1, setRate: '4' }] }, 'vent.setRate must be a number from 4 to 40'],
    [{ changes: [{ atS: 2, mode: 'PC_CMV', inspTimeS: 3, setRate: 20 }] }, 'at 2 s was refused. Inspiratory time'],
  ])('is refused with its cause', (change, message) => {
    expect(() => runCase({ ...good, ...change })).toThrow(message);
  });
});
