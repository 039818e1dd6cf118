import { ESLint } from 'eslint';
import { expect, it } from 'vitest';

const eslint = new ESLint();
const ENGINE_FILE = 'src/sim/engine/time.ts';

it.each([
  [ENGINE_FILE, "export { Dexie } from 'dexie';", 'no-restricted-imports'],
  [ENGINE_FILE, "export { App } from '@capacitor/app';", 'no-restricted-imports'],
  [ENGINE_FILE, "export { of } from 'rxjs';", 'no-restricted-imports'],
  [ENGINE_FILE, "export { UserStore } from '../../storage/user-store';", 'no-restricted-imports'],
  [ENGINE_FILE, 'export const count = localStorage.length;', 'no-undef'],
  [ENGINE_FILE, 'export const nowMs = Date.now();', 'no-restricted-globals'],
  [
    'e2e/fit.spec.ts',
    "test('a', ({ page }) => { expect(page).toHaveURL('b'); });",
    'playwright/missing-playwright-await',
  ],
])('in %s, the linter refuses %s', async (filePath, code, ruleId) => {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  expect(messages.map((message) => message.ruleId)).toContain(ruleId);
});
