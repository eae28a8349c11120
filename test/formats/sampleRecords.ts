import { randomUUID } from 'node:crypto';

import { deleteRow, updateRow } from '@waypurse/domain/writes/changes';

import { FILE_CONTENT } from './sampleServer';

export function queueFile(queue, table, values) {
  const row = {
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    title: 'Document',
    mimeType: 'application/pdf',
    sizeBytes: FILE_CONTENT.length,
    ...values,
  };
  return queue.addFiles([{ record: { table, row }, content: FILE_CONTENT }]);
}

/** Gives every table a row, with its optional fields in use, and leaves one tombstone. */
export async function addSampleRecords(phone, uploadQueue) {
  await phone.commit(
    updateRow('users', phone.account.userId, { monthStartDay: 25, briefingTime: '07:30' }),
  );
  const categoryId = await phone.addRow('categories', { color: 'teal', rollover: true });
  await phone.addRow('budgets', { categoryId });

  const vehicleId = await phone.addRow('vehicles', {
    registration: 'AB12 CDE',
    purchaseDate: '2020-02-29',
    purchasePriceMinor: 850_000,
    economyUnit: 'uk_mpg',
    saleDate: '2026-12-01',
    salePriceMinor: 300_000,
  });
  await phone.addRow('mileage-logs', { vehicleId });
  const eventId = await phone.addRow('events', { endDate: '2026-06-20' });
  const goalId = await phone.addRow('savings-goals', {
    openingMinor: 5000,
    targetDate: '2035-01-01',
  });
  await phone.addRow('contributions', { goalId, amountMinor: -2500 });
  await phone.addRow('timeline-entries', { endDate: '2026-06-20', note: 'Two\nlines' });
  const reminderId = await phone.addRow('reminders', {
    vehicleId,
    eventId,
    categoryId,
    merchant: 'Garage',
    expectedAmountMinor: 25_000,
    dueMileage: 48_000,
    repeat: 'monthly',
    repeatInterval: 3,
    repeatCount: 10,
    repeatDistance: 12_000,
    anchorDate: '2026-06-15',
    anchorTime: '09:00',
    warnDaysBefore: 30,
  });

  const importId = await phone.addRow('imports');
  await phone.addRow('incomes', { source: 'Salary', note: 'June', importId });
  const expenseId = await phone.addRow('expenses', {
    categoryId,
    vehicleId,
    eventId,
    reminderId,
    importId,
    amountMinor: 17_000,
    merchant: 'Estação ⛽',
    note: '=1+1',
    foreignAmountMinor: 20_000,
    foreignCurrency: 'EUR',
    exchangeRate: '0.85',
    vehicleCostType: 'fuel',
    fuelQuantityMilli: 38_500,
    fuelUnit: 'litre',
    fuelFill: 'full',
  });
  await phone.addRow('expenses', { kind: 'refund', date: '2027-01-02' });
  await phone.commit(deleteRow('expenses', await phone.addRow('expenses')));
  await phone.addRow('dismissals');
  await phone.addRow('device-tokens');
  await queueFile(uploadQueue, 'attachments', { expenseId });
  await queueFile(uploadQueue, 'vehicle-documents', {
    vehicleId,
    kind: 'mot',
    expiryDate: '2030-01-01',
  });
}
