import { StyleSheet, View } from 'react-native';
import type { Track } from '../../../../domain/types';
import { getAccessibilityActionProps } from '../../../accessibility/accessibilityProps';
import { Text } from '../../../components/Text';
import { Pressable } from '../../../controls/Pressable';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { trackColors } from '../../../theme/theme';
import { useEditorState } from '../../session/useEditorSession';
import { PRESS_DELAY_MS } from '../BarRangeButton';
import { usePressGuard } from '../gestures/usePressGuard';

interface TrackTitleProps {
  track: Track;
  isCollapsed: boolean;
  onOpenMenu: () => void;
}

/** Lies behind the header's controls, so that a press anywhere beside them opens the menu. */
export function TrackTitle({ track, isCollapsed, onOpenMenu }: TrackTitleProps) {
  const styles = useStyles();
  const guardPress = usePressGuard();
  const isTakeActive = useEditorState((state) => state.isTakeActive);
  const menuAction = { name: 'longpress', label: 'Track options', onPerform: onOpenMenu };

  return (
    <Pressable
      role="button"
      aria-label={track.name}
      accessibilityHint="Opens the track's options"
      {...getAccessibilityActionProps(isTakeActive ? [] : [menuAction])}
      disabled={isTakeActive}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPress={() => guardPress(onOpenMenu)}
      onLongPress={onOpenMenu}
      style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
    >
      <View style={[styles.title, isCollapsed ? styles.collapsed : styles.expanded]}>
        <View style={[styles.dot, { backgroundColor: trackColors[track.colorIndex] }]} />
        <Text
          variant="caption"
          weight="semibold"
          numberOfLines={1}
          style={isCollapsed ? styles.number : styles.name}
        >
          {isCollapsed ? track.order + 1 : track.name}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pressed: { backgroundColor: colors.outline },
  title: { flexDirection: 'row', alignItems: 'center' },
  expanded: { height: 36, gap: 7, paddingLeft: 11, paddingRight: 6 },
  collapsed: { height: 30, gap: 4, justifyContent: 'center' },
  dot: { width: 8, height: 8, borderRadius: 3 },
  name: { flex: 1, fontSize: 14 },
  number: { fontSize: 12 },
}));
