import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { TRANSITION_MS } from '../theme/metrics';

export interface OverlayController {
  isClosing: boolean;
  /** Plays the exit animation, then calls `onClose`. */
  close: () => void;
  /** Calls `callback` after `onClose`. iOS cannot present a picker while an overlay is closing. */
  closeAndRun: (callback: () => void) => void;
}

/** An overlay is shown by being mounted, so `onClose` must unmount it. */
export function useOverlay(onClose: () => void): OverlayController {
  const [closeRequest, setCloseRequest] = useState<{ callback?: () => void } | null>(null);
  const isClosing = closeRequest !== null;

  const handleClose = useEffectEvent(onClose);

  // A timer, because an interrupted animation never reports its end.
  useEffect(() => {
    if (!closeRequest) return;
    Keyboard.dismiss();
    const timeoutId = setTimeout(() => {
      setCloseRequest(null);
      handleClose();
      closeRequest.callback?.();
    }, TRANSITION_MS);
    return () => clearTimeout(timeoutId);
  }, [closeRequest]);

  // The first request wins, so a double tap runs one callback.
  return useMemo(
    () => ({
      isClosing,
      close: () => setCloseRequest((request) => request ?? {}),
      closeAndRun: (callback: () => void) => setCloseRequest((request) => request ?? { callback }),
    }),
    [isClosing],
  );
}
