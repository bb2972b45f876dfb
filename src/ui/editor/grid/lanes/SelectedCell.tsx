import Mic from 'lucide-react-native/icons/mic';
import { View } from 'react-native';
import { findArmedTrack } from '../../../../engine/editor/editorState';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii } from '../../../theme/metrics';
import { lightTheme } from '../../../theme/theme';
import { useTheme } from '../../../theme/useTheme';
import { useEditorState, useTransportState } from '../../session/useEditorSession';
import { isLiveClipVisible } from '../clips/LiveClip';
import type { ClipBounds } from '../geometry/clipBounds';
import { findClipAtPoint, type GridScale } from '../geometry/dragTargets';
import { getBlockStyle } from '../geometry/rangeStyles';
import { getBarsPerCell } from '../geometry/zoom';

/** Marks where the next take starts. Over a clip it is a line along the bar's bottom edge. */
export function SelectedCell({ scale, clips }: { scale: GridScale; clips: ClipBounds[] }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const trackIndex = useEditorState((state) => findArmedTrack(state)?.order);
  const selectedBar = useEditorState((state) => state.selectedBar);
  // A take that begins during playback starts at a bar of its own.
  const startBar = useTransportState((state) => state.liveTake?.cell.barIndex) ?? selectedBar;
  const hasLiveClip = useTransportState(isLiveClipVisible);
  if (trackIndex === undefined || hasLiveClip) return null;

  const isCovered = findClipAtPoint(clips, { bar: startBar, track: trackIndex }) !== null;
  const hasIcon = getBarsPerCell(scale.barWidth) === 1;
  const blockStyle = getBlockStyle({ trackIndex, startBar, endBar: startBar + 1 }, scale);

  return (
    <View
      testID="selected-cell"
      style={[blockStyle, isCovered ? styles.coveredCell : styles.emptyCell]}
    >
      {isCovered && <View style={styles.line} />}
      {!isCovered && hasIcon && <Mic size={20} color={colors.record} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  emptyCell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.record,
    backgroundColor: colors.recordTint,
    pointerEvents: 'none',
  },
  coveredCell: { justifyContent: 'flex-end', pointerEvents: 'none' },
  line: {
    height: 3,
    marginBottom: 2,
    marginHorizontal: '12%',
    borderRadius: radii.pill,
    // Track colors are pale in both themes, and the dark theme's red would blend into them.
    backgroundColor: lightTheme.colors.record,
  },
}));
