import { listSecondaryPartIds } from '../../expenses/purchases';
import { isLiveRow } from '../../records/rows';
import { deleteWithCascade } from '../links';
import type { RecordSet } from '../write';
import { type AppliedWrite, selectWrites } from './appliedWrite';

/**
 * When two phones edit one purchase, its main part decides which edit wins. This removes the
 * losing edit's other parts, which would otherwise be counted on top of the winner's total.
 */
export function deleteLosingSplitParts(
  records: RecordSet,
  appliedWrites: readonly AppliedWrite[],
): void {
  const writes = selectWrites(records, appliedWrites, 'expenses');
  if (!writes.some(({ previous, current }) => previous?.splitId ?? current?.splitId)) return;
  const writtenIds = new Set(writes.map(({ write }) => write.row.id));
  const createdIds = new Set(
    writes.filter(({ previous }) => !previous).map(({ write }) => write.row.id),
  );
  for (const { previous, current } of writes) {
    // An edit updates each part. A restore only creates them, perhaps over several actions.
    if (!previous) continue;
    const splitId = current?.splitId ?? previous.splitId;
    const main = splitId ? records.getRow('expenses', splitId) : undefined;
    if (!main) continue;

    if (!isLiveRow(main) || main.splitId === null) {
      for (const id of listSecondaryPartIds(main.id)) {
        if (!isLiveRow(records.getRow('expenses', id))) continue;
        deleteWithCascade(records, 'expenses', id, main.updatedAt);
      }
    } else if (current && createdIds.has(current.id) && !writtenIds.has(main.id)) {
      const isOutdated = current.updatedAt < main.updatedAt;
      if (isOutdated) deleteWithCascade(records, 'expenses', current.id, main.updatedAt);
    }
  }
}
