import { scaleMoneyFields } from '@waypurse/domain/records/rows';
import { TABLE_METADATA } from '@waypurse/domain/records/schema';
import { TABLE_NAMES } from '@waypurse/domain/records/tableNames';

import { buildWrite, SAMPLE_VALUES } from '../sampleRows';
import { SessionClient } from '../SessionClient';
import { describeOnBothStores, matchError } from './describeOnBothStores';

const MONEY_TABLES = TABLE_NAMES.filter((table) => TABLE_METADATA[table].moneyFields.length > 0);

describeOnBothStores('a currency change', {}, (api) => {
  const changeCurrency = (currency, account = api.account) =>
    account.fetchBody('POST', '/account/currency', { currency });

  test('to fewer decimals keeps the digits and every row', async () => {
    const expense = await api.account.createRow('expenses', { amountMinor: 4250 });
    expect(await changeCurrency('JPY')).toMatchObject({ currency: 'JPY', minorDigits: 2 });
    expect(await api.account.findRow('expenses', expense.id)).toEqual(expense);
  });

  test('reaches other phones through the users table', async () => {
    const { since } = await api.account.pullTable('users');
    await changeCurrency('EUR');
    expect((await api.account.pullTable('users', since)).rows).toMatchObject([{ currency: 'EUR' }]);
  });

  test.each(MONEY_TABLES)('to more decimals multiplies and restamps %s', async (table) => {
    const row = await api.account.createRow(table);
    await changeCurrency('KWD');
    const { rows, since } = await api.account.pullTable(table, row.syncedAt);
    expect(rows).toEqual([{ ...scaleMoneyFields(table, row, 2, 3), syncedAt: since }]);
  });

  test('leaves foreign amounts unchanged', async () => {
    const foreign = { foreignAmountMinor: 20_000, foreignCurrency: 'EUR', exchangeRate: '0.850' };
    const { id } = await api.account.createRow('expenses', { amountMinor: 17_000, ...foreign });
    await changeCurrency('KWD');
    expect(await api.account.findRow('expenses', id)).toMatchObject({
      amountMinor: 170_000,
      ...foreign,
    });
  });

  test('does not restamp a row that has no amount', async () => {
    const vehicle = await api.account.createRow('vehicles', { purchasePriceMinor: null });
    await changeCurrency('KWD');
    expect(await api.account.pullTable('vehicles')).toEqual({
      rows: [vehicle],
      since: vehicle.syncedAt,
    });
  });

  test('leaves other accounts unchanged', async () => {
    const expense = await api.account.createRow('expenses');
    await changeCurrency('KWD', await SessionClient.signUp(api.server.url));
    expect(await api.account.findRow('expenses', expense.id)).toEqual(expense);
  });

  test('makes ¥860 from an offline phone arrive as £860.00', async () => {
    const account = await SessionClient.signUp(api.server.url, 'JPY');
    await changeCurrency('GBP', account);
    const results = await account.pushActions(
      [[buildWrite('create', 'expenses', { amountMinor: 860 })]],
      0,
    );
    expect(results).toMatchObject([{ rows: [{ amountMinor: 86_000 }] }]);
  });

  test('scales each concurrent write exactly once', async () => {
    const writeExpenses = async () => {
      for (let count = 0; count < 5; count += 1) {
        await api.account.fetchBody('POST', '/expenses?minorDigits=2', {
          ...SAMPLE_VALUES.expenses,
          amountMinor: 7,
        });
      }
    };
    await Promise.all([
      writeExpenses(),
      changeCurrency('KWD'),
      changeCurrency('KWD'),
      writeExpenses(),
    ]);
    const { rows } = await api.account.pullTable('expenses');
    expect(rows.map(({ amountMinor }) => amountMinor)).toEqual(Array(10).fill(70));
  });

  test('is required before a write may state more digits', async () => {
    const reply = await api.account.send('POST', '/expenses?minorDigits=3', SAMPLE_VALUES.expenses);
    expect(reply).toMatchObject(matchError(400, 'invalid_field', 'minorDigits'));
  });

  test('is refused for an unknown code', async () => {
    const reply = await api.account.send('POST', '/account/currency', { currency: 'ZZZ' });
    expect(reply).toMatchObject(matchError(400, 'invalid_field', 'currency'));
  });
});
