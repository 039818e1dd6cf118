import { afterEach, describe, expect, it, vi } from 'vitest';
import { start } from '../testing/run';

afterEach(() => vi.restoreAllMocks());

describe('stepping', () => {
  it('is exact when the time constant equals the step', () => {
    const { samples, run } = start({ mode: 'PC_CMV', complianceMlPerCmH2O: 5, resistanceCmH2OPerLPerS: 2 });
    run(0.01);
    expect(samples.at(-1).volume).toBeCloseTo(75 * (1 - Math.exp(-1)), 9);
  });

  it('samples both sides of a jump, so square flow has square corners', () => {
    const { samples, run } = start();
    run(1);
    const atEnd = samples.filter(({ timeS }) => Math.abs(timeS - 0.5) < 1e-9);
    expect(atEnd.map(({ flow }) => Math.round(flow))).toEqual([60, -60]);
  });

  it('shows no reading until the second breath starts', () => {
    const { sim, runTo } = start();
    runTo(3.99);
    expect(Object.values(sim.readings)).toEqual(Array(10).fill(null));
    runTo(4);
    expect(sim.readings.pipCmH2O).toBeCloseTo(25, 9);
  });

  it('goes back to the last valid state on a non-finite value, and runs on', () => {
    const { sim, run, samples } = start();
    run(1);
    const before = samples.at(-1);
    vi.spyOn(Math, 'expm1').mockReturnValueOnce(NaN);
    expect(sim.advance(10)).toBe(false);
    expect(sim.timeS).toBe(before.timeS);
    run(0.01);
    expect(samples.at(-1).volume).toBeCloseTo(before.volume * Math.exp(-0.01 / 0.5), 9);
    run(20);
    expect(sim.readings.vteMl).toBeCloseTo(500, 1);
  });
});

describe('changes', () => {
  it('lets an inspiration finish on its old settings', () => {
    const { sim, runTo } = start();
    runTo(0.2);
    sim.change({ tidalVolumeMl: 300, peakFlowLpm: 30 });
    runTo(4);
    expect(sim.readings.pipCmH2O).toBeCloseTo(25, 9);
    expect(sim.readings.vteMl).toBeCloseTo(500 * (1 - Math.exp(-7)), 6);
  });

  it('leaves the volume alone when PEEP, C or R changes', () => {
    const { sim, runTo, samples, step } = start();
    runTo(1);
    const { volume } = samples.at(-1);
    sim.change({ peepCmH2O: 12, complianceMlPerCmH2O: 20, resistanceCmH2OPerLPerS: 20 });
    step();
    expect(samples.at(-1).pressure).toBe(12);
    expect(samples.at(-1).volume).toBeCloseTo(volume * Math.exp(-0.01 / 0.4), 9);
  });

  it('applies a new rate to the breath under way', () => {
    const { sim, runTo, startTimes } = start();
    runTo(1);
    sim.change({ setRate: 30 });
    runTo(5);
    expect(startTimes()).toEqual([0, 2, 4]);
  });

  it('starts a breath that fell due during an inspiration 0.2 s after it', () => {
    const { sim, runTo, startTimes } = start({ mode: 'PC_CMV', inspTimeS: 3 });
    runTo(1);
    sim.change({ inspTimeS: 0.5, setRate: 40 });
    runTo(5);
    expect(startTimes()).toEqual([0, 3.2, 4.7]);
  });

  it('stacks no breath on a switch to SIMV', () => {
    const { sim, runTo, startTimes } = start();
    runTo(0.6);
    sim.change({ mode: 'VC_SIMV' });
    runTo(9);
    expect(startTimes()).toEqual([0, 4, 8]);
  });
});

