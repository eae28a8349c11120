/** Browser tests import `test` and `expect` from here. */
import { type BrowserContext, expect, test as baseTest } from '@playwright/test';
import { startListening } from '@waypurse/server/src/http/listen';
import express from 'express';

import { createPreviewRouter } from '../../../dev/launcher/preview';
import { startPostgresServer } from '../../server/postgresServer';
import { TestAccount } from '../../support/TestAccount';
import { BrowserPhone } from './BrowserPhone';

interface WorkerFixtures {
  /** The API on a throwaway PostgreSQL database, and the optimised app. Both use free ports. */
  server: Awaited<ReturnType<typeof startPostgresServer>> & { appUrl: string };
}

interface TestFixtures {
  /** A new account in GBP that holds only the default categories. */
  account: TestAccount;
  /** The phone that shows `page`. It starts signed out. */
  phone: BrowserPhone;
  secondPhone: BrowserPhone;
  /** The test fails unless this ends empty. A test that expects an error removes it. */
  consoleErrors: string[];
  resetServerClock: void;
}

/** Runs in the page. React wraps an error that it recovers from, and Playwright drops the cause. */
function logErrorCauses() {
  addEventListener('error', ({ error }) => {
    if (error?.cause) console.error(`Caused by: ${error.cause.stack}`);
  });
}

async function collectErrors(context: BrowserContext, apiUrl: string, errors: string[]) {
  await context.addInitScript(logErrorCauses);
  context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
  context.on('console', (message) => {
    // Chromium logs every refused or failed API request, including those that the app handles.
    const isNetworkLog = message.location().url.startsWith(`${apiUrl}/`);
    if (message.type() === 'error' && !isNetworkLog) errors.push(message.text());
  });
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const site = express();
      const siteServer = await startListening(site, { host: '127.0.0.1', port: 0 });
      const apiServer = await startPostgresServer({ corsOrigins: [siteServer.url] });
      site.use(createPreviewRouter(apiServer.url));
      await provide({ ...apiServer, appUrl: siteServer.url });
      await Promise.all([siteServer.close(), apiServer.close()]);
    },
    { scope: 'worker' },
  ],

  resetServerClock: [
    async ({ server }, provide) => {
      server.clock.setTime(Date.now());
      await provide();
    },
    { auto: true },
  ],

  baseURL: ({ server }, provide) => provide(server.appUrl),

  consoleErrors: [
    async ({ context, server }, provide) => {
      const errors: string[] = [];
      await collectErrors(context, server.url, errors);
      await provide(errors);
      expect(errors, 'errors in the browser console').toEqual([]);
    },
    { auto: true },
  ],

  account: async ({ server }, provide) => provide(await TestAccount.signUp(server.url)),

  phone: async ({ page, server }, provide) => {
    await provide(new BrowserPhone(page, server.url));
    await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  },

  secondPhone: async ({ browser, server, consoleErrors }, provide) => {
    const context = await browser.newContext();
    await collectErrors(context, server.url, consoleErrors);
    await provide(new BrowserPhone(await context.newPage(), server.url));
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    await context.close();
  },
});

export { expect };
