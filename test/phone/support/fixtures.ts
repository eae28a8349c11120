// The app imports this lazily. With a cold cache, transforming it mid-test would exceed the timeout.
import 'victory-native';

import { configure } from '@testing-library/react-native';

import { startInMemoryServer } from '../../server/inMemoryServer';
import { TestAccount } from '../../support/TestAccount';
import { NetworkLink } from './NetworkLink';
import { createTestDevice } from './testDevice';
import { TestPhone } from './TestPhone';

// The first render of a screen includes transforming its modules.
configure({ asyncUtilTimeout: 30_000 });

const teardowns: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const tearDown of teardowns.splice(0)) await tearDown();
});

/** An in-memory server, a new GBP account on it, and a phone whose app is not yet launched. */
export async function createFixtures() {
  // The app syncs over real sockets, so its updates cannot all happen inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  const server = await startInMemoryServer();
  const link = new NetworkLink(server.url);
  const phone = new TestPhone(createTestDevice(await link.open()), link);
  teardowns.push(async () => {
    phone.closeApp();
    await link.close();
    await server.close();
  });
  return { server, phone, account: await TestAccount.signUp(server.url) };
}
