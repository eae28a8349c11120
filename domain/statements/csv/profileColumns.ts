import type { Steps } from '../../collections/steps';
import { findCurrencies, readAmount } from '../cells/amounts';
import { hasReading, isDateCell, readDate } from '../cells/dates';
import { readDirection, readStatus } from '../cells/keywords';
import { type ColumnRole, getCell, type TableRecord } from '../table';
import {
  findNamedRole,
  FOREIGN_NAME,
  normalizeName,
  PRIMARY_NAME,
  SECONDARY_NAME,
} from './headerNames';

type Content = 'empty' | 'date' | 'number' | 'direction' | 'currency' | 'status' | 'text';

/** What a column's name and a sample of its cells say about it. */
export interface ColumnProfile {
  index: number;
  isNamed: boolean;
  namedRole: ColumnRole | null;
  /** Of columns that fit one role, the one with the highest priority takes it. */
  priority: number;
  /** Whether it describes the purchase in the merchant's currency. */
  isForeign: boolean;
  /** What most of its non-empty cells hold. */
  content: Content;
  cells: readonly string[];
  distinctCount: number;
}

/** One flag word throughout could as well be a card type, or "C" for cleared. */
function hasContrastingFlags(cells: readonly string[]): boolean {
  const directions = new Set(cells.map(readDirection));
  if (directions.has(-1) && directions.has(1)) return true;
  return cells.every((cell) => /^([cd]r\.?)?$/i.test(cell.normalize('NFKC')));
}

function classifyContent(cells: readonly string[], namedRole: ColumnRole | null): Content {
  const values = cells.filter((cell) => cell !== '' && cell !== '-');
  const isMostly = (test: (cell: string) => unknown): boolean =>
    values.filter(test).length * 2 >= values.length;

  if (values.length === 0) return 'empty';
  if (namedRole === 'date' && values.some((cell) => hasReading(readDate(cell)))) return 'date';
  if (namedRole === null && isMostly(isDateCell)) return 'date';
  if (isMostly(readAmount)) return 'number';
  if (isMostly(readDirection) && (namedRole === 'direction' || hasContrastingFlags(cells))) {
    return 'direction';
  }
  if (namedRole === 'payee' || namedRole === 'description') return 'text';
  if (isMostly((cell) => findCurrencies(cell).length > 0)) return 'currency';
  return isMostly(readStatus) ? 'status' : 'text';
}

export function* profileColumns(
  header: readonly string[],
  sample: readonly TableRecord[],
  columnCount: number,
): Steps<ColumnProfile[]> {
  const profiles: ColumnProfile[] = [];
  for (let index = 0; index < columnCount; index++) {
    const name = header[index] ?? '';
    const words = normalizeName(name);
    const namedRole = findNamedRole(name);
    const isForeign = FOREIGN_NAME.test(words);
    const cells = sample.map((record) => getCell(record, index));
    profiles.push({
      index,
      isNamed: name !== '',
      namedRole,
      priority: Number(PRIMARY_NAME.test(words)) - Number(isForeign || SECONDARY_NAME.test(words)),
      isForeign,
      content: classifyContent(cells, namedRole),
      cells,
      distinctCount: new Set(cells.filter(Boolean)).size,
    });
    yield;
  }
  return profiles;
}
