import { countDaysBetween, type Day } from '../calendar/day';
import { combineDayAndTime } from '../calendar/instant';
import { findRow, type Ledger } from '../ledger/ledger';
import { MAX_NAME_LENGTH } from '../records/fields';
import { deriveId } from '../records/ids';
import type { Reminder, VehicleDocument } from '../records/schema';
import { DEFAULT_DUE_TIME } from '../records/tables/reminders';
import { type Change, createRow, deleteRow } from '../writes/changes';

export const RENEWAL_WARNING_DAYS = 30;

type DocumentExpiry = Pick<VehicleDocument, 'id' | 'expiryDate'>;
type RenewableDocument = DocumentExpiry & Pick<VehicleDocument, 'title' | 'vehicleId'>;

export type ExpiryState = 'valid' | 'expiring' | 'expired';

/** A document is valid through the whole of its expiry date. */
export function getExpiryState(expiryDate: Day, today: Day): ExpiryState {
  if (expiryDate < today) return 'expired';
  return countDaysBetween(today, expiryDate) <= RENEWAL_WARNING_DAYS ? 'expiring' : 'valid';
}

function deriveReminderId(documentId: string, expiryDate: Day): string {
  return deriveId('document-renewal', documentId, expiryDate);
}

export function findRenewalReminder(
  ledger: Ledger,
  { id, expiryDate }: DocumentExpiry,
): Reminder | undefined {
  return findRow(ledger, 'reminders', expiryDate && deriveReminderId(id, expiryDate));
}

function createRenewalReminder(renewable: RenewableDocument, expiryDate: Day): Change {
  const title = `Renew ${renewable.title}`;
  return createRow('reminders', deriveReminderId(renewable.id, expiryDate), {
    title: title.length <= MAX_NAME_LENGTH ? title : renewable.title,
    type: 'renewal',
    vehicleId: renewable.vehicleId,
    dueAt: combineDayAndTime(expiryDate, DEFAULT_DUE_TIME),
    warnDaysBefore: RENEWAL_WARNING_DAYS,
  });
}

/** Makes the renewal reminder match a saved document. A finished reminder stays as history. */
export function buildRenewalChanges(
  ledger: Ledger,
  saved: RenewableDocument,
  hasReminder: boolean,
): Change[] {
  const stored = findRow(ledger, 'vehicle-documents', saved.id);
  const previous = stored && findRenewalReminder(ledger, stored);
  const creation =
    hasReminder && saved.expiryDate ? createRenewalReminder(saved, saved.expiryDate) : undefined;
  if (previous?.id === creation?.id) return [];
  return [
    ...(previous?.status === 'pending' ? [deleteRow('reminders', previous.id)] : []),
    ...(creation ? [creation] : []),
  ];
}
