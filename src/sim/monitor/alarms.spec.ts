import { describe, expect, it } from 'vitest';
import { start } from '../testing/run';

describe('apnoea', () => {
  it('is raised 20 s from the start, survives a switch to CPAP, and clears with a breath', () => {
    const { sim, runTo, run, alarmsRaised } = start({ mode: 'PSV' });
    runTo(19.99);
    expect(sim.activeAlarms).toEqual([]);
    runTo(20);
    expect(sim.activeAlarms).toEqual(['apnoea']);
    expect(sim.readings).toMatchObject({ rrTotal: 0, vteMl: 0, minuteVentLpm: 0 });
    sim.change({ mode: 'CPAP' });
    run(30);
    expect(sim.activeAlarms).toEqual(['apnoea']);
    sim.change({ mode: 'VC_CMV' });
    run(0.01);
    expect(sim.activeAlarms).toEqual([]);
    run(30);
    expect(alarmsRaised()).toEqual(['apnoea']);
  });

  it('counts from the last breath, and averages afresh afterwards', () => {
    const { sim, runTo } = start();
    runTo(41);
    sim.change({ mode: 'PSV' });
    runTo(59.99);
    expect(sim.activeAlarms).toEqual([]);
    runTo(60);
    expect(sim.activeAlarms).toEqual(['apnoea', 'lowMinuteVent']);
    sim.change({ mode: 'VC_CMV' });
    runTo(64);
    expect(sim.readings.rrTotal).toBeCloseTo(15, 9);
    expect(sim.activeAlarms).toEqual([]);
  });
});

describe('high pressure', () => {
  it('cuts breaths, is logged once, and clears after two uncut breaths', () => {
    const { sim, runTo, alarmsRaised } = start({ complianceMlPerCmH2O: 20, highPressureCmH2O: 20 });
    runTo(41);
    expect(Math.abs(sim.readings.vteMl - 100)).toBeLessThanOrEqual(10.001);
    expect(sim.activeAlarms).toEqual(['highPressure', 'lowMinuteVent', 'lowVte']);
    expect(alarmsRaised()).toEqual(['highPressure', 'lowMinuteVent', 'lowVte']);
    sim.change({ highPressureCmH2O: 60 });
    runTo(48.4);
    expect(sim.activeAlarms).toContain('highPressure');
    runTo(48.5);
    expect(sim.activeAlarms).not.toContain('highPressure');
  });

  it.each([{ mode: 'PC_CMV', highPressureCmH2O: 20 }, { complianceMlPerCmH2O: 20 }])(
    'stays quiet at exactly the limit',
    (settings) => {
      const { run, alarmsRaised } = start(settings);
      run(30);
      expect(alarmsRaised()).toEqual([]);
    },
  );

  it('sounds when the limit is passed in the last step of a breath', () => {
    const { sim, run } = start({ complianceMlPerCmH2O: 19.8 });
    run(1);
    expect(sim.activeAlarms).toEqual(['highPressure']);
  });
});

describe('limits', () => {
  it('needs three breaths in a row to raise low Vte, and three to clear it', () => {
    const { sim, runTo } = start({ lowVteMl: 600 });
    runTo(11.99);
    expect(sim.activeAlarms).toEqual([]);
    runTo(12);
    expect(sim.activeAlarms).toEqual(['lowVte']);
    sim.change({ lowVteMl: 500 });
    runTo(23.99);
    expect(sim.activeAlarms).toEqual(['lowVte']);
    runTo(24);
    expect(sim.activeAlarms).toEqual([]);
  });

  it('judges rate and minute ventilation from the third breath, and at once when a limit moves', () => {
    const { sim, runTo } = start({ highRr: 14, lowMinuteVentLpm: 8 });
    runTo(11.99);
    expect(sim.activeAlarms).toEqual([]);
    runTo(12);
    expect(sim.activeAlarms).toEqual(['lowMinuteVent', 'highRate']);
    sim.change({ highRr: 15, lowMinuteVentLpm: 7.5 });
    expect(sim.activeAlarms).toEqual([]);
  });

  it.each([
    [376, []],
    [377, ['drivingPressure']],
  ])('compares driving pressure as displayed (VT %s at C 25)', (tidalVolumeMl, alarms) => {
    const { sim, hold } = start({ tidalVolumeMl, complianceMlPerCmH2O: 25 });
    hold('inspiratory');
    expect(sim.activeAlarms).toEqual(alarms);
    sim.change({ peepCmH2O: 6 });
    expect(sim.activeAlarms).toEqual([]);
  });
});

describe('silence', () => {
  it('counts down 60 s of simulated time and leaves the alarm', () => {
    const { sim, run } = start({ mode: 'PSV' });
    run(20);
    sim.toggleSilence();
    expect(sim.silenceLeftS).toBe(60);
    run(59);
    expect(sim.silenceLeftS).toBe(1);
    run(1);
    expect(sim.silenceLeftS).toBe(0);
    expect(sim.activeAlarms).toEqual(['apnoea']);
  });

  it('ends on a second tap, or on a new alarm', () => {
    const { sim, run } = start({ highRr: 14 });
    run(13);
    sim.toggleSilence();
    sim.toggleSilence();
    expect(sim.silenceLeftS).toBe(0);
    sim.toggleSilence();
    sim.change({ lowMinuteVentLpm: 10 });
    expect(sim.silenceLeftS).toBe(0);
  });
});
