import { isUnderWay } from './engine/hold';
import { STEP_S } from './engine/time';
import type { AlarmId } from './monitor/alarms';
import type { Readings } from './monitor/readings';
import { areAimsMet } from './scenarios/aims';
import { findScenario, SCENARIOS, type Scenario } from './scenarios/scenarios';
import type { SessionEvent } from './session-event';
import { proposeChange } from './settings/conflicts';
import { FIELD_KEYS } from './settings/fields';
import { readGroupedSettings } from './settings/grouped-settings';
import type { Change, GroupedSettings, Settings } from './settings/settings';
import { Simulation } from './simulation';
import { SAME_INSTANT_S } from './tolerances';

const MAX_RUN_S = 86_400;

export interface CaseResult extends Omit<Readings, 'drivingPressureCmH2O'> {
  readonly alarms: readonly AlarmId[];
  readonly events: readonly SessionEvent[];
  /** Only for a scenario. */
  readonly aimsMet?: boolean;
}

type CaseSource = Partial<Record<keyof GroupedSettings | 'scenarioId' | 'runSeconds' | 'changes', unknown>>;

/** Runs a case (see docs/code.md) from rest, takes the readings, then does an inspiratory hold. */
export function runCase(source: CaseSource): CaseResult {
  const scenario = readScenario(source.scenarioId);
  const log: SessionEvent[] = [];
  const simulation = new Simulation(
    scenario ? amendedSettings(scenario, source) : readGroupedSettings(source),
    (event) => log.push(event),
  );
  const runSeconds = readTimeS('runSeconds', source.runSeconds, MAX_RUN_S);
  const advance = (steps: number): void => {
    if (!simulation.advance(steps)) throw new Error('Simulation reset: the model gave a non-finite value.');
  };
  const runTo = (timeS: number): void => {
    advance(stepsBy(timeS) - stepsBy(simulation.timeS + STEP_S / 2));
  };

  for (const { atS, change } of readChanges(source.changes ?? [], runSeconds)) {
    runTo(atS);
    const refusal = simulation.change(change);
    if (refusal !== null) throw new Error(`The change at ${atS} s was refused. ${refusal}`);
  }
  runTo(runSeconds);
  const { drivingPressureCmH2O: _notReported, ...readings } = simulation.readings;
  const alarms = simulation.activeAlarms;
  const events = log.map(({ tS, kind, field, from, to }) => ({ tS, kind, field, from, to }) as SessionEvent);

  simulation.toggleHold('inspiratory');
  while (isUnderWay(simulation.hold('inspiratory'))) advance(1);
  const verdict = scenario && { aimsMet: areAimsMet(scenario, simulation.settings, simulation.observation) };
  return { ...readings, pplatCmH2O: simulation.readings.pplatCmH2O, alarms, events, ...verdict };
}

function stepsBy(timeS: number): number {
  return Math.floor((timeS + SAME_INSTANT_S) / STEP_S);
}

function readScenario(id: unknown): Scenario | undefined {
  if (id === undefined || id === null) return undefined;
  const scenario = typeof id === 'string' ? findScenario(id) : undefined;
  if (scenario) return scenario;
  const ids = SCENARIOS.map((known) => known.id).join(', ');
  throw new Error(`scenarioId must be one of ${ids}, but is ${JSON.stringify(id)}.`);
}

/** Groups given beside a scenario replace its values, field by field. */
function amendedSettings({ settings }: Scenario, { lung, effort, vent, alarmLimits }: CaseSource): Settings {
  const proposal = proposeChange(settings, readChange(Object.assign({}, lung, effort, vent, alarmLimits) as object));
  if ('refusal' in proposal) throw new Error(proposal.refusal);
  return proposal.settings;
}

function readTimeS(name: string, value: unknown, maxS: number): number {
  if (typeof value === 'number' && value >= 0 && value <= maxS) return value;
  throw new Error(`${name} must be a number from 0 to ${maxS}.`);
}

function readChanges(entries: unknown, runSeconds: number): { atS: number; change: Change }[] {
  if (!Array.isArray(entries)) throw new Error('changes must be a list.');
  return entries
    .map((entry: Record<string, unknown> | null, index) => {
      const { atS, ...fields } = entry ?? {};
      return { atS: readTimeS(`changes[${index}].atS`, atS, runSeconds), change: readChange(fields) };
    })
    .sort((a, b) => a.atS - b.atS);
}

/** Checks the names only: the simulation checks the values. */
function readChange(fields: object): Change {
  const unknown = Object.keys(fields).find((name) => !FIELD_KEYS.some((key) => key === name));
  if (unknown !== undefined) throw new Error(`There is no setting named ${JSON.stringify(unknown)}.`);
  return fields;
}
