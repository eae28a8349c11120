import { ApiClient } from '../ApiClient';
import { startInMemoryServer } from '../inMemoryServer';
import { startPostgresServer } from '../postgresServer';
import { SessionClient } from '../SessionClient';
import type { TestServer, TestServerOptions } from '../testParts';

interface Fixture {
  server: TestServer;
  /** A client without a token. */
  guest: ApiClient;
  /** A new account for each test. */
  account: SessionClient;
}

/** Declares the same tests once for the in-memory store and once for PostgreSQL. */
export function describeOnBothStores(
  name: string,
  options: TestServerOptions,
  defineTests: (fixture: Fixture) => void,
) {
  describe.each([
    ['in memory', startInMemoryServer],
    ['on PostgreSQL', startPostgresServer],
  ])(`${name} %s`, (_storeName, startServer) => {
    const fixture = {} as Fixture;

    beforeAll(async () => {
      fixture.server = await startServer(options);
      fixture.guest = new ApiClient(fixture.server.url);
    });
    beforeEach(async () => {
      fixture.server.clock.setTime('2027-01-08T12:00:00Z');
      fixture.account = await SessionClient.signUp(fixture.server.url);
    });
    afterAll(() => fixture.server.close());

    defineTests(fixture);
  });
}

/** A pattern for `toMatchObject`: an error reply, with a message for `field` if that is given. */
export function matchError(status: number, code: string, field?: string) {
  const fields = field && { fields: { [field]: expect.any(String) } };
  return { status, body: { error: { code, message: expect.any(String), ...fields } } };
}

export function matchTombstone(id: string) {
  return { id, deletedAt: expect.any(String) };
}
