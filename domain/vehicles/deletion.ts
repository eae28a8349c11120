import { describeExpenses } from '../expenses/describeExpenses';
import { findRows, getUser, type Ledger } from '../ledger/ledger';
import { formatCount } from '../text/text';
import { listCosts } from './costs';
import { listReadings } from './readings';

/** Tells the user what is deleted with the vehicle, and what is only unlinked. */
export function describeVehicleDeletion(ledger: Ledger, vehicleId: string): string {
  const costs = listCosts(ledger, vehicleId);
  const readingCount = listReadings(ledger, vehicleId).length;
  const documentCount = findRows(ledger, 'vehicle-documents', 'vehicleId', vehicleId).length;
  const reminderCount = findRows(ledger, 'reminders', 'vehicleId', vehicleId).filter(
    (reminder) => reminder.status === 'pending',
  ).length;
  const deletedItems = [
    readingCount > 0 && formatCount(readingCount, 'reading'),
    documentCount > 0 && formatCount(documentCount, 'document'),
  ].filter(Boolean);

  const sentences = [
    deletedItems.length > 0 && `So will its ${deletedItems.join(' and ')}.`,
    costs.length > 0 &&
      `${describeExpenses(costs, getUser(ledger))}, will stay in your spending, without a vehicle.`,
    reminderCount > 0 && `${formatCount(reminderCount, 'reminder')} will stay in Reminders.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'It has no records.';
}
