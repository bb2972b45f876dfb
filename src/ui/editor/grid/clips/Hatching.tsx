import Svg, { Path } from 'react-native-svg';
import type { BarRange } from '../../../../domain/types';
import { useTheme } from '../../../theme/useTheme';
import { splitRange } from '../geometry/barRanges';
import type { GridScale } from '../geometry/dragTargets';
import { getBarsPerTile } from '../geometry/zoom';
import { Tile } from './Tile';

const STRIPE_SPACING = 14;

/** Lines at 45 degrees that cover `startX` to `endX`. They depend only on x, so tiles join. */
function buildStripePath(startX: number, endX: number, height: number): string {
  let path = '';
  const firstX = Math.floor(startX / STRIPE_SPACING) * STRIPE_SPACING;
  for (let x = firstX; x < endX + height + STRIPE_SPACING; x += STRIPE_SPACING) {
    path += `M${x} -4l${-height - 8} ${height + 8}`;
  }
  return path;
}

interface HatchingProps {
  /** In bars from the clip's start. */
  drawnRange: BarRange;
  lengthBars: number;
  scale: GridScale;
}

export function Hatching({ drawnRange, lengthBars, scale }: HatchingProps) {
  const { colors } = useTheme();
  const { barWidth, rowHeight } = scale;

  return splitRange(drawnRange, getBarsPerTile(barWidth)).map((range) => {
    const startX = range.startBar * barWidth;
    const endX = range.endBar * barWidth;
    const viewBox = `${startX} 0 ${endX - startX} ${rowHeight}`;
    return (
      <Tile key={range.startBar} range={range} lengthBars={lengthBars} top={0}>
        <Svg width="100%" height={rowHeight} viewBox={viewBox} preserveAspectRatio="none">
          <Path
            d={buildStripePath(startX, endX, rowHeight)}
            stroke={colors.outline}
            strokeWidth={5}
          />
        </Svg>
      </Tile>
    );
  });
}
