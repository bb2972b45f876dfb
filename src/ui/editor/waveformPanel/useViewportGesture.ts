import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { ViewportActions } from './useViewport';

/** A vertical drag is left to the sheet's scroll view. */
const ACTIVE_OFFSET_X: [number, number] = [-8, 8];

/** A swipe scrolls and a pinch zooms. */
export function useViewportGesture({ scrollByPoints, zoomAtPoint }: ViewportActions) {
  return useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pan()
          .activeOffsetX(ACTIVE_OFFSET_X)
          .averageTouches(true)
          .onChange((event) => scheduleOnRN(scrollByPoints, event.changeX)),
        Gesture.Pinch().onChange((event) =>
          scheduleOnRN(zoomAtPoint, event.scaleChange, event.focalX),
        ),
      ),
    [scrollByPoints, zoomAtPoint],
  );
}
