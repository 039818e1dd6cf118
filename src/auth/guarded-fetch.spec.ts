import { afterEach, expect, it, vi } from 'vitest';
import { guardedFetch } from './guarded-fetch';

const OTP = 'https://project.example/auth/v1/otp';
const REFRESH = 'https://project.example/auth/v1/token?grant_type=refresh_token';
const SESSION = { access_token: 'a', refresh_token: 'r', expires_in: 3600, user: { id: 'u' } };

const replyWith = (status, body) =>
  vi.stubGlobal('fetch', async () =>
    typeof body === 'object' ? Response.json(body, { status }) : new Response(body, { status }),
  );

afterEach(() => vi.restoreAllMocks());

it.each([
  [OTP, 403, { code: 'otp_expired' }],
  [REFRESH, 200, SESSION],
  [REFRESH, 400, { code: 'session_expired' }],
])('passes on the answer of %s with status %i', async (url, status, body) => {
  replyWith(status, body);
  const response = await guardedFetch(url);
  expect([response.status, await response.json()]).toEqual([status, body]);
});

it('passes on a 204', async () => {
  replyWith(204);
  expect((await guardedFetch(OTP)).status).toBe(204);
});

it.each([
  [429, 429],
  [500, 500],
  [540, 540],
  [200, 511],
  [403, 511],
  [511, 511],
])('reports plain text with status %i as a JSON %i', async (status, reported) => {
  replyWith(status, 'Plain text');
  const response = await guardedFetch(OTP);
  expect([response.status, await response.json()]).toEqual([reported, { message: `HTTP ${reported}` }]);
});

it.each([
  [400, {}],
  [400, 'Log in'],
  [409, { code: 'conflict' }],
  [429, { code: 'over_request_rate_limit' }],
  [503, SESSION],
  [200, null],
  ...Object.keys(SESSION).map((key) => [200, { ...SESSION, [key]: undefined }]),
])('throws on a refresh that is answered %i %j', async (status, body) => {
  replyWith(status, body);
  await expect(guardedFetch(REFRESH)).rejects.toThrow('neither a session nor a refusal');
  await expect(guardedFetch(new Request(REFRESH))).rejects.toThrow('neither a session nor a refusal');
});

it('gives up after 15 s, which it tells apart from having no network', async () => {
  const timer = new AbortController();
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(timer.signal);
  vi.stubGlobal('fetch', () => Promise.reject(new TypeError('Failed to fetch')));
  await expect(guardedFetch(OTP)).rejects.toThrow('Failed to fetch');

  vi.stubGlobal('fetch', (_, { signal }) => new Promise((_, reject) => signal?.addEventListener('abort', reject)));
  const response = guardedFetch(OTP);
  timer.abort();
  expect((await response).status).toBe(408);
  expect(timeout).toHaveBeenCalledWith(15_000);
});
