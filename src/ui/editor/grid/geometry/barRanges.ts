import type { BarRange } from '../../../../domain/types';

export function doRangesOverlap(first: BarRange, second: BarRange): boolean {
  return first.startBar < second.endBar && first.endBar > second.startBar;
}

/** The result has no bars when the ranges do not overlap. */
export function intersectRanges(first: BarRange, second: BarRange): BarRange {
  const startBar = Math.max(first.startBar, second.startBar);
  return { startBar, endBar: Math.max(startBar, Math.min(first.endBar, second.endBar)) };
}

export function shiftRange({ startBar, endBar }: BarRange, barDelta: number): BarRange {
  return { startBar: startBar + barDelta, endBar: endBar + barDelta };
}

/** Cuts `range` at every multiple of `barStep`. */
export function splitRange(range: BarRange, barStep: number): BarRange[] {
  const parts: BarRange[] = [];
  let { startBar } = range;
  while (startBar < range.endBar) {
    const endBar = Math.min(range.endBar, (Math.floor(startBar / barStep) + 1) * barStep);
    parts.push({ startBar, endBar });
    startBar = endBar;
  }
  return parts;
}

/** Returns the parts of `range` outside `occupiedRanges`, which are sorted and do not overlap. */
export function subtractRanges(range: BarRange, occupiedRanges: BarRange[]): BarRange[] {
  const gapStartBars = [range.startBar, ...occupiedRanges.map(({ endBar }) => endBar)];
  return gapStartBars
    .map((startBar, index) => {
      const endBar = occupiedRanges.at(index)?.startBar ?? range.endBar;
      return intersectRanges(range, { startBar, endBar });
    })
    .filter(({ startBar, endBar }) => endBar > startBar);
}
