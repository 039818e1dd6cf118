import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';

async function addUser(sql) {
  const id = randomUUID();
  await sql`insert into auth.users (id, email) values (${id}, ${`${id}@example.com`})`;
  return id;
}

const userIds = async (sql) => (await sql`select id from auth.users order by id`).map(({ id }) => id);

/** Runs a statement as Supabase's data API does: in the caller's role, with the token's subject in a setting. */
const runAs = (sql, role, userId, statement = 'select public.delete_own_account() as id') =>
  sql.begin(async (transaction) => {
    await transaction`select set_config('role', ${role}, true), set_config('request.jwt.claim.sub', ${userId}, true)`;
    return (await transaction.unsafe(statement))[0];
  });

test('delete_own_account deletes its caller and nobody else, and can be repeated', async ({ sql }) => {
  await addUser(sql);
  const others = await userIds(sql);
  const caller = await addUser(sql);
  await expect(runAs(sql, 'authenticated', caller, 'delete from auth.users')).rejects.toThrow('permission denied');

  expect(await runAs(sql, 'authenticated', caller)).toEqual({ id: caller });
  expect(await userIds(sql)).toEqual(others);
  expect(await runAs(sql, 'authenticated', caller)).toEqual({ id: caller });
  expect(await userIds(sql)).toEqual(others);
});

test('a signed-out caller cannot run it, and a token without a user deletes nobody', async ({ sql }) => {
  const user = await addUser(sql);
  const everyone = await userIds(sql);
  for (const subject of ['', user]) {
    await expect(runAs(sql, 'anon', subject)).rejects.toThrow('permission denied for function delete_own_account');
  }
  expect(await runAs(sql, 'authenticated', '')).toEqual({ id: null });
  expect(await userIds(sql)).toEqual(everyone);
});

test("it runs with its owner's rights and an empty search path", async ({ sql }) => {
  const [settings] = await sql`select prosecdef, proconfig from pg_proc where proname = 'delete_own_account'`;
  expect(settings).toEqual({ prosecdef: true, proconfig: ['search_path=""'] });
});
