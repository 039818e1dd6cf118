import fc from 'fast-check';
import { expect, it } from 'vitest';
import { runCase } from './case-runner';
import { findConflict } from './settings/conflicts';
import { FIELD_KEYS, FIELDS, isChoiceKey } from './settings/fields';
import { groupSettings } from './settings/grouped-settings';
import { start } from './testing/run';

const OPTIONS = { seed: 20270105, numRuns: 250 };

function valueOf(key) {
  if (isChoiceKey(key)) return fc.constantFrom(...FIELDS[key].choices.map(({ value }) => value));
  const { min, max, decimals } = FIELDS[key];
  const scale = 10 ** decimals;
  const anywhere = fc.noBias(fc.integer({ min: Math.round(min * scale), max: Math.round(max * scale) }));
  return fc.oneof({ weight: 3, arbitrary: anywhere.map((n) => n / scale) }, fc.constantFrom(min, max));
}

const settingsWith = (fixed = {}) =>
  fc
    .record(Object.fromEntries(FIELD_KEYS.map((key) => [key, valueOf(key)])))
    .map((settings) => ({ ...settings, ...fixed }))
    .filter((settings) => findConflict(settings) === null);

/** Waits, each followed by a hold or by a change to one of the keys. */
const scriptOf = (keys) =>
  fc.array(
    fc.record({
      waitS: fc.noBias(fc.integer({ min: 0, max: 600 })).map((steps) => steps / 100),
      action: fc.oneof(fc.constantFrom('inspiratory', 'expiratory'), {
        weight: 3,
        arbitrary: fc.constantFrom(...keys).chain((key) => valueOf(key).map((value) => ({ [key]: value }))),
      }),
    }),
    { minLength: 4, maxLength: 14 },
  );

function play(settings, script, afterStep = () => undefined) {
  const session = start(settings);
  for (const { waitS, action } of [...script, { waitS: 20, action: {} }]) {
    for (let steps = Math.round(waitS * 100); steps > 0; steps--) {
      session.step();
      afterStep(session.sim);
    }
    if (typeof action === 'string') session.sim.toggleHold(action);
    else session.sim.change(action);
  }
  return session;
}

const check = (settings, keys, predicate) => fc.assert(fc.property(settings, scriptOf(keys), predicate), OPTIONS);
const except = (...keys) => FIELD_KEYS.filter((key) => !keys.includes(key));

it('keeps every sample and reading finite', () => {
  check(settingsWith(), [...FIELD_KEYS, 'mode', 'mode'], (settings, script) => {
    const { samples, breaths, sim } = play(settings, script);
    const readings = [sim.readings, ...breaths.map((breath) => breath.readings)];
    const values = [...samples, ...readings].flatMap(Object.values);
    expect(values.filter((value) => value !== null && !Number.isFinite(value))).toEqual([]);
  });
});

it('conserves gas: the volume trace follows the flow trace', () => {
  check(settingsWith(), FIELD_KEYS, (settings, script) => {
    const { samples } = play(settings, script);
    // The flow at the two ends of a span brackets the volume moved, up to the curve between them.
    const leaks = samples.slice(1).filter((next, index) => {
      const before = samples[index];
      const ends = [before.flow, next.flow].map((flow) => (flow * (next.timeS - before.timeS)) / 0.06);
      const movedMl = next.volume - before.volume;
      return movedMl < Math.min(...ends) - 0.1 || movedMl > Math.max(...ends) + 0.1;
    });
    expect(leaks).toEqual([]);
  });
});

it('lets no inspiration pass the pressure limit after its first instant', () => {
  check(settingsWith(), ['tidalVolumeMl', 'setRate', 'peakFlowLpm', 'peepCmH2O', 'mode'], (settings, script) => {
    const { samples } = play(settings, script);
    const over = samples.filter((sample, index) => {
      const isInflow = sample.flow > 0 && sample.timeS > samples[index - 1]?.timeS;
      return isInflow && sample.pressure > settings.highPressureCmH2O + 1e-4;
    });
    expect(over).toEqual([]);
  });
});

it('conserves gas exactly in volume control: VT in equals Vte plus the change in trapped gas', () => {
  const passive = { mode: 'VC_CMV', muscleAmplitudeCmH2O: 0 };
  check(settingsWith(passive), except(...Object.keys(passive), 'tidalVolumeMl'), (settings, script) => {
    const { breaths, events } = play(settings, script);
    const firstCutS = events.find(({ field }) => field === 'highPressure')?.tS ?? Infinity;
    breaths.slice(1).forEach((next, index) => {
      if (next.timeS >= firstCutS) return;
      expect(next.readings.vteMl + next.volume - breaths[index].volume).toBeCloseTo(settings.tidalVolumeMl, 5);
    });
  });
});

