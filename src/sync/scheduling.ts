const TIME_SLICE_MS = 12;

let sliceStartTime = 0;

/** Await this between the steps of a long job, so that input and frames are handled meanwhile. */
export async function yieldIfBusy(): Promise<void> {
  if (performance.now() - sliceStartTime < TIME_SLICE_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  sliceStartTime = performance.now();
}

/** Runs asynchronous tasks one at a time, in the order of the calls. */
export class Mutex {
  private lastTask: Promise<unknown> = Promise.resolve();

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    // The caller handles the failure through `result`; the next task runs either way.
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
