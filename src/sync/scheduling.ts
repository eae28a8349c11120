import type { Steps } from '@waypurse/domain/collections/steps';

const TIME_SLICE_MS = 10;

let sliceStartTime = 0;

/** Await this between the steps of a long job, so that input and frames are handled meanwhile. */
export async function yieldIfBusy(): Promise<void> {
  if (performance.now() - sliceStartTime < TIME_SLICE_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  sliceStartTime = performance.now();
}

export async function runInSlices<Result>(steps: Steps<Result>): Promise<Result> {
  for (;;) {
    await yieldIfBusy();
    const step = steps.next();
    if (step.done) return step.value;
  }
}
