import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { createRequiredContext } from '../../../hooks/createRequiredContext';

/**
 * What changes on every frame, and so stays out of React. The ruler, the headers and the lanes are
 * all positioned from these values, which locks them together as separate scroll views cannot.
 */
export interface GridViewport {
  scrollX: SharedValue<number>;
  scrollY: SharedValue<number>;
  barWidth: SharedValue<number>;
  /** Fractional and smoothed. */
  playheadBar: SharedValue<number>;
  isPinching: SharedValue<boolean>;
  isFollowingPlayhead: SharedValue<boolean>;
  /** Keeps a touch that scrolled, dragged or stopped a fling from also pressing a cell. */
  pressBlockDeadlineMs: SharedValue<number>;
  /** When the latest fling on each axis ends. */
  flingDeadlineMsByAxis: Record<'x' | 'y', SharedValue<number>>;
}

export const [GridViewportProvider, useGridViewport] =
  createRequiredContext<GridViewport>('GridViewportProvider');

/** Returns the same object on every render. */
export function useGridViewportValues(initialBarWidth: number): GridViewport {
  const [viewport] = useState({
    scrollX: useSharedValue(0),
    scrollY: useSharedValue(0),
    barWidth: useSharedValue(initialBarWidth),
    playheadBar: useSharedValue(0),
    isPinching: useSharedValue(false),
    isFollowingPlayhead: useSharedValue(false),
    pressBlockDeadlineMs: useSharedValue(0),
    flingDeadlineMsByAxis: { x: useSharedValue(0), y: useSharedValue(0) },
  });
  return viewport;
}
