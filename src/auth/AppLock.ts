import type { AppStateStatus } from 'react-native';
import { createStore } from 'zustand';

import type { BiometricResult } from '@/device/biometrics';
import type { Device } from '@/device/device';

import { BackgroundTimer } from './BackgroundTimer';
import { readLock, type StoredLock, writeLock } from './storedLock';

export const MAX_FAILURE_COUNT = 3;

export interface LockState extends StoredLock {
  /** `setup` awaits the user's answer to the lock offer. */
  status: 'loading' | 'setup' | 'locked' | 'unlocked';
  isPrompting: boolean;
  isForeground: boolean;
}

interface AppLockParts {
  device: Pick<Device, 'biometrics' | 'secrets'>;
  userId: string;
  /** Returns to sign-in. */
  requirePassword(): Promise<void>;
}

/** The biometric lock of one session. Only a match or a new sign-in unlocks it. */
export class AppLock {
  readonly state = createStore<LockState>(() => ({
    status: 'loading',
    isEnabled: false,
    failureCount: 0,
    isPrompting: false,
    isForeground: true,
  }));
  private backgroundTimer: BackgroundTimer | null = null;
  private isPromptPending = false;

  constructor(private readonly parts: AppLockParts) {}

  /** `isPasswordVerified` is true after a sign-in, and false on a cold start. */
  async loadState({ isPasswordVerified }: { isPasswordVerified: boolean }): Promise<void> {
    const { device, userId } = this.parts;
    // An unreadable lock counts as enabled, with one attempt left.
    const stored = await readLock(device.secrets, userId).catch(() => ({
      isEnabled: true,
      failureCount: MAX_FAILURE_COUNT - 1,
    }));
    if (stored === null) {
      const isAvailable = await device.biometrics.isAvailable();
      this.state.setState({ status: isAvailable ? 'setup' : 'unlocked' });
      return;
    }
    this.state.setState(stored);
    await (stored.isEnabled && !isPasswordVerified ? this.lockApp() : this.unlockApp());
  }

  handleAppState(appState: AppStateStatus): void {
    // iOS is `inactive` during a prompt, so only `background` starts the timer.
    if (appState === 'background') this.backgroundTimer ??= new BackgroundTimer();
    if (appState === 'background' || appState === 'inactive') {
      this.state.setState({ isForeground: false });
      return;
    }
    // Locking comes before the cover is removed, so that no frame shows the content.
    if (this.state.getState().isEnabled && this.backgroundTimer?.hasTimedOut()) void this.lockApp();
    this.backgroundTimer = null;
    this.state.setState({ isForeground: true });
    if (this.isPromptPending) void this.requestUnlock();
  }

  async requestUnlock(): Promise<void> {
    this.isPromptPending = false;
    const { failureCount } = this.state.getState();
    if (failureCount >= MAX_FAILURE_COUNT) return this.parts.requirePassword();

    const result = await this.showPrompt('Unlock Waypurse');
    if (result === 'matched') await this.unlockApp();
    if (result === 'failed') await this.recordFailure(failureCount + 1);
    if (result === 'unavailable') await this.parts.requirePassword();
  }

  /** Enables the lock only after a match, which proves that the user can open it. */
  async enableLock(): Promise<BiometricResult> {
    const result = await this.showPrompt('Turn on the lock');
    if (result === 'matched') await this.saveChoice(true);
    return result;
  }

  disableLock(): Promise<void> {
    return this.saveChoice(false);
  }

  private async saveChoice(isEnabled: boolean): Promise<void> {
    await this.saveLock({ isEnabled, failureCount: 0 });
    if (this.state.getState().status === 'setup') this.state.setState({ status: 'unlocked' });
  }

  private async lockApp(): Promise<void> {
    this.state.setState({ status: 'locked' });
    // The system refuses a prompt from an app that is not in the foreground.
    this.isPromptPending = true;
    if (this.state.getState().isForeground) await this.requestUnlock();
  }

  private async unlockApp(): Promise<void> {
    const { isEnabled, failureCount } = this.state.getState();
    this.state.setState({ status: 'unlocked', failureCount: 0 });
    // If this write fails, the stored count stays high, which is the safe direction.
    if (failureCount > 0) await this.saveLock({ isEnabled, failureCount: 0 }).catch(() => {});
  }

  private async recordFailure(failureCount: number): Promise<void> {
    try {
      await this.saveLock({ isEnabled: true, failureCount });
    } catch {
      // A restart would forget an unsaved failure, and so allow unlimited attempts.
      return this.parts.requirePassword();
    }
    if (failureCount >= MAX_FAILURE_COUNT) await this.parts.requirePassword();
  }

  private async showPrompt(message: string): Promise<BiometricResult> {
    if (this.state.getState().isPrompting) return 'interrupted';
    this.state.setState({ isPrompting: true });
    const result = await this.parts.device.biometrics.authenticate(message);
    this.state.setState({ isPrompting: false });
    return result;
  }

  private async saveLock(lock: StoredLock): Promise<void> {
    await writeLock(this.parts.device.secrets, this.parts.userId, lock);
    this.state.setState(lock);
  }
}
