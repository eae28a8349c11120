import { getLocalDay } from '@waypurse/domain/calendar/day';
import { addMonths, getCalendarMonth } from '@waypurse/domain/calendar/month';

import { expect, test } from './support/fixtures';

test('Home copies last month’s limit, and rollover adds what was left of it', async ({
  page,
  phone,
  account,
}) => {
  const lastMonth = addMonths(getCalendarMonth(getLocalDay(Date.now())), -1);
  await account.seedRows('budgets', [{ month: lastMonth, limitMinor: 10_000 }]);
  await account.seedRows('expenses', [{ date: `${lastMonth}-10`, amountMinor: 7000 }]);
  await phone.signIn(account);

  await phone.pressButton('Copy last month');
  await phone.pressButton('Budgets');
  await phone.pressButton(/^Food.*£0.00 of £100.00/);
  await page.getByRole('switch', { name: 'Roll over' }).click();
  await phone.pressButton('Save');

  await expect(
    page.getByRole('button', { name: /£100.00 limit · £30.00 rolled over £0.00 of £130.00/ }),
  ).toBeVisible();
});
