import { listWaveformTiles } from './waveformTiles';

it('lists only the tiles that overlap the mounted range', () => {
  expect(listWaveformTiles({ startBar: 101, endBar: 106 }, 256, 60)).toEqual([
    { startBar: 100, endBar: 104, width: 240 },
    { startBar: 104, endBar: 108, width: 240 },
  ]);
});

it('ends with the last whole column of audio', () => {
  const tiles = listWaveformTiles({ startBar: 0, endBar: 12 }, 5.52, 60);

  expect(tiles.at(-1)).toEqual({ startBar: 4, endBar: 5.5, width: 90 });
});

it('lists no tile for a silent clip', () => {
  expect(listWaveformTiles({ startBar: 0, endBar: 4 }, -1, 60)).toEqual([]);
});

it.each([6, 7.6, 33, 64, 65, 122, 190])(
  'keeps tiles within 256 points at barWidth %d',
  (barWidth) => {
    const tiles = listWaveformTiles({ startBar: 0, endBar: 256 }, 256, barWidth);

    expect(Math.max(...tiles.map((tile) => tile.width))).toBeLessThanOrEqual(256);
  },
);
