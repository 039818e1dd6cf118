import type { Mode, Settings } from './settings';

const MAX_SUPPORTED_BREATH_S = 3;
const DECELERATING_END_FRACTION = 0.5;

export const ML_PER_S_PER_LPM = 1000 / 60;

export type Schedule = 'continuous' | 'intermittent' | 'none';

export const SCHEDULES: Readonly<Record<Mode, Schedule>> = {
  VC_CMV: 'continuous',
  PC_CMV: 'continuous',
  VC_SIMV: 'intermittent',
  PSV: 'none',
  CPAP: 'none',
};

/** What the ventilator imposes at the airway: either a pressure or a flow. */
export interface Drive {
  readonly controls: 'pressure' | 'flow';
  readonly peepCmH2O: number;
  readonly abovePeepCmH2O: number;
  readonly startFlowMlPerS: number;
  readonly flowSlopeMlPerS2: number;
}

/** One inspiration, fixed when it starts so that later changes leave it alone. */
export interface Inspiration {
  readonly drive: Drive;
  readonly maxDurationS: number;
  /** It ends when flow falls to this share of its peak; null when only time ends it. */
  readonly cycleOffFraction: number | null;
  readonly highPressureCmH2O: number;
}

/** A mode is no more than the inspirations and the schedule that it hands to the breath cycle. */
export interface ModePlan {
  readonly schedule: Schedule;
  readonly periodS: number;
  readonly triggerMlPerS: number;
  readonly mandatory: Inspiration;
  readonly supported: Inspiration;
  readonly expiration: Drive;
  readonly occlusion: Drive;
}

export function planMode(settings: Settings): ModePlan {
  const { mode, peepCmH2O, highPressureCmH2O } = settings;
  const supportCmH2O = mode === 'CPAP' ? 0 : settings.pressureSupportCmH2O;
  return {
    schedule: SCHEDULES[mode],
    periodS: 60 / settings.setRate,
    triggerMlPerS: settings.triggerSensitivityLpm * ML_PER_S_PER_LPM,
    mandatory: {
      drive: mode === 'PC_CMV' ? pressureDrive(peepCmH2O, settings.inspPressureCmH2O) : volumeDrive(settings),
      maxDurationS: mandatoryInspTimeS(settings),
      cycleOffFraction: null,
      highPressureCmH2O,
    },
    supported: {
      drive: pressureDrive(peepCmH2O, supportCmH2O),
      maxDurationS: MAX_SUPPORTED_BREATH_S,
      // With no support to withdraw, cycling early would only count one breath as two.
      cycleOffFraction: supportCmH2O === 0 ? 0 : settings.cycleOffPercent / 100,
      highPressureCmH2O,
    },
    expiration: pressureDrive(peepCmH2O, 0),
    occlusion: flowDrive(peepCmH2O, 0, 0),
  };
}

/** Ti of a mandatory breath: set in pressure control, derived from VT and flow otherwise. */
export function mandatoryInspTimeS(settings: Settings): number {
  if (settings.mode === 'PC_CMV') return settings.inspTimeS;
  const meanFlowLpm = (settings.peakFlowLpm * (1 + endFlowFraction(settings))) / 2;
  return settings.tidalVolumeMl / (meanFlowLpm * ML_PER_S_PER_LPM);
}

function endFlowFraction({ flowPattern }: Settings): number {
  return flowPattern === 'decelerating' ? DECELERATING_END_FRACTION : 1;
}

function volumeDrive(settings: Settings): Drive {
  const peakMlPerS = settings.peakFlowLpm * ML_PER_S_PER_LPM;
  const slopeMlPerS2 = (peakMlPerS * (endFlowFraction(settings) - 1)) / mandatoryInspTimeS(settings);
  return flowDrive(settings.peepCmH2O, peakMlPerS, slopeMlPerS2);
}

function flowDrive(peepCmH2O: number, startFlowMlPerS: number, flowSlopeMlPerS2: number): Drive {
  return { controls: 'flow', peepCmH2O, abovePeepCmH2O: 0, startFlowMlPerS, flowSlopeMlPerS2 };
}

function pressureDrive(peepCmH2O: number, abovePeepCmH2O: number): Drive {
  return { controls: 'pressure', peepCmH2O, abovePeepCmH2O, startFlowMlPerS: 0, flowSlopeMlPerS2: 0 };
}
