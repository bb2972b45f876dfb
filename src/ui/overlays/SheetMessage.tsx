import { View } from 'react-native';
import { Text } from '../components/Text';
import type { IconComponent } from '../components/types';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface SheetMessageProps {
  icon: IconComponent;
  title: string;
  message: string;
}

/** The content of a sheet that has nothing to show. */
export function SheetMessage({ icon: Icon, title, message }: SheetMessageProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.tile}>
        <Icon size={30} color={colors.textMuted} />
      </View>
      <Text variant="rowTitle" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center', gap: 4, paddingHorizontal: 16, paddingVertical: 20 },
  tile: {
    padding: 17,
    marginBottom: 12,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
}));
