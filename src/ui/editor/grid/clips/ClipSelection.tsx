import { View } from 'react-native';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii } from '../../../theme/metrics';
import type { LaneRange } from '../geometry/clipBounds';
import type { GridScale } from '../geometry/dragTargets';
import { getOutlineStyle } from '../geometry/getOutlineStyle';
import { getBlockStyle } from '../geometry/rangeStyles';

const HANDLE_WIDTH = 12;
const HANDLE_OFFSET = -8;
const OUTLINE_GAP = 1.5;

/** The outline and the edge handles. `useClipResize` finds the touches on the handles. */
export function ClipSelection({ bounds, scale }: { bounds: LaneRange; scale: GridScale }) {
  const styles = useStyles();
  const height = Math.round(scale.rowHeight * 0.36);
  return (
    <View style={[getBlockStyle(bounds, scale), styles.outline]}>
      <View testID="start-handle" style={[styles.handle, { height, left: HANDLE_OFFSET }]} />
      <View testID="end-handle" style={[styles.handle, { height, right: HANDLE_OFFSET }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: {
    justifyContent: 'center',
    ...getOutlineStyle(2.5, colors.text, OUTLINE_GAP),
    boxShadow: `0 0 0 ${OUTLINE_GAP}px ${colors.background}`,
    pointerEvents: 'none',
  },
  handle: {
    position: 'absolute',
    width: HANDLE_WIDTH,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
}));