it('settles on the closed form for a passive patient in volume and pressure control', () => {
  const passive = { muscleAmplitudeCmH2O: 0, highPressureCmH2O: 60 };
  const modes = ['VC_CMV', 'VC_SIMV', 'PC_CMV'].map((mode) => settingsWith({ ...passive, mode }));
  fc.assert(
    fc.property(fc.oneof(...modes), (settings) => {
      const { complianceMlPerCmH2O: compliance, resistanceCmH2OPerLPerS: resistance, tidalVolumeMl } = settings;
      const meanFlowLpm = settings.peakFlowLpm * (settings.flowPattern === 'square' ? 1 : 0.75);
      const isPressure = settings.mode === 'PC_CMV';
      const inspS = isPressure ? settings.inspTimeS : (0.06 * tidalVolumeMl) / meanFlowLpm;
      const expS = 60 / settings.setRate - inspS;
      const [leftInInsp, leftInExp] = [inspS, expS].map((timeS) => Math.exp((-1000 * timeS) / resistance / compliance));
      const topMl = isPressure
        ? (compliance * settings.inspPressureCmH2O * (1 - leftInInsp)) / (1 - leftInInsp * leftInExp)
        : tidalVolumeMl / (1 - leftInExp);
      // Leaves out what the pressure limit would cut.
      const resistiveCmH2O = (resistance * settings.peakFlowLpm) / 60;
      fc.pre(
        settings.peepCmH2O + (isPressure ? settings.inspPressureCmH2O : topMl / compliance + resistiveCmH2O) <= 60,
      );

      const readings = runCase({ ...groupSettings(settings), runSeconds: 600 });
      expect(readings.vteMl).toBeCloseTo(topMl * (1 - leftInExp), 3);
      expect(readings.autoPeepCmH2O).toBeCloseTo((topMl * leftInExp) / compliance, 4);
      expect(readings.pplatCmH2O).toBeCloseTo(settings.peepCmH2O + topMl / compliance, 4);
      expect(readings.rrTotal).toBeCloseTo(settings.setRate, 6);
      expect(readings.inspToExpRatio / (inspS / expS)).toBeCloseTo(1, 5);
    }),
    OPTIONS,
  );
});

it('never sticks in a phase', () => {
  // Expiration: the slowest rate, plus the part of a SIMV period that an early trigger leaves unused.
  // Inspiration: an unsupported breath follows the slowest effort, which lasts 30 s.
  const longestS = { inspiration: 30, inspiratoryHold: 0.5, expiratoryHold: 0.5, expiration: 15 * 1.6 };
  check(settingsWith(), [...FIELD_KEYS, 'mode', 'mode'], (settings, script) => {
    let [phase, sinceS, samplesSeen] = ['', 0, 0];
    play(settings, script, (sim) => {
      const mayRest = sim.phase === 'expiration' && ['PSV', 'CPAP'].includes(sim.settings.mode);
      // A phase shorter than a step leaves the phase the same, but adds samples.
      const cycledInStep = sim.samples.end - samplesSeen >= 3;
      samplesSeen = sim.samples.end;
      if (sim.phase !== phase || mayRest || cycledInStep) [phase, sinceS] = [sim.phase, sim.timeS];
      if (sim.timeS - sinceS > longestS[phase] + 0.011) expect.fail(`${phase} stuck since ${sinceS} s`);
    });
  });
});

it('lets no effort trigger more than twice', () => {
  check(settingsWith(), except('patientRate'), (settings, script) => {
    const efforts = play(settings, script)
      .breaths.filter(({ triggered }) => triggered)
      .map(({ timeS }) => Math.floor((timeS * settings.patientRate) / 60));
    expect(efforts.filter((effort, index) => effort === efforts[index + 2])).toEqual([]);
  });
});

it('gives each SIMV period one mandatory breath, and misses it only behind a long inspiration', () => {
  const fixed = { mode: 'VC_SIMV', highPressureCmH2O: 60 };
  check(settingsWith(fixed), except(...Object.keys(fixed), 'setRate', 'peakFlowLpm'), (settings, script) => {
    const periodS = 60 / settings.setRate;
    const timeline = [];
    let heldS = 0;
    const { breaths, events } = play(settings, script, (sim) => {
      if (sim.phase.endsWith('Hold')) heldS += 0.01;
      timeline.push({ heldS, clockS: sim.timeS - heldS, phase: sim.phase });
    });
    // A breath that is cut as it opens has no flow to be known by.
    fc.pre(events.every(({ field }) => field !== 'highPressure'));
    const periodOf = ({ timeS }) => {
      const heldBeforeS = timeline[Math.max(0, Math.ceil(timeS * 100 - 1e-6) - 1)].heldS;
      return Math.floor((timeS - heldBeforeS) / periodS + 0.6 + 1e-7);
    };
    const isMandatory = ({ flow }) => Math.abs(flow - settings.peakFlowLpm) < 1e-9;
    const served = breaths.filter(isMandatory).map(periodOf);
    expect(new Set(served).size).toBe(served.length);

    for (let period = 0; period < Math.floor(timeline.at(-1).clockS / periodS); period++) {
      if (served.includes(period)) continue;
      // Timed breaths fall due at whole periods; one is lost only if it could not start before its period closed.
      const blocked = timeline.filter(
        ({ clockS }) => clockS >= period * periodS && clockS < (period + 0.4) * periodS - 0.22,
      );
      expect(blocked.map(({ phase }) => phase)).not.toContain('expiration');
    }
  });
});
