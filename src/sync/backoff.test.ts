import { getRetryDelayMs, MAX_DELAY_MS } from './backoff';

test('the delay doubles with each failure', () => {
  expect([1, 2, 3].map((failureCount) => getRetryDelayMs(failureCount, 0))).toEqual([
    1000, 2000, 4000,
  ]);
});

test('the delay is capped, however many failures there were', () => {
  expect(getRetryDelayMs(5000, 0.999_999_9)).toBe(MAX_DELAY_MS);
});

test('jitter spreads the delay over the upper half of its range', () => {
  expect([0, 0.5].map((random) => getRetryDelayMs(20, random))).toEqual([30_000, 45_000]);
});
