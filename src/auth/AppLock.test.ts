import type { BiometricResult } from '@/device/biometrics';

import { MemorySecrets } from '../../test/support/memoryDevice';
import { TestBiometrics } from '../../test/support/TestBiometrics';
import { AppLock } from './AppLock';
import { writeLock } from './storedLock';

const userId = 'user-1';

let device: { secrets: MemorySecrets; biometrics: TestBiometrics };
let requirePassword: jest.Mock;
let lock: AppLock;

const getStatus = () => lock.state.getState().status;
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startApp({ isPasswordVerified = false, appState = 'active' } = {}) {
  lock = new AppLock({ device, userId, requirePassword });
  lock.handleAppState(appState);
  void lock.loadState({ isPasswordVerified });
  await flushPromises();
}

async function answerPrompt(result: BiometricResult) {
  device.biometrics.answerPrompt(result);
  await flushPromises();
}

async function attemptUnlocks(...results: BiometricResult[]) {
  for (const result of results) {
    void lock.requestUnlock();
    await answerPrompt(result);
  }
}

function leaveApp({ wallMs, monotonicMs = wallMs, appState = 'background' }) {
  const startTime = Date.now();
  lock.handleAppState(appState);
  jest.advanceTimersByTime(monotonicMs);
  jest.setSystemTime(startTime + wallMs);
  lock.handleAppState('active');
}

beforeEach(() => {
  jest.useFakeTimers();
  device = { secrets: new MemorySecrets(), biometrics: new TestBiometrics() };
  requirePassword = jest.fn();
});
afterEach(() => jest.useRealTimers());

describe('the offer', () => {
  test('follows the first sign-in on a phone', async () => {
    await startApp({ isPasswordVerified: true });

    expect(getStatus()).toBe('setup');
  });

  test('is skipped on a phone without biometrics', async () => {
    device.biometrics.isEnrolled = false;

    await startApp({ isPasswordVerified: true });

    expect(getStatus()).toBe('unlocked');
  });

  test('is not repeated once it is declined', async () => {
    await startApp({ isPasswordVerified: true });
    await lock.disableLock();

    await startApp();

    expect(getStatus()).toBe('unlocked');
  });

  test.each([
    ['matched', true],
    ['failed', false],
    ['interrupted', false],
    ['unavailable', false],
  ])('a result of %s sets isEnabled to %p', async (result, expected) => {
    await startApp({ isPasswordVerified: true });

    void lock.enableLock();
    await answerPrompt(result);

    expect(lock.state.getState().isEnabled).toBe(expected);
  });
});

describe('an enabled lock', () => {
  beforeEach(() => writeLock(device.secrets, userId, { isEnabled: true, failureCount: 0 }));

  test('locks and prompts on a cold start', async () => {
    await startApp();

    expect(getStatus()).toBe('locked');
    expect(device.biometrics.isPromptOpen).toBe(true);
  });

  test('delays the prompt until the app is in the foreground', async () => {
    await startApp({ appState: 'inactive' });
    expect(device.biometrics.isPromptOpen).toBe(false);

    lock.handleAppState('active');

    expect(device.biometrics.isPromptOpen).toBe(true);
  });

  test.each([
    ['exactly 60 s', { wallMs: 60_000 }, 'unlocked'],
    ['more than 60 s', { wallMs: 60_001 }, 'locked'],
    ['a sleep that paused the monotonic clock', { wallMs: 60_001, monotonicMs: 1 }, 'locked'],
    ['a wall clock set back to hide the absence', { wallMs: 1, monotonicMs: 60_001 }, 'locked'],
    ['a wall clock that went backwards', { wallMs: -1, monotonicMs: 1 }, 'locked'],
    ['two minutes of being inactive', { wallMs: 120_000, appState: 'inactive' }, 'unlocked'],
  ])('applies the timeout to %s', async (_name, absence, expected) => {
    await startApp({ isPasswordVerified: true });

    leaveApp(absence);

    expect(getStatus()).toBe(expected);
  });

  test('does not add up separate absences', async () => {
    await startApp({ isPasswordVerified: true });

    leaveApp({ wallMs: 40_000 });
    leaveApp({ wallMs: 40_000 });

    expect(getStatus()).toBe('unlocked');
  });

  test('stops locking once it is disabled', async () => {
    await startApp({ isPasswordVerified: true });
    await lock.disableLock();

    leaveApp({ wallMs: 120_000 });

    expect(getStatus()).toBe('unlocked');
  });

  test.each([
    [['failed', 'failed', 'matched'], 'unlocked', 0],
    [['failed', 'failed'], 'locked', 0],
    [['failed', 'failed', 'failed'], 'locked', 1],
    [['interrupted', 'interrupted', 'interrupted'], 'locked', 0],
    [['unavailable'], 'locked', 1],
  ])('after %j is %s, with %d password requests', async (results, status, requestCount) => {
    await startApp();

    await attemptUnlocks(...results);

    expect(getStatus()).toBe(status);
    expect(requirePassword).toHaveBeenCalledTimes(requestCount);
  });

  test('does not reopen a cancelled prompt when the app becomes active', async () => {
    await startApp();
    lock.handleAppState('inactive');
    await answerPrompt('failed');

    lock.handleAppState('active');

    expect(device.biometrics.isPromptOpen).toBe(false);
  });

  test('keeps the failure count across a restart', async () => {
    await startApp();
    await attemptUnlocks('failed', 'failed');
    await startApp();

    await answerPrompt('failed');

    expect(requirePassword).toHaveBeenCalled();
  });

  test('allows no prompt after a crash that followed the third failure', async () => {
    await writeLock(device.secrets, userId, { isEnabled: true, failureCount: 3 });

    await startApp();

    expect(device.biometrics.isPromptOpen).toBe(false);
    expect(requirePassword).toHaveBeenCalled();
  });

  test.each([
    ['a match', () => attemptUnlocks('matched')],
    ['a sign-in', () => startApp({ isPasswordVerified: true })],
  ])('resets the stored failure count after %s', async (_name, unlockApp) => {
    await startApp();
    await attemptUnlocks('failed', 'failed');

    await unlockApp();
    await startApp();

    expect(lock.state.getState()).toMatchObject({ status: 'locked', failureCount: 0 });
  });

  test('locks when the keychain cannot be read', async () => {
    device.secrets.getSecret = () => Promise.reject(new Error('Keychain is locked'));

    await startApp();

    expect(getStatus()).toBe('locked');
  });

  test('requires the password when a failure cannot be stored', async () => {
    await startApp();
    device.secrets.setSecret = () => Promise.reject(new Error('The disk is full'));

    await answerPrompt('failed');

    expect(requirePassword).toHaveBeenCalled();
  });
});
