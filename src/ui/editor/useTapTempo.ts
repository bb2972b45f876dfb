import { useRef } from 'react';
import { appendTap, getTappedBpm } from '../../domain/tempo';
import { useEngine } from '../hooks/useEngine';
import { useHaptics } from './useHaptics';

/** Returns the tap handler. From the second tap on, it calls `onBpmChange` with the series' id. */
export function useTapTempo(onBpmChange: (bpm: number, seriesId: string) => void): () => void {
  const { clock, createId } = useEngine().services;
  const playHaptic = useHaptics();
  const seriesRef = useRef({ id: '', tapTimesSeconds: [] as number[] });

  return function handleTap() {
    const series = seriesRef.current;
    series.tapTimesSeconds = appendTap(series.tapTimesSeconds, clock.getMonotonicSeconds());
    playHaptic('tap');

    const bpm = getTappedBpm(series.tapTimesSeconds);
    if (bpm === null) series.id = createId();
    else onBpmChange(bpm, series.id);
  };
}
