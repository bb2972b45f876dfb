import { Gesture } from 'react-native-gesture-handler';
import type { ClipBounds } from '../geometry/clipBounds';
import type { GridLayout } from '../geometry/gridLayout';
import { useClipDrag } from './useClipDrag';
import { useClipResize } from './useClipResize';
import { usePinchGesture } from './usePinchGesture';
import { useScrollGesture } from './useScrollGesture';
import { MIN_DRAG_DISTANCE } from './useSnappingDrag';

const CLIP_HOLD_MS = 250;
/** iOS fails a hold after more than 10 points of movement, but activates it at exactly 10. */
const HOLD_MIN_DISTANCE = 100;

/** Combines the lanes' gestures. `clipDrag` is the clip drag in progress, if there is one. */
export function useLaneGestures(
  clips: ClipBounds[],
  selectedClipId: string | null,
  layout: GridLayout,
) {
  const selectedClips = clips.filter(({ clipId }) => clipId === selectedClipId);
  const otherClips = clips.filter(({ clipId }) => clipId !== selectedClipId);
  const resize = useClipResize(selectedClipId, layout);
  const immediateDrag = useClipDrag(selectedClips, layout);
  const holdDrag = useClipDrag(otherClips, layout);
  const horizontalScroll = useScrollGesture('x', layout);
  const verticalScroll = useScrollGesture('y', layout);
  const pinch = usePinchGesture(layout);

  // In order of priority. Each drag fails at once when its touch is not on a handle or a clip.
  const oneFingerGesture = Gesture.Exclusive(
    resize.gesture.minDistance(MIN_DRAG_DISTANCE).withTestId('clip-resize'),
    immediateDrag.gesture.minDistance(MIN_DRAG_DISTANCE).withTestId('selected-clip-drag'),
    holdDrag.gesture
      .activateAfterLongPress(CLIP_HOLD_MS)
      .minDistance(HOLD_MIN_DISTANCE)
      .withTestId('clip-drag'),
    Gesture.Race(
      horizontalScroll.withTestId('horizontal-scroll'),
      verticalScroll.withTestId('vertical-scroll'),
    ),
  );

  return {
    gesture: Gesture.Simultaneous(pinch.withTestId('pinch'), oneFingerGesture),
    clipDrag: immediateDrag.target ? immediateDrag : holdDrag,
  };
}
