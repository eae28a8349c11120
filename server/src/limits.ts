export interface RateLimit {
  attemptCount: number;
  windowSeconds: number;
}

export interface Limits {
  /** Wrong passwords for one email from one IP address, or from one signed-in phone. */
  failedSignInsPerClient: RateLimit;
  /** Wrong passwords for one email from anywhere. A signed-in phone is exempt. */
  failedSignInsPerEmail: RateLimit;
  signUpsPerAddress: RateLimit;
  resetMailsPerEmail: RateLimit;
  /** The total size of one account's files. */
  fileQuotaBytes: number;
  /** The most rows in one page of a pull. */
  pageRowCount: number;
}

const SECONDS_PER_HOUR = 3600;

export const DEFAULT_LIMITS: Limits = {
  failedSignInsPerClient: { attemptCount: 10, windowSeconds: 15 * 60 },
  failedSignInsPerEmail: { attemptCount: 100, windowSeconds: SECONDS_PER_HOUR },
  signUpsPerAddress: { attemptCount: 60, windowSeconds: SECONDS_PER_HOUR },
  resetMailsPerEmail: { attemptCount: 5, windowSeconds: SECONDS_PER_HOUR },
  fileQuotaBytes: 1024 ** 3,
  pageRowCount: 5000,
};
