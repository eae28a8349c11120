import { applyChanges, buildLedger, buildRow } from '../../test/support/ledger';
import { ALL_TIME } from '../calendar/day';
import { buildAutoPay } from '../reminders/autoPay';
import { listCostsDue } from '../reminders/costs';
import { listRepeatingIncomes } from '../reminders/due';
import { listIncomes } from './incomes';
import { buildIncomeSeries } from './repeating';

const salary = buildRow('incomes', { source: 'Salary', date: '2027-01-31', amountMinor: 240_000 });

function startSeries(schedule) {
  const ledger = buildLedger({ incomes: [salary] });
  return applyChanges(ledger, buildIncomeSeries(ledger, salary, schedule));
}

test.each([
  ['monthly', ['2027-03-31', '2027-02-28', '2027-01-31']],
  ['fourWeekly', ['2027-03-28', '2027-02-28', '2027-01-31']],
])('a %s salary logs itself once on each pay day', (schedule, dates) => {
  const ledger = startSeries(schedule);
  const now = '2027-04-10T12:00:00.000Z';
  const [next] = listRepeatingIncomes(ledger);

  const paid = applyChanges(ledger, buildAutoPay(ledger, next.id, now), now);

  expect(listIncomes(paid, ALL_TIME)).toMatchObject(
    dates.map((date) => ({ date, source: 'Salary', amountMinor: 240_000 })),
  );
});

test('a repeating salary is never a cost due', () => {
  const range = { start: '2027-02-01', end: '2027-03-31' };

  expect(listCostsDue(startSeries('monthly'), range, '2027-02-01')).toEqual([]);
});

test('a source that already repeats is refused', () => {
  const again = buildRow('incomes', { source: 'salary' });

  expect(() => buildIncomeSeries(startSeries('monthly'), again, 'monthly')).toThrow(
    '“Salary” already repeats',
  );
});
