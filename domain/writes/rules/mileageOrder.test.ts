import { randomUUID } from 'node:crypto';

import { applyChanges, buildLedger } from '../../../test/support/ledger';
import { listReadings } from '../../vehicles/readings';
import { createRow, deleteRow, updateRow } from '../changes';

const vehicleId = randomUUID();
const otherVehicleId = randomUUID();
const juneId = randomUUID();
const ledger = buildLedger({
  vehicles: [{ id: vehicleId }, { id: otherVehicleId }],
  'mileage-logs': [
    { vehicleId, date: '2026-03-01', reading: 41_000 },
    { vehicleId, date: '2026-06-01', reading: 43_000, id: juneId },
    { vehicleId: otherVehicleId, date: '2026-01-01', reading: 90_000 },
  ],
});

function createReading(date, reading) {
  return createRow('mileage-logs', randomUUID(), { vehicleId, date, reading });
}

function saveChanges(...changes) {
  return listReadings(applyChanges(ledger, changes), vehicleId).map((log) => log.reading);
}

test.each([41_000, 42_100, 43_000])('%i saves between 41,000 and 43,000', (reading) => {
  expect(saveChanges(createReading('2026-04-20', reading))).toEqual([43_000, reading, 41_000]);
});

test('a reading below an earlier one is refused', () => {
  expect(() => saveChanges(createReading('2026-04-20', 40_900))).toThrow(
    'Can’t be lower than 41,000, the reading on 1 Mar 2026',
  );
});

test('a reading above a later one is refused', () => {
  expect(() => saveChanges(createReading('2026-04-20', 43_200))).toThrow(
    'Can’t be higher than 43,000, the reading on 1 Jun 2026',
  );
});

test('a new reading below one of the same day is refused', () => {
  expect(() => saveChanges(createReading('2026-06-01', 42_999))).toThrow('lower than 43,000');
});

test('readings of one day in one action save in any order', () => {
  const readings = saveChanges(
    createReading('2026-07-01', 44_200),
    createReading('2026-07-01', 44_000),
  );

  expect(readings).toEqual([44_200, 44_000, 43_000, 41_000]);
});

test('a reading can be corrected downwards', () => {
  expect(saveChanges(updateRow('mileage-logs', juneId, { reading: 42_000 }))).toEqual([
    42_000, 41_000,
  ]);
});

test('moving a reading to before a lower one is refused', () => {
  const change = updateRow('mileage-logs', juneId, { date: '2026-02-01' });

  expect(() => saveChanges(change)).toThrow('higher than 41,000');
});

test('a deleted reading no longer limits others', () => {
  const readings = saveChanges(
    deleteRow('mileage-logs', juneId),
    createReading('2026-07-01', 42_000),
  );

  expect(readings).toEqual([42_000, 41_000]);
});
