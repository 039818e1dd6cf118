import postgres from 'postgres';
import { expect, release, test as base } from '../../e2e/support/fixtures';

export { expect, release };

/** The code in the newest mail to an address. */
export async function mailedCode(email) {
  const mails = await (await fetch(`${release().mockUrl}/mails`)).json();
  return /\b\d{6}\b/.exec(mails.findLast(({ to }) => to === email).text)[0];
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  sql: async ({}, use) => {
    const sql = postgres(release().databaseUrl);
    await use(sql);
    await sql.end();
  },
});
