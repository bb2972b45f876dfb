import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { buildWaveformPath, WAVEFORM_BAR_WIDTH, type WaveformGeometry } from './buildWaveformPath';

/**
 * Android draws an SVG into a bitmap of its full size, so `width` must not exceed the screen's.
 * Adjacent tiles join without a seam when their widths are multiples of 3.
 */
export const Waveform = memo(function Waveform({
  color,
  ...geometry
}: WaveformGeometry & { color: string }) {
  return (
    <Svg aria-hidden width={geometry.width} height={geometry.height}>
      <Path
        d={buildWaveformPath(geometry)}
        fill="none"
        stroke={color}
        strokeWidth={WAVEFORM_BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
});
