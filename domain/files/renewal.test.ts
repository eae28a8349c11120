import { applyChanges, buildLedger, buildRow } from '../../test/support/ledger';
import { listRows } from '../ledger/ledger';
import { updateRow } from '../writes/changes';
import { buildRenewalChanges, getExpiryState } from './renewal';

const vehicle = buildRow('vehicles');
const policy = buildRow('vehicle-documents', {
  vehicleId: vehicle.id,
  title: 'Insurance',
  expiryDate: '2027-03-01',
});
const initialLedger = buildLedger({ vehicles: [vehicle], 'vehicle-documents': [policy] });

function saveDocument(ledger, values, hasReminder) {
  return applyChanges(ledger, buildRenewalChanges(ledger, { ...policy, ...values }, hasReminder));
}

const ledgerWithReminder = saveDocument(initialLedger, {}, true);

test.each([
  ['2027-01-29', 'valid'],
  ['2027-01-30', 'expiring'],
  ['2027-03-01', 'expiring'],
  ['2027-03-02', 'expired'],
])('on %s, a document that expires on 1 March is %s', (today, expected) => {
  expect(getExpiryState(policy.expiryDate, today)).toBe(expected);
});

test('the renewal reminder is due on the expiry date', () => {
  expect(listRows(ledgerWithReminder, 'reminders')).toMatchObject([
    {
      title: 'Renew Insurance',
      type: 'renewal',
      vehicleId: vehicle.id,
      dueAt: '2027-03-01T09:00:00.000Z',
    },
  ]);
});

test('saving the same expiry date again changes nothing', () => {
  expect(buildRenewalChanges(ledgerWithReminder, policy, true)).toEqual([]);
});

test('a new expiry date replaces the pending reminder', () => {
  const ledger = saveDocument(ledgerWithReminder, { expiryDate: '2028-03-01' }, true);
  expect(listRows(ledger, 'reminders')).toMatchObject([{ dueAt: '2028-03-01T09:00:00.000Z' }]);
});

test('a new expiry date keeps a reminder that is done', () => {
  const [reminder] = listRows(ledgerWithReminder, 'reminders');
  const renewed = applyChanges(ledgerWithReminder, [
    updateRow('reminders', reminder.id, { status: 'done' }),
  ]);
  const ledger = saveDocument(renewed, { expiryDate: '2028-03-01' }, true);
  expect(listRows(ledger, 'reminders')).toMatchObject([{ status: 'done' }, { status: 'pending' }]);
});

test('switching the reminder off deletes it', () => {
  expect(listRows(saveDocument(ledgerWithReminder, {}, false), 'reminders')).toEqual([]);
});
