import { forEachInSteps, type Steps } from '../../collections/steps';
import type { DecimalMark } from '../cells/amounts';
import { type Entry, MONEY_ROLES } from '../readEntries';
import type { Table } from '../table';
import { EXAMPLE_COUNT, type Finding } from './finding';

/** Settles amounts such as `1.250` by the file's amounts that can be read in one way only. */
export function* findDecimalMark(
  entries: readonly Entry[],
  format: Table['format'],
): Steps<Finding<DecimalMark>> {
  const provenMarks = new Set<DecimalMark>();
  const examples: Finding<DecimalMark>['examples'] = [];
  yield* forEachInSteps(entries, (entry) => {
    for (const role of MONEY_ROLES) {
      const cell = entry.money[role];
      if (!cell || cell.withPoint === cell.withComma) continue;
      if (cell.withComma === null) provenMarks.add('.');
      else if (cell.withPoint === null) provenMarks.add(',');
      else if (examples.length < EXAMPLE_COUNT) examples.push({ entry, cell: cell.text });
    }
  });
  if (examples.length === 0) return { value: undefined, validValues: [], examples };
  if (format === 'export' && examples.every(({ cell }) => cell.includes('.'))) provenMarks.add('.');
  const [value = '.'] = provenMarks;
  return provenMarks.size === 1
    ? { value, validValues: [value], examples: [] }
    : { value, validValues: ['.', ','], examples };
}
