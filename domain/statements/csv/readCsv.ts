import { forEachInSteps, type Steps } from '../../collections/steps';
import { readAmount } from '../cells/amounts';
import { isDateCell } from '../cells/dates';
import { StatementError } from '../StatementError';
import { findRole, type Table, type TableRecord } from '../table';
import { assignRoles } from './assignRoles';
import { findExportRoles } from './exportLayout';
import { scoreHeader } from './headerNames';
import { profileColumns } from './profileColumns';
import { selectRegularRows, splitRecords } from './splitRecords';

const MAX_TITLE_RECORD_COUNT = 60;
const SAMPLE_RECORD_COUNT = 150;
/** A summary above the table can name a date and a total, but seldom a third role. */
const CONCLUSIVE_HEADER_SCORE = 3;

function hasValues(cells: readonly string[]): boolean {
  return cells.some((cell) => readAmount(cell) !== null || isDateCell(cell));
}

/** The index of the record that names the columns, or else of the text above the first row. */
function findHeaderIndex(records: readonly TableRecord[]): number {
  const rows = records.slice(0, MAX_TITLE_RECORD_COUNT).map(({ cells }) => cells);
  const scores = rows.map((cells) => (hasValues(cells) ? 0 : scoreHeader(cells)));
  const requiredScore = Math.min(Math.max(...scores), CONCLUSIVE_HEADER_SCORE);
  if (requiredScore > 0) return scores.findIndex((score) => score >= requiredScore);

  const [firstRow] = selectRegularRows(rows);
  if (!firstRow) {
    throw new StatementError(
      'No rows with a date and an amount were found. Download the statement as CSV, OFX or QIF, or save it again as CSV (UTF-8).',
    );
  }
  const index = rows.indexOf(firstRow) - 1;
  const names = rows[index]?.filter(Boolean) ?? [];
  return names.length * 2 > firstRow.length && !hasValues(names) ? index : -1;
}

/** The first records, and for each column that those leave empty, the first record that fills it. */
function* sampleRecords(records: readonly TableRecord[]): Steps<TableRecord[]> {
  const sample: TableRecord[] = [];
  const filledIndexes = new Set<number>();
  yield* forEachInSteps(records, (record, recordIndex) => {
    const previousSize = filledIndexes.size;
    record.cells.forEach((cell, index) => cell && filledIndexes.add(index));
    if (recordIndex < SAMPLE_RECORD_COUNT || filledIndexes.size > previousSize) sample.push(record);
  });
  return sample;
}

export function* readCsv(text: string): Steps<Table> {
  const allRecords = yield* splitRecords(text);
  const headerIndex = findHeaderIndex(allRecords);
  const header = allRecords[headerIndex]?.cells ?? [];
  const titleRecords = allRecords.slice(0, Math.max(headerIndex, 0));
  const records = allRecords.slice(headerIndex + 1);

  const sample = (yield* sampleRecords(records)).filter(({ cells }) => hasValues(cells));
  const maxCellCount = Math.max(header.length, ...sample.map(({ cells }) => cells.length));
  const profiles = yield* profileColumns(header, sample, maxCellCount);
  const exportRoles = findExportRoles(header);
  const columns = exportRoles ?? assignRoles(profiles);
  const columnCount = Math.max(
    selectRegularRows(sample.map(({ cells }) => cells))[0]?.length ?? 0,
    profiles.findLastIndex(({ index }) => header[index] || findRole(columns, index)) + 1,
  );
  return {
    format: exportRoles ? 'export' : 'csv',
    header,
    columnCount,
    columns,
    titleRecords,
    records,
  };
}
