import { useRef, useState } from 'react';

import { describeFailure } from './failure';

export interface ExclusiveTask {
  /** Why the last task failed, in the user's words. */
  failure: string | null;
  clearFailure(): void;
  /** Does nothing if a task is running. It never rejects. */
  runTask(task: () => Promise<void>): Promise<void>;
}

/** Runs a screen's long tasks one at a time, and calls `onSettled` after each. */
export function useExclusiveTask(onSettled: () => void): ExclusiveTask {
  const [failure, setFailure] = useState<string | null>(null);
  // State would be too late: both taps of a double tap can arrive before the next render.
  const isRunningRef = useRef(false);

  async function runTask(task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setFailure(null);
    await task().catch((error: unknown) => setFailure(describeFailure(error).message));
    onSettled();
    isRunningRef.current = false;
  }

  return { failure, clearFailure: () => setFailure(null), runTask };
}
