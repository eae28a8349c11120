import { addToTotal } from '@waypurse/domain/collections/maps';

import { createDirectTransport } from './directTransport';
import { assertInvariants } from './invariants';
import { Simulation } from './Simulation';
import { SPENDING_ACTIONS } from './userActions';

const START_TIME = Date.parse('2027-01-08T12:00:00Z');

/**
 * Runs one history for each seed and returns how often each event happened. `alterWrite` changes
 * each write on its way to the server, to take a write rule out of play.
 */
export async function runHistories(
  startServer,
  seeds,
  { userActions = SPENDING_ACTIONS, alterWrite = (write) => write } = {},
) {
  // Small pages, so that other phones write between the pages of one pull.
  const server = await startServer({
    clock: { now: () => START_TIME },
    limits: { pageRowCount: 8 },
  });
  const transport = createDirectTransport(server.parts);
  const send = (request) => {
    const actions = request.data?.actions?.map((action) => action.flatMap(alterWrite));
    return transport(actions ? { ...request, data: { ...request.data, actions } } : request);
  };
  const eventCounts = new Map();
  // No retry timer fires and no time slice ends, so the seed alone orders the events.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'Date'] });
  try {
    for (const seed of seeds) {
      server.clock.setTime(START_TIME);
      const simulation = new Simulation(seed, { send, clock: server.clock }, userActions, (event) =>
        addToTotal(eventCounts, event, 1),
      );
      try {
        await simulation.runHistory();
        assertInvariants(simulation);
      } catch (error) {
        throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
      }
    }
  } finally {
    jest.useRealTimers();
    await server.close();
  }
  return Object.fromEntries(eventCounts);
}
