import { createContext, useContext, useLayoutEffect, useRef } from 'react';
import type { ViewProps } from 'react-native';
import { DOUBLE_TAP_TIMEOUT_MS } from './TouchBlocker';

export interface Tap {
  pageX: number;
  pageY: number;
  timeMs: number;
}

export const BlockSecondTapContext = createContext<((firstTap: Tap) => void) | null>(null);

/**
 * Returns props for a view whose controls are replaced when `contentKey` changes or the caller
 * unmounts. After a tap that caused this, only the area under that finger is blocked, so a second
 * tap cannot reach the control that is now there.
 */
export function useDoubleTapGuard(contentKey?: unknown): ViewProps {
  const blockSecondTap = useContext(BlockSecondTapContext);
  const latestTapRef = useRef<Tap | null>(null);

  useLayoutEffect(
    () => () => {
      const tap = latestTapRef.current;
      if (tap && Date.now() - tap.timeMs < DOUBLE_TAP_TIMEOUT_MS) blockSecondTap?.(tap);
    },
    [blockSecondTap, contentKey],
  );

  return {
    onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
      latestTapRef.current = { pageX, pageY, timeMs: Date.now() };
      return false;
    },
  };
}
