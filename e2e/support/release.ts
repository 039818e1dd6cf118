import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sirv from 'sirv';
import { mockSupabase, sessionOf } from './mock-supabase';

export async function listen(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close().closeAllConnections() };
}

/** Builds the release against a local Supabase, and serves it from a subfolder of a plain static server. */
export async function serveRelease(supabase = mockSupabase()) {
  const mock = await listen(supabase);
  const root = mkdtempSync(join(tmpdir(), 'ventilator-'));
  execFileSync(process.execPath, ['--import=tsx', 'scripts/ng.ts', 'build', `--output-path=${root}`], {
    env: { ...process.env, SUPABASE_URL: mock.url, SUPABASE_PUBLISHABLE_KEY: 'sb_publishable_for_tests' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const site = await listen(sirv(root));
  return {
    appUrl: `${site.url}/browser/`,
    mockUrl: mock.url,
    folder: join(root, 'browser'),
    close() {
      mock.close();
      site.close();
      rmSync(root, { recursive: true });
    },
  };
}

export const sessionKey = (mockUrl) => `ventilator-session:${new URL(mockUrl).host}`;

/** Leaves the browser as an earlier sign-in would have. */
export async function storeSession(page, { appUrl, mockUrl }, email, expiresInS = 3600) {
  await page.goto(`${appUrl}icon.svg`);
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [sessionKey(mockUrl), JSON.stringify(sessionOf(email, expiresInS))],
  );
}
