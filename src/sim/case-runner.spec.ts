import { describe, expect, it } from 'vitest';
import { runCase } from './case-runner';
import cases from './testing/reference-cases.json';

describe('reference cases', () => {
  it('has all 24', () => expect(cases).toHaveLength(24));

  it.each(cases)('$name', (reference) => {
    const readings = runCase(reference);
    for (const [key, expected] of Object.entries(reference.expected)) {
      expect(readings[key], key).toBeTypeOf('number');
      expect(Math.abs(readings[key] - expected), key).toBeLessThanOrEqual(reference.tolerance[key]);
    }
  });
});

describe('a bad case', () => {
  const [good] = cases;
  it.each([
    [{ lung: { ...good.lung, complianceMlPerCmH2O: 0 } }, 'lung.complianceMlPerCmH2O must be a number from 5 to 150'],
    [{ vent: { ...good.vent, mode: 'APRV' } }, 'vent.mode must be one of'],
    [{ effort: null }, 'is missing'],
    [{ vent: { ...good.vent, mode: 'PC_CMV', setRate: 30, inspTimeS: 2 } }, 'Inspiratory time too long'],
    [{ runSeconds: 1e9 }, 'runSeconds must be'],
  ])('is refused with its cause', (change, message) => {
    expect(() => runCase({ ...good, ...change })).toThrow(message);
  });
});
