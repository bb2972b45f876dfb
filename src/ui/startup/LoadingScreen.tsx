import { ActivityIndicator, StyleSheet } from 'react-native';
import { Fade } from '../components/Fade';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useTheme } from '../theme/useTheme';

/** Fades in, so that it does not flash during a quick start-up. */
export function LoadingScreen() {
  const { colors } = useTheme();
  return (
    <Screen>
      <Fade isVisible style={styles.content}>
        <ActivityIndicator aria-hidden color={colors.accentText} />
        <Text color="textMuted">Opening your ideas…</Text>
      </Fade>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
});
