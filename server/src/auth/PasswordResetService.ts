import { randomInt } from 'node:crypto';

import { RESET_CODE_LENGTH } from '@waypurse/domain/api/credentials';
import { toInstant } from '@waypurse/domain/calendar/instant';

import { ApiError } from '../http/ApiError';
import { describeError } from '../logging';
import type { Mail } from '../mail/mailer';
import type { AppParts } from '../parts';
import { AttemptLimiter, RateLimitError } from './AttemptLimiter';
import { computeDigest } from './digest';

// Excludes 0, 1, I, L and O, which are easy to misread.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LIFETIME_MINUTES = 15;
const MAX_CODE_ATTEMPTS = 5;

function generateCode(): string {
  const pickCharacter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: RESET_CODE_LENGTH }, pickCharacter).join('');
}

function composeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: 'Your Waypurse reset code',
    text: [
      'Enter this code in Waypurse to choose a new password:',
      code,
      `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, ignore this email. Your password is unchanged.',
    ].join('\n\n'),
  };
}

export class PasswordResetService {
  private readonly mailLimiter: AttemptLimiter;

  constructor(private readonly parts: AppParts) {
    this.mailLimiter = new AttemptLimiter(parts, 'resetMailsPerEmail');
  }

  /** Resolves alike whether or not a mail is sent, so that it reveals no account. */
  async sendResetCode(email: string): Promise<void> {
    const { store, mailer, clock, logger } = this.parts;
    try {
      await this.mailLimiter.countAttempt(email);
    } catch (error) {
      if (error instanceof RateLimitError) return;
      throw error;
    }
    const account = await store.accounts.findAccount('email', email);
    if (!account) return;

    const code = generateCode();
    await store.accounts.putResetCode(account.user.id, {
      codeHash: computeDigest(code),
      expiresAt: toInstant(clock.now() + CODE_LIFETIME_MINUTES * 60_000),
      attemptCount: 0,
    });
    // Not awaited: the SMTP server's delay or failure would reveal the account.
    mailer.sendMail(composeMail(email, code)).catch((error: unknown) => {
      logger.error({ error: describeError(error) }, 'Sending a reset mail failed');
    });
  }

  /** Sets the password and ends every session. */
  async resetPassword(email: string, code: string, password: string): Promise<void> {
    const { store, passwordHasher } = this.parts;
    const account = await store.accounts.findAccount('email', email);
    if (!account || !(await this.redeemCode(account.user.id, code))) {
      throw ApiError.forField(400, 'invalid_code', 'code', 'This code is wrong or has expired');
    }
    await store.accounts.setPassword(account.user.id, await passwordHasher.hashPassword(password));
  }

  private async redeemCode(userId: string, code: string): Promise<boolean> {
    const { store, clock } = this.parts;
    const stored = await store.accounts.countResetAttempt(userId);
    if (!stored || stored.attemptCount > MAX_CODE_ATTEMPTS) return false;
    if (Date.parse(stored.expiresAt) <= clock.now()) return false;
    return store.accounts.deleteResetCode(userId, computeDigest(code));
  }
}
