import { useCallback } from 'react';
import { getBeatPosition, type MarkerLimits } from '../../../domain/marker';
import type { SnapMode } from '../../../domain/trim';
import { getAdjustableProps } from '../../accessibility/accessibilityProps';
import { formatSeconds } from '../../format/formatSeconds';
import type { BarGrid } from '../waveformPanel/beatLines';
import { MOVE_LABELS } from '../waveformPanel/moveLabels';
import { useMarkerDrag } from '../waveformPanel/useMarkerDrag';
import type { Viewport } from '../waveformPanel/viewport';
import { formatBeatLabel } from './formatTrim';
import type { TrimEdge } from './useTrimDraft';

export interface TrimHandleOptions {
  grid: BarGrid;
  snapMode: SnapMode;
  sampleRate: number;
  viewport: Viewport;
  onEdgeMove: (edge: TrimEdge, frame: number) => void;
  onRelease: () => void;
}

export function useTrimHandle(
  edge: TrimEdge,
  frame: number,
  limits: MarkerLimits,
  { grid, snapMode, sampleRate, viewport, onEdgeMove, onRelease }: TrimHandleOptions,
) {
  const isFree = snapMode === 'free';
  const { stepMarker, ...drag } = useMarkerDrag({
    testId: `trim-${edge}`,
    frame,
    limits,
    grid,
    snapDistance: isFree ? 0 : Infinity,
    viewport,
    onFrameChange: useCallback(
      (nextFrame: number) => onEdgeMove(edge, nextFrame),
      [edge, onEdgeMove],
    ),
    onRelease,
  });
  const beatLabel = formatBeatLabel(Math.round(getBeatPosition(frame, grid)), grid.beatsPerBar);
  const adjustableProps = getAdjustableProps({
    ...MOVE_LABELS,
    label: `Trim ${edge}`,
    valueText: isFree ? formatSeconds((frame - grid.originFrame) / sampleRate, 3) : beatLabel,
    onAdjust: stepMarker,
  });
  return { ...drag, edge, adjustableProps };
}

export type TrimHandleState = ReturnType<typeof useTrimHandle>;
