import { useMemo } from 'react';
import { useEditorSession } from '../session/useEditorSession';

/** Keeps a take of only room noise from looking loud. */
const MIN_REFERENCE_PEAK = 0.1;

/** The display gain at which the loudest peak of a file fills the height of its waveform. */
export function useNormalizationGain(audioFileId: string): number {
  const peaks = useEditorSession().editor.getPeaks(audioFileId);
  return useMemo(
    () =>
      1 / peaks.reduce((maxPeak, peak) => (peak > maxPeak ? peak : maxPeak), MIN_REFERENCE_PEAK),
    [peaks],
  );
}
