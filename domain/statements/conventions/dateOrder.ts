import { countDaysBetween, type Day } from '../../calendar/day';
import { forEachInSteps, type Steps } from '../../collections/steps';
import { DATE_ORDERS, type DateOrder, type DateReadings } from '../cells/dates';
import type { Entry } from '../readEntries';
import { StatementError } from '../StatementError';
import { getCell } from '../table';
import { EXAMPLE_COUNT, type Finding } from './finding';

const DOTTED_DATE = /^\d\d?\. ?\d/;

function measureSpan(entries: readonly Entry[], order: DateOrder): number {
  const days = entries.map(({ dates }) => dates[order] as Day);
  const first = days.reduce((earliest, day) => (day < earliest ? day : earliest));
  const last = days.reduce((latest, day) => (day > latest ? day : latest));
  return countDaysBetween(first, last);
}

/** One entry for each distinct date whose reading depends on the order. */
function* selectOrderDependent(entries: readonly Entry[]): Steps<Entry[]> {
  const entriesByReading = new Map<string, Entry>();
  const isFixed = ({ DMY, MDY, YMD }: DateReadings): boolean => DMY === MDY && MDY === YMD;
  yield* forEachInSteps(entries, (entry) => {
    if (isFixed(entry.dates)) return;
    const key = `${entry.dates.DMY}${entry.dates.MDY}${entry.dates.YMD}`;
    if (!entriesByReading.has(key)) entriesByReading.set(key, entry);
  });
  return [...entriesByReading.values()];
}

/**
 * Finds the orders in which every date of the file is real.
 * @throws StatementError if there is none.
 */
export function* findDateOrder(
  allEntries: readonly Entry[],
  dateIndex: number | undefined,
): Steps<Finding<DateOrder>> {
  const entries = yield* selectOrderDependent(allEntries);
  if (entries.length === 0) return { value: undefined, examples: [], validValues: [] };
  const getDateCell = ({ record }: Entry): string => getCell(record, dateIndex);
  const findInvalid = (order: DateOrder): Entry | undefined =>
    entries.find(({ dates }) => dates[order] === null);

  const possibleOrders = DATE_ORDERS.filter((order) => !findInvalid(order));
  // Most dates with a two-digit year can be read year first, but are then spread over decades.
  const validOrders = possibleOrders.filter(
    (order) =>
      order !== 'YMD' ||
      possibleOrders.every(
        (other) => other === order || measureSpan(entries, order) < measureSpan(entries, other),
      ),
  );
  const [value] = validOrders;
  if (!value) {
    const conflicts = [findInvalid('MDY'), findInvalid('DMY')].flatMap((entry) =>
      entry ? `“${getDateCell(entry)}” in row ${entry.record.rowNumber}` : [],
    );
    throw new StatementError(
      `The dates mix day first and month first: ${conflicts.join(' and ')}. A spreadsheet may have changed them, so download the statement again.`,
    );
  }

  const isDayFirstByConvention =
    !validOrders.includes('YMD') && entries.every((entry) => DOTTED_DATE.test(getDateCell(entry)));
  const examples = (isDayFirstByConvention ? [] : entries)
    .filter(({ dates }) => validOrders.some((order) => dates[order] !== dates[value]))
    .slice(0, EXAMPLE_COUNT)
    .map((entry) => ({ entry, cell: getDateCell(entry) }));
  return { value, examples, validValues: validOrders };
}
