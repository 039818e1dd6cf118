import { describe, expect, it } from 'vitest';
import { start, startScenario } from '../testing/run';

const CUT = { complianceMlPerCmH2O: 20, highPressureCmH2O: 20 };

/** The alarms that are on just before a time, and at it. */
function around({ sim, runTo }, timeS) {
  runTo(timeS - 0.01);
  const before = sim.activeAlarms;
  runTo(timeS);
  return [before, sim.activeAlarms];
}

describe('apnoea', () => {
  it('is raised 20 s from the start, survives a switch to CPAP, and clears with a breath', () => {
    const run = start({ mode: 'PSV' });
    const { sim } = run;
    expect(around(run, 20)).toEqual([[], ['apnoea', 'lowMinuteVent']]);
    expect(sim.readings).toMatchObject({ rrTotal: 0, vteMl: 0, minuteVentLpm: 0, pipCmH2O: null });
    sim.change({ mode: 'CPAP' });
    run.runTo(50);
    expect(sim.activeAlarms).toEqual(['apnoea', 'lowMinuteVent']);
    expect(sim.observation.dimmed).toEqual([]);
    sim.change({ mode: 'VC_CMV' });
    run.run(0.01);
    expect(sim.activeAlarms).toEqual(['lowMinuteVent']);
    expect(sim.observation.dimmed).toEqual(['vteMl', 'rrTotal', 'minuteVentLpm']);
    expect(around(run, 62)).toEqual([['lowMinuteVent'], []]);
    expect(sim.readings.rrTotal).toBeCloseTo(15, 9);
    expect(run.alarmsRaised()).toEqual(['apnoea', 'lowMinuteVent']);
  });

  it('counts from the last breath, and clears High rate', () => {
    const run = start({ highRr: 14 });
    run.runTo(41);
    run.sim.change({ mode: 'PSV' });
    expect(around(run, 60)).toEqual([['highRate'], ['apnoea', 'lowMinuteVent']]);
  });

  it('leaves its silence out of the readings that follow', () => {
    const { sim, runTo } = start({ mode: 'CPAP', muscleAmplitudeCmH2O: 8, patientRate: 2, inspTimeFraction: 0.2 });
    runTo(31);
    expect(sim.readings.rrTotal).toBe(0);
  });

  it('is not raised while a very slow breath is still coming in', () => {
    const slow = { complianceMlPerCmH2O: 150, resistanceCmH2OPerLPerS: 50, patientRate: 1, inspTimeFraction: 0.5 };
    const { sim, runTo, breaths } = start({
      ...slow,
      mode: 'CPAP',
      muscleAmplitudeCmH2O: 20,
      triggerSensitivityLpm: 0.5,
    });
    runTo(20.5);
    expect([breaths[0].timeS < 0.4, sim.phase, sim.activeAlarms]).toEqual([true, 'inspiration', []]);
  });

  it('keeps low minute ventilation on, whatever its limit', () => {
    const { sim, run } = start({ mode: 'PSV' });
    run(21);
    sim.change({ lowMinuteVentLpm: 0.5 });
    expect(sim.activeAlarms).toContain('lowMinuteVent');
  });

  it('is not raised in SIMV, whose breaths can lie more than 20 s apart', () => {
    const { sim, run, runTo, breaths, alarmsRaised } = start({ mode: 'VC_SIMV', setRate: 4 });
    runTo(6.5);
    sim.change({ muscleAmplitudeCmH2O: 5, patientRate: 40, inspTimeFraction: 0.5 });
    run(0.7);
    sim.change({ muscleAmplitudeCmH2O: 0 });
    runTo(31);
    expect(breaths[2].timeS - breaths[1].timeS).toBeGreaterThan(20);
    expect(alarmsRaised()).not.toContain('apnoea');
  });
});

