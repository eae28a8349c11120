import { addDays } from '../../calendar/day';
import { formatDay } from '../../calendar/format';
import { findRenewalReminder, getExpiryState, RENEWAL_WARNING_DAYS } from '../../files/renewal';
import { findRow, findRows, type Ledger, listRows } from '../../ledger/ledger';
import type { VehicleDocument } from '../../records/schema';
import type { Recommendation, RuleContext } from './rule';

function isSuperseded(ledger: Ledger, { vehicleId, kind, expiryDate }: VehicleDocument): boolean {
  return (
    kind !== 'other' &&
    findRows(ledger, 'vehicle-documents', 'vehicleId', vehicleId).some(
      (other) => other.kind === kind && (other.expiryDate ?? '') > (expiryDate ?? ''),
    )
  );
}

/** The documents within 30 days of their expiry, on either side, that no reminder announces. */
export function findExpiringDocuments({ ledger, today }: RuleContext): Recommendation[] {
  const oldestDay = addDays(today, -RENEWAL_WARNING_DAYS);
  return listRows(ledger, 'vehicle-documents').flatMap((vehicleDocument) => {
    const { id, title, expiryDate, vehicleId } = vehicleDocument;
    const vehicle = findRow(ledger, 'vehicles', vehicleId);
    if (expiryDate === null || expiryDate < oldestDay || vehicle?.saleDate !== null) return [];
    const state = getExpiryState(expiryDate, today);
    if (state === 'valid' || isSuperseded(ledger, vehicleDocument)) return [];
    if (findRenewalReminder(ledger, vehicleDocument)) return [];
    return {
      kind: 'document_expiry',
      subject: id,
      title: `${title} ${state === 'expired' ? 'expired' : 'expires'} on ${formatDay(expiryDate, today)}`,
      detail: `Renew it, then add the new one to ${vehicle.name}.`,
      impactMinor: null,
      action: { type: 'open_vehicle', id: vehicleId },
    };
  });
}
