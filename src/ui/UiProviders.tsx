import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { DoubleTapGuardHost } from './doubleTap/DoubleTapGuardHost';
import { createPaperTheme } from './theme/createPaperTheme';
import { createThemedStyles } from './theme/createThemedStyles';
import { useAppFonts } from './theme/useAppFonts';
import { useTheme } from './theme/useTheme';
import { ToastHost } from './toast/ToastHost';

/** The splash screen stays until the first layout, which waits for the fonts. */
export function UiProviders({ children }: PropsWithChildren) {
  const theme = useTheme();
  const styles = useStyles();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const hasLoadedFonts = useAppFonts();

  if (!hasLoadedFonts) return null;

  return (
    <GestureHandlerRootView style={styles.root} onLayout={() => SplashScreen.hide()}>
      <StatusBar style="auto" />
      <PaperThemeProvider theme={paperTheme}>
        <DoubleTapGuardHost>
          <ToastHost>{children}</ToastHost>
        </DoubleTapGuardHost>
      </PaperThemeProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
