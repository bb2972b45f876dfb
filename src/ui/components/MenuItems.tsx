import { StyleSheet, View } from 'react-native';
import { Menu as PaperMenu } from 'react-native-paper';
import { DISABLED_OPACITY } from '../theme/metrics';
import { MAX_FONT_SCALE, typography } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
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
        const color = isDestructive ? colors.record : colors.text;
        return (
          <PaperMenu.Item
            key={label}
            title={label}
            leadingIcon={() => <Icon size={22} color={color} />}
            disabled={isDisabled}
            onPress={() => overlay.closeAndRun(onPress)}
            rippleColor={colors.accentTint}
            titleMaxFontSizeMultiplier={MAX_FONT_SCALE}
            titleStyle={[typography.bodyLarge, { color }]}
            containerStyle={styles.itemContent}
            style={[styles.item, isDisabled && styles.disabled]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { height: 52, maxWidth: '100%', paddingHorizontal: 20 },
  itemContent: { alignItems: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
});
