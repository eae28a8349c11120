import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { saveSample } from '../../dev/sample/account';
import { expect, test } from './support/fixtures';

const ROUTE_DIRECTORY = join(__dirname, '../../app/routes');
const SIGNED_OUT_PATTERNS = ['sign-in', 'sign-up', 'reset'];
const TABLES_BY_SEGMENT = {
  vehicles: 'vehicles',
  events: 'events',
  goals: 'savings-goals',
  timeline: 'timeline-entries',
};

/** For each path pattern, the buttons that open its main sheets. */
const SHEET_BUTTONS = {
  '': ['Add expense', /^Left to spend/],
  expenses: [/^Month:/, /^Event:/],
  income: ['Add income'],
  budgets: [/^Garden/],
  categories: ['Add category'],
  'merchants/:name': ['Rename or merge'],
  reminders: ['Add reminder', /^Window cleaner/],
  'vehicles/:id': ['Edit vehicle', 'Add a cost'],
  'events/:id': ['Edit event'],
  'goals/:id': ['Edit goal'],
  timeline: ['Add entry'],
  settings: ['Delete account'],
};

/** The last heading of each screen that renders in stages. */
const LAST_HEADINGS = { '': 'Latest', insights: 'Recommendations' };

/** Reads the source, because the route modules import React Native, which Node cannot load. */
function listPathPatterns() {
  return readdirSync(ROUTE_DIRECTORY).flatMap((fileName) => {
    const source = readFileSync(join(ROUTE_DIRECTORY, fileName), 'utf8');
    return [...source.matchAll(/path: '(.*?)'/g)].map(([, pattern]) => pattern);
  });
}

function fillPattern(pattern: string, sample) {
  const table = TABLES_BY_SEGMENT[pattern.split('/')[0]];
  return pattern
    .replace(':id', () => sample.rows.find((entry) => entry.table === table).row.id)
    .replace(':name', 'Greenbarrow');
}

async function expectNoSeriousViolations(page: Page, viewName: string) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], selectors: false, preload: false })
    // The default mode opens another page for each analysis, to merge the results of iframes.
    .setLegacyMode()
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(seriousViolations, `axe violations in ${viewName}`).toEqual([]);
}

/** Follows a link inside the running app, which is much faster than loading the page again. */
async function openPath(page: Page, path: string) {
  if (new URL(page.url()).pathname === `/${path}`) return;
  const previousText = await page.locator('main').innerText();
  await page.evaluate((url) => {
    history.pushState({}, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/${path}`);
  await expect(page.locator('main')).not.toHaveText(previousText, { useInnerText: true });
}

async function auditScreen(page: Page, path: string) {
  await openPath(page, path);
  await expect(page.getByRole('heading', { name: LAST_HEADINGS[path] }).first()).toBeVisible();
  await expect(page).toHaveURL(`/${path}`);
  await expectNoSeriousViolations(page, `/${path}`);
}

async function auditSheet(page: Page, buttonName: string | RegExp) {
  const sheet = page.getByRole('dialog');
  const closeButton = sheet.getByRole('button', { name: /^(Cancel|Close)$/ });
  await page.getByRole('button', { name: buttonName, exact: true }).first().click();
  // A trial click waits for the opening animation to end.
  await closeButton.click({ trial: true });
  await expectNoSeriousViolations(page, `the sheet of ${buttonName}`);
  await closeButton.click();
  await expect(sheet).toBeHidden();
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`no ${colorScheme} screen or sheet has a serious axe violation or a console error`, async ({
    page,
    phone,
    account,
  }) => {
    test.slow();
    const sample = await saveSample(account.send);
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.goto('/sign-in');
    for (const pattern of SIGNED_OUT_PATTERNS) await auditScreen(page, pattern);

    await phone.signIn(account);
    for (const pattern of listPathPatterns()) {
      if (SIGNED_OUT_PATTERNS.includes(pattern)) continue;
      await auditScreen(page, fillPattern(pattern, sample));
      for (const buttonName of SHEET_BUTTONS[pattern] ?? []) await auditSheet(page, buttonName);
    }
  });
}
