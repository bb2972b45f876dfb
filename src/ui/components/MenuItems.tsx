import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { ActionItem } from './types';
import type { OverlayController } from './useOverlay';

interface MenuItemsProps {
  items: readonly ActionItem[];
  overlay: OverlayController;
}

export function MenuItems({ items, overlay }: MenuItemsProps) {
  const { colors } = useTheme();
  return (
    <View role="menu">
      {items.map(({ icon: Icon, label, onPress, isDestructive, isDisabled }) => {
        const color = isDestructive ? 'record' : 'text';
        return (
          <Touchable
            key={label}
            role="menuitem"
            aria-label={label}
            isDisabled={isDisabled}
            onPress={() => overlay.closeAndRun(onPress)}
            style={styles.item}
          >
            <Icon size={22} color={colors[color]} />
            <Text variant="bodyLarge" color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: 14, height: 52, paddingHorizontal: 20 },
});
