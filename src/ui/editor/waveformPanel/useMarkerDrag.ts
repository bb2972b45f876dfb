import { useCallback, useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber } from '../../../domain/clamp';
import {
  findAdjacentBeatFrame,
  snapMarkerFrame,
  type BeatGrid,
  type MarkerLimits,
} from '../../../domain/marker';
import { useHaptics } from '../session/useHaptics';
import { convertXToFrame, type Viewport } from './viewport';

/** At 0, Android starts the drag on touch down, and a mere touch would snap the marker. */
const MIN_DRAG_DISTANCE = 2;
const ACCESSIBILITY_STEP_POINTS = 4;

interface MarkerDragOptions {
  /** Identifies the gesture in tests. */
  testId: string;
  frame: number;
  limits: MarkerLimits;
  grid: BeatGrid;
  /** In points. 0 never snaps to `grid`, and Infinity always does. */
  snapDistance: number;
  viewport: Viewport;
  /** Called for each new frame during the drag. Both callbacks should keep their identity. */
  onFrameChange: (frame: number) => void;
  onRelease: () => void;
}

/** Drags a trim handle or the downbeat marker on the UI thread. */
export function useMarkerDrag(options: MarkerDragOptions) {
  const { testId, frame, snapDistance, viewport, onFrameChange, onRelease } = options;
  const { minFrame, maxFrame } = options.limits;
  const { originFrame, framesPerBeat } = options.grid;
  const playHapticEffect = useHaptics();
  const animatedFrame = useSharedValue(frame);
  const dragStartFrame = useSharedValue(frame);
  const [isDragging, setIsDragging] = useState(false);

  // During a drag, `frame` lags behind the finger.
  useEffect(() => {
    if (!isDragging) animatedFrame.set(frame);
  }, [animatedFrame, frame, isDragging]);

  const handleRelease = useCallback(() => {
    setIsDragging(false);
    onRelease();
  }, [onRelease]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testId)
        .minDistance(MIN_DRAG_DISTANCE)
        .onBegin(() => {
          // A marker outside the viewport may be drawn at its edge, and its drag starts there.
          const visibleEndFrame = convertXToFrame(viewport.width, viewport);
          dragStartFrame.set(
            clampNumber(animatedFrame.get(), viewport.startFrame, visibleEndFrame),
          );
          scheduleOnRN(setIsDragging, true);
        })
        .onUpdate(({ translationX }) => {
          const target = snapMarkerFrame(
            dragStartFrame.get() + translationX * viewport.framesPerPoint,
            { minFrame, maxFrame },
            { originFrame, framesPerBeat },
            snapDistance * viewport.framesPerPoint,
          );
          if (target.frame === animatedFrame.get()) return;
          animatedFrame.set(target.frame);
          scheduleOnRN(onFrameChange, target.frame);
          if (target.isSnapped) scheduleOnRN(playHapticEffect, 'snap');
        })
        .onFinalize(() => scheduleOnRN(handleRelease)),
    [
      animatedFrame,
      dragStartFrame,
      framesPerBeat,
      handleRelease,
      maxFrame,
      minFrame,
      onFrameChange,
      originFrame,
      playHapticEffect,
      snapDistance,
      testId,
      viewport,
    ],
  );

  /** Moves to the next beat if the marker snaps, and otherwise by a step that zoom refines. */
  function stepMarker(direction: 1 | -1) {
    const targetFrame =
      snapDistance > 0
        ? findAdjacentBeatFrame(frame, direction, options.grid)
        : frame + direction * Math.round(ACCESSIBILITY_STEP_POINTS * viewport.framesPerPoint);
    const nextFrame = clampNumber(targetFrame, minFrame, maxFrame);
    if (Math.sign(nextFrame - frame) !== direction) return;
    onFrameChange(nextFrame);
    onRelease();
  }

  return { gesture, animatedFrame, isDragging, stepMarker };
}