describe('triggering', () => {
  it('restarts the rate timer in CMV', () => {
    const { runTo, breaths } = start({ setRate: 12, muscleAmplitudeCmH2O: 10, patientRate: 8, inspTimeFraction: 0.2 });
    runTo(14);
    const index = breaths.findLastIndex((breath) => breath.triggered);
    expect(breaths[index + 1].timeS - breaths[index].timeS).toBeCloseTo(5, 9);
  });

  it('counts one breath per effort under a pressure limit', () => {
    const { sim, run } = start({ muscleAmplitudeCmH2O: 10, patientRate: 20, resistanceCmH2OPerLPerS: 50, setRate: 10 });
    run(60);
    expect(sim.activeAlarms).toContain('highPressure');
    expect(sim.readings.rrTotal).toBeCloseTo(20, 1);
  });

  it('draws flow below the trigger, but counts no breath', () => {
    const { run, breaths, samples } = start({ mode: 'PSV', muscleAmplitudeCmH2O: 1, triggerSensitivityLpm: 10 });
    run(10);
    expect(breaths).toEqual([]);
    expect(Math.max(...samples.map(({ flow }) => flow))).toBeGreaterThan(1);
  });
});

describe('holds', () => {
  it('waits for the end of inspiration, stops flow for 0.5 s and stops the rate timer', () => {
    const { sim, runTo, samples, startTimes } = start();
    runTo(1);
    sim.toggleHold('inspiratory');
    runTo(4.49);
    expect(sim.hold('inspiratory').state).toBe('waiting');
    runTo(9);
    const held = samples.filter(({ timeS }) => timeS > 4.505 && timeS < 4.995);
    expect(new Set(held.map(({ flow }) => flow))).toEqual(new Set([0]));
    expect(startTimes()).toEqual([0, 4, 8.5]);
    expect(sim.readings.pplatCmH2O).toBeCloseTo(15 + 10 * Math.exp(-7), 6);
    expect(sim.readings.drivingPressureCmH2O).toBeCloseTo(10, 9);
  });

  it.each(['inspiratory', 'expiratory'])('keeps an %s hold out of the averages', (kind) => {
    const [held, plain] = [start(), start()];
    held.run(5);
    held.hold(kind);
    held.runTo(17);
    plain.runTo(17);
    for (const key of ['rrTotal', 'minuteVentLpm', 'inspToExpRatio', 'meanPawCmH2O']) {
      expect(held.sim.readings[key], key).toBeCloseTo(plain.sim.readings[key], 9);
    }
  });

  it('reads total PEEP as the closed form gives it', () => {
    const trapping = { complianceMlPerCmH2O: 60, resistanceCmH2OPerLPerS: 30, setRate: 30, highPressureCmH2O: 60 };
    const { run, hold } = start(trapping);
    run(120);
    expect(hold('expiratory').pressureCmH2O).toBeCloseTo(5 + 500 / 60 / Math.expm1(1.5 / 1.8), 6);
  });

  it.each(['inspiratory', 'expiratory'])('gives no %s reading during an effort', (kind) => {
    const { sim, run, hold } = start({ muscleAmplitudeCmH2O: 6, patientRate: 20, inspTimeFraction: 0.5 });
    run(20);
    expect(hold(kind)).toBe('patientEffort');
    expect(sim.readings.pplatCmH2O).toBeNull();
  });

  it('is cancelled by a second tap, and lapses after 20 s', () => {
    const { sim, run, events } = start({ mode: 'PSV' });
    sim.toggleHold('inspiratory');
    sim.toggleHold('inspiratory');
    expect(sim.hold('inspiratory').state).toBe('idle');
    sim.toggleHold('expiratory');
    run(19.99);
    expect(sim.hold('expiratory').state).toBe('waiting');
    run(0.01);
    expect(sim.hold('expiratory').state).toBe('idle');
    expect(events.filter(({ kind }) => kind === 'hold')).toEqual([]);
  });

  it('clears Pplat only on a change that can move it', () => {
    const { sim, hold } = start();
    hold('inspiratory');
    sim.change({ fio2: 1, ibwKg: 50, highRr: 20 });
    expect(sim.readings.pplatCmH2O).toBeCloseTo(15, 9);
    sim.change({ peepCmH2O: 6 });
    expect(sim.readings.pplatCmH2O).toBeNull();
  });

  it.each([0.2, 0.7])('never reads a breath on older settings (change at %s s)', (changeS) => {
    const { sim, runTo } = start();
    sim.toggleHold('inspiratory');
    runTo(changeS);
    sim.change({ tidalVolumeMl: 300 });
    runTo(6);
    expect(sim.readings.drivingPressureCmH2O).toBeCloseTo(6, 9);
  });
});
