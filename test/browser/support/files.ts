import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** Answers the file chooser that `openPicker` opens. */
export async function chooseFile(
  page: Page,
  openPicker: () => Promise<void>,
  file: { name: string; buffer: Buffer },
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles({ mimeType: 'application/octet-stream', ...file });
}

/** Returns the file that `share` passes to the share sheet, which is a download in the browser. */
export async function receiveSharedFile(page: Page, share: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), share()]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}
