import { randomUUID } from 'node:crypto';

import { AUTH_ERROR_CODES, type SessionResponse } from '@waypurse/domain/api/contract';
import { toInstant } from '@waypurse/domain/calendar/instant';
import { getNativeUnit } from '@waypurse/domain/money/amount';
import { DEFAULT_CATEGORIES } from '@waypurse/domain/records/defaultCategories';
import { fillDefaults } from '@waypurse/domain/records/rows';

import { ApiError } from '../http/ApiError';
import type { AppParts } from '../parts';
import { type Account, AccountDeletedError, type SessionKey } from '../store/store';
import { AttemptLimiter } from './AttemptLimiter';
import type { SessionService } from './SessionService';

interface Credentials {
  email: string;
  password: string;
}

function createCredentialsError(): ApiError {
  return new ApiError(401, AUTH_ERROR_CODES.invalidCredentials, 'Wrong email or password');
}

export class AccountService {
  private readonly signUpLimiter: AttemptLimiter;
  private readonly clientLimiter: AttemptLimiter;
  private readonly emailLimiter: AttemptLimiter;

  constructor(
    private readonly parts: Pick<AppParts, 'store' | 'passwordHasher' | 'limits' | 'clock'>,
    private readonly sessions: SessionService,
  ) {
    this.signUpLimiter = new AttemptLimiter(parts, 'signUpsPerAddress');
    this.clientLimiter = new AttemptLimiter(parts, 'failedSignInsPerClient');
    this.emailLimiter = new AttemptLimiter(parts, 'failedSignInsPerEmail');
  }

  async signUp(
    { email, password, currency }: Credentials & { currency: string },
    ipAddress: string,
  ): Promise<SessionResponse> {
    const { store, passwordHasher, clock } = this.parts;
    await this.signUpLimiter.countAttempt(ipAddress);

    const passwordHash = await passwordHasher.hashPassword(password);
    const now = toInstant(clock.now());
    const user = fillDefaults('users', {
      id: randomUUID(),
      email,
      ...getNativeUnit(currency),
      createdAt: now,
      updatedAt: now,
    });
    const categories = Object.values(DEFAULT_CATEGORIES).map((category) =>
      fillDefaults('categories', { ...category, updatedAt: now }),
    );
    if (!(await store.accounts.createAccount({ user, passwordHash }, categories))) {
      throw ApiError.forField(409, 'email_taken', 'email', 'This email already has an account');
    }
    return this.startSession({ user, passwordHash });
  }

  /** A `refreshToken` of the account exempts the phone from the limit that others can exhaust. */
  async signIn(
    { email, password, refreshToken }: Credentials & { refreshToken?: string },
    ipAddress: string,
  ): Promise<SessionResponse> {
    const account = await this.parts.store.accounts.findAccount('email', email);
    const session = refreshToken ? await this.sessions.findActiveSession(refreshToken) : undefined;
    const checkPassword = (): Promise<boolean> => this.checkPassword(account, password);

    const isCorrect =
      session && session.userId === account?.user.id
        ? await this.clientLimiter.limitFailures(session.sessionId, checkPassword)
        : await this.clientLimiter.limitFailures(`${email} ${ipAddress}`, () =>
            this.emailLimiter.limitFailures(email, checkPassword),
          );
    if (!account || !isCorrect) throw createCredentialsError();
    return this.startSession(account);
  }

  async changePassword(session: SessionKey, password: string, newPassword: string): Promise<void> {
    await this.confirmPassword(session, password);
    const passwordHash = await this.parts.passwordHasher.hashPassword(newPassword);
    await this.parts.store.accounts.setPassword(session.userId, passwordHash, session.sessionId);
  }

  async deleteAccount(session: SessionKey, password: string): Promise<void> {
    await this.confirmPassword(session, password);
    await this.parts.store.accounts.deleteAccount(session.userId);
  }

  private async startSession(account: Account): Promise<SessionResponse> {
    const session = await this.sessions.startSession(account);
    if (!session) throw createCredentialsError();
    return session;
  }

  private async confirmPassword(
    { userId, sessionId }: SessionKey,
    password: string,
  ): Promise<void> {
    const account = await this.parts.store.accounts.findAccount('id', userId);
    if (!account) throw new AccountDeletedError();
    const isCorrect = await this.clientLimiter.limitFailures(sessionId, () =>
      this.checkPassword(account, password),
    );
    if (!isCorrect) {
      throw ApiError.forField(403, AUTH_ERROR_CODES.wrongPassword, 'password', 'Wrong password');
    }
  }

  private async checkPassword(account: Account | undefined, password: string): Promise<boolean> {
    const { passwordHasher } = this.parts;
    if (account) return passwordHasher.verifyPassword(account.passwordHash, password);
    // Equal work, so that the response time does not reveal whether the email has an account.
    await passwordHasher.hashPassword(password);
    return false;
  }
}
