import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useTheme } from '../theme/useTheme';

export function LoadingScreen() {
  const { colors } = useTheme();
  return (
    <Screen>
      <View style={styles.content}>
        <ActivityIndicator aria-hidden color={colors.accentText} />
        <Text color="textMuted">Opening your ideas…</Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
});
