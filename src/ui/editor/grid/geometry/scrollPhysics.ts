import { clampNumber } from '../../../../domain/clamp';

/** A fling's velocity falls to 1/e in this time. It is close to that of both platforms' lists. */
const DECAY_SECONDS = 0.45;
/** In points per second, as are all velocities here. */
const STOP_VELOCITY = 30;
const MAX_OVERSCROLL = 120;
const OVERSCROLL_FRICTION = 0.55;
export const OVERSHOOT_MS = 100;

const EDGE_ZONE_SIZE = 32;
const MAX_EDGE_VELOCITY = 480;

interface Fling {
  endOffset: number;
  durationMs: number;
  /** The signed distance past `endOffset` of a fling that reaches a limit, otherwise 0. */
  overshoot: number;
}

/** Past 0 or `maxOffset`, the result follows `offset` with growing resistance. */
export function applyOverscrollFriction(offset: number, maxOffset: number): number {
  'worklet';
  const limitedOffset = clampNumber(offset, 0, maxOffset);
  const excess = (offset - limitedOffset) * OVERSCROLL_FRICTION;
  return limitedOffset + (excess * MAX_OVERSCROLL) / (Math.abs(excess) + MAX_OVERSCROLL);
}

/**
 * Plans an exponential deceleration from an `offset` within the limits. Reanimated's `withDecay`
 * damps once per frame, so it would travel less far on a 120 Hz screen than on a 60 Hz one.
 */
export function planFling(offset: number, velocity: number, maxOffset: number): Fling {
  'worklet';
  const speed = Math.max(Math.abs(velocity), STOP_VELOCITY);
  const freeEndOffset = offset + Math.sign(velocity) * (speed - STOP_VELOCITY) * DECAY_SECONDS;
  const endOffset = clampNumber(freeEndOffset, 0, maxOffset);
  const endSpeed = speed - Math.abs(endOffset - offset) / DECAY_SECONDS;
  const durationMs = 1000 * DECAY_SECONDS * Math.log(speed / endSpeed);
  if (endOffset === freeEndOffset) return { endOffset, durationMs, overshoot: 0 };

  const brakingDistance = (Math.sign(velocity) * endSpeed * OVERSHOOT_MS) / 2000;
  return { endOffset, durationMs, overshoot: applyOverscrollFriction(brakingDistance, 0) };
}

/** The fraction of its distance that a fling has covered after `timeFraction` of its duration. */
export function getFlingProgress(timeFraction: number, durationMs: number): number {
  'worklet';
  const exponent = -durationMs / (1000 * DECAY_SECONDS);
  return Math.expm1(exponent * timeFraction) / Math.expm1(exponent);
}

/**
 * The scroll velocity on one axis for a drag at `position`. A drag that starts near an edge does
 * not scroll until it moves towards that edge.
 */
export function getEdgeScrollVelocity(
  startPosition: number,
  position: number,
  viewportSize: number,
): number {
  'worklet';
  const distance = position - startPosition;
  if (Math.abs(distance) < EDGE_ZONE_SIZE / 4) return 0;
  const edgeDistance = distance > 0 ? viewportSize - position : position;
  const depth = clampNumber(1 - edgeDistance / EDGE_ZONE_SIZE, 0, 1);
  return Math.sign(distance) * depth * MAX_EDGE_VELOCITY;
}
