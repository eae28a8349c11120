import { expect, type Page } from '@playwright/test';

/** Sets the `DayField` that has `label` to `day`, which is `YYYY-MM-DD`. */
export async function pickDay(page: Page, label: string, day: string) {
  const sheet = page.getByRole('dialog', { name: label, exact: true });
  await page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
  await sheet.getByRole('textbox').fill(day);
  await sheet.getByRole('button', { name: 'Done' }).click();
  await expect(sheet).toBeHidden();
}
