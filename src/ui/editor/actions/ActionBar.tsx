import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import type { ActionItem } from '../../components/types';
import { Touchable } from '../../controls/Touchable';
import { useDoubleTapGuard } from '../../doubleTap/useDoubleTapGuard';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { useToastInset } from '../../toast/useToastInset';

const BAR_HEIGHT = 60;
const BOTTOM_MARGIN = 10;
export const ACTION_BAR_INSET = BAR_HEIGHT + BOTTOM_MARGIN;

interface ActionBarProps {
  /** Drawn before the items, as in "Bars 3–4". */
  label?: string;
  /** A control between the label and the items. */
  children?: ReactNode;
  items?: readonly ActionItem[];
}

/** Floats over the bottom `ACTION_BAR_INSET` of its parent, and keeps toasts above itself. */
export function ActionBar({ label, children, items = [] }: ActionBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const guardProps = useDoubleTapGuard();
  useToastInset(ACTION_BAR_INSET);

  return (
    <View {...guardProps} role="toolbar" style={styles.bar}>
      {label !== undefined && (
        <Text weight="semibold" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      )}
      {children}
      {items.map(({ icon: Icon, label: caption, onPress, isDestructive, isDisabled }) => {
        const color = isDestructive ? 'record' : 'text';
        return (
          <Touchable
            key={caption}
            isDisabled={isDisabled}
            onPress={() => onPress()}
            style={styles.item}
          >
            <Icon size={22} color={colors[color]} />
            <Text
              variant="tiny"
              color={color}
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.caption}
            >
              {caption}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: 12,
    right: 12,
    bottom: BOTTOM_MARGIN,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  label: { maxWidth: '45%', paddingLeft: 14, paddingRight: 8 },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    height: BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  // Items with short captions share one width, and a longer caption widens its own.
  caption: { minWidth: MIN_TOUCH_SIZE },
}));
