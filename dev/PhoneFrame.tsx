import { useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const PHONE_SIZE = { width: 390, height: 844 };
const MAX_PHONE_WIDTH = 480;
const MIN_TALL_PHONE_HEIGHT = 700;
const TALL_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SHORT_PHONE_INSETS = { top: 24, bottom: 0, left: 0, right: 0 };

function computeFrame(windowWidth: number, windowHeight: number) {
  const isWide = windowWidth > MAX_PHONE_WIDTH;
  const width = isWide ? PHONE_SIZE.width : windowWidth;
  const height = isWide ? Math.min(windowHeight, PHONE_SIZE.height) : windowHeight;
  return { x: (windowWidth - width) / 2, y: (windowHeight - height) / 2, width, height };
}

/** Gives its children the size and the safe-area insets of a phone. */
export function PhoneFrame({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => computeFrame(width, height), [width, height]);
  const insets = frame.height >= MIN_TALL_PHONE_HEIGHT ? TALL_PHONE_INSETS : SHORT_PHONE_INSETS;

  return (
    <View style={styles.window}>
      <View style={[styles.phone, { width: frame.width, height: frame.height }]}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#2B2B30' },
  phone: { overflow: 'hidden' },
});
