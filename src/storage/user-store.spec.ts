import 'fake-indexeddb/auto';
import { Dexie } from 'dexie';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { NEW_CASE } from '../sim/settings/fields';
import { Database } from './database';
import { nameOfCopy } from './saved-case';
import version1 from './testing/version-1.json';
import { UserStore } from './user-store';

const [storedCase] = version1.savedCases;
const draft = { id: 'c2', name: 'Mine', notes: '', sourceScenarioId: null, settings: NEW_CASE };
let db, a, b;

beforeEach(async () => {
  // Written with its own schema, as a released version 1 left it.
  const released = new Dexie('ventilator-simulation');
  released
    .version(1)
    .stores({ savedCases: 'id, [userId+updatedAt], deleted', sessionLogs: 'id, userId', preferences: 'userId' });
  for (const [table, rows] of Object.entries(version1)) await released.table(table).bulkAdd(rows);
  released.close();
  db = new Database();
  [a, b] = ['a', 'b'].map((userId) => new UserStore(db, userId));
});

afterEach(() => db.delete());

it('opens everything stored in format version 1', async () => {
  const { lung, effort, vent, alarmLimits, name, notes, sourceScenarioId } = storedCase;
  const settings = { ...lung, ...effort, ...vent, ...alarmLimits };
  expect(await a.listCases(10)).toMatchObject([{ name, notes, sourceScenarioId, settings }]);
  expect(await a.getLog('l1')).toEqual(version1.sessionLogs[0]);
  expect(await a.getPreferences()).toEqual(version1.preferences[0]);
});

it('writes a case back in the same form, changing only the time', async () => {
  await a.saveCase(await a.getCase('c1'));
  expect(await db.savedCases.toArray()).toMatchObject([{ ...storedCase, updatedAt: expect.closeTo(Date.now(), -5) }]);
});

it("keeps one user from reading, overwriting or deleting another's", async () => {
  expect(await b.listCases(10)).toEqual([]);
  expect(await b.getCase('c1')).toBeNull();
  expect(await b.getLog('l1')).toBeNull();
  expect(await b.getPreferences()).toMatchObject({ volumeUnit: 'mL', sweepS: 12 });
  await expect(b.saveCase({ ...draft, id: 'c1' })).rejects.toThrow();
  await b.deleteCase('c1');
  expect(await db.savedCases.toArray()).toEqual([storedCase]);
});

it('hides a deleted case at once, and purges only that', async () => {
  await a.saveCase(draft);
  await a.deleteCase('c1');
  expect(await a.getCase('c1')).toBeNull();
  expect(await db.savedCases.count()).toBe(2);
  await db.purgeDeletedCases();
  expect(await db.savedCases.toArray()).toMatchObject([{ id: 'c2' }]);
});

it.each([{ vent: null }, { lung: { ...storedCase.lung, ibwKg: 'heavy' } }, { updatedAt: 'yesterday' }])(
  'lists a damaged record by name, without settings',
  async (damage) => {
    await db.savedCases.update('c1', damage);
    expect(await a.listCases(10)).toEqual([{ id: 'c1', name: storedCase.name, settings: null }]);
  },
);

it('keeps the name of a copy within the limit', async () => {
  expect(nameOfCopy('🫁'.repeat(60))).toBe(`${'🫁'.repeat(53)} (copy)`);
  await expect(a.saveCase({ ...draft, name: 'x'.repeat(61) })).rejects.toThrow('the limit is 60');
});
