import PanelLeftClose from 'lucide-react-native/icons/panel-left-close';
import PanelLeftOpen from 'lucide-react-native/icons/panel-left-open';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { IconButton } from '../../../controls/IconButton';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { getMaxScrollY, RULER_HEIGHT, type GridLayout } from '../geometry/gridLayout';
import { ScrollControl } from '../viewport/ScrollControl';
import { useGridViewport } from '../viewport/useGridViewport';

/** The corner above the track headers, with the button that collapses them. */
export function HeaderCorner({ layout, onToggle }: { layout: GridLayout; onToggle: () => void }) {
  const styles = useStyles();
  const { scrollY } = useGridViewport();
  const { isCollapsed, headerWidth, rowHeight, trackCount, viewportHeight } = layout;

  return (
    <View style={[styles.corner, { width: headerWidth }]}>
      {trackCount > 0 && (
        <ScrollControl
          itemName="tracks"
          itemCount={trackCount}
          offset={scrollY}
          viewportSize={viewportHeight}
          getExtent={() => ({ itemSize: rowHeight, maxOffset: getMaxScrollY(layout) })}
        />
      )}
      {!isCollapsed && (
        <Text variant="caption" weight="medium" color="textMuted" style={styles.title}>
          Tracks
        </Text>
      )}
      <IconButton
        icon={isCollapsed ? PanelLeftOpen : PanelLeftClose}
        label={isCollapsed ? 'Expand track headers' : 'Collapse track headers'}
        color="textMuted"
        iconSize={20}
        onPress={onToggle}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  corner: {
    position: 'absolute',
    height: RULER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.surface,
  },
  title: { flex: 1, paddingLeft: 12 },
}));
