import type { ViewStyle } from 'react-native';
import { MAX_BAR_COUNT } from '../../../../domain/limits';
import type { BarRange } from '../../../../domain/types';
import { radii } from '../../../theme/metrics';
import type { LaneRange } from './clipBounds';
import type { GridScale } from './dragTargets';
import { getBarsPerCell } from './zoom';

const ALL_BARS: BarRange = { startBar: 0, endBar: MAX_BAR_COUNT };
const BLOCK_MARGIN = 2;
const REGULAR_SHAPE = { marginHorizontal: BLOCK_MARGIN, borderRadius: radii.clip };
const NARROW_SHAPE = { marginHorizontal: 1, borderRadius: 6 };

/**
 * Positions a view in a parent that spans `parentRange`. Percentages let a pinch lay the whole grid
 * out again by animating one width, with no render and no distorted text.
 */
export function getRangeStyle(range: BarRange, parentRange = ALL_BARS): ViewStyle {
  const percentPerBar = 100 / (parentRange.endBar - parentRange.startBar);
  return {
    position: 'absolute',
    left: `${(range.startBar - parentRange.startBar) * percentPerBar}%`,
    right: `${(parentRange.endBar - range.endBar) * percentPerBar}%`,
  };
}

export function getBlockShape(barWidth: number) {
  return getBarsPerCell(barWidth) > 1 ? NARROW_SHAPE : REGULAR_SHAPE;
}

/** The rounded rectangle of a cell or a clip. */
export function getBlockStyle(range: LaneRange, { barWidth, rowHeight }: GridScale): ViewStyle {
  return {
    ...getRangeStyle(range),
    ...getBlockShape(barWidth),
    top: range.trackIndex * rowHeight + BLOCK_MARGIN,
    height: rowHeight - 2 * BLOCK_MARGIN,
  };
}
