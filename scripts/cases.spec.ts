import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import references from '../src/sim/testing/reference-cases.json';

it('prints a line for each good case, and names each bad one', () => {
  const { expected, tolerance, ...bare } = references[0];
  const folder = mkdtempSync(join(tmpdir(), 'cases-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'cases.json');
  writeFileSync(file, JSON.stringify([{ ...bare, name: 'Bad', lung: {} }, bare]));

  const run = spawnSync(`npm run --silent cases -- "${file}"`, { shell: true, encoding: 'utf8' });
  expect(run.status).toBe(1);
  expect(run.stderr).toContain('Case 1 (Bad): lung.complianceMlPerCmH2O must be a number from 5 to 150');
  const { name, alarms, events, ...readings } = JSON.parse(run.stdout);
  expect([name, alarms, events]).toEqual([bare.name, [], []]);
  expect(Object.keys(readings).sort()).toEqual(Object.keys(expected).sort());
  expect(Math.abs(readings.pplatCmH2O - expected.pplatCmH2O)).toBeLessThan(tolerance.pplatCmH2O);
});
