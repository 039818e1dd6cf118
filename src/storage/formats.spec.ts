import { describe, expect, it } from 'vitest';
import { device, namesOf } from './testing/device';
import version1 from './testing/version-1.json';
import version2 from './testing/version-2.json';
import { purgeDeletedCases } from './user-rows';

const SCHEMA_1 = { savedCases: 'id, [userId+updatedAt], deleted', sessionLogs: 'id, userId', preferences: 'userId' };
const SCHEMA_2 = { ...SCHEMA_1, sessionLogs: 'id, userId, caseRef, *savedAs' };

const flat = ({ lung, effort, vent, alarmLimits }) => ({ ...lung, ...effort, ...vent, ...alarmLimits });
const opened = ({ id, name, notes, sourceScenarioId, updatedAt, ...groups }) => ({
  ...{ id, name, notes, sourceScenarioId, updatedAt },
  settings: flat(groups),
});

describe('format version 1', () => {
  const [storedCase] = version1.savedCases;

  it('opens whole', async () => {
    await device.install(1, SCHEMA_1, version1);
    expect(await device.a.listCases(10)).toMatchObject([opened(storedCase)]);
    const logs = await device.a.listLogs(['case:c1']);
    expect(logs.map((log) => ({ ...log, userId: 'a' }))).toEqual([{ ...version1.sessionLogs[0], savedAs: [] }]);
    expect(await device.a.getPreferences()).toEqual({ volumeUnit: 'L', sweepS: 12, heightCm: 160, sex: 'female' });
  });

  it.each([
    ['VC_SIMV', 218, false],
    ['VC_SIMV', 150, true],
    ['PSV', 150, false],
    ['PSV', 218, true],
  ])('in %s at VT 435, a low-Vte limit of %i has edited = %s', async (mode, lowVteMl, isLowVteEdited) => {
    const vent = { ...storedCase.vent, mode };
    const alarmLimits = { ...storedCase.alarmLimits, lowVteMl };
    await device.install(1, SCHEMA_1, { savedCases: [{ ...storedCase, vent, alarmLimits }] });
    expect((await device.a.getCase('c1')).settings).toMatchObject({ lowVteMl, isLowVteEdited });
  });

  it('gets its copies', async () => {
    await device.install(1, SCHEMA_1, version1);
    await device.a.recovery.run();
    expect(device.key('a/case/c1')).toEqual(storedCase);
  });

  it('loses a case that it had deleted, and the logs that it left', async () => {
    await device.install(1, SCHEMA_1, { ...version1, savedCases: [{ ...storedCase, deleted: 1 }] });
    await device.a.recovery.run();
    await purgeDeletedCases(device.db);
    expect([await device.db.savedCases.count(), await device.db.sessionLogs.count()]).toEqual([0, 0]);
    expect(device.keys()).toEqual([]);
  });
});

describe('format version 2', () => {
  const [storedCase] = version2.savedCases;
  const { 'a/case/c3': copy, 'a/draft': storedDraft } = version2.keys;

  it('opens whole', async () => {
    await device.install(2, SCHEMA_2, version2);
    await device.a.recovery.run();
    expect(await device.a.listCases(10)).toEqual([opened(storedCase), opened(copy)]);
    const logs = await device.a.listLogs(['case:c2']);
    expect(logs.map((log) => ({ ...log, userId: 'a' }))).toEqual(version2.sessionLogs);
    expect(await device.a.getPreferences()).toEqual({ volumeUnit: 'mL', sweepS: 3, heightCm: 170, sex: 'male' });
    expect(await device.a.getDraft()).toEqual({
      origin: { source: 'new', id: '' },
      caseId: 'c3',
      baseline: { name: 'Only a copy', notes: '', sourceScenarioId: null, settings: flat(copy) },
      settings: { ...flat(copy), pressureSupportCmH2O: 5 },
      logIds: ['l3'],
    });
  });

  it('is what the app writes', async () => {
    await device.install(2, SCHEMA_2, version2);
    await device.a.saveCase('c2', await device.a.getCase('c2'));
    await device.a.saveLog(await device.a.getLog('l2'));
    await device.a.setDraft(await device.a.getDraft());
    const rewritten = { ...storedCase, updatedAt: expect.closeTo(Date.now(), -3) };
    expect(await device.db.savedCases.toArray()).toEqual([rewritten]);
    expect(device.key('a/case/c2')).toEqual(rewritten);
    expect(await device.db.sessionLogs.toArray()).toEqual(version2.sessionLogs);
    expect(device.key('a/draft')).toEqual(storedDraft);
    expect(await namesOf(device.b)).toEqual([]);
  });
});
