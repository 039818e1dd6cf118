import { ALARMS, type Priority } from '../../sim/monitor/alarms';
import { formatSetting, type VolumeUnit } from '../../sim/settings/field-text';
import { FIELDS } from '../../sim/settings/fields';
import type { FieldKey } from '../../sim/settings/settings';
import { holdResultOf } from '../../sim/session-event';
import type { SessionLog } from '../../storage/session-log';
import { describeHold, HOLD_NAMES } from '../session/hold-text';
import { countEntries, entriesOf, type LogEntry, type SettingChange } from './log-entries';

export interface SummaryRow {
  readonly time: string;
  readonly title: string;
  readonly detail: string;
  /** What moved by itself because of a change. */
  readonly sideEffect?: string;
  readonly priority?: Priority;
}

const PRIORITY_TEXTS: Readonly<Record<Priority, string>> = {
  high: 'High-priority alarm',
  medium: 'Medium-priority alarm',
  advisory: 'Advisory',
};

/** m:ss, or h:mm:ss from an hour on. */
export function formatClock(timeS: number): string {
  const wholeS = Math.floor(timeS + 1e-6);
  const [hours, minutes, seconds] = [Math.floor(wholeS / 3600), Math.floor(wholeS / 60) % 60, wholeS % 60];
  const pad = (part: number): string => String(part).padStart(2, '0');
  return hours > 0 ? `${hours}:${pad(minutes)}:${pad(seconds)}` : `${minutes}:${pad(seconds)}`;
}

export function rowOf(entry: LogEntry, volumeUnit: VolumeUnit): SummaryRow {
  const time = formatClock(entry.tS);
  switch (entry.kind) {
    case 'setting':
      return { time, title: FIELDS[entry.field].label, ...describeChange(entry, volumeUnit) };
    case 'alarm': {
      const { label, priority } = ALARMS[entry.field];
      return { time, title: label, detail: PRIORITY_TEXTS[priority], priority };
    }
    case 'hold': {
      const result = holdResultOf(entry);
      const unit = result === 'patientEffort' ? '' : ' cmH₂O';
      return { time, title: HOLD_NAMES[entry.field], detail: describeHold(entry.field, result) + unit };
    }
  }
}

/** A run in one line, such as "2:05 · 3 changes · 1 hold · no alarms". */
export function describeRun({ durationS, events }: SessionLog): string {
  const entries = entriesOf(events);
  const counted = (kind: LogEntry['kind'], noun: string): string => {
    const count = countEntries(entries, kind);
    return `${count || 'no'}\u00a0${noun}${count === 1 ? '' : 's'}`;
  };
  const counts = [counted('setting', 'change'), counted('hold', 'hold'), counted('alarm', 'alarm')];
  return [formatClock(durationS), ...counts].join(' · ');
}

function describeChange(
  { field, values, followed }: SettingChange,
  volumeUnit: VolumeUnit,
): Pick<SummaryRow, 'detail' | 'sideEffect'> {
  const path = (key: FieldKey, stops: string[]): string =>
    stops.map((value) => formatSetting(key, value, volumeUnit)).join(' → ');
  const detail = path(field, stopsOf(values));
  if (!followed || followed.from === followed.to) return { detail };
  const limitPath = path(followed.field, [followed.from, followed.to]);
  return { detail, sideEffect: `${FIELDS[followed.field].label} followed: ${limitPath}` };
}

/** The first and last value. A change that was taken back also shows how far it went, which may explain an alarm. */
function stopsOf(values: readonly string[]): string[] {
  const [first, second] = values;
  const last = values[values.length - 1];
  if (first !== last) return [first, last];
  // Choices have no distance, so of those the first one tried stands.
  const distance = (value: string): number => Math.abs(Number(value) - Number(first));
  return [first, values.reduce((far, value) => (distance(value) > distance(far) ? value : far), second), last];
}
