import { modeLabel, roundTo } from './field-text';
import { FIELDS, isUsedInMode } from './fields';
import { mandatoryInspTimeS, SCHEDULES } from './modes';
import type { Change, Settings } from './settings';
import { SAME_INSTANT_S } from '../engine/time';

const LOW_VTE_WITHOUT_SET_VOLUME_ML = 150;

export type ChangeResult = { readonly settings: Settings } | { readonly refusal: string };

/** Checks a change on the settings that would result from it. */
export function proposeChange(current: Settings, change: Change): ChangeResult {
  const settings = withChange(current, change);
  const conflict = findConflict(settings);
  if (conflict === null) return { settings };
  return { refusal: settings.mode === current.mode ? conflict : `${conflict} ${wayToReachMode(current, settings)}` };
}

/** Applies a change unchecked. The low-Vte limit follows its default until a change sets it. */
export function withChange(current: Settings, change: Change): Settings {
  const next = { ...current, ...change, isLowVteEdited: current.isLowVteEdited || 'lowVteMl' in change };
  return next.isLowVteEdited ? next : { ...next, lowVteMl: defaultLowVteMl(next) };
}

export function findConflict(settings: Settings): string | null {
  const { peepCmH2O, highPressureCmH2O, setRate } = settings;
  if (peepCmH2O >= highPressureCmH2O) {
    return `PEEP (${peepCmH2O} cmH₂O) must stay below the high pressure limit (${highPressureCmH2O} cmH₂O).`;
  }
  const inspTimeS = mandatoryInspTimeS(settings);
  const periodS = 60 / setRate;
  if (SCHEDULES[settings.mode] === 'none' || inspTimeS < periodS - SAME_INSTANT_S) return null;
  return (
    `Inspiratory time too long for this rate: Ti would be ${roundTo(inspTimeS, 2)} s, ` +
    `and at ${setRate}/min a whole breath lasts ${roundTo(periodS, 2)} s.`
  );
}

/** The set Ti : Te when inspiration is the longer, otherwise null. */
export function inverseRatio(settings: Settings): number | null {
  if (SCHEDULES[settings.mode] === 'none') return null;
  const inspTimeS = mandatoryInspTimeS(settings);
  const expTimeS = 60 / settings.setRate - inspTimeS;
  return inspTimeS > expTimeS + SAME_INSTANT_S ? inspTimeS / expTimeS : null;
}

export function defaultLowVteMl({ mode, tidalVolumeMl }: Settings): number {
  return isUsedInMode('tidalVolumeMl', mode) ? Math.round(tidalVolumeMl / 2) : LOW_VTE_WITHOUT_SET_VOLUME_ML;
}

/** The refused mode's own controls are hidden, so the way there is the rate, in a mode that shows it. */
function wayToReachMode(current: Settings, refused: Settings): string {
  const highestRate = Math.ceil(60 / (mandatoryInspTimeS(refused) + SAME_INSTANT_S)) - 1;
  const hosts = [current.mode, ...FIELDS.mode.choices.map(({ value }) => value)];
  const host = hosts.find((mode) => isUsedInMode('setRate', mode) && findConflict({ ...current, mode }) === null);
  const where = host === undefined || host === current.mode ? '' : ` in ${modeLabel(host)}`;
  return `Lower the rate to ${highestRate}/min or less${where}, then choose ${modeLabel(refused.mode)}.`;
}
