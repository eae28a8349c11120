const LOCK_TIMEOUT_MS = 60_000;

/**
 * Measures one stay in the background by two clocks: the user can change the wall clock, and the
 * monotonic clock can pause while the phone sleeps.
 */
export class BackgroundTimer {
  private readonly wallStartMs = Date.now();
  private readonly monotonicStartMs = performance.now();

  hasTimedOut(): boolean {
    const wallElapsedMs = Date.now() - this.wallStartMs;
    const monotonicElapsedMs = performance.now() - this.monotonicStartMs;
    return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) > LOCK_TIMEOUT_MS;
  }
}
