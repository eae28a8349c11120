import Papa from 'papaparse';

import { groupBy } from '../../collections/maps';
import type { Steps } from '../../collections/steps';
import { readAmount } from '../cells/amounts';
import { hasReading, readDate } from '../cells/dates';
import { cleanCell } from '../cells/words';
import { assertColumnCount, assertRowCount } from '../limits';
import { StatementError } from '../StatementError';
import type { TableRecord } from '../table';

const DELIMITERS = ['\t', '; ', ';', '|', ', ', ','];
const SAMPLE_LENGTH = 32 * 1024;
const SAMPLE_RECORD_COUNT = 80;
const CHUNK_LENGTH = 32 * 1024;

function hasDateAndAmount(cells: readonly string[]): boolean {
  const dateIndex = cells.findIndex((cell) => hasReading(readDate(cell)));
  return dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && readAmount(cell));
}

/** The largest group of transactions that have the same number of cells. */
export function selectRegularRows(rows: readonly (readonly string[])[]): (readonly string[])[] {
  const groups = groupBy(rows.filter(hasDateAndAmount), (cells) => cells.length);
  return [...groups.values()].sort((left, right) => right.length - left.length)[0] ?? [];
}

/** Papa Parse guesses from cell counts alone, which title rows and decimal commas mislead. */
function* findDelimiter(text: string): Steps<string | undefined> {
  let best: { delimiter?: string; rowCount: number; cellCount: number } = {
    rowCount: 0,
    cellCount: 0,
  };
  for (const delimiter of DELIMITERS) {
    const options = { delimiter, preview: SAMPLE_RECORD_COUNT };
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), options);
    const rows = selectRegularRows(data.map((cells) => cells.map(cleanCell)));
    const cellCount = rows[0]?.length ?? 0;
    if ((rows.length - best.rowCount || cellCount - best.cellCount) > 0) {
      best = { delimiter, rowCount: rows.length, cellCount };
    }
    yield;
  }
  return best.delimiter;
}

/** A stray quotation mark makes one cell of the rows after it, which would then go missing. */
function assertBalancedQuotes(
  { data, errors }: Papa.ParseResult<string[]>,
  rowOffset: number,
): void {
  for (const { type, row = 0 } of errors) {
    if (type === 'Quotes' && data[row]?.some((cell) => cell.trim().includes('\n'))) {
      throw new StatementError(
        `A quotation mark in row ${rowOffset + row + 1} is never closed. Remove it, or download the statement again.`,
      );
    }
  }
}

/** Splits delimited text into its non-empty records. */
export function* splitRecords(text: string): Steps<TableRecord[]> {
  const records: TableRecord[] = [];
  const pausedParsers: Papa.Parser[] = [];
  let rowCount = 0;

  function addRow(rawCells: string[]): void {
    rowCount += 1;
    assertColumnCount(rawCells.length);
    const cells = rawCells.map(cleanCell);
    if (cells.some(Boolean)) records.push({ rowNumber: rowCount, cells, rawCells });
    assertRowCount(records.length);
  }

  const options = {
    delimiter: yield* findDelimiter(text),
    newline: '\n' as const,
    chunkSize: CHUNK_LENGTH,
    chunk: (result: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
      assertBalancedQuotes(result, rowCount);
      result.data.forEach(addRow);
      parser.pause();
      pausedParsers.push(parser);
    },
  };
  Papa.parse<string[]>(text, options);
  while (pausedParsers.length > 0) {
    yield;
    pausedParsers.pop()?.resume();
  }
  return records;
}
