/** A long computation that yields its progress, 0 to 1, between short slices of work. */
export type Steps<Result> = Generator<number, Result>;

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
