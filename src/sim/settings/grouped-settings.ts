import { defaultLowVteMl, findConflict } from './conflicts';
import { FIELD_KEYS, FIELDS, isChoiceKey, settingsFrom } from './fields';
import type { FieldKey, GroupedSettings, Settings } from './settings';

export function groupSettings(settings: Settings): GroupedSettings {
  const grouped: Record<keyof GroupedSettings, Partial<Record<keyof Settings, unknown>>> = {
    lung: {},
    effort: {},
    vent: {},
    alarmLimits: { isLowVteEdited: settings.isLowVteEdited },
  };
  for (const key of FIELD_KEYS) grouped[FIELDS[key].group][key] = settings[key];
  return grouped as GroupedSettings;
}

/** Reads grouped settings from a file or the database, and throws an error that names what is wrong. */
export function readGroupedSettings(source: unknown): Settings {
  const groups = source as Partial<Record<string, Partial<Record<string, unknown>> | null>> | null;
  const settings = settingsFrom((key) => groups?.[FIELDS[key].group]?.[key]);
  const problem = findProblem(settings);
  if (problem !== null) throw new Error(problem);
  // Format version 1 and files of cases have no flag: there, a limit at its default counts as unedited.
  const isFlagged = groups?.['alarmLimits']?.['isLowVteEdited'] === true;
  return { ...settings, isLowVteEdited: isFlagged || settings.lowVteMl !== defaultLowVteMl(settings) };
}

export function findProblem(settings: Settings): string | null {
  for (const key of FIELD_KEYS) {
    const requirement = unmetRequirement(key, settings[key]);
    if (requirement !== null) {
      return `${FIELDS[key].group}.${key} must be ${requirement}, but is ${describe(settings[key])}.`;
    }
  }
  return findConflict(settings);
}

function unmetRequirement(key: FieldKey, value: unknown): string | null {
  if (isChoiceKey(key)) {
    const allowed: unknown[] = FIELDS[key].choices.map((choice) => choice.value);
    return allowed.includes(value) ? null : `one of ${allowed.join(', ')}`;
  }
  const { min, max } = FIELDS[key];
  return typeof value === 'number' && value >= min && value <= max ? null : `a number from ${min} to ${max}`;
}

function describe(value: unknown): string {
  return value === undefined ? 'missing' : JSON.stringify(value);
}
