import { useViewport } from '../viewport/useViewport';
import { isBeforeDeadline } from './deadline';

/** The returned function skips `onPress` when its touch scrolled, dragged or stopped a fling. */
export function usePressGuard(): (onPress: () => void) => void {
  const { pressBlockDeadlineMs } = useViewport();
  return (onPress) => {
    if (!isBeforeDeadline(pressBlockDeadlineMs)) onPress();
  };
}
