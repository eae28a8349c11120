import { getOrInsert } from '../collections/maps';
import { forEachInSteps, type Steps } from '../collections/steps';
import type { Ledger } from '../ledger/ledger';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../records/fields';
import { BALANCE_LINE, INCOME_WORDS, REFUND_WORDS } from '../statements/cells/keywords';
import { matchWithin, toWords } from '../statements/cells/words';
import type { StatementRow } from '../statements/statement';
import { normalizeText } from '../text/text';
import { createCategoryChooser, type LedgerHistory } from './history';
import type { ReviewFlag, RowDescription, RowKind } from './plan';
import { toStorableText } from './storableText';
import { extractMerchantName } from './extractMerchantName';

const TRANSFER_WORDS = matchWithin(`transfers?, xfer, tfr, top ?up by, topup, savings?, own account,
  ue?bertrag, umbuchung, virement interne, livret, traspaso, giroconto, spaarrekening, overforing,
  przelew wlasny`);
// Banks give any payment to another person the type "Transfer".
const TRANSFER_TYPES = matchWithin('(pot|internal|acct) (transfer|xfer), tfr, topup, exchange');
const REPAYMENT_WORDS = matchWithin(`payment (received )?thank( you)?, autopay payment,
  credit (card|crd) (re|auto|e)?pay(ment)?, card repayment, (payment to|to) credit card, ^barclaycard,
  ^american express, ^amex, kreditkartenabrechnung, releve carte, liquidacion tarjeta, splata karty`);
const TAX_WORDS = matchWithin('tax, hmrc, irs, finanzamt');

function findReviewFlag({ text }: StatementRow, words: string): ReviewFlag | null {
  if (REPAYMENT_WORDS.test(words)) return 'repayment';
  if (BALANCE_LINE.test(toWords(text.party))) return 'openingBalance';
  const isTransfer = TRANSFER_WORDS.test(words) || TRANSFER_TYPES.test(toWords(text.type));
  return isTransfer && !INCOME_WORDS.test(words) ? 'transfer' : null;
}

/** Returns a function that says what each of a bank's `rows` is. */
export function* createBankRowDescriber(
  ledger: Ledger,
  history: LedgerHistory,
  rows: readonly StatementRow[],
): Steps<(row: StatementRow) => RowDescription> {
  const chooseCategoryId = createCategoryChooser(ledger, history);
  const merchantsByParty = new Map<string, string>();
  const getMerchant = ({ text }: StatementRow): string =>
    getOrInsert(merchantsByParty, text.party, () => extractMerchantName(text.party));

  const paidMerchants = new Set<string>();
  yield* forEachInSteps(rows, (row) => row.amount < 0 && paidMerchants.add(getMerchant(row)));
  paidMerchants.delete('');

  function classifyMoneyIn(merchant: string, words: string): RowKind {
    if (INCOME_WORDS.test(words) || TAX_WORDS.test(words)) return 'income';
    const wasPaid =
      paidMerchants.has(merchant) || history.categoryCounts.has(normalizeText(merchant));
    return wasPaid || REFUND_WORDS.test(words) ? 'refund' : 'income';
  }

  return (row) => {
    const { party, details, category, type } = row.text;
    const merchant = getMerchant(row);
    const words = toWords(`${party} ${details} ${category}`);
    const note = [party === merchant ? '' : party, details].filter(Boolean).join(' · ');
    return {
      kind: row.amount < 0 ? 'expense' : classifyMoneyIn(merchant, `${words} ${toWords(type)}`),
      merchant: toStorableText(merchant, MAX_NAME_LENGTH),
      note: toStorableText(note.replace(/ {2,}/g, ' '), MAX_NOTE_LENGTH),
      categoryId: chooseCategoryId(merchant, category),
      extras: {},
      reviewFlag: findReviewFlag(row, words),
    };
  };
}
