import { Gesture, type GestureTouchEvent, type PinchGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { GridLayout } from '../geometry/gridLayout';
import { scaleZoom } from '../geometry/zoom';
import { useGridViewport } from '../viewport/useGridViewport';

export function usePinchGesture(layout: GridLayout): PinchGesture {
  const { scrollX, barWidth, isPinching } = useGridViewport();
  const startZoom = useSharedValue({ scrollX: 0, barWidth: 0 });
  const startFocalX = useSharedValue(0);
  const focalX = useSharedValue(0);

  // The pinch event's own focal point jumps to the remaining finger when the other lifts.
  const trackFocalPoint = ({ allTouches }: GestureTouchEvent) => {
    'worklet';
    if (allTouches.length === 2) focalX.set((allTouches[0].x + allTouches[1].x) / 2);
  };

  return Gesture.Pinch()
    .onTouchesDown(trackFocalPoint)
    .onTouchesMove(trackFocalPoint)
    .onStart(() => {
      startZoom.set({ scrollX: scrollX.get(), barWidth: barWidth.get() });
      startFocalX.set(focalX.get());
      isPinching.set(true);
    })
    .onUpdate(({ scale }) => {
      const pinch = { scale, focalX: focalX.get(), startFocalX: startFocalX.get() };
      const zoom = scaleZoom(startZoom.get(), pinch, layout);
      barWidth.set(zoom.barWidth);
      scrollX.set(zoom.scrollX);
    })
    .onFinalize(() => isPinching.set(false));
}
