import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import {
  buildWaveformPath,
  WAVEFORM_COLUMN_WIDTH,
  type WaveformGeometry,
} from './buildWaveformPath';

interface WaveformProps extends WaveformGeometry {
  color: string;
  /** Stretches the drawing from `width` to the width of its parent. */
  isStretched?: boolean;
}

/**
 * Android draws an SVG into a bitmap of its full size, so `width` must not exceed the screen's.
 * Adjacent tiles join without a seam when their widths are multiples of 3.
 */
export const Waveform = memo(function Waveform({ color, isStretched, ...geometry }: WaveformProps) {
  const { width, height } = geometry;
  return (
    <Svg
      aria-hidden
      width={isStretched ? '100%' : width}
      height={height}
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="none"
    >
      <Path
        d={buildWaveformPath(geometry)}
        fill="none"
        stroke={color}
        strokeWidth={WAVEFORM_COLUMN_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
});
