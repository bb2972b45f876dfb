import type { LatencyMeasurement } from '../../../audio/latency/measureLatency';
import { AppError } from '../../../domain/errors';
import type { OutputRoute } from '../../../domain/types';
import { measureRouteLatency } from '../../../engine/calibration/measureRouteLatency';
import type { EngineContext } from '../../../engine/context';
import type { TaskControl } from '../../../engine/longTask';

export type CalibrationOutcome =
  | (LatencyMeasurement & { route: OutputRoute })
  | { status: 'interrupted' }
  | { status: 'failed'; error: unknown };

/** Resolves to null after a cancellation. */
export async function runCalibration(
  context: EngineContext,
  control: TaskControl,
): Promise<CalibrationOutcome | null> {
  try {
    const { route, measurement } = await measureRouteLatency(context, control);
    return { ...measurement, route };
  } catch (error) {
    if (control.signal.aborted) return null;
    const isInterruption = error instanceof AppError && error.failure.code === 'audioInterrupted';
    return isInterruption ? { status: 'interrupted' } : { status: 'failed', error };
  }
}
