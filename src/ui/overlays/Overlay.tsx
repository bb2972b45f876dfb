import { useEffect, useId, useLayoutEffect, type PropsWithChildren } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { getAccessibilityHiddenProps } from '../accessibility/accessibilityProps';
import { useDoubleTapGuard } from '../doubleTap/useDoubleTapGuard';
import { useBackPress } from '../hooks/useBackPress';
import { useInitialKeyboardOverlap } from '../keyboard/useInitialKeyboardOverlap';
import { useToastCover } from '../toast/useToastCover';
import { useOverlayStack } from './OverlayHost';

interface OverlayProps extends PropsWithChildren {
  label: string;
  isClosing: boolean;
  /** Called by Android's Back and by VoiceOver's escape gesture. */
  onDismiss: () => void;
}

/** The modal layer of a sheet, a dialog or a menu. It fills the space above the keyboard. */
export function Overlay({ label, isClosing, onDismiss, children }: OverlayProps) {
  const overlayId = useId();
  const { overlayIds, setOverlayIds } = useOverlayStack();
  const isCovered = overlayIds.slice(0, -1).includes(overlayId);
  const marginBottom = useInitialKeyboardOverlap();
  const guardProps = useDoubleTapGuard(isClosing);

  // Blurs an input behind the overlay before the portal mounts one that has `autoFocus`.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  useBackPress(onDismiss);
  useToastCover();

  return (
    <Portal>
      {/* An edge-to-edge Android window is not resized by the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          {...guardProps}
          {...getAccessibilityHiddenProps(isCovered)}
          collapsable={false}
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onDismiss}
          style={[styles.fill, { marginBottom }, isClosing && styles.closing]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
});
