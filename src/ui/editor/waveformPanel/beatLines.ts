import { getBeatFrame, getBeatPosition, type BeatGrid } from '../../../domain/marker';
import { convertFrameToX, getVisibleRange, type Viewport } from './viewport';

export interface BarGrid extends BeatGrid {
  beatsPerBar: number;
}

interface BeatLine {
  beatIndex: number;
  x: number;
}

/** The smallest step, of one bar or a power of two of bars, that is at least `minSpacing` wide. */
export function getBarStepBeats(grid: BarGrid, viewport: Viewport, minSpacing: number): number {
  const barWidth = (grid.beatsPerBar * grid.framesPerBeat) / viewport.framesPerPoint;
  return grid.beatsPerBar * 2 ** Math.max(0, Math.ceil(Math.log2(minSpacing / barWidth)));
}

/** One beat when that is at least `minSpacing` wide, and otherwise whole bars. */
export function getStepBeats(grid: BarGrid, viewport: Viewport, minSpacing: number): number {
  const beatWidth = grid.framesPerBeat / viewport.framesPerPoint;
  return beatWidth >= minSpacing ? 1 : getBarStepBeats(grid, viewport, minSpacing);
}

/** Lists the visible beats whose index is a multiple of `stepBeats`. */
export function listBeatLines(grid: BeatGrid, viewport: Viewport, stepBeats: number): BeatLine[] {
  const { startFrame, endFrame } = getVisibleRange(viewport);
  const firstStepIndex = Math.ceil(getBeatPosition(startFrame, grid) / stepBeats);
  const endStepIndex = Math.ceil(getBeatPosition(endFrame, grid) / stepBeats);
  return Array.from({ length: endStepIndex - firstStepIndex }, (_, lineIndex) => {
    const beatIndex = (firstStepIndex + lineIndex) * stepBeats;
    return { beatIndex, x: convertFrameToX(getBeatFrame(beatIndex, grid), viewport) };
  });
}
