import { useEffect, useMemo, useRef, useState } from 'react';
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

  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  }, [onClose]);

  // A timer, because an interrupted animation never reports its end.
  useEffect(() => {
    if (!closeRequest) return;
    Keyboard.dismiss();
    const timeoutId = setTimeout(() => {
      setCloseRequest(null);
      onCloseRef.current();
      closeRequest.callback?.();
    }, TRANSITION_MS);
    return () => clearTimeout(timeoutId);
  }, [closeRequest]);

  // The first request wins, so a double tap runs one callback.
  const actions = useMemo(
    () => ({
      close: () => setCloseRequest((request) => request ?? {}),
      closeAndRun: (callback: () => void) => setCloseRequest((request) => request ?? { callback }),
    }),
    [],
  );

  return useMemo(() => ({ isClosing, ...actions }), [isClosing, actions]);
}
