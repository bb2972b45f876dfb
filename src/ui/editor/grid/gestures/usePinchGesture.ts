import { Gesture, type PinchGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { GridLayout } from '../geometry/gridLayout';
import { scaleZoom } from '../geometry/zoom';
import { useViewport } from '../viewport/useViewport';

export function usePinchGesture(layout: GridLayout): PinchGesture {
  const { scrollX, barWidth, isPinching } = useViewport();
  const startZoom = useSharedValue({ scrollX: 0, barWidth: 0 });
  const startFocalX = useSharedValue(0);

  return Gesture.Pinch()
    .onStart(({ focalX }) => {
      startZoom.set({ scrollX: scrollX.get(), barWidth: barWidth.get() });
      startFocalX.set(focalX);
      isPinching.set(true);
    })
    .onUpdate(({ scale, focalX, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers < 2) return;
      const pinch = { scale, focalX, startFocalX: startFocalX.get() };
      const zoom = scaleZoom(startZoom.get(), pinch, layout);
      barWidth.set(zoom.barWidth);
      scrollX.set(zoom.scrollX);
    })
    .onFinalize(() => isPinching.set(false));
}
