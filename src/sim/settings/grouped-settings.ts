import { defaultLowVteMl, findConflict, findOutOfRange } from './conflicts';
import { FIELD_KEYS, FIELDS, settingsFrom } from './fields';
import type { GroupedSettings, Settings } from './settings';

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
  const problem = findOutOfRange(settings) ?? findConflict(settings);
  if (problem !== null) throw new Error(problem);
  // Format version 1 and files of cases have no flag: there, a limit at its default counts as unedited.
  const isFlagged = groups?.['alarmLimits']?.['isLowVteEdited'] === true;
  return { ...settings, isLowVteEdited: isFlagged || settings.lowVteMl !== defaultLowVteMl(settings) };
}
