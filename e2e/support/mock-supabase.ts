import { createHash, randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';

export const MOCK_CODE = '246810';

export function userIdOf(email) {
  const hex = createHash('sha1').update(email).digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

export function sessionOf(email, expiresInS = 3600) {
  const expiresAt = Math.floor(Date.now() / 1000) + expiresInS;
  const user = { id: userIdOf(email), email, aud: 'authenticated' };
  const parts = [{ alg: 'HS256' }, { sub: user.id, exp: expiresAt }, 'signature'];
  return {
    access_token: parts.map((part) => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.'),
    token_type: 'bearer',
    expires_in: 3600,
    expires_at: expiresAt,
    refresh_token: `${randomUUID()} ${email}`,
    user,
  };
}

export const failure = (status, code, message = 'Refused') => ({ status, body: { code, message } });

function deleteCaller({ authorization }) {
  const claims = authorization.split('.')[1];
  if (!claims) return failure(401, '42501', 'permission denied for function delete_own_account');
  return { status: 200, json: JSON.parse(Buffer.from(claims, 'base64url').toString()).sub };
}

/** A reply's `body` goes as HTML if it is a string, and otherwise as JSON; `json` always goes as JSON. */
function usualReply(endpoint, body, headers) {
  if (endpoint === 'delete_own_account') return deleteCaller(headers);
  if (endpoint === 'otp') return { status: 200, body: {} };
  if (endpoint === 'logout') return { status: 204, body: '' };
  if (endpoint === 'token') return { status: 200, body: sessionOf(body.refresh_token.split(' ')[1]) };
  if (endpoint !== 'verify') return failure(404, 'not_found', 'Not found');
  return body.token === MOCK_CODE
    ? { status: 200, body: sessionOf(body.email.toLowerCase()) }
    : failure(403, 'otp_expired', 'Token has expired or is invalid');
}

/**
 * Answers as Supabase is documented to. Tests run side by side, so each names itself in an
 * `x-test` header, and uses `/control` to set its own replies and to read its own requests.
 */
export function mockSupabase() {
  const tests = new Map();
  return async (request, response) => {
    const url = new URL(request.url, 'http://mock');
    const testId = request.headers['x-test'];
    if (!tests.has(testId)) tests.set(testId, { replies: {}, requests: [] });
    const test = tests.get(testId);
    const body = JSON.parse((await text(request)) || '{}');

    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', request.headers['access-control-request-headers'] ?? '*');
    // Without this header the client ignores an error's `code`.
    response.setHeader('Access-Control-Expose-Headers', 'X-Supabase-Api-Version');
    response.setHeader('X-Supabase-Api-Version', request.headers['x-supabase-api-version'] ?? '');
    if (request.method === 'OPTIONS') return response.writeHead(204).end();
    if (url.pathname === '/control') {
      Object.assign(test.replies, body);
      return response.end(JSON.stringify(test.requests));
    }

    const endpoint = url.pathname.replace(/^\/(auth\/v1|rest\/v1\/rpc)\//, '');
    test.requests.push({ endpoint, query: url.search, body });
    const reply = { ...usualReply(endpoint, body, request.headers), ...test.replies[endpoint] };
    if (reply.hangs) return;
    const isText = typeof reply.body === 'string';
    response.writeHead(reply.status, { 'Content-Type': isText ? 'text/html' : 'application/json' });
    response.end(isText ? reply.body : JSON.stringify(reply.body ?? reply.json));
  };
}

/** Keeps a page's matching requests from leaving until the returned function is called. */
export async function holdRequests(page, pattern) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(pattern, (route) => held.then(() => route.continue()));
  return release;
}
