import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '../keyboard/useBottomPadding';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Text } from './Text';

interface ScreenProps extends PropsWithChildren {
  title?: string;
  /** A Back or Close button, in a row above the title. */
  leading?: ReactNode;
  /** Drawn at the end of the title's row. */
  trailing?: ReactNode;
  /** True when a tab bar or the transport covers the bottom safe area. */
  hasBottomBar?: boolean;
}

/** Keeps its content clear of the status bar, the home bar and the keyboard. */
export function Screen({ title, leading, trailing, hasBottomBar, children }: ScreenProps) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.content, { paddingTop }, !hasBottomBar && { paddingBottom }]}>
        {leading !== undefined && <View style={styles.leading}>{leading}</View>}
        {title !== undefined && (
          <View style={[styles.header, leading === undefined && styles.topHeader]}>
            <Text role="heading" variant="screenTitle" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            {trailing}
          </View>
        )}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  leading: { flexDirection: 'row', paddingHorizontal: 6, paddingTop: 4 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 44,
    marginBottom: 12,
    paddingLeft: 20,
    paddingRight: 10,
  },
  topHeader: { marginTop: 16 },
  title: { flex: 1 },
}));
