import { asDisplayed, type BreathReadings } from './readings';
import type { AlarmLimits } from '../settings/settings';

export type Priority = 'high' | 'medium' | 'advisory';

export const APNOEA_AFTER_S = 20;
export const SILENCE_S = 60;
const DRIVING_PRESSURE_LIMIT_CMH2O = 15;
const BREATHS_TO_JUDGE = 3;
const UNCUT_BREATHS_TO_CLEAR = 2;

/** Highest priority first. */
export const ALARMS = {
  apnoea: { priority: 'high', label: 'Apnoea: no backup ventilation' },
  highPressure: { priority: 'high', label: 'High pressure: breath cut short' },
  lowMinuteVent: { priority: 'high', label: 'Low minute ventilation' },
  lowVte: { priority: 'medium', label: 'Low Vte' },
  highRate: { priority: 'medium', label: 'High rate' },
  drivingPressure: { priority: 'advisory', label: `Driving pressure above ${DRIVING_PRESSURE_LIMIT_CMH2O}` },
} as const satisfies Record<string, { priority: Priority; label: string }>;

export type AlarmId = keyof typeof ALARMS;

const ALARM_IDS = Object.keys(ALARMS) as readonly AlarmId[];

export class Alarms {
  /** Highest priority first. Replaced, never changed in place. */
  active: readonly AlarmId[] = [];
  /** Simulated time at which the tone comes back. */
  silenceEndS = 0;

  private uncutBreaths = 0;
  /** Breaths in a row whose Vte disagrees with the low-Vte alarm's present state. */
  private contraryBreaths = 0;

  constructor(private readonly onRaised: (id: AlarmId) => void) {}

  set(id: AlarmId, isActive: boolean): void {
    if (isActive !== this.active.includes(id)) this.toggle(id, isActive);
  }

  judgeInspiration(wasCut: boolean): void {
    this.uncutBreaths = wasCut ? 0 : this.uncutBreaths + 1;
    if (wasCut || this.uncutBreaths >= UNCUT_BREATHS_TO_CLEAR) this.set('highPressure', wasCut);
  }

  judgeVte({ vteMl }: BreathReadings, limits: AlarmLimits): void {
    const isLow = vteMl !== null && asDisplayed('vteMl', vteMl) < limits.lowVteMl;
    this.contraryBreaths = isLow === this.active.includes('lowVte') ? 0 : this.contraryBreaths + 1;
    if (this.contraryBreaths < BREATHS_TO_JUDGE) return;
    this.contraryBreaths = 0;
    this.set('lowVte', isLow);
  }

  judgeAverages({ minuteVentLpm, rrTotal }: BreathReadings, breathCount: number, limits: AlarmLimits): void {
    if (minuteVentLpm === null || rrTotal === null) return;
    const isLow = asDisplayed('minuteVentLpm', minuteVentLpm) < limits.lowMinuteVentLpm;
    const isFast = asDisplayed('rrTotal', rrTotal) > limits.highRr;
    const canRaise = breathCount >= BREATHS_TO_JUDGE;
    if (canRaise || !isLow) this.set('lowMinuteVent', isLow);
    if (canRaise || !isFast) this.set('highRate', isFast);
  }

  judgeDrivingPressure(drivingCmH2O: number | null): void {
    const shown = asDisplayed('drivingPressureCmH2O', drivingCmH2O ?? 0);
    this.set('drivingPressure', shown > DRIVING_PRESSURE_LIMIT_CMH2O);
  }

  private toggle(id: AlarmId, isActive: boolean): void {
    const before = this.active;
    this.active = ALARM_IDS.filter((other) => (other === id ? isActive : before.includes(other)));
    if (!isActive) return;
    this.silenceEndS = 0;
    this.onRaised(id);
  }
}
