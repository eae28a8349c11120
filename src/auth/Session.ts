import { AUTH_ERROR_CODES, type SessionResponse, type Tokens } from '@waypurse/domain/api/contract';
import { createStore } from 'zustand';

import { createAuthorizedTransport, type SessionEndReason } from '@/api/authorizedTransport';
import type { AuthApi, Credentials } from '@/api/backend';
import { hasErrorCode } from '@/api/errors';
import { createAccountApi, createAuthApi } from '@/api/httpBackend';
import type { Transport } from '@/api/transport';
import { type Account, openAccount, type StorageDevice, wipeAccountStorage } from '@/sync/account';
import { Mutex } from '@/sync/Mutex';

import {
  readSession,
  removeSession,
  type StoredSession,
  updateSession,
  writeNewSession,
} from './storedSession';

export type SignedOutReason = SessionEndReason | 'passwordRequired';

export type SessionState =
  | { status: 'restoring' }
  /** The keychain or the disk could not be read. `restoreSession` tries again. */
  | { status: 'unavailable' }
  | { status: 'signedOut'; reason?: SignedOutReason; email?: string }
  /** `isPasswordVerified` is false for a session that was restored at launch. */
  | { status: 'signedIn'; account: Account; isPasswordVerified: boolean };

export interface SessionParts {
  device: StorageDevice;
  send: Transport;
  getTime(): number;
  /** Removes what the user has on the phone outside the key-value storage. */
  wipeDeviceData?(userId: string): Promise<void>;
}

/** Who is signed in on this phone. */
export class Session {
  readonly state = createStore<SessionState>(() => ({ status: 'restoring' }));
  private readonly authApi: AuthApi;
  private readonly activationMutex = new Mutex();
  private active: { stored: StoredSession; account: Account } | null = null;

  constructor(private readonly parts: SessionParts) {
    this.authApi = createAuthApi(parts.send);
  }

  /** Reopens the stored session, with no network call. */
  restoreSession(): Promise<void> {
    return this.activationMutex.runExclusive(async () => {
      if (this.active) return;
      try {
        const stored = await readSession(this.parts.device);
        if (!stored || stored.isSuspended)
          this.setState({ status: 'signedOut', email: stored?.email });
        else await this.activateSession(stored, { isPasswordVerified: false });
      } catch {
        this.setState({ status: 'unavailable' });
      }
    });
  }

  async signIn(credentials: Credentials): Promise<void> {
    const suspended = await readSession(this.parts.device);
    const refreshToken = suspended?.tokens.refreshToken;
    await this.startSession(await this.authApi.signIn({ ...credentials, refreshToken }));
  }

  async signUp(details: Credentials & { currency: string }): Promise<void> {
    await this.startSession(await this.authApi.signUp(details));
  }

  /** Rejects if a sign-in could not reach the server now. */
  async checkServer(): Promise<void> {
    await this.authApi.checkHealth();
  }

  requestResetCode(email: string): Promise<void> {
    return this.authApi.requestResetCode(email);
  }

  /** Sets the new password, then signs in with it. */
  async resetPassword({ code, ...credentials }: Credentials & { code: string }): Promise<void> {
    await this.authApi.resetPassword({ code, ...credentials });
    await this.signIn(credentials);
  }

  /** Wipes the user's data from the phone, unsynced changes included: sync and ask first. */
  async signOut(): Promise<void> {
    this.revokeTokens(this.active?.stored.tokens);
    await this.wipeSession();
  }

  /** Returns to sign-in, keeping the cache and the queue for the same user's return. */
  async suspendSession(reason: SignedOutReason): Promise<void> {
    const stored = this.closeAccount();
    if (!stored) return;
    try {
      await updateSession(this.parts.device, { ...stored, isSuspended: true });
    } finally {
      this.setState({ status: 'signedOut', reason, email: stored.email });
    }
  }

  async deleteAccount(password: string): Promise<void> {
    if (!this.active) return;
    try {
      await createAccountApi(this.active.account.send).deleteAccount(password);
    } catch (error) {
      // An earlier attempt succeeded and its reply was lost.
      if (!hasErrorCode(error, AUTH_ERROR_CODES.accountDeleted)) throw error;
    }
    await this.wipeSession('accountDeleted');
  }

  /** Stops the account's background work. Returns its session, or null if none was open. */
  closeAccount(): StoredSession | null {
    const { active } = this;
    this.active = null;
    active?.account.close();
    return active?.stored ?? null;
  }

  private startSession({ user, accessToken, refreshToken }: SessionResponse): Promise<void> {
    const stored = { userId: user.id, email: user.email, tokens: { accessToken, refreshToken } };
    return this.activationMutex.runExclusive(async () => {
      // A slow reply can arrive after another request has signed in, and must not switch accounts.
      if (this.active) return this.revokeTokens(stored.tokens);
      const suspended = await readSession(this.parts.device);
      await writeNewSession(this.parts.device, stored);
      this.revokeTokens(suspended?.tokens);
      await this.activateSession(stored, { isPasswordVerified: true });
    });
  }

  private async activateSession(
    stored: StoredSession,
    { isPasswordVerified }: { isPasswordVerified: boolean },
  ): Promise<void> {
    const { device, getTime } = this.parts;
    // A reply can arrive after its session has ended, and must not touch the next session.
    const isActive = (): boolean => this.active?.stored === stored;
    const send = createAuthorizedTransport(this.parts.send, stored.tokens, {
      onTokensRefreshed: async (tokens) => {
        stored.tokens = tokens;
        if (isActive()) await updateSession(device, stored);
      },
      onSessionEnded: async (reason) => {
        if (!isActive()) return;
        await (reason === 'expired' ? this.suspendSession(reason) : this.wipeSession(reason));
      },
    });
    const account = await openAccount({ device, userId: stored.userId, send, getTime });
    this.active = { stored, account };
    this.setState({ status: 'signedIn', account, isPasswordVerified });
  }

  private revokeTokens(tokens: Tokens | undefined): void {
    // Signing out works offline too: the phone forgets the token, which then expires unused.
    if (tokens) this.authApi.revokeSession(tokens.refreshToken).catch(() => undefined);
  }

  private async wipeSession(reason?: SignedOutReason): Promise<void> {
    const { device, wipeDeviceData } = this.parts;
    const stored = this.closeAccount();
    if (!stored) return;
    try {
      await wipeAccountStorage(device, stored.userId);
      await wipeDeviceData?.(stored.userId);
      await removeSession(device);
      this.setState({ status: 'signedOut', reason });
    } catch {
      this.setState({ status: 'unavailable' });
    }
  }

  private setState(state: SessionState): void {
    this.state.setState(state, true);
  }
}
