import { screen, within } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { BAR_WIDTH } from './gestures';

/** Where the playhead is drawn, in bars from the viewport's left edge. */
export function getPlayheadOffsetBars(): number {
  const { transform } = getAnimatedStyle(screen.getByTestId('playhead'));
  return (transform as { translateX: number }[])[0].translateX / BAR_WIDTH;
}

/** The length in points of each line of the waveforms inside `element`. */
export function listWaveformLineLengths(element = screen.root): number[] {
  const tiles = within(element).getAllByTestId('clip-tile');
  const pathData = tiles.map((tile) => tile.findByType(Path).props.d).join('');
  return [...pathData.matchAll(/v([\d.]+)/g)].map((match) => Number(match[1]));
}
