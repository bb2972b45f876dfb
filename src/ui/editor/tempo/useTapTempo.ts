import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { appendTap, getTappedBpm } from '../../../domain/tempo';
import { useEngine } from '../../hooks/useEngine';
import { useHaptics } from '../session/useHaptics';

/** From the second tap on, `addTap` calls `onBpmChange` with the series' id. */
export function useTapTempo(onBpmChange: (bpm: number, seriesId: string) => void) {
  const { clock, createId } = useEngine().services;
  const playHapticEffect = useHaptics();
  const seriesRef = useRef({ id: '', tapTimesSeconds: [] as number[] });
  const touchTimeMsRef = useRef<number>(undefined);

  /** The touch's own time includes neither the length of the press nor a busy JavaScript thread. */
  function startTap({ nativeEvent }: GestureResponderEvent) {
    touchTimeMsRef.current = nativeEvent.timestamp;
    playHapticEffect('tap');
  }

  function addTap() {
    const touchTimeMs = touchTimeMsRef.current;
    touchTimeMsRef.current = undefined;
    // A screen reader presses without a touch.
    const hasTouch = touchTimeMs !== undefined;
    if (!hasTouch) playHapticEffect('tap');

    const series = seriesRef.current;
    const tapTimeSeconds = hasTouch ? touchTimeMs / 1000 : clock.getMonotonicSeconds();
    series.tapTimesSeconds = appendTap(series.tapTimesSeconds, tapTimeSeconds);

    const bpm = getTappedBpm(series.tapTimesSeconds);
    if (bpm === null) series.id = createId();
    else onBpmChange(bpm, series.id);
  }

  return { startTap, addTap };
}
