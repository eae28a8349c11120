/** The figures of Insights, computed by scanning plain arrays. It imports nothing from the app. */

/** Months are numbered from year 0. */
export function getMonthNumber(rows, day) {
  const [year, month, dayOfMonth] = day.split('-').map(Number);
  return year * 12 + month - (dayOfMonth < rows.user.monthStartDay ? 1 : 0);
}

function countDays(from, to) {
  return (Date.parse(to.slice(0, 10)) - Date.parse(from.slice(0, 10))) / 86_400_000;
}

export function sumNumbers(numbers) {
  return numbers.reduce((total, value) => total + value, 0);
}

export function sumSigned(expenses) {
  return sumNumbers(
    expenses.map(({ kind, amountMinor }) => (kind === 'refund' ? -amountMinor : amountMinor)),
  );
}

export function getEverydaySpending(rows, monthNumber, isIncluded = (_expense) => true) {
  return sumSigned(
    rows.expenses.filter(
      (expense) =>
        expense.eventId === null &&
        getMonthNumber(rows, expense.date) === monthNumber &&
        isIncluded(expense),
    ),
  );
}

/** Null for a month in which the category has no limit. */
export function getRemainingBudget(rows, monthNumber, category) {
  const isInCategory = ({ categoryId }) => categoryId === category.id;
  const budget = rows.budgets
    .filter(isInCategory)
    .find(({ month }) => getMonthNumber(rows, `${month}-28`) === monthNumber);
  if (!budget) return null;
  const carried = category.rollover
    ? (getRemainingBudget(rows, monthNumber - 1, category) ?? 0)
    : 0;
  return budget.limitMinor + carried - getEverydaySpending(rows, monthNumber, isInCategory);
}

function getBudgetPoints(rows, monthNumber) {
  const budgeted = rows.categories.filter(
    (category) => getRemainingBudget(rows, monthNumber, category) !== null,
  );
  if (budgeted.length === 0) return 20;
  // A carried overspend alone is not over: it takes spending in this month.
  const kept = budgeted.filter(
    (category) =>
      getRemainingBudget(rows, monthNumber, category) >= 0 ||
      getEverydaySpending(rows, monthNumber, ({ categoryId }) => categoryId === category.id) <= 0,
  );
  return (40 * kept.length) / budgeted.length;
}

function getSpendingPoints(rows, monthNumber, firstMonthNumber) {
  const earlier = [1, 2, 3]
    .map((offset) => monthNumber - offset)
    .filter((number) => number >= firstMonthNumber);
  if (earlier.length === 0) return 30;
  const average =
    sumNumbers(earlier.map((number) => getEverydaySpending(rows, number))) / earlier.length;
  const spent = getEverydaySpending(rows, monthNumber);
  if (spent <= 0 || spent <= average) return 30;
  return spent >= 1.5 * average ? 0 : 90 - (60 * spent) / average;
}

function getBillPoints(rows, today) {
  const bills = rows.reminders
    .filter(
      ({ type, isIncome, dueAt }) =>
        type === 'bill' &&
        !isIncome &&
        countDays(dueAt, today) >= 0 &&
        countDays(dueAt, today) <= 90,
    )
    .filter(
      ({ status, dueAt }) =>
        status === 'done' || (status === 'pending' && countDays(dueAt, today) > 0),
    );
  if (bills.length === 0) return 20;
  const onTime = bills.filter(
    ({ completedAt, dueAt }) => completedAt && countDays(dueAt, completedAt) <= 0,
  );
  return (20 * onTime.length) / bills.length;
}

export function getScore(rows, today) {
  const everydayMonths = rows.expenses
    .filter(({ eventId }) => eventId === null)
    .map(({ date }) => getMonthNumber(rows, date));
  if (everydayMonths.length === 0) return undefined;
  const monthNumber = getMonthNumber(rows, today);
  const hasSaved = rows.contributions.some(
    ({ date, amountMinor }) => amountMinor > 0 && getMonthNumber(rows, date) === monthNumber,
  );
  return Math.round(
    getBudgetPoints(rows, monthNumber) +
      getSpendingPoints(rows, monthNumber, Math.min(...everydayMonths)) +
      getBillPoints(rows, today) +
      (hasSaved ? 10 : 0),
  );
}

function listMerchantKeys(expenses) {
  return [...new Set(expenses.flatMap(({ merchant }) => merchant?.toLowerCase() ?? []))];
}

export function getMerchantFigures(rows, monthNumber) {
  const expenses = rows.expenses.filter(({ date }) => getMonthNumber(rows, date) === monthNumber);
  return Object.fromEntries(
    listMerchantKeys(expenses).map((key) => {
      const matches = expenses.filter(({ merchant }) => merchant?.toLowerCase() === key);
      const visitIds = matches
        .filter(({ kind }) => kind === 'expense')
        .map(({ id, splitId }) => splitId ?? id);
      return [key, { totalMinor: sumSigned(matches), visitCount: new Set(visitIds).size }];
    }),
  );
}

export function getForecastTotal(rows, today) {
  const due = rows.reminders
    .filter(
      ({ status, isIncome, expectedAmountMinor }) =>
        status === 'pending' && !isIncome && expectedAmountMinor,
    )
    .filter(({ dueAt }) => countDays(today, dueAt) >= 0 && countDays(today, dueAt) <= 30);
  const averages = listMerchantKeys(rows.expenses)
    .filter((key) => !due.some(({ title }) => title.toLowerCase() === key))
    .map((key) =>
      [1, 2, 3].map((offset) =>
        getEverydaySpending(
          rows,
          getMonthNumber(rows, today) - offset,
          ({ merchant }) => merchant?.toLowerCase() === key,
        ),
      ),
    )
    .filter((totals) => totals.every((total) => total > 0))
    .map((totals) => Math.round(sumNumbers(totals) / 3));
  return sumNumbers([...due.map(({ expectedAmountMinor }) => expectedAmountMinor), ...averages]);
}
