import { endFlowLpm, mandatoryInspTimeS, ML_PER_S_PER_LPM, MODES, type Schedule } from '../settings/modes';
import type { Settings } from '../settings/settings';

/** Uncapped, a supported breath into slow lungs could last 20 s. */
const MAX_SUPPORTED_BREATH_S = 3;

export interface PressureTarget {
  readonly kind: 'pressure';
  readonly peepCmH2O: number;
  readonly abovePeepCmH2O: number;
}

export interface FlowTarget {
  readonly kind: 'flow';
  readonly peepCmH2O: number;
  readonly startFlowMlPerS: number;
  readonly flowSlopeMlPerS2: number;
}

/** What the ventilator imposes at the airway. The patient's mechanics decide the other of pressure and flow. */
export type AirwayTarget = PressureTarget | FlowTarget;

/** One inspiration, fixed when it starts so that later changes leave it alone. */
export interface Inspiration {
  readonly target: AirwayTarget;
  readonly maxDurationS: number;
  /** It ends when flow falls to this share of its peak; null when only time ends it. */
  readonly cycleOffFraction: number | null;
  readonly highPressureCmH2O: number;
}

/** The settings as trigger, target and cycle. The breath cycle knows no more of a mode than this. */
export interface VentilatorPlan {
  readonly schedule: Schedule;
  readonly periodS: number;
  readonly triggerMlPerS: number;
  readonly mandatory: Inspiration;
  readonly spontaneous: Inspiration;
  readonly expiration: PressureTarget;
  readonly occlusion: FlowTarget;
}

export function planVentilator(settings: Settings): VentilatorPlan {
  const { mode, peepCmH2O } = settings;
  return {
    schedule: MODES[mode].schedule,
    periodS: 60 / settings.setRate,
    triggerMlPerS: settings.triggerSensitivityLpm * ML_PER_S_PER_LPM,
    mandatory: mandatoryInspiration(settings),
    spontaneous: spontaneousInspiration(settings),
    expiration: { kind: 'pressure', peepCmH2O, abovePeepCmH2O: 0 },
    occlusion: { kind: 'flow', peepCmH2O, startFlowMlPerS: 0, flowSlopeMlPerS2: 0 },
  };
}

function mandatoryInspiration(settings: Settings): Inspiration {
  const { mode, peepCmH2O, peakFlowLpm, highPressureCmH2O } = settings;
  const maxDurationS = mandatoryInspTimeS(settings);
  const targets = {
    pressure: { kind: 'pressure', peepCmH2O, abovePeepCmH2O: settings.inspPressureCmH2O },
    volume: {
      kind: 'flow',
      peepCmH2O,
      startFlowMlPerS: peakFlowLpm * ML_PER_S_PER_LPM,
      flowSlopeMlPerS2: ((endFlowLpm(settings) - peakFlowLpm) * ML_PER_S_PER_LPM) / maxDurationS,
    },
  } as const;
  return { target: targets[MODES[mode].controlVariable], maxDurationS, cycleOffFraction: null, highPressureCmH2O };
}

function spontaneousInspiration(settings: Settings): Inspiration {
  const { mode, peepCmH2O, highPressureCmH2O } = settings;
  const supportCmH2O = MODES[mode].hasSupport ? settings.pressureSupportCmH2O : 0;
  // With no support to withdraw, ending before flow does would only count one breath as two.
  const isSupported = supportCmH2O > 0;
  return {
    target: { kind: 'pressure', peepCmH2O, abovePeepCmH2O: supportCmH2O },
    maxDurationS: isSupported ? MAX_SUPPORTED_BREATH_S : Infinity,
    cycleOffFraction: isSupported ? settings.cycleOffPercent / 100 : 0,
    highPressureCmH2O,
  };
}
