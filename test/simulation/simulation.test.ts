import { startInMemoryServer } from '../server/inMemoryServer';
import { startPostgresServer } from '../server/postgresServer';
import { REMINDER_ACTIONS } from './reminderActions';
import { runHistories } from './runHistories';
import { SPENDING_ACTIONS } from './userActions';

// The simulation never advances its timers, so a sync must start without one.
jest.mock('@/sync/scheduling', () => ({
  ...jest.requireActual('@/sync/scheduling'),
  waitForPaint: async () => {},
  yieldToEventLoop: async () => {},
}));

const HISTORY_COUNT = Number(process.env.HISTORY_COUNT ?? 200);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
// Each seed gives one history of spending and one of reminders.
const SEEDS = Array.from({ length: HISTORY_COUNT / 2 }, (_, index) => FIRST_SEED + index);
const POSTGRES_SEED_COUNT = Math.ceil(SEEDS.length / 25);

jest.setTimeout(60_000 + HISTORY_COUNT * 2000);

describe.each([
  ['spending', SPENDING_ACTIONS],
  ['reminders', REMINDER_ACTIONS],
])('three phones that change %s under faults', (subject, userActions) => {
  test.each([
    ['the in-memory store', startInMemoryServer, SEEDS.slice(POSTGRES_SEED_COUNT)],
    ['PostgreSQL', startPostgresServer, SEEDS.slice(0, POSTGRES_SEED_COUNT)],
  ])('converge and lose nothing, on %s', async (store, startServer, seeds) => {
    const eventCounts = await runHistories(startServer, seeds, { userActions });
    const summary = { subject, store, historyCount: seeds.length, ...eventCounts };
    process.stdout.write(`${JSON.stringify(summary)}\n`);
    expect(eventCounts.savedAction).toBeGreaterThan(seeds.length);
  });
});

describe('the simulation fails without', () => {
  function createArrivalStamper() {
    let time = Date.parse('2030-01-01T00:00:00Z');
    return (write) => ({
      ...write,
      row: { ...write.row, updatedAt: new Date(++time).toISOString() },
    });
  }

  test('last write wins', async () => {
    const result = runHistories(startInMemoryServer, SEEDS, { alterWrite: createArrivalStamper() });
    await expect(result).rejects.toThrow(/older write|returned/);
  });

  test('the rule that an update never revives a tombstone', async () => {
    const convertToCreate = (write) => (write.op === 'update' ? { ...write, op: 'create' } : write);
    const result = runHistories(startInMemoryServer, SEEDS, {
      alterWrite: (write) => [convertToCreate(write), write],
    });
    await expect(result).rejects.toThrow(/Deleted row .* returned/);
  });

  test('expectations', async () => {
    const result = runHistories(startInMemoryServer, SEEDS, {
      userActions: REMINDER_ACTIONS,
      alterWrite: (write) => ({ ...write, expect: undefined }),
    });
    await expect(result).rejects.toThrow(/Series|Occurrence/);
  });

  test('the series scope of a delete', async () => {
    const result = runHistories(startInMemoryServer, SEEDS, {
      userActions: REMINDER_ACTIONS,
      alterWrite: (write) => ({ ...write, scope: undefined }),
    });
    await expect(result).rejects.toThrow(/Series .* outlived/);
  });
});
