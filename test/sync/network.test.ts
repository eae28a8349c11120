import { deleteRow } from '@waypurse/domain/writes/changes';

import { ApiError, NetworkError } from '@/api/errors';

import { setUpPhones } from './setUpPhones';

const context = setUpPhones();

function answerWithStatus(phone, status) {
  phone.intercept = () =>
    Promise.reject(new ApiError(status, { code: 'test', message: 'Refused' }));
}

test('a lost reply does not duplicate the expense', async () => {
  const { phone } = context;
  phone.intercept = async (_request, forward) => {
    phone.goOnline();
    await forward();
    throw new NetworkError('The reply was lost');
  };
  await phone.addRow('expenses');
  await phone.sync();
  await phone.sync();
  expect(phone.requestedUrls.filter((url) => url === '/batch')).toHaveLength(2);
  expect(await context.fetchServerRows('expenses')).toHaveLength(1);
});

test('a delete that fails once does not reappear', async () => {
  const { phone } = context;
  const id = await phone.addRow('expenses');
  await phone.sync();
  answerWithStatus(phone, 500);
  await phone.commit(deleteRow('expenses', id));
  await phone.sync();
  expect(phone.listRows('expenses')).toEqual([]);

  phone.goOnline();
  await phone.sync();
  expect(await context.fetchServerRows('expenses')).toEqual([]);
});

test('after an hour of 503s it has backed off, and is still retrying', async () => {
  const { phone } = context;
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'] });
  phone.requestedUrls = [];
  answerWithStatus(phone, 503);
  await phone.addRow('expenses');
  await jest.advanceTimersByTimeAsync(3_600_000);
  const attemptCount = phone.requestedUrls.length;
  expect(attemptCount).toBeLessThan(130);

  await jest.advanceTimersByTimeAsync(60_000);
  expect(phone.requestedUrls.length).toBeGreaterThan(attemptCount);
});

test.each([408, 429, 500, 503])('a %i keeps the entry queued', async (status) => {
  const { phone } = context;
  answerWithStatus(phone, status);
  await phone.addRow('expenses');
  expect(await phone.sync()).toBe(false);
  expect(phone.listRows('expenses')).toHaveLength(1);
});

test('a captive portal’s page keeps the entry queued', async () => {
  const { phone } = context;
  phone.intercept = async () => ({ status: 200, data: '<html>Sign in to Wi-Fi</html>' });
  await phone.addRow('expenses');
  expect(await phone.sync()).toBe(false);
  expect(phone.listRows('expenses')).toHaveLength(1);
});

test('an idle sync is one call', async () => {
  const { phone } = context;
  phone.requestedUrls = [];
  await phone.sync();
  expect(phone.requestedUrls).toEqual(['/changes']);
});

describe('a refused entry', () => {
  beforeEach(async () => {
    const { phone } = context;
    phone.goOffline();
    // The phone's clock is years ahead, so it accepts a date that the server refuses.
    phone.clockOffsetMs = Date.parse('2200-01-01') - Date.now();
    await phone.addRow('expenses', { date: '2200-01-01', note: 'refused' });
    phone.clockOffsetMs = 0;
    await phone.addRow('expenses', { note: 'accepted' });
    phone.goOnline();
    await phone.sync();
  });

  test('is undone, and does not block the next', () => {
    expect(context.phone.listRows('expenses')).toMatchObject([{ note: 'accepted' }]);
  });

  test('keeps what was typed and the reason, through a restart', async () => {
    await context.phone.restart();
    expect(context.phone.entries).toMatchObject([
      {
        writes: [{ row: { note: 'refused' } }],
        rejection: { fields: { date: expect.any(String) } },
      },
    ]);
  });

  test('is removed when it is dismissed', async () => {
    const { phone } = context;
    await phone.account.store.dismissEntry(phone.entries[0]);
    await phone.restart();
    expect(phone.entries).toEqual([]);
  });
});

test('a refused entry can be tried again', async () => {
  const { phone } = context;
  answerWithStatus(phone, 400);
  await phone.addRow('expenses');
  await phone.sync();

  phone.goOnline();
  await phone.account.writer.retryEntry(phone.entries[0]);
  await phone.sync();
  expect(phone.entries).toEqual([]);
  expect(await context.fetchServerRows('expenses')).toHaveLength(1);
});

test('a save is sent only after the frame that shows it', async () => {
  const { phone } = context;
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'] });
  phone.goOffline();
  await phone.addRow('expenses');
  await jest.advanceTimersByTimeAsync(16);
  expect(phone.requestedUrls).not.toContain('/batch');
  await jest.advanceTimersByTimeAsync(100);
  expect(phone.requestedUrls).toContain('/batch');
});
