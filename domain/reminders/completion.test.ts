import { randomUUID } from 'node:crypto';

import { applyChanges } from '../../test/support/ledger';
import {
  buildSeries,
  buildService,
  completePending,
  listExpenseAmounts,
  listPending,
  listPendingDays,
  NOW,
  REMINDER_ID,
  TODAY,
  VEHICLE_ID,
} from '../../test/support/reminders';
import { findRow, listRows } from '../ledger/ledger';
import { DEFAULT_CATEGORIES } from '../records/defaultCategories';
import { findCostReading } from '../vehicles/readings';
import { deleteRow } from '../writes/changes';
import { buildCompletion, buildSeriesDeletion, buildSkip, buildUndo } from './completion';

function undoFirst(ledger) {
  return applyChanges(ledger, buildUndo(ledger, REMINDER_ID), NOW);
}

describe('marking done', () => {
  test('acceptance check 8: a monthly bill due 5 March is next due 5 April', () => {
    expect(listPendingDays(completePending(buildSeries()))).toEqual(['2027-04-05']);
  });

  test('logs the amount and day really paid', () => {
    const payment = { amountMinor: 5230, date: '2027-03-03' };
    expect(listRows(completePending(buildSeries(), payment), 'expenses')).toMatchObject([
      { ...payment, reminderId: REMINDER_ID },
    ]);
  });

  test('gives the expense the reminder’s category, merchant and event', () => {
    const links = {
      categoryId: DEFAULT_CATEGORIES.housing.id,
      merchant: 'The Barn',
      eventId: randomUUID(),
    };
    const ledger = completePending(buildSeries(links, { events: [{ id: links.eventId }] }), {
      amountMinor: 1,
    });
    expect(listRows(ledger, 'expenses')).toMatchObject([links]);
  });

  test.each([null, 0])('logs no expense for a cost of %s', (amountMinor) => {
    expect(listExpenseAmounts(completePending(buildService(48_000), { amountMinor }))).toEqual([]);
  });

  test('refuses a day after today', () => {
    expect(() => completePending(buildSeries(), { date: '2027-03-06' })).toThrow(
      'date: Can’t be after today',
    );
  });

  test('refuses an occurrence that is already done', () => {
    const ledger = completePending(buildSeries());
    expect(() =>
      buildCompletion(ledger, REMINDER_ID, { date: TODAY, amountMinor: 1 }, NOW),
    ).toThrow('already finished');
  });
});

describe('marking a service done', () => {
  const completion = { amountMinor: 25_000, reading: 48_200 };

  test('logs a service expense on its vehicle, in the Vehicle category', () => {
    expect(listRows(completePending(buildService(48_000), completion), 'expenses')).toMatchObject([
      {
        amountMinor: 25_000,
        vehicleId: VEHICLE_ID,
        vehicleCostType: 'service',
        categoryId: DEFAULT_CATEGORIES.vehicle.id,
      },
    ]);
  });

  test.each([
    ['MOT', undefined, 'mot'],
    ['Service and MOT', undefined, 'service'],
    ['Car insurance', undefined, 'insurance'],
    ['MOT', 'repair', 'repair'],
  ])('titled %s, with the choice %s, logs the cost type %s', (title, vehicleCostType, expected) => {
    const ledger = completePending(buildService(48_000, { title }), {
      amountMinor: 1,
      vehicleCostType,
    });
    expect(listRows(ledger, 'expenses')).toMatchObject([{ vehicleCostType: expected }]);
  });

  test('uses Other if the Vehicle category is deleted', () => {
    const ledger = applyChanges(buildService(48_000), [
      deleteRow('categories', DEFAULT_CATEGORIES.vehicle.id),
    ]);
    expect(listRows(completePending(ledger, completion), 'expenses')).toMatchObject([
      { categoryId: DEFAULT_CATEGORIES.other.id },
    ]);
  });

  test('saves the odometer as the expense’s reading', () => {
    const ledger = completePending(buildService(48_000), completion);
    expect(findCostReading(ledger, listRows(ledger, 'expenses')[0])).toMatchObject({
      reading: 48_200,
    });
  });

  test('refuses an odometer below the previous reading', () => {
    expect(() => completePending(buildService(49_000), completion)).toThrow(
      'reading: Can’t be lower',
    );
  });
});

test('skipping dismisses the occurrence and creates the next', () => {
  const before = buildSeries();
  const ledger = applyChanges(before, buildSkip(before, REMINDER_ID, NOW), NOW);
  expect(findRow(ledger, 'reminders', REMINDER_ID).status).toBe('dismissed');
  expect(listPendingDays(ledger)).toEqual(['2027-04-05']);
});

test('deleting a series keeps its history and expenses', () => {
  const before = completePending(buildSeries(), { amountMinor: 5000 });
  const ledger = applyChanges(before, buildSeriesDeletion(listPending(before)[0].id), NOW);
  expect(listRows(ledger, 'reminders')).toMatchObject([{ status: 'done' }]);
  expect(listExpenseAmounts(ledger)).toEqual([5000]);
});

describe('undo', () => {
  test('leaves the reopened occurrence as the only one', () => {
    const ledger = undoFirst(completePending(buildSeries()));
    expect(listRows(ledger, 'reminders')).toMatchObject([
      { id: REMINDER_ID, status: 'pending', completedAt: null },
    ]);
  });

  test('deletes the expense and the reading', () => {
    const ledger = undoFirst(
      completePending(buildService(48_000), { amountMinor: 1, reading: 48_200 }),
    );
    expect(listExpenseAmounts(ledger)).toEqual([]);
    expect(listRows(ledger, 'mileage-logs')).toMatchObject([{ reading: 48_000 }]);
  });

  test('lets the occurrence be completed again', () => {
    const ledger = completePending(undoFirst(completePending(buildSeries(), { amountMinor: 1 })), {
      amountMinor: 2,
    });
    expect(listExpenseAmounts(ledger)).toEqual([2]);
    expect(listPendingDays(ledger)).toEqual(['2027-04-05']);
  });

  test('is refused once the next occurrence is finished', () => {
    expect(() => undoFirst(completePending(completePending(buildSeries())))).toThrow(
      'no longer be undone',
    );
  });

  test('is refused once the series is deleted', () => {
    const before = completePending(buildSeries());
    const ledger = applyChanges(before, buildSeriesDeletion(listPending(before)[0].id), NOW);
    expect(() => undoFirst(ledger)).toThrow('no longer be undone');
  });
});
