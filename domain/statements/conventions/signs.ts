import { forEachInSteps, type Steps } from '../../collections/steps';
import { type Direction, INCOME_WORDS, PURCHASE_WORDS, REFUND_WORDS } from '../cells/keywords';
import { matchWhole, matchWithin, toWords } from '../cells/words';
import type { Movement } from '../movements';
import { SPENDING_SIGNS, type SpendingSign } from '../statement';
import type { Table } from '../table';
import { EXAMPLE_COUNT, type Finding } from './finding';

const WORD_SAMPLE_COUNT = 200;
const MONEY_IN_WORDS = [
  INCOME_WORDS,
  REFUND_WORDS,
  matchWithin('payment (received|thank), transfer from'),
];

const MONEY_IN_TYPE = matchWhole('refund, income');
const CARD_REPAYMENT = /\bpayment\W+(received|thank)/i;

export interface SignFinding extends Finding<SpendingSign> {
  /** Returns null if the file does not say which way the row's money moved. */
  getDirection(movement: Movement, convention: SpendingSign | undefined): Direction | null;
}

/** Each vote is a sum of signs, so its own sign is that of the majority. */
interface SignTally {
  flags: Set<Direction>;
  outVote: number;
  inVote: number;
  valueVote: number;
  hasNegative: boolean;
  /** Holds 1 if a balance moved with its row's amount, and -1 if one moved against it. */
  balanceEffects: Set<number>;
  balanceVote: number;
}

function toDirection(value: number): Direction {
  return value < 0 ? -1 : 1;
}

function applyConvention({ value }: Movement, convention: SpendingSign | undefined): Direction {
  return toDirection(convention === 'positive' ? -value : value);
}

/** In a list of spending without signs, only its words mark a refund or a card's repayment. */
function getUnsignedDirection(movement: Movement, convention: SpendingSign | undefined): Direction {
  const isMoneyIn = movement.entry.record.cells.some(
    (cell) => MONEY_IN_TYPE.test(cell.toLowerCase()) || CARD_REPAYMENT.test(cell),
  );
  return isMoneyIn ? 1 : applyConvention(movement, convention);
}

function* tallySigns(movements: readonly Movement[]): Steps<SignTally> {
  const tally: SignTally = {
    flags: new Set(),
    outVote: 0,
    inVote: 0,
    valueVote: 0,
    hasNegative: false,
    balanceEffects: new Set(),
    balanceVote: 0,
  };
  yield* forEachInSteps(movements, ({ value, flag, balanceChange }) => {
    const sign = Math.sign(value);
    const balanceEffect = sign * Math.sign(balanceChange);
    if (flag) tally.flags.add(flag);
    if (flag) tally[flag < 0 ? 'outVote' : 'inVote'] += sign;
    if (balanceEffect) tally.balanceEffects.add(balanceEffect);
    tally.valueVote += sign;
    tally.balanceVote += balanceEffect;
    tally.hasNegative ||= value < 0;
  });
  return tally;
}

function getFlaggedDirection({ value, flag }: Movement, tally: SignTally): Direction | null {
  // A row whose sign differs from the usual one of its flag is a reversal.
  if (flag === -1) return toDirection(tally.outVote > 0 ? -value : value);
  if (flag === 1) return toDirection(tally.inVote < 0 ? -value : value);
  if (tally.hasNegative) return toDirection(tally.outVote > 0 || tally.inVote < 0 ? -value : value);
  // Some files flag only the exceptions, such as a card's payments with "CR".
  return tally.flags.size === 1 ? toDirection(tally.flags.has(1) ? -1 : 1) : null;
}

/** 1 if the rows' words agree that spending is negative, -1 if they disagree, and otherwise 0. */
function voteByWords(movements: readonly Movement[]): number {
  let vote = 0;
  for (const { entry, value } of movements.slice(0, WORD_SAMPLE_COUNT)) {
    const words = toWords(entry.record.cells.join(' '));
    const isMoneyIn = MONEY_IN_WORDS.some((pattern) => pattern.test(words));
    if (isMoneyIn) vote += Math.sign(value);
    else if (PURCHASE_WORDS.test(words)) vote -= Math.sign(value);
  }
  return Math.sign(vote);
}

/**
 * Weighs three hints: most rows are spending, a balance falls with spending, and some words name a
 * direction. A card's balance rises with spending, so a balance alone does not outvote the rows.
 */
function inferConvention(movements: readonly Movement[], tally: SignTally): SpendingSign | null {
  const majority = -Math.sign(tally.valueVote);
  const balance = Math.sign(tally.balanceVote);
  const words = voteByWords(movements);
  if (balance >= 0 && words >= 0 && majority + balance + words > 0) return 'negative';
  return balance < 0 && words <= 0 && majority <= 0 ? 'positive' : null;
}

/** The first rows, with one of the other sign if there is any. */
function selectExamples(movements: readonly Movement[]): SignFinding['examples'] {
  const firstSign = Math.sign(movements[0]?.value ?? 0);
  const opposite = movements.find(({ value }) => Math.sign(value) !== firstSign);
  const examples = new Set([...movements.slice(0, EXAMPLE_COUNT), ...(opposite ? [opposite] : [])]);
  return [...examples].map(({ entry, value }) => {
    const { amount, debit, credit } = entry.money;
    return { entry, cell: amount?.text ?? (value < 0 ? `-${debit?.text}` : `${credit?.text}`) };
  });
}

/** Finds how the file tells money out from money in. */
export function* findSigns(
  movements: readonly Movement[],
  format: Table['format'],
): Steps<SignFinding> {
  const tally = yield* tallySigns(movements);
  // OFX and QIF define spending as negative. Only positive debits show that a bank ignores that.
  if (format !== 'csv' && tally.outVote <= 0) {
    return {
      value: 'negative',
      validValues: SPENDING_SIGNS,
      examples: [],
      getDirection: applyConvention,
    };
  }
  if (tally.flags.size > 0) {
    return {
      value: undefined,
      validValues: [],
      examples: [],
      getDirection: (row) => getFlaggedDirection(row, tally),
    };
  }
  if (!tally.hasNegative && tally.balanceEffects.size === 2) {
    return {
      value: undefined,
      validValues: [],
      examples: [],
      getDirection: ({ balanceChange }) => (balanceChange ? toDirection(balanceChange) : null),
    };
  }
  const convention = inferConvention(movements, tally);
  return {
    value: convention ?? (tally.valueVote > 0 ? 'positive' : 'negative'),
    validValues: SPENDING_SIGNS,
    examples: convention ? [] : selectExamples(movements),
    getDirection: tally.hasNegative ? applyConvention : getUnsignedDirection,
  };
}
