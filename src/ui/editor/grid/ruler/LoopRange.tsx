import { View } from 'react-native';
import type { BarRange } from '../../../../domain/types';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useEditorState } from '../../session/useEditorSession';
import { doRangesOverlap } from '../geometry/barRanges';
import { getOutlineStyle } from '../geometry/getOutlineStyle';
import { getRangeStyle } from '../geometry/rangeStyles';
import { BarNumber } from './BarNumber';

interface LoopRangeProps {
  loop: BarRange;
  /** The ruler's mounted cells. */
  cells: BarRange[];
  barWidth: number;
}

/** Repeats the numbers that it covers, so that one cut by its edge is legible on both sides. */
export function LoopRange({ loop, cells, barWidth }: LoopRangeProps) {
  const styles = useStyles();
  const isSelected = useEditorState((state) => state.selectedItem?.kind === 'loopRange');
  const coveredCells = cells.filter((cell) => doRangesOverlap(cell, loop));

  return (
    <View
      testID="loop-range"
      aria-hidden
      style={[getRangeStyle(loop), styles.range, isSelected && styles.selected]}
    >
      <View style={styles.fill}>
        {coveredCells.map((cell) => (
          <View key={cell.startBar} style={[getRangeStyle(cell, loop), styles.cell]}>
            <BarNumber barIndex={cell.startBar} barWidth={barWidth} color="onAccent" />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  range: { top: 9, bottom: 5, borderRadius: 8, pointerEvents: 'none' },
  selected: getOutlineStyle(3, colors.accentTint),
  fill: { flex: 1, overflow: 'hidden', borderRadius: 8, backgroundColor: colors.accent },
  cell: { top: 0, bottom: 0, justifyContent: 'center' },
}));
