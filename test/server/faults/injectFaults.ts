import { createEnvironment, ServerProcess } from '../ServerProcess';
import { SessionClient } from '../SessionClient';
import { createTestDatabase, type TestDatabase } from '../testDatabase';
import { WriteLoad, type WriteLoadReport } from './WriteLoad';

export type Fault = 'killProcess' | 'cutConnections';

const ACCOUNT_COUNT = 8;
const ACKNOWLEDGEMENTS_BETWEEN_FAULTS = 100;

async function cutConnections(database: TestDatabase): Promise<void> {
  await database.runQuery(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'waypurse'`);
}

/** Applies `fault` repeatedly to the shipped server under write load, on a database of its own. */
export async function injectFaults(fault: Fault, faultCount: number): Promise<WriteLoadReport> {
  const database = await createTestDatabase();
  const environment = createEnvironment(database.url);
  let server: ServerProcess | undefined;
  let load: WriteLoad | undefined;
  try {
    server = await ServerProcess.start(environment);
    const { url } = server;
    const accounts = await Promise.all(
      Array.from({ length: ACCOUNT_COUNT }, () => SessionClient.signUp(url)),
    );
    load = new WriteLoad(url, accounts);
    await load.waitForAcknowledgements(ACKNOWLEDGEMENTS_BETWEEN_FAULTS);

    for (let count = 0; count < faultCount; count += 1) {
      if (fault === 'cutConnections') {
        await cutConnections(database);
      } else {
        load.url = undefined;
        await server.stop('SIGKILL');
        server = await ServerProcess.start(environment);
        load.url = server.url;
      }
      await load.waitForAcknowledgements(ACKNOWLEDGEMENTS_BETWEEN_FAULTS);
    }
    await load.stop();
    return await load.buildReport(server.url);
  } finally {
    await Promise.all([load?.stop(), server?.stop('SIGKILL')]);
    await database.drop();
  }
}
