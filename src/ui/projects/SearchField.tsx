import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { TextInput } from '../controls/TextInput';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <View style={styles.icon}>
        <Search size={18} color={colors.textMuted} />
      </View>
      <TextInput
        label="Search"
        placeholder="Search"
        role="searchbox"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        onChangeText={onChangeQuery}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon={CircleX}
          label="Clear search"
          color="textMuted"
          iconSize={18}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 16,
    marginBottom: 14,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  icon: { position: 'absolute', start: 14, pointerEvents: 'none' },
  input: { flex: 1, height: MIN_TOUCH_SIZE, paddingStart: 40 },
}));
