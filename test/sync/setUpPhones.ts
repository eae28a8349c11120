import { createHttpTransport } from '@/api/transport';

import { startInMemoryServer } from '../server/inMemoryServer';
import { generateCredentials } from '../support/credentials';
import { SyncPhone } from './SyncPhone';

/** Gives each test a new account on a running server, signed in on `phone` and `otherPhone`. */
export function setUpPhones() {
  const context = {
    /** The rows that the server holds, as another phone receives them. */
    async fetchServerRows(table) {
      expect(await context.otherPhone.sync()).toBe(true);
      return context.otherPhone.listRows(table);
    },
  };

  beforeAll(async () => {
    context.server = await startInMemoryServer();
  });
  afterAll(() => context.server.close());

  beforeEach(async () => {
    const send = createHttpTransport(context.server.url);
    context.credentials = generateCredentials();
    context.phone = new SyncPhone(send);
    context.otherPhone = new SyncPhone(send);
    await context.phone.session.signUp({ ...context.credentials, currency: 'GBP' });
    await context.otherPhone.session.signIn(context.credentials);
    await Promise.all([context.phone.sync(), context.otherPhone.sync()]);
  });
  afterEach(() => {
    context.phone.session.closeAccount();
    context.otherPhone.session.closeAccount();
    jest.useRealTimers();
  });

  return context;
}
