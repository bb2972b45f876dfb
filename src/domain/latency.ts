import { AppError } from './errors';
import { roundToTenth } from './numbers';
import type { OutputRoute, Settings } from './types';

const SPEAKER_ESTIMATE_MS = 40;
const BLUETOOTH_ESTIMATE_MS = 200;

interface RouteLatency {
  latencyMs: number;
  /** True until the route has been measured or set. */
  isEstimate: boolean;
}

export interface LatencyRange {
  minimumMs: number;
  maximumMs: number;
}

export function getLatencyRange(route: OutputRoute): LatencyRange {
  return { minimumMs: -200, maximumMs: route === 'bluetooth' ? 500 : 200 };
}

export function getRouteLatency({ latencyMsByRoute }: Settings, route: OutputRoute): RouteLatency {
  const storedMs = latencyMsByRoute[route];
  if (storedMs !== null) return { latencyMs: storedMs, isEstimate: false };
  if (route === 'bluetooth') return { latencyMs: BLUETOOTH_ESTIMATE_MS, isEstimate: true };
  return { latencyMs: latencyMsByRoute.speaker ?? SPEAKER_ESTIMATE_MS, isEstimate: true };
}

/** Returns `latencyMs` rounded to 0.1 ms. Whole milliseconds would use half the 1 ms error budget. */
export function validateLatencyMs(latencyMs: number, route: OutputRoute): number {
  const { minimumMs, maximumMs } = getLatencyRange(route);
  if (!(latencyMs >= minimumMs && latencyMs <= maximumMs)) {
    throw new AppError(
      { code: 'latencyOutOfRange', minimumMs, maximumMs },
      `latencyMs for ${route} must be between ${minimumMs} and ${maximumMs}, received ${latencyMs}`,
    );
  }
  return roundToTenth(latencyMs);
}
