import { createBackupZip, readBackupZip } from '../../test/support/backup';
import { applyChanges, buildLedger, buildRow } from '../../test/support/ledger';
import { getUser, listRows } from '../ledger/ledger';
import { DEFAULT_CATEGORIES, OTHER_CATEGORY_ID } from '../records/defaultCategories';
import { TABLE_NAMES } from '../records/tableNames';
import { deleteRow, updateRow } from '../writes/changes';
import { buildRestoreChanges } from './restore';

/** Applies each change as its own action, which is the finest that a bulk job can be split. */
async function restoreLedger(source, target = buildLedger()) {
  const backup = await readBackupZip(await createBackupZip(source));
  return buildRestoreChanges(target, backup).reduce(
    (ledger, change) => applyChanges(ledger, [change]),
    target,
  );
}

function getRowContents(ledger, table) {
  return new Map(listRows(ledger, table).map((row) => [row.id, { ...row, updatedAt: null }]));
}

test('the records of every table are restored unchanged', async () => {
  const vehicle = buildRow('vehicles');
  const event = buildRow('events');
  const goal = buildRow('savings-goals', { targetMinor: 10_000, status: 'completed' });
  const reminder = buildRow('reminders', { vehicleId: vehicle.id, status: 'done' });
  const statement = buildRow('imports');
  const source = buildLedger({
    categories: [{}],
    budgets: [{}],
    vehicles: [vehicle],
    'mileage-logs': [{ vehicleId: vehicle.id }],
    events: [event],
    'savings-goals': [goal],
    contributions: [-2000, 12_000].map((amountMinor) => ({ goalId: goal.id, amountMinor })),
    reminders: [reminder],
    'timeline-entries': [{ note: 'Pastéis 🥧' }],
    imports: [statement],
    expenses: [{ eventId: event.id, vehicleId: vehicle.id, reminderId: reminder.id }],
    incomes: [{ importId: statement.id }],
    dismissals: [{}],
  });

  const restored = await restoreLedger(source);

  for (const table of TABLE_NAMES.filter((name) => name !== 'users')) {
    expect(getRowContents(restored, table)).toEqual(getRowContents(source, table));
  }
});

test('the backup’s categories replace the defaults', async () => {
  const source = applyChanges(buildLedger(), [
    deleteRow('categories', DEFAULT_CATEGORIES.travel.id),
    updateRow('categories', OTHER_CATEGORY_ID, { name: 'Sundries' }),
  ]);
  const restored = await restoreLedger(source);
  expect(getRowContents(restored, 'categories')).toEqual(getRowContents(source, 'categories'));
});

test('the account takes the backup’s settings and keeps its own email', async () => {
  const settings = { displayName: 'Sam', monthStartDay: 25, briefingTime: '07:15' };
  const target = buildLedger({ user: { email: 'new@unit.invalid' } });
  const restored = await restoreLedger(buildLedger({ user: settings }), target);
  expect(getUser(restored)).toMatchObject({ ...settings, email: 'new@unit.invalid' });
});

test('readings of one day are restored in rising order', async () => {
  const vehicle = buildRow('vehicles');
  const logs = [1200, 1000, 1100].map((reading) => ({ vehicleId: vehicle.id, reading }));
  const restored = await restoreLedger(buildLedger({ vehicles: [vehicle], 'mileage-logs': logs }));
  expect(listRows(restored, 'mileage-logs').map((log) => log.reading)).toEqual([1000, 1100, 1200]);
});

test('an account that has a record is refused', async () => {
  await expect(restoreLedger(buildLedger(), buildLedger({ incomes: [{}] }))).rejects.toThrow(
    /already has records/,
  );
});
