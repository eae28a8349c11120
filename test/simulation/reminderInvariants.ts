/** What must hold of reminders after every batch that the server applies. */
import assert from 'node:assert/strict';

import { groupBy } from '@waypurse/domain/collections/maps';
import { findRows, listRows } from '@waypurse/domain/ledger/ledger';
import { getSeriesId } from '@waypurse/domain/reminders/series';

function groupBySeries(ledger) {
  return groupBy(listRows(ledger, 'reminders'), getSeriesId);
}

function listPending(occurrences = []) {
  return occurrences.filter(({ status }) => status === 'pending');
}

function assertOnePendingPerSeries(ledger) {
  for (const [seriesId, occurrences] of groupBySeries(ledger)) {
    const [pending, ...others] = listPending(occurrences);
    assert.equal(others.length, 0, `Series ${seriesId} has several pending occurrences`);
    assert.ok(
      !pending || pending.occurrenceIndex === occurrences.length - 1,
      `Series ${seriesId} outlived a deleted occurrence, or its pending one is not its last`,
    );
  }
}

function assertOneExpensePerOccurrence(ledger) {
  for (const reminder of listRows(ledger, 'reminders')) {
    const { id, status, completedAutomatically, expectedAmountMinor } = reminder;
    const amounts = findRows(ledger, 'expenses', 'reminderId', id).map((row) => row.amountMinor);
    const message = `Occurrence ${id} is ${status} with expenses [${amounts}]`;
    assert.ok(amounts.length <= (status === 'done' ? 1 : 0), message);
    if (completedAutomatically) assert.deepEqual(amounts, [expectedAmountMinor], message);
  }
}

function listUserDeletedSeriesIds(savedEntries) {
  const writes = savedEntries.flatMap((entry) => entry.writes);
  const deletedIds = new Set(writes.filter(({ scope }) => scope).map(({ row }) => row.id));
  return writes
    .filter(({ op, row }) => op === 'create' && deletedIds.has(row.id))
    .map(({ row }) => getSeriesId(row));
}

function assertOnlyDeletesEndSeries({ serverLedgers, savedEntries }) {
  const deletedSeriesIds = listUserDeletedSeriesIds(savedEntries);
  const knownSeriesIds = new Set();
  const endedSeriesIds = new Set();
  for (const occurrencesBySeries of serverLedgers.map(groupBySeries)) {
    for (const seriesId of occurrencesBySeries.keys()) knownSeriesIds.add(seriesId);
    for (const seriesId of knownSeriesIds) {
      if (listPending(occurrencesBySeries.get(seriesId)).length > 0) {
        assert.ok(!endedSeriesIds.has(seriesId), `Series ${seriesId} returned after its deletion`);
      } else {
        assert.ok(deletedSeriesIds.includes(seriesId), `Series ${seriesId} ended without a delete`);
        endedSeriesIds.add(seriesId);
      }
    }
  }
}

export function assertReminderInvariants(simulation) {
  for (const ledger of simulation.serverLedgers) {
    assertOnePendingPerSeries(ledger);
    assertOneExpensePerOccurrence(ledger);
  }
  assertOnlyDeletesEndSeries(simulation);
}
