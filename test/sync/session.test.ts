import { createAccountApi, createSyncApi } from '@/api/httpBackend';
import { writeLock } from '@/auth/storedLock';

import { generateCredentials } from '../support/credentials';
import { setUpPhones } from './setUpPhones';

const context = setUpPhones();
const HOUR_MS = 3_600_000;

/** Queues an expense on `phone`, then ends its session from the other phone. */
async function expireWithQueuedExpense({ phone, otherPhone, credentials }) {
  phone.goOffline();
  await phone.addRow('expenses');
  const { password } = credentials;
  await createAccountApi(otherPhone.account.send).changePassword(password, password);
  phone.goOnline();
  await phone.sync();
}

test('requests that meet an expired access token share one refresh', async () => {
  const { phone, server } = context;
  server.clock.advanceBy(HOUR_MS);
  const api = createSyncApi(phone.account.send);
  await Promise.all([api.fetchChanges(), api.fetchChanges(), api.fetchChanges()]);
  expect(phone.requestedUrls.filter((url) => url === '/auth/refresh')).toHaveLength(1);
});

test('refreshed tokens survive a restart', async () => {
  const { phone, server } = context;
  for (let refreshCount = 0; refreshCount < 3; refreshCount++) {
    server.clock.advanceBy(HOUR_MS);
    await phone.sync();
  }
  await phone.restart();
  server.clock.advanceBy(HOUR_MS);
  expect(await phone.sync()).toBe(true);
});

test('a refused refresh returns the user to sign-in', async () => {
  await expireWithQueuedExpense(context);
  expect(context.phone.state).toEqual({
    status: 'signedOut',
    reason: 'expired',
    email: context.credentials.email,
  });
});

test('an offline expense survives a restart and an expired session, and arrives once', async () => {
  const { phone, credentials } = context;
  await expireWithQueuedExpense(context);
  await phone.restart();
  await phone.session.signIn(credentials);
  await phone.sync();
  expect(await context.fetchServerRows('expenses')).toHaveLength(1);
});

test('one user’s queue is never sent as the next user', async () => {
  const { phone } = context;
  await expireWithQueuedExpense(context);
  await phone.session.signUp({ ...generateCredentials(), currency: 'GBP' });
  await phone.sync();
  expect(phone.listRows('expenses')).toEqual([]);
});

test('a suspended session stays signed out after a restart', async () => {
  const { phone } = context;
  await phone.session.suspendSession('passwordRequired');
  await phone.restart();
  expect(phone.state.status).toBe('signedOut');
});

test.each([
  ['signing out', ({ phone }) => phone.session.signOut()],
  [
    'deleting the account',
    ({ phone, credentials }) => phone.session.deleteAccount(credentials.password),
  ],
  [
    'the account’s deletion on another phone',
    async ({ phone, otherPhone, credentials }) => {
      await otherPhone.session.deleteAccount(credentials.password);
      await phone.sync();
    },
  ],
])('%s leaves nothing of the user on the phone', async (_name, endSession) => {
  await endSession(context);
  const { storage, secrets } = context.phone.device;
  expect([...storage.values.keys(), ...secrets.values.keys()]).toEqual(['installed']);
});

test('a keychain that cannot be read means try later, not signed out', async () => {
  const { phone } = context;
  phone.session.closeAccount();
  jest.spyOn(phone.device.secrets, 'getSecret').mockRejectedValueOnce(new Error('Locked'));
  await phone.session.restoreSession();
  expect(phone.state.status).toBe('unavailable');
  await phone.session.restoreSession();
  expect(phone.state.status).toBe('signedIn');
});

test('a sign-in whose reply is late does not replace the account that opened meanwhile', async () => {
  const { phone, credentials } = context;
  const newCredentials = generateCredentials();
  await phone.session.signOut();
  phone.intercept = async (request, forward) => {
    if (request.url === '/auth/login') {
      await phone.session.signUp({ ...newCredentials, currency: 'GBP' });
    }
    return forward();
  };
  await phone.session.signIn(credentials);
  await phone.sync();
  expect(phone.listRows('users')).toMatchObject([{ email: newCredentials.email }]);
});

test('two concurrent restores open the account once', async () => {
  const { session } = context.phone;
  const accounts = new Set();
  session.closeAccount();
  session.state.subscribe(({ account }) => accounts.add(account));
  await Promise.all([session.restoreSession(), session.restoreSession()]);
  expect(accounts.size).toBe(1);
});

test('a new installation clears the secrets that iOS kept from the previous one', async () => {
  const { phone } = context;
  await writeLock(phone.device.secrets, phone.account.userId, { isEnabled: true, failureCount: 0 });
  phone.device.storage.values.clear();
  await phone.restart();
  expect([...phone.device.secrets.values.keys()]).toEqual([]);
});
