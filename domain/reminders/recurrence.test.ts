import {
  buildSeries,
  buildService,
  completePending,
  getInstant,
  listPending,
  listPendingDays,
} from '../../test/support/reminders';

/** The due days that follow, until the series ends or `maxCount` are listed. */
function listNextDays(values, maxCount) {
  let ledger = buildSeries(values);
  const days = [];
  while (days.length < maxCount && listPending(ledger).length > 0) {
    ledger = completePending(ledger);
    days.push(...listPendingDays(ledger));
  }
  return days;
}

describe('repeating by date', () => {
  test.each([
    ['monthly', 1, '2027-01-31', ['2027-02-28', '2027-03-31']],
    ['yearly', 1, '2028-02-29', ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
    ['monthly', 3, '2026-11-30', ['2027-02-28', '2027-05-30']],
    ['weekly', 2, '2027-12-24', ['2028-01-07', '2028-01-21']],
  ])('%s, every %i, from %s gives %j', (repeat, repeatInterval, firstDay, expectedDays) => {
    const values = { repeat, repeatInterval, dueAt: getInstant(firstDay) };
    expect(listNextDays(values, expectedDays.length)).toEqual(expectedDays);
  });

  test('the local time holds when the clocks change', () => {
    const ledger = completePending(buildSeries({ dueAt: '2027-03-05T23:30:00.000Z' }));
    expect(listPending(ledger)).toMatchObject([{ dueAt: '2027-04-05T22:30:00.000Z' }]);
  });

  test('a local time that the clocks skip returns at the following occurrence', () => {
    const ledger = buildSeries({ repeat: 'weekly', dueAt: getInstant('2027-03-21', '01:30') });
    expect(listPending(completePending(completePending(ledger)))).toMatchObject([
      { dueAt: getInstant('2027-04-04', '01:30') },
    ]);
  });

  test('a completion makes one next occurrence, even if that is past', () => {
    const ledger = completePending(buildSeries({ dueAt: getInstant('2026-10-05') }));
    expect(listPendingDays(ledger)).toEqual(['2026-11-05']);
  });

  test('a reminder that does not repeat has no next occurrence', () => {
    expect(listNextDays({ repeat: 'none' }, 9)).toEqual([]);
  });

  test('repeatCount includes the first occurrence', () => {
    expect(listNextDays({ repeatCount: 3 }, 9)).toEqual(['2027-04-05', '2027-05-05']);
  });

  test('repeatUntil includes its own day', () => {
    expect(listNextDays({ repeatUntil: '2027-05-05' }, 9)).toEqual(['2027-04-05', '2027-05-05']);
  });
});

describe('the next occurrence of a service due at 48,000', () => {
  test.each([
    ['the odometer at the service', 47_000, 47_500, 57_500],
    ['the due mileage, without a later reading', 47_000, null, 58_000],
    ['the latest reading, when that is past the due mileage', 61_000, null, 71_000],
  ])('counts 10,000 from %s', (_basis, latestReading, reading, dueMileage) => {
    const ledger = completePending(buildService(latestReading, { repeatDistance: 10_000 }), {
      reading,
    });
    expect(listPending(ledger)).toMatchObject([{ dueMileage, dueAt: null }]);
  });

  test('is beyond the latest reading when the service is backdated', () => {
    const ledger = completePending(buildService(61_000, { repeatDistance: 10_000 }), {
      date: '2026-01-01',
      reading: 48_000,
    });
    expect(listPending(ledger)).toMatchObject([{ dueMileage: 71_000 }]);
  });

  test('has no mileage if it repeats by date alone', () => {
    const ledger = completePending(
      buildService(48_000, { repeat: 'yearly', dueAt: getInstant('2027-06-01') }),
    );
    expect(listPending(ledger)).toMatchObject([
      { dueMileage: null, dueAt: getInstant('2028-06-01') },
    ]);
  });
});
