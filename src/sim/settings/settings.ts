export type Mode = 'VC_CMV' | 'PC_CMV' | 'VC_SIMV' | 'PSV' | 'CPAP';
export type FlowPattern = 'square' | 'decelerating';

export interface LungProfile {
  readonly complianceMlPerCmH2O: number;
  readonly resistanceCmH2OPerLPerS: number;
  readonly ibwKg: number;
}

export interface EffortProfile {
  readonly muscleAmplitudeCmH2O: number;
  readonly patientRate: number;
  readonly inspTimeFraction: number;
}

export interface VentSettings {
  readonly mode: Mode;
  readonly tidalVolumeMl: number;
  readonly setRate: number;
  readonly peakFlowLpm: number;
  readonly flowPattern: FlowPattern;
  readonly inspPressureCmH2O: number;
  readonly inspTimeS: number;
  readonly pressureSupportCmH2O: number;
  readonly peepCmH2O: number;
  readonly fio2: number;
  readonly triggerSensitivityLpm: number;
  readonly cycleOffPercent: number;
}

export interface AlarmLimits {
  readonly highPressureCmH2O: number;
  readonly lowVteMl: number;
  readonly highRr: number;
  readonly lowMinuteVentLpm: number;
  /** Until then, the low-Vte limit follows its default. */
  readonly isLowVteEdited: boolean;
}

/** The form in which a case is stored. */
export interface GroupedSettings {
  readonly lung: LungProfile;
  readonly effort: EffortProfile;
  readonly vent: VentSettings;
  readonly alarmLimits: AlarmLimits;
}

/** Everything that defines a case. Field names are unique, so the running app keeps them flat. */
export type Settings = LungProfile & EffortProfile & VentSettings & AlarmLimits;

/** What the user can set. */
export type FieldKey = Exclude<keyof Settings, 'isLowVteEdited'>;
export type Change = Partial<Pick<Settings, FieldKey>>;
export type ChoiceKey = 'mode' | 'flowPattern';
export type NumberKey = Exclude<FieldKey, ChoiceKey>;
