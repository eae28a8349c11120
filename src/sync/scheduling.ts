import type { Steps } from '@waypurse/domain/collections/steps';

const TIME_SLICE_MS = 10;
const PAINT_DELAY_MS = 50;

/** Null once the event loop has turned, so that time spent waiting for I/O is not counted as work. */
let currentSlice: { startTime: number; end: Promise<void> } | null = null;

/** Resolves in a later task, so that what the current one has changed is rendered first. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Resolves a few frames later. It is a timer, because a hidden app gets no animation frames. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, PAINT_DELAY_MS));
}

function startSlice(): void {
  // The timer is set now, so that its minimum delay has passed by the time it is awaited.
  currentSlice ??= {
    startTime: performance.now(),
    end: yieldToEventLoop().then(() => {
      currentSlice = null;
    }),
  };
}

/** Await this between the steps of a long job, so that input and frames are handled meanwhile. */
export async function yieldIfBusy(): Promise<void> {
  if (currentSlice && performance.now() - currentSlice.startTime >= TIME_SLICE_MS) {
    await currentSlice.end;
  }
  startSlice();
}

export async function runInSlices<Result>(steps: Steps<Result>): Promise<Result> {
  for (;;) {
    await yieldIfBusy();
    const step = steps.next();
    if (step.done) return step.value;
  }
}
