import { ALL_TIME } from '../../calendar/day';
import { compareStrings } from '../../text/text';
import { readDate } from '../cells/dates';
import { type ColumnIndexes, type ColumnRole, findRole } from '../table';
import { inferMoneyColumns, pairSide } from './inferMoneyColumns';
import type { ColumnProfile } from './profileColumns';

type Profiles = readonly ColumnProfile[];

const TEXT_ROLES = [
  'payee',
  'payer',
  'description',
  'note',
  'category',
  'type',
  'account',
] as const;

/** The index of the column with the highest priority. Of equals, the first non-empty one wins. */
function selectIndex(candidates: Profiles): number | undefined {
  const isEmpty = ({ content }: ColumnProfile): number => Number(content === 'empty');
  return [...candidates].sort(
    (left, right) => right.priority - left.priority || isEmpty(left) - isEmpty(right),
  )[0]?.index;
}

function sortByVariety(profiles: Profiles): Profiles {
  return [...profiles].sort((left, right) => right.distinctCount - left.distinctCount);
}

function assignMoneyRoles(profiles: Profiles): ColumnIndexes {
  const numeric = profiles.filter(({ content }) => content === 'number' || content === 'empty');
  const findNamed = (role: ColumnRole): number | undefined =>
    selectIndex(numeric.filter(({ namedRole }) => namedRole === role));
  const [debit, credit] = [findNamed('debit'), findNamed('credit')];
  // A column named "Debit/Credit" holds either flags or signed amounts.
  const amount = findNamed('amount') ?? findNamed('direction');
  const extras = { fee: findNamed('fee'), balance: findNamed('balance') };

  if (debit !== undefined && credit !== undefined) return { debit, credit, ...extras };
  if (amount !== undefined) return { amount, ...extras };

  const unnamed = numeric.filter(
    ({ content, namedRole }) => content === 'number' && namedRole === null,
  );
  const side = numeric.find(({ index }) => index === (debit ?? credit));
  const inferred = side ? pairSide(side, unnamed) : inferMoneyColumns(unnamed);
  return { ...inferred, fee: extras.fee, balance: extras.balance ?? inferred.balance };
}

/** A purchase precedes its booking, so of two unnamed date columns the earlier one is taken. */
function findDateIndex(profiles: Profiles): number | undefined {
  const dates = profiles.filter(({ content }) => content === 'date');
  if (dates.some(({ isNamed }) => isNamed)) return selectIndex(dates);
  const joinDays = ({ cells }: ColumnProfile): string =>
    cells
      .map(readDate)
      .map(({ DMY, MDY }) => DMY ?? MDY ?? ALL_TIME.end)
      .join();
  return selectIndex(dates.sort((left, right) => compareStrings(joinDays(left), joinDays(right))));
}

/** The currency column nearest to the amount, unless it describes a foreign amount. */
function findCurrencyIndex(profiles: Profiles, amountIndex: number): number | undefined {
  const currencies = profiles.filter(({ content }) => content === 'currency');
  const hasForeignAmount = profiles.some(
    ({ content, index, isForeign }) => content === 'number' && index !== amountIndex && isForeign,
  );
  if (hasForeignAmount && currencies.length === 1) return undefined;
  // A currency follows its amount more often than it precedes it.
  const getDistance = ({ index }: ColumnProfile): number => Math.abs(index - amountIndex - 0.25);
  return selectIndex(
    currencies
      .filter(({ isForeign }) => !isForeign)
      .sort((left, right) => getDistance(left) - getDistance(right)),
  );
}

/** Gives each role to the column whose name and content fit it best. */
export function assignRoles(profiles: Profiles): ColumnIndexes {
  const findByContent = (content: ColumnProfile['content']): number | undefined =>
    selectIndex(profiles.filter((profile) => profile.content === content));
  const money = assignMoneyRoles(profiles);
  const columns: ColumnIndexes = {
    ...money,
    date: findDateIndex(profiles),
    direction: money.amount === undefined ? undefined : findByContent('direction'),
    currency: findCurrencyIndex(profiles, money.amount ?? money.debit ?? 0),
    status:
      findByContent('status') ??
      selectIndex(profiles.filter(({ namedRole }) => namedRole === 'status')),
  };

  const listUnassigned = (): Profiles => profiles.filter(({ index }) => !findRole(columns, index));
  for (const role of TEXT_ROLES) {
    const candidates = listUnassigned().filter(({ namedRole }) => namedRole === role);
    // Of two name columns, the one that varies less is the account holder.
    columns[role] = selectIndex(role === 'payee' ? sortByVariety(candidates) : candidates);
  }
  if ((columns.payee ?? columns.description ?? columns.note) === undefined) {
    const [first, second] = sortByVariety(listUnassigned().filter(hasWords));
    columns.description = first?.index;
    columns.note = second?.index;
  }
  return columns;
}

function hasWords({ content, cells }: ColumnProfile): boolean {
  return content === 'text' && cells.some((cell) => /[^\d\s:./-]{3}/.test(cell));
}
