import { getBudgetSummary, getUnbudgetedTotal } from '@waypurse/domain/budgets/summary';
import { addMonths, getMonthOfDay, getMonthRange } from '@waypurse/domain/calendar/month';
import { filterExpenses } from '@waypurse/domain/expenses/filters';
import { getSpendingTotals, getTotalsByMonth } from '@waypurse/domain/expenses/totals';
import { getLeftToSpend } from '@waypurse/domain/incomes/leftToSpend';
import { getBriefing } from '@waypurse/domain/insights/briefing';
import { compareBudgets } from '@waypurse/domain/insights/budgetComparison';
import { listCategoryShares } from '@waypurse/domain/insights/categoryShares';
import { getForecast } from '@waypurse/domain/insights/forecast';
import { getHealthScore } from '@waypurse/domain/insights/healthScore';
import { getRangeOfMonths } from '@waypurse/domain/insights/period';
import { createRuleContext, listRecommendations } from '@waypurse/domain/insights/recommendations';
import { getTrend } from '@waypurse/domain/insights/trend';
import { rankMerchants } from '@waypurse/domain/merchants/spending';

import { buildLedger } from '../support/ledger';
import * as reference from './reference';
import { checkScenarios } from './scenarios';

function getCurrentPeriod(rows, today) {
  const month = getMonthOfDay(today, rows.user.monthStartDay);
  return {
    month,
    monthNumber: reference.getMonthNumber(rows, today),
    span: { first: month, last: month },
    range: getMonthRange(month, rows.user.monthStartDay),
  };
}

/** The ledger as it is during start-up, without the expenses before `firstLoadedMonth`. */
function buildPartialLedger(ledger, firstLoadedMonth) {
  const expenses = new Map(
    [...ledger.tables.expenses].filter(([month]) => month >= firstLoadedMonth),
  );
  if (expenses.size === ledger.tables.expenses.size) return ledger;
  const storedTotals = new Map(
    [...getTotalsByMonth(ledger)].filter(([month]) => month < firstLoadedMonth),
  );
  return {
    ...ledger,
    tables: { ...ledger.tables, expenses },
    partial: { firstLoadedMonth, storedTotals },
  };
}

test('the health score equals the reference', () => {
  checkScenarios(({ rows, today, ledger }) => {
    expect(getHealthScore(ledger, today)?.score).toBe(reference.getScore(rows, today));
  });
});

test('the health score stays within 0 to 100', () => {
  checkScenarios(({ today, ledger }) => {
    const score = getHealthScore(ledger, today)?.score ?? 0;

    expect(score).toBeGreaterThanOrEqual(0);
    expect(score).toBeLessThanOrEqual(100);
  });
});

test('the forecast equals the reference', () => {
  checkScenarios(({ rows, today, ledger }) => {
    expect(getForecast(ledger, today).totalMinor).toBe(reference.getForecastTotal(rows, today));
  });
});

test('merchant totals and visits equal the reference', () => {
  checkScenarios(({ rows, today, ledger }) => {
    const { range, monthNumber } = getCurrentPeriod(rows, today);
    const entries = rankMerchants(ledger, range).map(({ key, totalMinor, visitCount }) => [
      key,
      { totalMinor, visitCount },
    ]);

    expect(Object.fromEntries(entries)).toEqual(reference.getMerchantFigures(rows, monthNumber));
  });
});

test('what is left of each budget equals the reference', () => {
  checkScenarios(({ rows, today, ledger }) => {
    const { span, monthNumber } = getCurrentPeriod(rows, today);
    const expected = rows.categories.flatMap(
      (category) => reference.getRemainingBudget(rows, monthNumber, category) ?? [],
    );

    expect(compareBudgets(ledger, span).lines.map((line) => line.remainingMinor)).toEqual(expected);
  });
});

test('the slices of a range that ends within a month add up to its total', () => {
  checkScenarios(({ rows, today, ledger }) => {
    const { start } = getRangeOfMonths(
      getCurrentPeriod(rows, today).month,
      3,
      rows.user.monthStartDay,
    );
    const slices = listCategoryShares(ledger, { start, end: today }).map(
      ({ spentMinor }) => spentMinor,
    );
    const expenses = rows.expenses.filter(
      ({ date, eventId }) => !eventId && date >= start && date <= today,
    );

    expect(reference.sumNumbers(slices)).toBe(reference.sumSigned(expenses));
  });
});

test('Home, Expenses, Budgets and Insights agree on the month’s spending', () => {
  checkScenarios(({ rows, today, ledger }) => {
    const { month, monthNumber, span, range } = getCurrentPeriod(rows, today);
    const budgets = getBudgetSummary(ledger, month);
    const slices = listCategoryShares(ledger, range).map(({ spentMinor }) => spentMinor);
    const expected = reference.getEverydaySpending(rows, monthNumber);

    expect(getSpendingTotals(ledger, range).everydayMinor).toBe(expected);
    expect(filterExpenses(ledger, { month }).everydayMinor).toBe(expected);
    expect(budgets.total.spentMinor + getUnbudgetedTotal(budgets)).toBe(expected);
    expect(reference.sumNumbers(slices)).toBe(expected);
    expect(getTrend(ledger, span).at(-1).spentMinor ?? 0).toBe(expected);
  });
});

test('event spending never moves the budgets, the trend or the score', () => {
  checkScenarios(({ rows, today, ledger }) => {
    const { span } = getCurrentPeriod(rows, today);
    const getFigures = (source) => [
      compareBudgets(source, span),
      getTrend(source, span),
      getHealthScore(source, today),
    ];
    const expenses = rows.expenses.filter(({ eventId }) => eventId === null);

    expect(getFigures(ledger)).toEqual(getFigures(buildLedger({ ...rows, expenses })));
  });
});

test('Home gives the same answers on a partial ledger as on the whole one', () => {
  checkScenarios(({ rows, today, ledger }) => {
    const { month, range } = getCurrentPeriod(rows, today);
    const getFigures = (source) => [
      getSpendingTotals(source, range),
      getBudgetSummary(source, month),
      getHealthScore(source, today),
      getLeftToSpend(source, today),
      getBriefing(createRuleContext(source, today)),
      listRecommendations(createRuleContext(source, today)),
    ];

    expect(getFigures(buildPartialLedger(ledger, addMonths(month, -3)))).toEqual(
      getFigures(ledger),
    );
  });
});
