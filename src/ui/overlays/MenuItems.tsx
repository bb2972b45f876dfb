import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/Text';
import type { ActionItem } from '../components/types';
import { Touchable } from '../controls/Touchable';
import { useTheme } from '../theme/useTheme';
import type { OverlayController } from './useOverlay';

interface MenuItemsProps {
  items: readonly ActionItem[];
  overlay: OverlayController;
  firstItemRef?: Ref<View>;
}

export function MenuItems({ items, overlay, firstItemRef }: MenuItemsProps) {
  const { colors } = useTheme();
  return (
    <View role="menu">
      {items.map(({ icon: Icon, label, onPress, isDestructive, isDisabled }, itemIndex) => {
        const color = isDestructive ? 'record' : 'text';
        return (
          <Touchable
            key={label}
            ref={itemIndex === 0 ? firstItemRef : undefined}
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
