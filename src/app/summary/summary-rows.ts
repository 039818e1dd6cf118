import { ALARMS, type Priority } from '../../sim/monitor/alarms';
import { formatSetting, type VolumeUnit } from '../../sim/settings/field-text';
import { FIELDS } from '../../sim/settings/fields';
import { holdResultOf, type SessionEvent } from '../../sim/session-event';
import { describeHold, HOLD_NAMES } from '../session/hold-text';

export interface SummaryRow {
  readonly time: string;
  readonly title: string;
  readonly detail: string;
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

export function rowOf(event: SessionEvent, volumeUnit: VolumeUnit): SummaryRow {
  const time = formatClock(event.tS);
  switch (event.kind) {
    case 'setting': {
      const [from, to] = [event.from, event.to].map((value) => formatSetting(event.field, value, volumeUnit));
      return { time, title: FIELDS[event.field].label, detail: `${from} → ${to}` };
    }
    case 'alarm': {
      const { label, priority } = ALARMS[event.field];
      return { time, title: label, detail: PRIORITY_TEXTS[priority], priority };
    }
    case 'hold': {
      const result = holdResultOf(event);
      const unit = result === 'patientEffort' ? '' : ' cmH₂O';
      return { time, title: HOLD_NAMES[event.field], detail: describeHold(event.field, result) + unit };
    }
  }
}

export function countEvents(events: readonly SessionEvent[], kind: SessionEvent['kind']): number {
  return events.filter((event) => event.kind === kind).length;
}
