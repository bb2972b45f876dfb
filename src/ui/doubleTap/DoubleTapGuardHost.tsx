import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { TouchBlocker } from './TouchBlocker';
import { BlockSecondTapContext, type Tap } from './useDoubleTapGuard';

/** In points on each axis, between the two taps of a double tap. */
const MAX_TAP_DISTANCE = 32;

/** Serves `useDoubleTapGuard` to its descendants. Its parent must fill the screen. */
export function DoubleTapGuardHost({ children }: PropsWithChildren) {
  const frame = useSafeAreaFrame();
  const [tap, setTap] = useState<Tap | null>(null);

  return (
    <BlockSecondTapContext value={setTap}>
      {children}
      {tap && (
        <TouchBlocker
          key={tap.timeMs}
          style={[styles.blocker, { left: tap.pageX - frame.x, top: tap.pageY - frame.y }]}
        />
      )}
    </BlockSecondTapContext>
  );
}

const styles = StyleSheet.create({
  blocker: { position: 'absolute', margin: -MAX_TAP_DISTANCE, padding: MAX_TAP_DISTANCE },
});
