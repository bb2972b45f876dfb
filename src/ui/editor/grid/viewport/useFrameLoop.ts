import { useEffect } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';

/**
 * Calls the worklet `onFrame` on every frame while `isRunning`. Unlike `useFrameCallback`, it is
 * started and stopped on the UI thread, and a render does not interrupt it.
 */
export function useFrameLoop(
  isRunning: SharedValue<boolean>,
  onFrame: (elapsedMs: number) => void,
): void {
  const hasPendingFrame = useSharedValue(false);

  useAnimatedReaction(
    () => isRunning.get(),
    (isStarted) => {
      if (!isStarted || hasPendingFrame.get()) return;
      let previousTimeMs: number | null = null;
      const runFrame = (timeMs: number) => {
        hasPendingFrame.set(isRunning.get());
        if (!isRunning.get()) return;
        onFrame(timeMs - (previousTimeMs ?? timeMs));
        previousTimeMs = timeMs;
        requestAnimationFrame(runFrame);
      };
      hasPendingFrame.set(true);
      requestAnimationFrame(runFrame);
    },
  );

  useEffect(() => () => isRunning.set(false), [isRunning]);
}