describe('high pressure', () => {
  it('is logged once, and brings the two low alarms with it', () => {
    const { sim, runTo, alarmsRaised } = start(CUT);
    runTo(41);
    expect(sim.readings.vteMl).toBeCloseTo(20 * (20 - 5 - 10), 2);
    expect(sim.activeAlarms).toEqual(['highPressure', 'lowMinuteVent', 'lowVte']);
    expect(alarmsRaised()).toEqual(['highPressure', 'lowVte', 'lowMinuteVent']);
  });

  it('clears 20 s after the last cut, also in apnoea', () => {
    const run = start(CUT);
    run.runTo(41);
    run.sim.change({ mode: 'PSV' });
    expect(around(run, 60.11).map((alarms) => alarms.includes('highPressure'))).toEqual([true, false]);
    run.runTo(300);
    expect(run.sim.activeAlarms).toEqual(['apnoea', 'lowMinuteVent']);
  });

  it('clears with the first settled reading after a cure', () => {
    const run = start(CUT);
    run.runTo(41);
    run.sim.change({ complianceMlPerCmH2O: 150, resistanceCmH2OPerLPerS: 2 });
    expect(around(run, 56)).toEqual([['highPressure', 'lowMinuteVent', 'lowVte'], []]);
  });

  it('stays while a raised limit would still cut, and clears at once when it would not', () => {
    // Uncut, the breath would reach 5 + 500/20 + 10.
    const { sim, runTo, alarmsRaised } = start(CUT);
    runTo(41);
    sim.change({ highPressureCmH2O: 39 });
    expect(sim.activeAlarms).toContain('highPressure');
    runTo(48.1);
    sim.change({ highPressureCmH2O: 41 });
    expect(sim.activeAlarms).not.toContain('highPressure');
    runTo(90);
    expect(alarmsRaised().filter((id) => id === 'highPressure')).toHaveLength(1);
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

describe('low Vte', () => {
  it('takes two stacks to raise', () => {
    expect(around(start({ lowVteMl: 600 }), 8)).toEqual([[], ['lowVte']]);
  });

  it('is raised by two stacks 15 s apart', () => {
    const { sim, runTo } = start({ lowVteMl: 600, setRate: 4 });
    runTo(30);
    expect(sim.activeAlarms).toContain('lowVte');
  });

  it('is compared as displayed', () => {
    // The first breath leaves 0.46 mL behind.
    const { run, alarmsRaised } = start({ lowVteMl: 500 });
    run(30);
    expect(alarmsRaised()).toEqual([]);
  });

  it('is not raised by two stacks more than 20 s apart', () => {
    const { sim, runTo, alarmsRaised } = start({ tidalVolumeMl: 300, lowVteMl: 400 });
    runTo(5);
    sim.change({ tidalVolumeMl: 500 });
    runTo(21);
    sim.change({ tidalVolumeMl: 300 });
    runTo(31.99);
    expect(alarmsRaised()).toEqual([]);
    runTo(32);
    expect(alarmsRaised()).toEqual(['lowVte']);
  });

  it('is judged again at once when its limit moves', () => {
    const { sim, runTo } = start();
    runTo(5);
    sim.change({ lowVteMl: 600 });
    expect(sim.activeAlarms).toEqual([]);
    sim.change({ lowVteMl: 250 });
    runTo(9);
    sim.change({ lowVteMl: 600 });
    expect(sim.activeAlarms).toEqual(['lowVte']);
    sim.change({ lowVteMl: 510 });
    expect(sim.activeAlarms).toEqual(['lowVte']);
    sim.change({ lowVteMl: 500 });
    expect(sim.activeAlarms).toEqual([]);
  });

  it.each([0, 60])('comes by either road in SIMV (rate 10 at %s s), as one episode', (changeS) => {
    const { sim, runTo, alarmsRaised } = startScenario('simv-without-support');
    runTo(changeS);
    sim.change({ setRate: 10 });
    runTo(300);
    expect(sim.activeAlarms).toEqual(['lowVte']);
    expect(alarmsRaised()).toEqual(['lowVte']);
  });

  it.each([
    ['a mode change', { mode: 'PC_CMV', inspPressureCmH2O: 5 }, { mode: 'VC_CMV' }],
    ['a larger breath', { tidalVolumeMl: 200 }, { tidalVolumeMl: 700 }],
    ['a larger breath and limit', { tidalVolumeMl: 300 }, { tidalVolumeMl: 700, lowVteMl: 600 }],
  ])('is not raised by the small breaths from before %s', (_, before, change) => {
    const { sim, runTo, alarmsRaised } = start(before);
    runTo(41);
    sim.change(change);
    runTo(90);
    expect(alarmsRaised()).toEqual([]);
  });

  it('is not hidden by a mode change', () => {
    const { sim, runTo, alarmsRaised } = start({ complianceMlPerCmH2O: 8, highPressureCmH2O: 25 });
    runTo(41);
    sim.change({ mode: 'PC_CMV' });
    runTo(120);
    expect(sim.activeAlarms).toEqual(['lowMinuteVent', 'lowVte']);
    expect(alarmsRaised()).toEqual(['highPressure', 'lowVte', 'lowMinuteVent']);
  });
});

describe('rate and minute ventilation', () => {
  it('are judged once settled, and at once when a limit moves', () => {
    const run = start({ highRr: 14, lowMinuteVentLpm: 8 });
    expect(around(run, 12)).toEqual([[], ['lowMinuteVent', 'highRate']]);
    run.sim.change({ highRr: 15 });
    expect(run.sim.activeAlarms).toEqual(['lowMinuteVent']);
    run.sim.change({ lowMinuteVentLpm: 7.5 });
    expect(run.sim.activeAlarms).toEqual([]);
    run.sim.change({ highRr: 14 });
    expect(run.sim.activeAlarms).toEqual(['highRate']);
  });

  it('raise nothing on a reading from before a change', () => {
    const { sim, runTo, alarmsRaised } = start();
    runTo(41);
    sim.change({ setRate: 30 });
    sim.change({ lowMinuteVentLpm: 10 });
    runTo(90);
    expect(alarmsRaised()).toEqual([]);
  });

  it('raise low minute ventilation 27 s after the rate is set to 4', () => {
    // The last breath was at 32 s, so the first new one runs from 47 to 62 s.
    const run = start();
    run.runTo(35);
    run.sim.change({ setRate: 4 });
    expect(around(run, 62)).toEqual([[], ['lowMinuteVent']]);
  });

  it('keep an alarm on through a change that does not cure it', () => {
    const { sim, runTo, alarmsRaised } = start({ setRate: 4 });
    runTo(31);
    sim.change({ peepCmH2O: 8 });
    runTo(120);
    expect(alarmsRaised()).toEqual(['lowMinuteVent']);
  });

  it('clear 20 s after the cause has gone by itself', () => {
    // Slow lungs fill first, so early breaths come back short: about 5.5 L/min over the first three.
    const run = start({
      complianceMlPerCmH2O: 150,
      resistanceCmH2OPerLPerS: 30,
      peakFlowLpm: 50,
      lowMinuteVentLpm: 6.5,
    });
    run.runTo(12);
    expect(run.sim.activeAlarms).toEqual(['lowMinuteVent']);
    while (run.sim.readings.minuteVentLpm < 6.45) run.step();
    expect(around(run, run.sim.timeS + 20)).toEqual([['lowMinuteVent'], []]);
  });
});

describe('driving pressure', () => {
  it.each([
    [376, []],
    [377, ['drivingPressure']],
  ])('is compared as displayed (VT %s at C 25)', (tidalVolumeMl, alarms) => {
    const { sim, hold } = start({ tidalVolumeMl, complianceMlPerCmH2O: 25 });
    hold('inspiratory');
    expect(sim.activeAlarms).toEqual(alarms);
  });

  it('is not cleared by a hold that an effort spoiled', () => {
    const { sim, hold, run } = start({ complianceMlPerCmH2O: 25 });
    hold('inspiratory');
    sim.change({ muscleAmplitudeCmH2O: 4, patientRate: 20, inspTimeFraction: 0.5 });
    run(20);
    expect(hold('inspiratory')).toBe('patientEffort');
    expect(sim.activeAlarms).toEqual(['drivingPressure']);
  });

  it('stays through changes and other holds, until an inspiratory hold reads 15 or less', () => {
    const { sim, hold, run } = start({ complianceMlPerCmH2O: 25, highPressureCmH2O: 60 });
    hold('inspiratory');
    sim.change({ tidalVolumeMl: 700 });
    run(60);
    sim.change({ tidalVolumeMl: 300 });
    run(60);
    hold('expiratory');
    expect(sim.activeAlarms).toEqual(['drivingPressure']);
    expect(sim.observation.dimmed).toEqual(['pplatCmH2O', 'drivingPressureCmH2O']);
    hold('inspiratory');
    expect(sim.activeAlarms).toEqual([]);
  });
});

describe('silence', () => {
  it('counts down 60 s of simulated time and leaves the alarm', () => {
    const { sim, run } = start({ highRr: 14 });
    run(20);
    sim.toggleSilence();
    expect(sim.silenceLeftS).toBe(60);
    run(59);
    expect(sim.silenceLeftS).toBe(1);
    run(1);
    expect(sim.silenceLeftS).toBe(0);
    expect(sim.activeAlarms).toEqual(['highRate']);
  });

  it('lasts through cuts that come and go, which are one episode', () => {
    const { sim, run, step, alarmsRaised } = start({
      complianceMlPerCmH2O: 60,
      resistanceCmH2OPerLPerS: 35,
      tidalVolumeMl: 550,
      setRate: 30,
      flowPattern: 'decelerating',
      peakFlowLpm: 45,
      peepCmH2O: 0,
    });
    while (sim.activeAlarms.length === 0) step();
    sim.toggleSilence();
    run(59.5);
    expect(sim.silenceLeftS).toBe(1);
    run(240);
    expect(alarmsRaised()).toEqual(['highPressure']);
  });

  it('lasts when its alarm clears and returns, and through an advisory', () => {
    const { sim, run, hold } = start({ highRr: 14, complianceMlPerCmH2O: 25 });
    run(13);
    sim.toggleSilence();
    sim.change({ highRr: 15 });
    sim.change({ highRr: 14 });
    hold('inspiratory');
    expect(sim.activeAlarms).toEqual(['highRate', 'drivingPressure']);
    expect(sim.silenceLeftS).toBe(56);
  });

  it('ends on a second tap, or on a different alarm', () => {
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
