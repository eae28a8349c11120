/** A ledger with one reminder series, for unit tests. Times are local to Europe/London. */
import { randomUUID } from 'node:crypto';

import { getLocalDay } from '@waypurse/domain/calendar/day';
import { combineDayAndTime } from '@waypurse/domain/calendar/instant';
import { listRows } from '@waypurse/domain/ledger/ledger';
import { buildCompletion } from '@waypurse/domain/reminders/completion';

import { applyChanges, buildLedger } from './ledger';

export const REMINDER_ID = randomUUID();
export const VEHICLE_ID = randomUUID();

export function getInstant(day, time = '09:00') {
  return combineDayAndTime(day, time);
}

export const TODAY = '2027-03-05';
export const NOW = getInstant(TODAY, '12:00');

/** A monthly bill of 50.00 due today. As in a row made through the API, it has no anchor. */
export function buildSeries(values = {}, otherTables = {}) {
  const bill = {
    id: REMINDER_ID,
    dueAt: getInstant(TODAY),
    repeat: 'monthly',
    expectedAmountMinor: 5000,
  };
  return buildLedger({ reminders: [{ ...bill, ...values }], ...otherTables });
}

/** A service due at 48,000 miles, on a vehicle that showed `reading` on 1 March. */
export function buildService(reading, values = {}) {
  return buildSeries(
    {
      type: 'vehicle_service',
      vehicleId: VEHICLE_ID,
      dueAt: null,
      dueMileage: 48_000,
      repeat: 'none',
      ...values,
    },
    {
      vehicles: [{ id: VEHICLE_ID }],
      'mileage-logs': [{ vehicleId: VEHICLE_ID, date: '2027-03-01', reading }],
    },
  );
}

export function listPending(ledger) {
  return listRows(ledger, 'reminders').filter(({ status }) => status === 'pending');
}

export function listPendingDays(ledger) {
  return listPending(ledger).map(({ dueAt }) => getLocalDay(dueAt));
}

export function listExpenseAmounts(ledger) {
  return listRows(ledger, 'expenses').map(({ amountMinor }) => amountMinor);
}

/** Marks the pending occurrence done. */
export function completePending(ledger, completion = {}, now = NOW) {
  const values = { date: getLocalDay(now), amountMinor: null, ...completion };
  return applyChanges(ledger, buildCompletion(ledger, listPending(ledger)[0].id, values, now), now);
}
