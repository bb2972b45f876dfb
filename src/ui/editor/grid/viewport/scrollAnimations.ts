import {
  Easing,
  ReduceMotion,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { clampNumber } from '../../../../domain/clamp';
import { TRANSITION_MS } from '../../../theme/metrics';
import { getFlingProgress, OVERSHOOT_MS, planFling } from '../geometry/scrollPhysics';

const REBOUND_MS = 350;

export function animateScroll(offset: SharedValue<number>, targetOffset: number): void {
  'worklet';
  const easing = Easing.out(Easing.cubic);
  offset.set(withTiming(targetOffset, { duration: TRANSITION_MS, easing }));
}

/** Animates an offset that is outside its limits back to them. Returns whether it was outside. */
export function constrainScroll(offset: SharedValue<number>, maxOffset: number): boolean {
  'worklet';
  const currentOffset = offset.get();
  const limitedOffset = clampNumber(currentOffset, 0, maxOffset);
  if (limitedOffset === currentOffset) return false;
  animateScroll(offset, limitedOffset);
  return true;
}

/** Continues a swipe after its release. Returns the duration of the deceleration in ms. */
export function startFling(
  offset: SharedValue<number>,
  velocity: number,
  maxOffset: number,
): number {
  'worklet';
  if (constrainScroll(offset, maxOffset)) return 0;

  const { endOffset, durationMs, overshoot } = planFling(offset.get(), velocity, maxOffset);
  // The platforms' lists keep their momentum under Reduce Motion.
  offset.set(
    withSequence(
      ReduceMotion.Never,
      withTiming(endOffset, {
        duration: durationMs,
        easing: (timeFraction) => {
          'worklet';
          return getFlingProgress(timeFraction, durationMs);
        },
      }),
      withTiming(endOffset + overshoot, {
        duration: OVERSHOOT_MS,
        easing: Easing.out(Easing.quad),
      }),
      withTiming(endOffset, { duration: REBOUND_MS }),
    ),
  );
  return durationMs;
}
