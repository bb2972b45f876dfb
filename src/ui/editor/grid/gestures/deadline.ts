import type { SharedValue } from 'react-native-reanimated';

/** A press this soon after the end of a gesture comes from the same touch. */
export const PRESS_BLOCK_MS = 100;

export function setDeadline(deadlineMs: SharedValue<number>, delayMs: number): void {
  'worklet';
  deadlineMs.set(Date.now() + delayMs);
}

export function isBeforeDeadline(deadlineMs: SharedValue<number>): boolean {
  'worklet';
  return Date.now() < deadlineMs.get();
}
