import { forEachInSteps, mapInSteps, type Steps } from '../collections/steps';
import { type AmountCell, type DecimalMark, getSignedValue } from './cells/amounts';
import { type Direction, readDirection } from './cells/keywords';
import type { Entry } from './readEntries';
import { getCell } from './table';

/** An entry's figures, with the signs that the file gives them. */
export interface Movement {
  entry: Entry;
  value: number;
  /** The direction that a flag, a marker or a debit or credit column states. */
  flag: Direction | null;
  fee: number;
  balance: number | null;
  /** How the balance moved at this row, if by the row's amount. Otherwise 0. */
  balanceChange: number;
}

export interface MovementOptions {
  decimalMark: DecimalMark | undefined;
  directionIndex: number | undefined;
  /** False if nothing says which of the debit and credit columns is which. */
  areSidesKnown: boolean;
  areDatesAscending: boolean;
}

function readMovement(entry: Entry, options: MovementOptions): Movement {
  const readValue = (cell: AmountCell | null): number =>
    cell ? getSignedValue(cell, options.decimalMark) : 0;
  const { amount, fee, balance } = entry.money;
  const debit = readValue(entry.money.debit);
  const credit = readValue(entry.money.credit);
  const net = Math.abs(credit) - Math.abs(debit);

  let value = net;
  let flag: Direction | null = null;
  if (amount) {
    const flagCell = getCell(entry.record, options.directionIndex);
    value = readValue(amount);
    flag = amount.direction ?? (flagCell === '' ? null : readDirection(flagCell));
  } else if (options.areSidesKnown) {
    value = Math.abs(net) * Math.sign(net < 0 ? debit : credit);
    flag = net < 0 ? -1 : 1;
  }
  return {
    entry,
    value,
    flag,
    fee: readValue(fee),
    balance: balance && readValue(balance) * (balance.direction ?? 1),
    balanceChange: 0,
  };
}

function getBalanceChange(
  { value, fee, balance }: Movement,
  earlier: Movement | undefined,
): number {
  if (balance === null || earlier?.balance == null) return 0;
  const change = balance - earlier.balance;
  const difference = Math.abs(Math.abs(change) - Math.abs(value));
  return difference === 0 || difference === Math.abs(fee) ? change : 0;
}

export function* readMovements(
  entries: readonly Entry[],
  options: MovementOptions,
): Steps<Movement[]> {
  const movements = yield* mapInSteps(entries, (entry) => readMovement(entry, options));
  const listChanges = (offset: number): Steps<number[]> =>
    mapInSteps(movements, (movement, index) =>
      getBalanceChange(movement, movements[index + offset]),
    );
  const oldestFirst = yield* listChanges(-1);
  const newestFirst = yield* listChanges(1);
  // Rows of equal amounts fit their balances in both orders, and then the dates decide.
  const matchCountDifference =
    oldestFirst.filter(Boolean).length - newestFirst.filter(Boolean).length;
  const isOldestFirst =
    matchCountDifference === 0 ? options.areDatesAscending : matchCountDifference > 0;
  yield* forEachInSteps(movements, (movement, index) => {
    movement.balanceChange = (isOldestFirst ? oldestFirst : newestFirst)[index] ?? 0;
  });
  return movements;
}
