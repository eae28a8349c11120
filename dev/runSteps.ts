import type { Steps } from '@waypurse/domain/collections/steps';

/** Runs every step without a pause. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
