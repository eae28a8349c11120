/** Writes docs/screenshots from the sample account. It takes the settings of `npm run preview`. */
import path from 'node:path';

import { type Browser, chromium, type Page } from '@playwright/test';

import { getLaunchOptions } from '../chromium';
import { ROOT_DIRECTORY } from '../expo';
import { startDevApi } from '../launcher/api';
import { startPreview } from '../launcher/preview';
import { HOST, readDevSettings } from '../launcher/settings';
import { createSampleAccountIfMissing, SAMPLE_LOGIN } from '../sample/account';

type ColorScheme = 'light' | 'dark';

interface Screen {
  url: string;
  /** The buttons to press, in order, after `url` has loaded. */
  buttonNames?: (string | RegExp)[];
}

const SCREENS: Record<ColorScheme, Screen[]> = {
  light: [
    { url: '/' },
    { url: '/', buttonNames: ['Add expense', '1', '2', 'Decimal point', '4', '0'] },
    { url: '/insights' },
    { url: '/vehicles', buttonNames: [/^Blue hatchback/] },
    { url: '/timeline' },
  ],
  dark: [
    { url: '/expenses' },
    { url: '/budgets' },
    { url: '/goals', buttonNames: [/^Honeymoon/] },
    { url: '/events', buttonNames: [/^Edinburgh break/] },
    { url: '/reminders', buttonNames: ['Turn on notifications', 'Allow'] },
  ],
};

/** Both sides scale to whole pixels, so the strip does not resample its images. */
const VIEWPORT = { width: 392, height: 844 };
const DEVICE_SCALE_FACTOR = 1.25;
/** Long enough for a sheet to slide in, and for a chart to load its engine and draw. */
const RENDER_DELAY_MS = 3000;

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

async function signIn(page: Page): Promise<void> {
  await page.goto('/sign-in');
  await page.getByLabel('Email', { exact: true }).fill(SAMPLE_LOGIN.email);
  await page.getByLabel('Password', { exact: true }).fill(SAMPLE_LOGIN.password);
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Not now');
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}

async function captureScreen(page: Page, { url, buttonNames = [] }: Screen): Promise<Buffer> {
  await page.goto(url);
  await page.getByRole('heading').first().waitFor();
  for (const name of buttonNames) await pressButton(page, name);
  await page.waitForTimeout(RENDER_DELAY_MS);
  return page.screenshot();
}

async function writeStrip(page: Page, images: Buffer[], filePath: string): Promise<void> {
  const elements = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.goto('about:blank');
  await page.setContent(`<style>
    main { display: flex; gap: 24px; padding: 4px; width: max-content }
    img { width: ${VIEWPORT.width}px; outline: 2px solid #6E8F87; border-radius: 28px }
  </style><main>${elements.join('')}</main>`);
  await page.locator('main').screenshot({ path: filePath, omitBackground: true });
}

async function captureScheme(
  browser: Browser,
  baseURL: string,
  colorScheme: ColorScheme,
): Promise<void> {
  const page = await browser.newPage({
    baseURL,
    colorScheme,
    locale: 'en-GB',
    viewport: VIEWPORT,
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
  });
  await signIn(page);
  const images: Buffer[] = [];
  for (const screen of SCREENS[colorScheme]) images.push(await captureScreen(page, screen));
  await writeStrip(page, images, path.join(ROOT_DIRECTORY, `docs/screenshots/${colorScheme}.png`));
}

async function takeScreenshots(): Promise<void> {
  const settings = await readDevSettings();
  const api = await startDevApi(settings);
  await createSampleAccountIfMissing(api.url);
  await startPreview(settings.appPort, api.url);

  const appUrl = `http://${HOST}:${settings.appPort}`;
  const browser = await chromium.launch(getLaunchOptions());
  await captureScheme(browser, appUrl, 'light');
  await captureScheme(browser, appUrl, 'dark');
  await browser.close();
}

// The two servers would keep the process running.
void takeScreenshots().then(() => process.exit(0));
