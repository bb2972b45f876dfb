import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type Text as NativeText } from 'react-native';
import { useAccessibilityFocus } from '../accessibility/useAccessibilityFocus';
import { Text } from '../components/Text';
import { useBottomPadding } from '../keyboard/useBottomPadding';
import { useFocusedInputScroll } from '../keyboard/useFocusedInputScroll';
import { createThemedStyles } from '../theme/createThemedStyles';

export const SHEET_PADDING_X = 20;

export interface SheetContentProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Drawn at the end of the title's row. */
  trailing?: ReactNode;
  /** The buttons. They stay visible, above the keyboard, while the rest scrolls. */
  footer?: ReactNode;
}

export function SheetContent({
  title,
  subtitle,
  trailing,
  footer,
  children,
  isOverflowing,
  onHeightChange,
}: SheetContentProps & { isOverflowing: boolean; onHeightChange: (height: number) => void }) {
  const styles = useStyles();
  const titleRef = useAccessibilityFocus<NativeText>();
  const paddingBottom = useBottomPadding();
  const { scrollViewRef, contentRef, handleViewportLayout } = useFocusedInputScroll();
  const [bodyHeight, setBodyHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    onHeightChange(bodyHeight + footerHeight);
  }, [bodyHeight, footerHeight, onHeightChange]);

  return (
    <View style={styles.fill}>
      <View style={styles.fill} onLayout={handleViewportLayout}>
        <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
          <View
            ref={contentRef}
            style={styles.body}
            onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}
          >
            <View style={styles.header}>
              <View style={styles.titleRow}>
                <Text
                  ref={titleRef}
                  role="heading"
                  variant="sheetTitle"
                  numberOfLines={2}
                  style={styles.title}
                >
                  {title}
                </Text>
                <View style={styles.trailing}>{trailing}</View>
              </View>
              {subtitle !== undefined && <Text color="textMuted">{subtitle}</Text>}
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </View>
      <View
        style={[Boolean(footer) && styles.footer, { paddingBottom }]}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {isOverflowing && <View style={styles.separator} />}
        {footer}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  body: { gap: 16, paddingHorizontal: SHEET_PADDING_X, paddingTop: 4 },
  header: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  trailing: { maxWidth: '60%' },
  footer: { gap: 10, paddingHorizontal: SHEET_PADDING_X, paddingTop: 16 },
  separator: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.outline,
  },
}));
