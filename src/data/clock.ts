import { type Day, getLocalDay } from '@waypurse/domain/calendar/day';
import { type Instant, toInstant } from '@waypurse/domain/calendar/instant';
import { getMonthOfDay, type Month } from '@waypurse/domain/calendar/month';
import { useSyncExternalStore } from 'react';

import { subscribeToForeground } from './foreground';
import { useUser } from './ledger';

const MINUTE_MS = 60_000;

const listeners = new Set<() => void>();
let stopTicking: (() => void) | undefined;

/** Ticks at each whole minute, and on foreground because timers pause in the background. */
function startTicking(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  function handleTick(): void {
    clearTimeout(timer);
    scheduleTick();
    for (const listener of listeners) listener();
  }
  scheduleTick();
  const unsubscribe = subscribeToForeground(handleTick);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) stopTicking = startTicking();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking?.();
  };
}

/** The start of the current minute. */
export function useNow(): Instant {
  return useSyncExternalStore(subscribeToClock, () =>
    toInstant(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS),
  );
}

/** The phone's day, which rolls over while the app is open. */
export function useToday(): Day {
  return useSyncExternalStore(subscribeToClock, () => getLocalDay(Date.now()));
}

/** The period that contains today. */
export function useCurrentMonth(): Month {
  return getMonthOfDay(useToday(), useUser().monthStartDay);
}
