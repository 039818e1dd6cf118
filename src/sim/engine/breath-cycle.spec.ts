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

  it('keeps its place in the SIMV period when the rate changes', () => {
    // At 1 s, three quarters of the way to the next timed breath are left.
    const { sim, runTo, startTimes } = start({ mode: 'VC_SIMV' });
    runTo(1);
    sim.change({ setRate: 5 });
    runTo(23);
    expect(startTimes()).toEqual([0, 1 + 0.75 * 12, 22]);
  });

  it('logs each setting, and a low-Vte limit that follows', () => {
    const { sim, runTo, events } = start();
    runTo(1);
    sim.change({ tidalVolumeMl: 400, peepCmH2O: 5 });
    expect(events).toEqual([
      { tS: 1, kind: 'setting', field: 'tidalVolumeMl', from: '500', to: '400' },
      { tS: 1, kind: 'setting', field: 'lowVteMl', from: '250', to: '200', isAutomatic: true },
    ]);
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

describe('events between steps', () => {
  it('cuts a breath at the limit exactly', () => {
    const { sim, run } = start({ complianceMlPerCmH2O: 5, peakFlowLpm: 100, highPressureCmH2O: 45 });
    run(8);
    expect(sim.readings.pipCmH2O).toBeCloseTo(45, 3);
    expect(sim.readings.vteMl).toBeCloseTo(5 * (45 - 5 - 100 / 6), 3);
  });

  it('delivers nothing when the first instant is above the limit, and shows that pressure', () => {
    const { sim, run, samples } = start({ resistanceCmH2OPerLPerS: 50 });
    run(8);
    expect(sim.readings).toMatchObject({ pipCmH2O: expect.closeTo(55, 9), vteMl: 0, inspToExpRatio: 0 });
    expect(new Set(samples.flatMap(({ flow, volume }) => [flow, volume]))).toEqual(new Set([0]));
  });

  it('triggers at the set flow, and cycles off at the set share of the peak', () => {
    const { run, samples, breaths } = start({ mode: 'PSV', muscleAmplitudeCmH2O: 5, cycleOffPercent: 40 });
    run(3);
    expect(samples[breaths[0].index - 1].flow).toBeCloseTo(2, 6);
    const flows = samples.filter(({ pressure }) => pressure === 15).map(({ flow }) => flow);
    expect(flows.at(-1)).toBeCloseTo(0.4 * Math.max(...flows), 6);
  });

  it('triggers again as the lock-out ends, 0.2 s after an inspiration', () => {
    const effort = { muscleAmplitudeCmH2O: 20, patientRate: 10, inspTimeFraction: 0.4 };
    const { run, startTimes } = start({ ...effort, tidalVolumeMl: 205, setRate: 4 });
    run(5);
    expect(startTimes()).toEqual([0, 0.405, 0.81]);
  });
});

describe('spontaneous breaths', () => {
  const SLOW_EFFORT = { muscleAmplitudeCmH2O: 8, patientRate: 4, inspTimeFraction: 0.5 };

  it.each([{ mode: 'CPAP' }, { mode: 'PSV', pressureSupportCmH2O: 0 }])('count a slow one once in %j', (mode) => {
    const { sim, run } = start({ ...SLOW_EFFORT, ...mode });
    run(120);
    expect(sim.readings.rrTotal).toBeCloseTo(4, 3);
  });

  it('carry on from the same point of the effort when its rate changes', () => {
    const { sim, runTo, breaths } = start({ mode: 'CPAP', muscleAmplitudeCmH2O: 8 });
    runTo(2);
    sim.change({ patientRate: 10 });
    runTo(6);
    expect(breaths[1].timeS).toBeCloseTo(2 + 6 / 2, 1);
  });

  it('stop at once at an effort rate of 0, and start again with a whole effort', () => {
    const { sim, runTo, breaths } = start({ mode: 'CPAP', muscleAmplitudeCmH2O: 8 });
    runTo(0.5);
    sim.change({ patientRate: 0 });
    runTo(0.51);
    expect(sim.phase).toBe('expiration');
    runTo(10);
    sim.change({ patientRate: 15 });
    runTo(15);
    expect(breaths.map(({ timeS }) => timeS)).toEqual([0, 10, 14].map((startS) => expect.closeTo(startS + 0.02, 1)));
  });

  it('mark no effort that peaks in an inspiration as missed', () => {
    const { sim, run } = start({ mode: 'PC_CMV', muscleAmplitudeCmH2O: 3 });
    run(30);
    expect(sim.samples.missedEffortsS).toEqual([]);
  });
});
