import { memo } from 'react';
import { selectCell } from '../../../../engine/editor/selectionCommands';
import { useTheme } from '../../../theme/useTheme';
import { useEditorSession, useEditorState } from '../../session/useEditorSession';
import { BarRangeButton } from '../BarRangeButton';
import { describeBars } from '../describeBars';
import type { LaneRange } from '../geometry/clipBounds';
import type { GridScale } from '../geometry/dragTargets';
import { getBlockStyle } from '../geometry/rangeStyles';

const BARS_PER_COLOR_GROUP = 4;

interface EmptyCellProps extends LaneRange {
  trackId: string;
  trackName: string;
  scale: GridScale;
}

export const EmptyCell = memo(function EmptyCell({
  trackId,
  trackName,
  scale,
  ...range
}: EmptyCellProps) {
  const { colors } = useTheme();
  const { editor } = useEditorSession();
  const isSelected = useEditorState(
    ({ armedTrackId, selectedBar }) =>
      armedTrackId === trackId && selectedBar >= range.startBar && selectedBar < range.endBar,
  );
  const isAlternate = Math.floor(range.startBar / BARS_PER_COLOR_GROUP) % 2 === 1;
  const backgroundColor = isAlternate ? colors.cellAlternate : colors.cell;

  return (
    <BarRangeButton
      aria-label={`${trackName}, ${describeBars(range)}`}
      aria-selected={isSelected}
      range={range}
      onPress={(barPosition) => selectCell(editor, { trackId, barIndex: Math.floor(barPosition) })}
      style={[getBlockStyle(range, scale), { backgroundColor }]}
    />
  );
});
