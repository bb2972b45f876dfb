import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { BarRange } from '../../../../domain/types';
import type { HapticEffect } from '../../../../services/system';
import { runAction } from '../../../messages/runAction';
import { useEditorState } from '../../session/useEditorSession';
import { useHaptics } from '../../session/useHaptics';
import { areFieldsEqual } from '../geometry/areFieldsEqual';
import type { GridPoint } from '../geometry/dragTargets';
import { getMaxScrollX, type GridLayout } from '../geometry/gridLayout';
import { constrainScroll } from '../viewport/scrollAnimations';
import { useGridViewport } from '../viewport/useGridViewport';
import { PRESS_BLOCK_MS, setDeadline } from './deadline';
import { useDragTracker } from './useDragTracker';
import { useEdgeScroll } from './useEdgeScroll';

/** A finger that moves less than this is tapping. */
export const MIN_DRAG_DISTANCE = 8;
/** The last visible bar line lies in the edge zone, and a finger rests on it before it lifts. */
const DEFAULT_EDGE_SCROLL_DELAY_MS = 750;

interface SnappingDragOptions<Source, Target> {
  layout: GridLayout;
  /** How far a drag at an edge of the viewport may scroll. */
  reachableBars: BarRange;
  edgeScrollDelayMs?: number;
  canMoveVertically: boolean;
  /** A worklet. Returns what a touch at `point` would drag, or null to fail the gesture. */
  findSource: (point: GridPoint, barWidth: number) => Source | null;
  /** A worklet. Returns the snapped result, as an object of primitives. */
  getTarget: (source: Source, delta: GridPoint) => Target;
  onSnap?: (target: Target) => void;
  onCommit: (target: Target) => void;
  onCancel?: () => void;
}

export interface SnappingDrag<Target> {
  gesture: PanGesture;
  /** Null unless a drag is in progress. */
  target: Target | null;
  /** The unsnapped distance of the drag in progress. */
  delta: SharedValue<GridPoint>;
}

/** A drag on the UI thread that calls JavaScript only when it snaps, and once on release. */
export function useSnappingDrag<Source, Target extends object>(
  options: SnappingDragOptions<Source, Target>,
): SnappingDrag<Target> {
  const { layout, reachableBars, canMoveVertically, findSource, getTarget } = options;
  const { scrollX, barWidth, isFollowingPlayhead, pressBlockDeadlineMs } = useGridViewport();
  const playHapticEffect = useHaptics();
  const isTakeActive = useEditorState((state) => state.isTakeActive);
  const tracker = useDragTracker(layout.rowHeight, canMoveVertically);
  const isDragging = useSharedValue(false);
  const source = useSharedValue<Source | null>(null);
  const latestTarget = useSharedValue<Target | null>(null);
  const delta = useSharedValue<GridPoint>({ bar: 0, track: 0 });
  const [target, setTarget] = useState<Target | null>(null);
  const hasTarget = target !== null;

  function showTarget(nextTarget: Target, hapticEffect: HapticEffect) {
    setTarget(nextTarget);
    playHapticEffect(hapticEffect);
    runAction(() => options.onSnap?.(nextTarget));
  }

  function finishDrag(finalTarget: Target | null) {
    setTarget(null);
    runAction(() => (finalTarget ? options.onCommit(finalTarget) : options.onCancel?.()));
  }

  const updateTarget = () => {
    'worklet';
    const dragSource = source.get();
    if (dragSource === null) return;
    delta.set(tracker.getDelta());
    const previousTarget = latestTarget.get();
    const nextTarget = getTarget(dragSource, delta.get());
    if (previousTarget && areFieldsEqual(nextTarget, previousTarget)) return;
    latestTarget.set(nextTarget);
    scheduleOnRN(showTarget, nextTarget, previousTarget ? 'snap' : 'lift');
  };

  const handleMove = ({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }) => {
    'worklet';
    tracker.movePointer(absoluteX, absoluteY);
    updateTarget();
  };

  const gesture = Gesture.Pan()
    .enabled(!isTakeActive)
    .maxPointers(1)
    .onTouchesDown(({ numberOfTouches, changedTouches }, stateManager) => {
      if (isDragging.get()) return;
      const point = tracker.startTracking(changedTouches[0]);
      source.set(numberOfTouches === 1 ? findSource(point, barWidth.get()) : null);
      if (source.get() === null) stateManager.fail();
    })
    .onStart((event) => {
      isDragging.set(true);
      isFollowingPlayhead.set(false);
      handleMove(event);
    })
    .onUpdate(handleMove)
    .onEnd((_event, isReleased) => {
      scheduleOnRN(finishDrag, isReleased ? latestTarget.get() : null);
      latestTarget.set(null);
      isDragging.set(false);
      setDeadline(pressBlockDeadlineMs, PRESS_BLOCK_MS);
    });

  useEdgeScroll({
    layout,
    reachableBars,
    delayMs: options.edgeScrollDelayMs ?? DEFAULT_EDGE_SCROLL_DELAY_MS,
    pointer: tracker.pointer,
    isDragging,
    onScroll: updateTarget,
  });

  // The drag may have scrolled past the project's end.
  const constrainScrollX = useEffectEvent(() =>
    constrainScroll(scrollX, getMaxScrollX(layout, barWidth.get())),
  );
  useEffect(() => {
    if (!hasTarget) constrainScrollX();
  }, [hasTarget]);

  return { gesture, target, delta };
}
