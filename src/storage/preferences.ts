import { HEIGHT } from '../sim/settings/body-weight';
import { DEFAULT_PREFERENCES, SWEEPS_S, type Preferences } from './records';

const IS_VALID: Readonly<Record<keyof Preferences, (value: unknown) => boolean>> = {
  volumeUnit: (value) => value === 'mL' || value === 'L',
  sweepS: (value) => SWEEPS_S.some((sweepS) => sweepS === value),
  heightCm: (value) => typeof value === 'number' && value >= HEIGHT.min && value <= HEIGHT.max,
  sex: (value) => value === 'male' || value === 'female',
};

/** Each preference that is absent or damaged has its default, and costs the others nothing. */
export function readPreferences(stored: Partial<Preferences> = {}): Preferences {
  const soundKeys = (Object.keys(IS_VALID) as (keyof Preferences)[]).filter((key) => IS_VALID[key](stored[key]));
  return { ...DEFAULT_PREFERENCES, ...Object.fromEntries(soundKeys.map((key) => [key, stored[key]])) };
}
