import { getOrInsert } from '../collections/maps';
import { findCurrencies, readAmount } from './cells/amounts';
import { findNamedCurrencies } from './csv/headerNames';
import type { Entry } from './readEntries';
import { type ColumnIndexes, getCell, type Table } from './table';

type Candidates = readonly string[];

/** The currency that the title rows state, as in `Balance: 120.50 EUR`, if they state just one. */
function findTitleCurrency({ titleRecords }: Table): Candidates {
  const codes = titleRecords
    .flatMap(({ cells }) => cells.map((cell) => cell.slice(cell.lastIndexOf(':') + 1).trim()))
    .flatMap((text) => readAmount(text)?.currencies ?? findCurrencies(text));
  return new Set(codes).size === 1 ? codes.slice(0, 1) : [];
}

/** Returns a function that lists the currencies an entry could be in: one if the file states it. */
export function createCurrencyReader(
  table: Table,
  columns: ColumnIndexes,
): (entry: Entry) => Candidates {
  const amountName = table.header[columns.amount ?? columns.debit ?? columns.credit ?? -1];
  const inHeader = findNamedCurrencies(amountName ?? '');
  const inTitle = findTitleCurrency(table);
  const candidatesByCell = new Map<string, Candidates>();

  return ({ record, money }) => {
    const cell = getCell(record, columns.currency);
    const inColumn = getOrInsert(candidatesByCell, cell, () => findCurrencies(cell));
    const inAmount = (money.amount ?? money.debit ?? money.credit)?.currencies ?? [];
    const sources = [inAmount, inHeader, inColumn, inTitle];
    return (
      sources.find((codes) => codes.length === 1) ?? sources.find((codes) => codes.length > 1) ?? []
    );
  };
}
