import { matchWhole, toWords } from './cells/words';
import type { Entry } from './readEntries';
import type { RowText } from './statement';
import { type ColumnIndexes, getCell } from './table';

const MAX_GENERIC_LENGTH = 24;
/** Text that names a kind of payment or an account number, and not the other party. */
const GENERIC_TEXT =
  matchWhole(`((debit|credit|card|pos|visa|purchase|payment|transaction) ?)+, [ 0-9]+,
  uberweisung, lastschrift, kartenzahlung, gutschrift, paiement par carte, prelevement, zakup przy uzyciu karty`);

function isSpecific(line: string): boolean {
  return (
    line.length > MAX_GENERIC_LENGTH ||
    /[^\0-\u024f]/.test(line) ||
    !GENERIC_TEXT.test(toWords(line))
  );
}

/** The party is the first specific line of the row's text columns. The others are its details. */
export function readRowText(entry: Entry, columns: ColumnIndexes, isMoneyIn: boolean): RowText {
  const { record, continuation } = entry;
  const name = (isMoneyIn && getCell(record, columns.payer)) || getCell(record, columns.payee);
  const text = `${name}\n${getCell(record, columns.description)}\n${getCell(record, columns.note)}${continuation}`;
  const lines = text.split('\n').filter(Boolean);
  const type = getCell(record, columns.type);
  const party = lines.find(isSpecific) ?? (type || lines[0]) ?? '';
  return {
    party,
    details: lines.filter((line) => line !== party).join(' '),
    category: getCell(record, columns.category),
    type,
    account: getCell(record, columns.account),
  };
}
