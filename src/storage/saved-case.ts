import { readGroupedSettings } from '../sim/settings/grouped-settings';
import type { Settings } from '../sim/settings/settings';
import type { CaseRecord } from './records';

const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;

export interface CaseText {
  readonly name: string;
  readonly notes: string;
}

export interface CaseDraft extends CaseText {
  readonly id: string;
  readonly sourceScenarioId: string | null;
  readonly settings: Settings;
}

export interface SavedCase extends CaseDraft {
  readonly updatedAt: number;
}

/** A record that cannot be opened. It stays listed, so that the user can see it and delete it. */
export interface DamagedCase {
  readonly id: string;
  readonly name: string;
  readonly settings: null;
}

/** Counts code points after trimming, so that an emoji or a rare ideograph is one character. */
export function lengthOf(text: string): number {
  return Array.from(text.trim()).length;
}

export function nameProblem(name: string): string | null {
  const length = lengthOf(name);
  if (length === 0) return `Enter a name of 1 to ${MAX_NAME_LENGTH} characters.`;
  return length > MAX_NAME_LENGTH ? `The name has ${length} characters; the limit is ${MAX_NAME_LENGTH}.` : null;
}

export function notesProblem(notes: string): string | null {
  const length = lengthOf(notes);
  return length > MAX_NOTES_LENGTH ? `The notes have ${length} characters; the limit is ${MAX_NOTES_LENGTH}.` : null;
}

export function nameOfCopy(name: string): string {
  const suffix = ' (copy)';
  const kept = Array.from(name).slice(0, MAX_NAME_LENGTH - suffix.length);
  return kept.join('').trimEnd() + suffix;
}

export function readCase(record: CaseRecord): SavedCase | DamagedCase {
  const { id, sourceScenarioId, updatedAt } = record;
  const textOr = (value: unknown, fallback: string): string => (typeof value === 'string' ? value : fallback);
  const name = textOr(record.name, '') || 'Unnamed case';
  if (Number.isNaN(new Date(updatedAt).getTime()) || typeof updatedAt !== 'number') return { id, name, settings: null };
  try {
    return {
      id,
      name,
      notes: textOr(record.notes, ''),
      sourceScenarioId,
      updatedAt,
      settings: readGroupedSettings(record),
    };
  } catch {
    return { id, name, settings: null };
  }
}
