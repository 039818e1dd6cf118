import type { FieldKey, Mode, Settings } from './settings';

export const ML_PER_S_PER_LPM = 1000 / 60;

const DECELERATING_END_FRACTION = 0.5;

/** Whether every breath is mandatory, one in each period is, or none is. */
export type Schedule = 'continuous' | 'intermittent' | 'none';

interface ModeRule {
  readonly label: string;
  /** Its name in full. */
  readonly description: string;
  readonly schedule: Schedule;
  /** What its mandatory breaths fix. Spontaneous breaths always fix the pressure. */
  readonly controlVariable: 'volume' | 'pressure';
  /** Whether its spontaneous breaths get pressure support. */
  readonly hasSupport: boolean;
  /** The settings that it uses, in the order of their tiles. The others keep their values. */
  readonly controls: readonly FieldKey[];
}

/** All that sets one mode apart from another. */
// prettier-ignore
export const MODES: Readonly<Record<Mode, ModeRule>> = {
  VC_CMV: {
    label: 'VC-CMV', description: 'Volume control',
    schedule: 'continuous', controlVariable: 'volume', hasSupport: false,
    controls: ['tidalVolumeMl', 'setRate', 'peepCmH2O', 'fio2', 'peakFlowLpm', 'flowPattern', 'triggerSensitivityLpm'],
  },
  PC_CMV: {
    label: 'PC-CMV', description: 'Pressure control',
    schedule: 'continuous', controlVariable: 'pressure', hasSupport: false,
    controls: ['inspPressureCmH2O', 'setRate', 'peepCmH2O', 'fio2', 'inspTimeS', 'triggerSensitivityLpm'],
  },
  VC_SIMV: {
    label: 'VC-SIMV', description: 'Volume control, with support between breaths',
    schedule: 'intermittent', controlVariable: 'volume', hasSupport: true,
    controls: [
      'tidalVolumeMl', 'setRate', 'peepCmH2O', 'fio2', 'peakFlowLpm',
      'flowPattern', 'triggerSensitivityLpm', 'pressureSupportCmH2O', 'cycleOffPercent',
    ],
  },
  PSV: {
    label: 'PSV', description: 'Pressure support',
    schedule: 'none', controlVariable: 'pressure', hasSupport: true,
    controls: ['pressureSupportCmH2O', 'cycleOffPercent', 'peepCmH2O', 'fio2', 'triggerSensitivityLpm'],
  },
  CPAP: {
    label: 'CPAP', description: 'Continuous pressure, with no support',
    schedule: 'none', controlVariable: 'pressure', hasSupport: false,
    controls: ['peepCmH2O', 'fio2', 'triggerSensitivityLpm'],
  },
};

export const MODE_KEYS = Object.keys(MODES) as readonly Mode[];

export function hasSetRate(mode: Mode): boolean {
  return MODES[mode].schedule !== 'none';
}

/** Ti of a mandatory breath: set in pressure control, and VT over the mean flow in volume control. */
export function mandatoryInspTimeS(settings: Settings): number {
  if (MODES[settings.mode].controlVariable === 'pressure') return settings.inspTimeS;
  const meanFlowLpm = (settings.peakFlowLpm + endFlowLpm(settings)) / 2;
  return settings.tidalVolumeMl / (meanFlowLpm * ML_PER_S_PER_LPM);
}

/** The flow with which a volume-controlled breath ends. */
export function endFlowLpm({ flowPattern, peakFlowLpm }: Settings): number {
  return flowPattern === 'decelerating' ? DECELERATING_END_FRACTION * peakFlowLpm : peakFlowLpm;
}

/** Ti : Te as the settings have it, in a mode with a set rate. */
export function setInspToExpRatio(settings: Settings): number {
  const inspTimeS = mandatoryInspTimeS(settings);
  return inspTimeS / (60 / settings.setRate - inspTimeS);
}
