import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue } from 'react-native-reanimated';
import { getMaxScrollX, getMaxScrollY, type GridLayout } from '../geometry/gridLayout';
import { applyOverscrollFriction } from '../geometry/scrollPhysics';
import { constrainScroll, startFling } from '../viewport/scrollAnimations';
import { useGridViewport } from '../viewport/useGridViewport';
import { isBeforeDeadline, PRESS_BLOCK_MS, setDeadline } from './deadline';

const ACTIVE_OFFSET: [number, number] = [-10, 10];

/** Scrolls one axis with momentum and bounce. A touch stops a fling and presses nothing. */
export function useScrollGesture(axis: 'x' | 'y', layout: GridLayout): PanGesture {
  const viewport = useGridViewport();
  const { barWidth, isPinching, isFollowingPlayhead, pressBlockDeadlineMs } = viewport;
  const isHorizontal = axis === 'x';
  const offset = isHorizontal ? viewport.scrollX : viewport.scrollY;
  const flingDeadlineMs = viewport.flingDeadlineMsByAxis[axis];
  /** Null unless this gesture controls the offset. */
  const startOffset = useSharedValue<number | null>(null);
  const hasStoppedFling = useSharedValue(false);

  const getMaxOffset = () => {
    'worklet';
    return isHorizontal ? getMaxScrollX(layout, barWidth.get()) : getMaxScrollY(layout);
  };

  const pan = Gesture.Pan()
    .maxPointers(1)
    .enableTrackpadTwoFingerGesture(true)
    .onBegin(() => {
      hasStoppedFling.set(isBeforeDeadline(flingDeadlineMs));
      flingDeadlineMs.set(0);
      if (hasStoppedFling.get()) cancelAnimation(offset);
    })
    .onStart(() => {
      startOffset.set(offset.get());
      if (isHorizontal) isFollowingPlayhead.set(false);
    })
    .onUpdate(({ translationX, translationY }) => {
      if (isPinching.get()) startOffset.set(null);
      const origin = startOffset.get();
      if (origin === null) return;
      const translation = isHorizontal ? translationX : translationY;
      offset.set(applyOverscrollFriction(origin - translation, getMaxOffset()));
    })
    .onFinalize(({ velocityX, velocityY }, isReleased) => {
      const hasScrolled = startOffset.get() !== null;
      startOffset.set(null);
      if (!hasScrolled && !hasStoppedFling.get()) return;

      setDeadline(pressBlockDeadlineMs, PRESS_BLOCK_MS);
      if (hasScrolled && isReleased) {
        const velocity = isHorizontal ? -velocityX : -velocityY;
        setDeadline(flingDeadlineMs, startFling(offset, velocity, getMaxOffset()));
      } else {
        constrainScroll(offset, getMaxOffset());
      }
    });

  return isHorizontal ? pan.activeOffsetX(ACTIVE_OFFSET) : pan.activeOffsetY(ACTIVE_OFFSET);
}
