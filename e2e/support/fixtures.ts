import { test as base, expect } from '@playwright/test';
import { App } from './app';

export { expect };

export const release = () => JSON.parse(process.env.RELEASE);

export const test = base.extend({
  /** Also fails a test if the page throws, or fetches from anywhere but its own folder and Supabase. */
  app: async ({ page, context }, use, { testId, repeatEachIndex }) => {
    const { appUrl, mockUrl } = release();
    const allowed = [appUrl, `${mockUrl}/auth/v1/`, `${mockUrl}/rest/v1/rpc/delete_own_account`];
    const faults = [];
    await context.setExtraHTTPHeaders({ 'x-test': testId + repeatEachIndex });
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => message.text().startsWith('ERROR') && faults.push(message.text()));
    page.on('request', (request) => {
      if (!allowed.some((prefix) => request.url().startsWith(prefix))) faults.push(request.url());
    });
    await use(new App(page, release()));
    expect(faults).toEqual([]);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  supabase: async ({}, use, { testId, repeatEachIndex }) => {
    const control = async (replies) => {
      const init = { method: 'POST', headers: { 'x-test': testId + repeatEachIndex }, body: JSON.stringify(replies) };
      return (await fetch(`${release().mockUrl}/control`, init)).json();
    };
    await use({
      /** Replaces an endpoint's reply; null brings back the usual one. */
      reply: (endpoint, reply) => control({ [endpoint]: reply }),
      requests: async (endpoint) => (await control({})).filter((request) => request.endpoint === endpoint),
    });
  },
});
