/** Renders every icon and splash image from assets/mark.svg. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../chromium';
import { ROOT_DIRECTORY } from '../expo';

interface Icon {
  file: string;
  size: number;
  /** The mark's width as a fraction of `size`. */
  scale: number;
  color: string;
  background?: string;
}

const GREEN = '#23524A';
const MINT = '#6FC0A8';
const NEAR_BLACK = '#07110E';
const WHITE = '#FFFFFF';

// Android masks adaptive icons to a circle that may be only 66/108 of their width.
const ADAPTIVE_SCALE = 0.48;

const ICONS: Icon[] = [
  { file: 'icon.png', size: 1024, scale: 0.66, color: WHITE, background: GREEN },
  { file: 'ios-dark.png', size: 1024, scale: 0.66, color: MINT, background: NEAR_BLACK },
  { file: 'ios-tinted.png', size: 1024, scale: 0.66, color: WHITE, background: '#000000' },
  { file: 'android-foreground.png', size: 1024, scale: ADAPTIVE_SCALE, color: WHITE },
  { file: 'android-notification.png', size: 96, scale: 1, color: WHITE },
  { file: 'splash-light.png', size: 512, scale: 1, color: GREEN },
  { file: 'splash-dark.png', size: 512, scale: 1, color: MINT },
];

async function renderIcons(): Promise<void> {
  const assetsDirectory = path.join(ROOT_DIRECTORY, 'assets');
  const mark = await readFile(path.join(assetsDirectory, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  for (const { file, size, scale, color, background = 'transparent' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
      svg { width: ${size * scale}px; color: ${color} }
    </style>${mark}`);
    await page.screenshot({
      path: path.join(assetsDirectory, 'icons', file),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
