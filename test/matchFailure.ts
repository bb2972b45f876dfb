import type { Failure } from '../src/domain/errors';

/** An argument for `toThrow` that matches an `AppError` with exactly this failure. */
export function matchFailure(failure: Failure): Error {
  return expect.objectContaining({ failure });
}
