import type { SessionEvent } from '../../sim/session-event';
import type { FieldKey } from '../../sim/settings/settings';

/** After this long the user has been watching the response, and the next step is a new decision. */
const LONGEST_STEP_GAP_S = 5;

/** A run of steps on one setting. */
export interface SettingChange {
  readonly kind: 'setting';
  /** The time of its first step. */
  readonly tS: number;
  readonly field: FieldKey;
  /** The old value, then the value after each step. */
  readonly values: string[];
  /** A setting that moved by itself because of it. */
  followed?: { readonly field: FieldKey; readonly from: string; readonly to: string };
}

export type LogEntry = SettingChange | Exclude<SessionEvent, { kind: 'setting' }>;

/** What the user did, as they would count it. Only a hold, another setting or a long gap ends a run of steps. */
export function entriesOf(events: readonly SessionEvent[]): LogEntry[] {
  const entries: LogEntry[] = [];
  let change: SettingChange | undefined;
  let lastStepS = 0;
  for (const event of events) {
    if (event.kind !== 'setting') {
      entries.push(event);
      if (event.kind === 'hold') change = undefined;
    } else if (event.isAutomatic) {
      if (change) change.followed = { field: event.field, from: change.followed?.from ?? event.from, to: event.to };
    } else {
      if (change?.field !== event.field || event.tS - lastStepS > LONGEST_STEP_GAP_S) {
        change = { kind: 'setting', tS: event.tS, field: event.field, values: [event.from] };
        entries.push(change);
      }
      change.values.push(event.to);
      lastStepS = event.tS;
    }
  }
  return entries;
}

export function countEntries(entries: readonly LogEntry[], kind: LogEntry['kind']): number {
  return entries.filter((entry) => entry.kind === kind).length;
}
