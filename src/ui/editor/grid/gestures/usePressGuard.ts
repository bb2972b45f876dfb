import { useGridViewport } from '../viewport/useGridViewport';
import { isBeforeDeadline } from './deadline';

/** The returned function skips `onPress` when its touch scrolled, dragged or stopped a fling. */
export function usePressGuard(): (onPress: () => void) => void {
  const { pressBlockDeadlineMs } = useGridViewport();
  return (onPress) => {
    if (!isBeforeDeadline(pressBlockDeadlineMs)) onPress();
  };
}
