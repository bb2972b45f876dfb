import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Fade } from '../components/Fade';
import { Pressable } from '../controls/Pressable';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, TRANSITION_MS } from '../theme/metrics';
import { Overlay } from './Overlay';
import { SheetContent, type SheetContentProps } from './SheetContent';
import type { OverlayController } from './useOverlay';

const CLOSED_INDEX = -1;
const HANDLE_HEIGHT = 22;
/** Must be positive: after a container resize, the library ignores a move to position 0. */
const TOP_GAP = 8;
const ANIMATION_CONFIG = { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) };
/** Leaves horizontal drags to the controls in the sheet. */
const ACTIVE_OFFSET_Y: [number, number] = [-8, 8];

interface SheetProps extends SheetContentProps {
  /** From `useOverlay(onClose)`. */
  overlay: OverlayController;
  /** When false, the backdrop, Back and a downward swipe do not close the sheet. */
  isDismissible?: boolean;
  /** When false, a tap on the backdrop does not close the sheet. */
  canCloseFromBackdrop?: boolean;
  /** When false, only the handle drags the sheet, which leaves all other gestures to the content. */
  isContentPanningEnabled?: boolean;
}

export function Sheet({
  overlay,
  isDismissible = true,
  canCloseFromBackdrop = isDismissible,
  isContentPanningEnabled = true,
  ...contentProps
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [containerHeight, setContainerHeight] = useState(useSafeAreaFrame().height);
  const [contentHeight, setContentHeight] = useState(0);

  // The library's dynamic sizing measures the scroll view alone, without the footer below it.
  const sheetHeight = Math.min(HANDLE_HEIGHT + contentHeight, containerHeight - TOP_GAP);
  const snapPoints = useMemo(() => [Math.max(Math.ceil(sheetHeight), 1)], [sheetHeight]);

  useEffect(() => {
    if (overlay.isClosing) sheetRef.current?.forceClose();
  }, [overlay.isClosing]);

  function dismissSheet() {
    if (isDismissible) overlay.close();
  }

  function handleAnimationStart(_fromIndex: number, toIndex: number) {
    if (toIndex === CLOSED_INDEX) dismissSheet();
  }

  return (
    <Overlay label={contentProps.title} isClosing={overlay.isClosing} onDismiss={dismissSheet}>
      <Fade isVisible={!overlay.isClosing} style={StyleSheet.absoluteFill}>
        <Pressable
          role="button"
          aria-label="Close sheet"
          disabled={!canCloseFromBackdrop}
          onPress={overlay.close}
          style={styles.backdrop}
        />
      </Fade>
      <View
        style={[styles.container, { marginTop: insets.top }]}
        onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
      >
        <BottomSheet
          ref={sheetRef}
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          enablePanDownToClose={isDismissible}
          enableContentPanningGesture={isContentPanningEnabled}
          activeOffsetY={ACTIVE_OFFSET_Y}
          animationConfigs={ANIMATION_CONFIG}
          onAnimate={handleAnimationStart}
          // By default the sheet is one accessibility element, which hides its content.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
        >
          <SheetContent
            {...contentProps}
            isOverflowing={HANDLE_HEIGHT + contentHeight > sheetHeight}
            onHeightChange={setContentHeight}
          />
        </BottomSheet>
      </View>
    </Overlay>
  );
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

function SheetBackground() {
  return <View style={useStyles().background} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, pointerEvents: 'box-none' },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: 8 },
  handleIndicator: {
    width: 36,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
