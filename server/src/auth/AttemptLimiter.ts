import { formatCount } from '@waypurse/domain/text/text';
import { type RateLimiterAbstract, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../http/ApiError';
import type { Limits, RateLimit } from '../limits';
import type { AppParts } from '../parts';
import { computeDigest } from './digest';

type RateLimitName = {
  [Name in keyof Limits]: Limits[Name] extends RateLimit ? Name : never;
}[keyof Limits];

export class RateLimitError extends ApiError {
  constructor(retryAfterSeconds: number) {
    const delay = formatCount(Math.ceil(retryAfterSeconds / 60), 'minute');
    super(429, 'too_many_attempts', `Too many attempts. Try again in ${delay}.`, {
      retryAfterSeconds,
    });
  }
}

/** Counts an attempt before its work starts, so that concurrent attempts cannot exceed the limit. */
export class AttemptLimiter {
  private readonly limiter: RateLimiterAbstract;

  constructor({ store, limits }: Pick<AppParts, 'store' | 'limits'>, name: RateLimitName) {
    this.limiter = store.createRateLimiter(name, limits[name]);
  }

  /** @throws RateLimitError, without counting the attempt, if `key` has reached the limit. */
  async countAttempt(key: string): Promise<void> {
    try {
      await this.limiter.consume(computeDigest(key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      await this.refundAttempt(key);
      throw new RateLimitError(Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)));
    }
  }

  /** Runs `attempt` within the limit. Only an attempt that returns false stays counted. */
  async limitFailures(key: string, attempt: () => Promise<boolean>): Promise<boolean> {
    await this.countAttempt(key);
    let hasFailed = false;
    try {
      hasFailed = !(await attempt());
      return !hasFailed;
    } finally {
      if (!hasFailed) await this.refundAttempt(key);
    }
  }

  private async refundAttempt(key: string): Promise<void> {
    await this.limiter.reward(computeDigest(key));
  }
}
