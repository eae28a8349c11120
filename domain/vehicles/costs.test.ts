import { buildLedger, buildRow } from '../../test/support/ledger';
import { VEHICLE_COST_TYPES } from '../records/tables/expenses';
import { filterCosts, sumCostsByType } from './costs';

test('the service history holds the four types of work, newest first', () => {
  const expenses = VEHICLE_COST_TYPES.map((vehicleCostType, index) => ({
    vehicleId: 'car',
    vehicleCostType,
    date: `2026-0${index + 1}-01`,
  }));
  const filter = { period: 'lifetime', group: 'service_history' };

  const history = filterCosts(buildLedger({ expenses }), 'car', filter, '2027-01-08');

  expect(history.map((cost) => cost.vehicleCostType)).toEqual([
    'maintenance',
    'mot',
    'repair',
    'service',
  ]);
});

test('totals by type come largest first, with untyped costs under other', () => {
  const costs = [
    { vehicleCostType: 'fuel', amountMinor: 400 },
    { vehicleCostType: 'other', amountMinor: 300 },
    { vehicleCostType: null, amountMinor: 200 },
  ].map((values) => buildRow('expenses', values));

  expect(sumCostsByType(costs)).toEqual([
    { type: 'other', totalMinor: 500 },
    { type: 'fuel', totalMinor: 400 },
  ]);
});
