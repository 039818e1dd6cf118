import type { ChoiceKey, FieldKey, GroupedSettings, Mode, NumberKey, Settings } from './settings';

/** A number that the user can set. */
export interface Quantity {
  readonly label: string;
  readonly unit: string;
  readonly min: number;
  readonly max: number;
  /** One tap of a stepper, or one notch of a slider. */
  readonly step: number;
  /** How finely it can be typed; 0 means whole numbers. */
  readonly decimals: number;
  /** A fraction that people also type as a percentage. */
  readonly isFraction?: true;
}

interface Field<Value> {
  readonly group: keyof GroupedSettings;
  readonly label: string;
  readonly initial: Value;
  /** The modes that use it; all of them when absent. */
  readonly modes?: readonly Mode[];
  /** It has no effect on pressure, flow or volume. */
  readonly isInert?: true;
}

export interface Choice<Value extends string = string> {
  readonly value: Value;
  readonly label: string;
}

type NumberField = Field<number> & Quantity;
type ChoiceField<Value extends string> = Field<Value> & { readonly choices: readonly Choice<Value>[] };
type FieldTable = Record<NumberKey, NumberField> & { [Key in ChoiceKey]: ChoiceField<Settings[Key]> };

const VOLUME_MODES: readonly Mode[] = ['VC_CMV', 'VC_SIMV'];
const SUPPORT_MODES: readonly Mode[] = ['VC_SIMV', 'PSV'];

/** Every setting, in the order that the panels show them. */
// prettier-ignore
export const FIELDS: Readonly<FieldTable> = {
  mode: {
    group: 'vent', label: 'Mode', initial: 'VC_CMV',
    choices: [
      { value: 'VC_CMV', label: 'VC-CMV' },
      { value: 'PC_CMV', label: 'PC-CMV' },
      { value: 'VC_SIMV', label: 'VC-SIMV' },
      { value: 'PSV', label: 'PSV' },
      { value: 'CPAP', label: 'CPAP' },
    ],
  },
  tidalVolumeMl: {
    group: 'vent', label: 'Tidal volume', unit: 'mL', modes: VOLUME_MODES,
    min: 200, max: 1000, step: 10, decimals: 0, initial: 500,
  },
  inspPressureCmH2O: {
    group: 'vent', label: 'Pressure above PEEP', unit: 'cmH₂O', modes: ['PC_CMV'],
    min: 5, max: 40, step: 1, decimals: 0, initial: 15,
  },
  inspTimeS: {
    group: 'vent', label: 'Inspiratory time', unit: 's', modes: ['PC_CMV'],
    min: 0.4, max: 3, step: 0.1, decimals: 2, initial: 1,
  },
  setRate: {
    group: 'vent', label: 'Set rate', unit: '/min', modes: [...VOLUME_MODES, 'PC_CMV'],
    min: 4, max: 40, step: 1, decimals: 0, initial: 15,
  },
  peakFlowLpm: {
    group: 'vent', label: 'Peak flow', unit: 'L/min', modes: VOLUME_MODES,
    min: 20, max: 100, step: 1, decimals: 0, initial: 60,
  },
  flowPattern: {
    group: 'vent', label: 'Flow pattern', modes: VOLUME_MODES, initial: 'square',
    choices: [
      { value: 'square', label: 'Square' },
      { value: 'decelerating', label: 'Decelerating' },
    ],
  },
  pressureSupportCmH2O: {
    group: 'vent', label: 'Pressure support', unit: 'cmH₂O', modes: SUPPORT_MODES,
    min: 0, max: 30, step: 1, decimals: 0, initial: 10,
  },
  cycleOffPercent: {
    group: 'vent', label: 'Cycle-off', unit: '%', modes: SUPPORT_MODES,
    min: 5, max: 80, step: 5, decimals: 0, initial: 25,
  },
  peepCmH2O: {
    group: 'vent', label: 'PEEP', unit: 'cmH₂O',
    min: 0, max: 24, step: 1, decimals: 0, initial: 5,
  },
  fio2: {
    group: 'vent', label: 'FiO₂', unit: '', isFraction: true, isInert: true,
    min: 0.21, max: 1, step: 0.01, decimals: 2, initial: 0.4,
  },
  triggerSensitivityLpm: {
    group: 'vent', label: 'Flow trigger', unit: 'L/min',
    min: 0.5, max: 10, step: 0.5, decimals: 1, initial: 2,
  },
  highPressureCmH2O: {
    group: 'alarmLimits', label: 'High pressure limit', unit: 'cmH₂O',
    min: 15, max: 60, step: 1, decimals: 0, initial: 40,
  },
  lowVteMl: {
    group: 'alarmLimits', label: 'Low Vte limit', unit: 'mL', isInert: true,
    min: 50, max: 1000, step: 10, decimals: 0, initial: 250,
  },
  highRr: {
    group: 'alarmLimits', label: 'High rate limit', unit: '/min', isInert: true,
    min: 10, max: 60, step: 1, decimals: 0, initial: 35,
  },
  lowMinuteVentLpm: {
    group: 'alarmLimits', label: 'Low minute ventilation limit', unit: 'L/min', isInert: true,
    min: 0.5, max: 20, step: 0.5, decimals: 1, initial: 3,
  },
  complianceMlPerCmH2O: {
    group: 'lung', label: 'Compliance', unit: 'mL/cmH₂O',
    min: 5, max: 150, step: 1, decimals: 1, initial: 50,
  },
  resistanceCmH2OPerLPerS: {
    group: 'lung', label: 'Resistance', unit: 'cmH₂O/L/s',
    min: 2, max: 50, step: 1, decimals: 1, initial: 10,
  },
  muscleAmplitudeCmH2O: {
    group: 'effort', label: 'Effort amplitude', unit: 'cmH₂O',
    min: 0, max: 20, step: 1, decimals: 1, initial: 0,
  },
  patientRate: {
    group: 'effort', label: 'Effort rate', unit: '/min',
    min: 0, max: 40, step: 1, decimals: 0, initial: 15,
  },
  inspTimeFraction: {
    group: 'effort', label: 'Effort fraction', unit: '', isFraction: true,
    min: 0.2, max: 0.5, step: 0.01, decimals: 2, initial: 0.33,
  },
  ibwKg: {
    group: 'lung', label: 'Ideal body weight', unit: 'kg', isInert: true,
    min: 30, max: 120, step: 1, decimals: 1, initial: 70,
  },
};

export const FIELD_KEYS = Object.keys(FIELDS) as readonly FieldKey[];

export function isChoiceKey(key: FieldKey): key is ChoiceKey {
  return 'choices' in FIELDS[key];
}

export function isUsedInMode(key: FieldKey, mode: Mode): boolean {
  return FIELDS[key].modes?.includes(mode) ?? true;
}

/** Builds settings field by field. The caller answers for each value's type. */
export function settingsFrom(valueOf: (key: FieldKey) => unknown): Settings {
  const values = Object.fromEntries(FIELD_KEYS.map((key) => [key, valueOf(key)]));
  return { ...values, isLowVteEdited: false } as Settings;
}

export function isSameSettings(a: Settings, b: Settings): boolean {
  return a.isLowVteEdited === b.isLowVteEdited && FIELD_KEYS.every((key) => a[key] === b[key]);
}

export const NEW_CASE = settingsFrom((key) => FIELDS[key].initial);
