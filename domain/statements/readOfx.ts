import { Parser } from 'htmlparser2';

import type { Steps } from '../collections/steps';
import { cleanCell } from './cells/words';
import { assertRowCount } from './limits';
import { StatementError } from './StatementError';
import { createFixedTable, type Table, type TableRecord } from './table';

const ROLES = [
  'date',
  'amount',
  'direction',
  'currency',
  'payee',
  'note',
  'type',
  'account',
] as const;
const CHUNK_LENGTH = 16 * 1024;

/** The text of elements, by tag name. */
type Fields = Map<string, string>;

function toCells(transaction: Fields, statement: Fields): string[] {
  const type = transaction.get('TRNTYPE') ?? '';
  // Under ORIGCURRENCY, unlike CURRENCY, the amount has already been converted.
  const currency = transaction.has('CURRENCY') ? transaction.get('CURSYM') : undefined;
  return [
    transaction.get('DTPOSTED'),
    transaction.get('TRNAMT'),
    /^(DEBIT|CREDIT)$/i.test(type) ? type : '',
    currency ?? statement.get('CURDEF'),
    transaction.get('NAME'),
    transaction.get('MEMO'),
    type,
    statement.get('ACCTID'),
  ].map((cell) => cell ?? '');
}

/** Reads OFX 1 (SGML, whose values have no end tag) and OFX 2 (XML). */
export function* readOfx(text: string): Steps<Table> {
  if (!/<\/(OFX|BANKTRANLIST)>/i.test(text)) {
    throw new StatementError('This OFX file is cut short. Download the statement again.');
  }
  const records: TableRecord[] = [];
  const statement: Fields = new Map();
  let transaction: Fields | null = null;
  let element: { name: string; text: string } | null = null;

  function finishElement(): void {
    if (element) (transaction ?? statement).set(element.name, cleanCell(element.text));
    element = null;
  }

  function finishTransaction(): void {
    if (!transaction) return;
    records.push({ rowNumber: records.length + 1, cells: toCells(transaction, statement) });
    assertRowCount(records.length);
    transaction = null;
  }

  const parser = new Parser(
    {
      onopentagname: (name) => {
        finishElement();
        element = { name: name.toUpperCase(), text: '' };
        if (element.name !== 'STMTTRN') return;
        finishTransaction();
        transaction = new Map();
      },
      ontext: (content) => {
        if (element) element.text += content;
      },
      onclosetag: (name) => {
        finishElement();
        if (name.toUpperCase() === 'STMTTRN') finishTransaction();
      },
    },
    { xmlMode: true },
  );
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    parser.write(text.slice(offset, offset + CHUNK_LENGTH));
    yield;
  }
  parser.end();
  return createFixedTable('ofx', ROLES, records);
}
