import { getStepBeats, listBeatLines } from './beatLines';
import { alignViewport, convertFrameToX, fitViewport, zoomViewport } from './viewport';

/** 300 points lie between the two insets of 14. */
const WIDTH = 328;
const TEN_MINUTES = { startFrame: 0, endFrame: 600 * 48_000 };
const FULL_VIEWPORT = fitViewport(TEN_MINUTES, WIDTH);
const GRID = { originFrame: 5000, framesPerBeat: 24_000, beatsPerBar: 3 };

it('fits a range between the edge insets', () => {
  const edgeXs = [0, TEN_MINUTES.endFrame].map((frame) => convertFrameToX(frame, FULL_VIEWPORT));

  expect(edgeXs).toEqual([14, 314]);
});

it('keeps the frame at the focus of a zoom in place', () => {
  const viewport = zoomViewport(FULL_VIEWPORT, 8, 114, TEN_MINUTES);

  expect(convertFrameToX(200 * 48_000, viewport)).toBeCloseTo(114);
});

it('zooms in as far as one frame per point', () => {
  expect(zoomViewport(FULL_VIEWPORT, 1e9, 100, TEN_MINUTES).framesPerPoint).toBe(1);
});

it('zooms out as far as the full range', () => {
  const viewport = { startFrame: 9_000_000, framesPerPoint: 10, width: WIDTH };

  expect(zoomViewport(viewport, 1e-9, 100, TEN_MINUTES)).toEqual(FULL_VIEWPORT);
});

it('stops scrolling at the end of the range', () => {
  const viewport = { startFrame: 0, framesPerPoint: 10, width: WIDTH };

  const result = alignViewport(viewport, TEN_MINUTES.endFrame, 0, TEN_MINUTES);

  expect(convertFrameToX(TEN_MINUTES.endFrame, result)).toBe(314);
});

it('draws beat lines from the origin of the grid', () => {
  const viewport = { startFrame: -25_000, framesPerPoint: 200, width: WIDTH };

  expect(listBeatLines(GRID, viewport, 1)).toEqual([
    { beatIndex: -1, x: 30 },
    { beatIndex: 0, x: 150 },
    { beatIndex: 1, x: 270 },
  ]);
});

it('thins the lines of a ten-minute file to every 64 bars', () => {
  // A bar is 0.75 points wide.
  expect(getStepBeats(GRID, FULL_VIEWPORT, 32)).toBe(64 * 3);
});
