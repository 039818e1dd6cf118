import { getRequestListener } from '@hono/node-server';
import { App } from '@supabase/lite';
import { createPostgresConnection } from '@supabase/lite/postgres';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import postgres from 'postgres';

const MIGRATIONS = 'supabase/migrations';

/** A hosted project starts with these roles, and grants them every new function. */
const HOSTED_DEFAULTS = `
  create role anon nologin;
  create role authenticated nologin;
  alter default privileges in schema public grant all on functions to anon, authenticated;`;

/** Lite passes the caller's identity on to PostgreSQL only if some table has row security. */
const IDENTIFY_CALLERS = 'create table public.unused (); alter table public.unused enable row level security';

/** Supabase's own small server, with our migrations. Used as a library it sends no telemetry; only its command does. */
export async function startSupabaseLite(databaseUrl) {
  const mails = [];
  const connection = createPostgresConnection({ url: databaseUrl });
  const lite = new App({
    connection,
    auth: { enabled: true, jwt_secret: randomUUID(), publishable_key: 'sb_publishable_for_tests' },
    options: { drivers: { email: { send: async (mail) => void mails.push(mail) } } },
  });
  const sql = postgres(databaseUrl);
  await sql.unsafe(HOSTED_DEFAULTS);
  await sql.unsafe(IDENTIFY_CALLERS);
  await lite.ensureSystemSchema();
  for (const name of readdirSync(MIGRATIONS).sort()) await sql.file(join(MIGRATIONS, name));
  await sql.end();

  const answer = (request) => (request.url.endsWith('/mails') ? Response.json(mails) : relay(request, lite));
  return { handler: getRequestListener(answer, { overrideGlobalObjects: false }), close: () => connection.close() };
}

/** Makes up two differences from hosted Supabase: Lite's Auth sends no CORS headers, and lacks the code type `email`. */
async function relay(request, lite) {
  const { url, method, headers } = request;
  let body = (await request.text()) || undefined;
  if (body && url.endsWith('/verify')) body = body.replace('"type":"email"', '"type":"magiclink"');
  const reply = await lite.fetch(new Request(url, { method, headers, body }));
  const response = new Response(reply.body, reply);
  response.headers.set('Access-Control-Allow-Origin', '*');
  response.headers.set('Access-Control-Allow-Headers', headers.get('Access-Control-Request-Headers') ?? '');
  return response;
}
