import { startInMemoryServer } from '../server/inMemoryServer';
import { startPostgresServer } from '../server/postgresServer';
import { REMINDER_ACTIONS } from './reminderActions';
import { runHistories } from './runHistories';

const HISTORY_COUNT = Number(process.env.HISTORY_COUNT ?? 200);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEEDS = Array.from({ length: HISTORY_COUNT }, (_, index) => FIRST_SEED + index);
const POSTGRES_HISTORY_COUNT = Math.ceil(HISTORY_COUNT / 20);

jest.setTimeout(60_000 + HISTORY_COUNT * 2000);

test.each([
  ['the in-memory store', startInMemoryServer, SEEDS],
  ['PostgreSQL', startPostgresServer, SEEDS.slice(0, POSTGRES_HISTORY_COUNT)],
])(
  'three phones under faults converge and lose nothing, on %s',
  async (name, startServer, seeds) => {
    const eventCounts = await runHistories(startServer, seeds);
    process.stdout.write(`${seeds.length} histories on ${name}: ${JSON.stringify(eventCounts)}\n`);
    expect(eventCounts.savedAction).toBeGreaterThan(seeds.length);
  },
);

test.each([
  ['the in-memory store', startInMemoryServer, SEEDS.slice(0, Math.ceil(HISTORY_COUNT / 2))],
  ['PostgreSQL', startPostgresServer, SEEDS.slice(0, Math.ceil(POSTGRES_HISTORY_COUNT / 2))],
])(
  'three phones under faults keep every reminder series intact, on %s',
  async (_name, startServer, seeds) => {
    const eventCounts = await runHistories(startServer, seeds, { userActions: REMINDER_ACTIONS });
    expect(eventCounts.savedAction).toBeGreaterThan(seeds.length);
  },
);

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
