import { getBudgetSummary } from '@waypurse/domain/budgets/summary';
import { ALL_TIME } from '@waypurse/domain/calendar/day';
import { getCashFlow } from '@waypurse/domain/incomes/cashFlow';
import { getLeftToSpend } from '@waypurse/domain/incomes/leftToSpend';
import { sumAmounts } from '@waypurse/domain/money/amount';
import { DEFAULT_CATEGORIES } from '@waypurse/domain/records/defaultCategories';

import { startInMemoryServer } from '../../test/server/inMemoryServer';
import { buildLedger } from '../../test/support/ledger';
import { TestAccount } from '../../test/support/TestAccount';
import { createSampleAccountIfMissing, SAMPLE_LOGIN } from './account';
import { WARNING_CATEGORY } from './budgets';
import { buildSample } from './buildSample';

const INSTANTS = [
  '2027-01-01T00:30:00.000Z',
  '2028-02-29T12:00:00.000Z',
  '2027-10-31T23:30:00.000Z',
];

function listRows(now, table) {
  return buildSample(now)
    .rows.filter((entry) => entry.table === table)
    .map((entry) => entry.row);
}

function buildSampleLedger(now) {
  const rowsByTable = {};
  for (const { table, row } of buildSample(now).rows) (rowsByTable[table] ??= []).push(row);
  return buildLedger(rowsByTable);
}

describe.each(INSTANTS)('at %s', (now) => {
  test('a budget of this month is between 80% and 100% spent', () => {
    const month = now.slice(0, 7);
    const categoryId = DEFAULT_CATEGORIES[WARNING_CATEGORY].id;
    const budget = listRows(now, 'budgets').find(
      (row) => row.month === month && row.categoryId === categoryId,
    );
    const expenses = listRows(now, 'expenses').filter(
      (row) => row.date.startsWith(month) && row.categoryId === categoryId && !row.eventId,
    );

    const ratio = sumAmounts(expenses, (row) => row.amountMinor) / budget.limitMinor;

    expect(ratio).toBeGreaterThanOrEqual(0.8);
    expect(ratio).toBeLessThanOrEqual(1);
  });

  test('income covers the year’s spending and saving', () => {
    const savedMinor = sumAmounts(listRows(now, 'contributions'), (row) => row.amountMinor);

    expect(getCashFlow(buildSampleLedger(now), ALL_TIME).netMinor).toBeGreaterThan(savedMinor);
  });

  test('something is left to spend', () => {
    expect(getLeftToSpend(buildSampleLedger(now), now.slice(0, 10)).leftMinor).toBeGreaterThan(0);
  });

  test('a budget has rolled over', () => {
    expect(getBudgetSummary(buildSampleLedger(now), now.slice(0, 7)).carriedMinor).toBe(4450);
  });

  describe('with a server', () => {
    let server;

    beforeEach(async () => {
      jest.spyOn(Date, 'now').mockReturnValue(Date.parse(now));
      server = await startInMemoryServer();
    });

    afterEach(async () => {
      jest.restoreAllMocks();
      await server.close();
    });

    test('two starts store every sample expense once', async () => {
      await createSampleAccountIfMissing(server.url);
      await createSampleAccountIfMissing(server.url);

      const storedExpenses = await new TestAccount(server.url, SAMPLE_LOGIN).fetchRows('expenses');
      expect(storedExpenses).toHaveLength(listRows(now, 'expenses').length);
    });
  });
});

test('the same instant gives the same amounts', () => {
  const listAmounts = () => listRows(INSTANTS[0], 'expenses').map((row) => row.amountMinor);

  expect(listAmounts()).toEqual(listAmounts());
});
