import { buildFuelHistory } from '../../test/support/fuelHistory';
import { applyChanges } from '../../test/support/ledger';
import { findRow } from '../ledger/ledger';
import { updateRow } from '../writes/changes';
import {
  buildReadingChanges,
  getDefaultFuelUnit,
  getVehicleExtraValues,
  normalizeVehicleValues,
} from './costForm';

const { ledger, vehicle, costs } = buildFuelHistory([
  { reading: 20_000, quantity: 45 },
  { reading: 20_440, quantity: 11, fuelUnit: 'uk_gallon' },
]);
const cost = costs[1];
const initialValues = { ...cost, ...getVehicleExtraValues(ledger, cost) };

function saveEdit(edit) {
  const values = { ...initialValues, ...edit };
  const after = applyChanges(ledger, [
    updateRow('expenses', cost.id, { ...values, ...normalizeVehicleValues(values) }),
    ...buildReadingChanges(ledger, cost.id, values),
  ]);
  return {
    expense: findRow(after, 'expenses', cost.id),
    log: findRow(after, 'mileage-logs', cost.id),
  };
}

test('an unchanged reading is not written', () => {
  expect(buildReadingChanges(ledger, cost.id, initialValues)).toEqual([]);
});

test('a cost’s reading follows its date', () => {
  expect(saveEdit({ date: '2026-07-01' }).log).toMatchObject({
    date: '2026-07-01',
    reading: 20_440,
  });
});

test('the mileage rule refuses a cost whose reading is too low', () => {
  expect(() => saveEdit({ reading: 19_000 })).toThrow('reading: Can’t be lower than 20,000');
});

test.each([{ reading: null }, { vehicleId: null }, { vehicleCostType: 'parking' }])(
  'the edit %j deletes the reading',
  (edit) => {
    expect(saveEdit(edit).log).toBeUndefined();
  },
);

test('a service keeps its reading', () => {
  expect(saveEdit({ vehicleCostType: 'service' }).log).toMatchObject({ reading: 20_440 });
});

test.each([{ vehicleId: null }, { vehicleCostType: 'service' }, { kind: 'refund' }])(
  'the edit %j clears the fuel fields',
  (edit) => {
    expect(saveEdit(edit).expense).toMatchObject({
      fuelQuantityMilli: null,
      fuelUnit: null,
      fuelFill: null,
    });
  },
);

test('a new fill defaults to the unit of the last one', () => {
  expect(getDefaultFuelUnit(ledger, vehicle.id)).toBe('uk_gallon');
});
