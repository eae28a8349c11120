import { buildFuelHistory, listEconomyFigures } from '../../test/support/fuelHistory';
import { applyChanges } from '../../test/support/ledger';
import { findRow } from '../ledger/ledger';
import { deleteRow } from '../writes/changes';
import { buildCostDeletionChanges, describeCostDeletion } from './costDeletion';

const FILLS = [20_000, 20_440, 20_880, 21_320].map((reading) => ({ reading, quantity: 50 }));
const { ledger, costs } = buildFuelHistory(FILLS);

function deleteCost(before, { id }) {
  return applyChanges(before, [deleteRow('expenses', id), ...buildCostDeletionChanges(before, id)]);
}

test('deleting a cost deletes its reading', () => {
  expect(findRow(deleteCost(ledger, costs[1]), 'mileage-logs', costs[1].id)).toBeUndefined();
});

test('deleting a fill between two full tanks does not overstate the economy', () => {
  expect(listEconomyFigures(deleteCost(ledger, costs[1]))).toEqual(['40.0 UK mpg']);
});

test('deleting only a fill’s reading merges its two intervals', () => {
  const after = applyChanges(ledger, [deleteRow('mileage-logs', costs[1].id)]);

  expect(listEconomyFigures(after)).toEqual(['40.0 UK mpg', '40.0 UK mpg']);
});

test('deleting a fill that was entered twice keeps every interval', () => {
  const history = buildFuelHistory([...FILLS, { ...FILLS[1], date: costs[1].date }]);

  const after = deleteCost(history.ledger, history.costs.at(-1));

  expect(listEconomyFigures(after)).toEqual(['40.0 UK mpg', '40.0 UK mpg', '40.0 UK mpg']);
});

test('the confirmation says what else changes', () => {
  expect(describeCostDeletion(ledger, costs[1].id)).toMatch(
    /reading will be deleted too\. The fill on 3 Jun 2026 will be marked/,
  );
});
