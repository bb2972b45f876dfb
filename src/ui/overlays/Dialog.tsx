import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type Text as NativeText } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';
import { useAccessibilityFocus } from '../accessibility/useAccessibilityFocus';
import { Fade } from '../components/Fade';
import { Text } from '../components/Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/metrics';
import { Overlay } from './Overlay';
import type { OverlayController } from './useOverlay';

interface DialogProps extends PropsWithChildren {
  /** From `useOverlay(onClose)`. */
  overlay: OverlayController;
  title: string;
  /** The buttons. They stay visible while the rest scrolls. */
  footer: ReactNode;
  canCloseFromBackdrop?: boolean;
}

export function Dialog({
  overlay,
  title,
  footer,
  canCloseFromBackdrop = true,
  children,
}: DialogProps) {
  const styles = useStyles();
  const titleRef = useAccessibilityFocus<NativeText>();
  return (
    <Overlay label={title} isClosing={overlay.isClosing} onDismiss={overlay.close}>
      <Fade isVisible={!overlay.isClosing} style={StyleSheet.absoluteFill}>
        <PaperDialog
          visible
          dismissable={canCloseFromBackdrop}
          dismissableBackButton
          onDismiss={overlay.close}
          style={styles.dialog}
        >
          <View style={styles.content}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.body}
            >
              <Text ref={titleRef} role="heading" variant="sheetTitle">
                {title}
              </Text>
              {children}
            </ScrollView>
            {footer}
          </View>
        </PaperDialog>
      </Fade>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    flexShrink: 1,
    marginHorizontal: 24,
    marginVertical: 8,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { flexShrink: 1, gap: 22, marginTop: 0, padding: 20, paddingTop: 22 },
  body: { gap: 8 },
}));
