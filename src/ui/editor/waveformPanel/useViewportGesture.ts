import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { ViewportActions } from './usePanelViewport';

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
        Gesture.Pinch()
          // Starts at once, so that a finger which has landed on a marker does not drag it.
          .onTouchesDown((event, stateManager) => {
            if (event.numberOfTouches === 2) stateManager.activate();
          })
          .onChange(({ scaleChange, focalX }) => {
            // A pinch that was started this way may report a change before it has a focal point.
            if (Number.isFinite(focalX)) scheduleOnRN(zoomAtPoint, scaleChange, focalX);
          }),
      ),
    [scrollByPoints, zoomAtPoint],
  );
}
