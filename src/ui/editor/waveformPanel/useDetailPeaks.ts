import { useEffect, useState } from 'react';
import { clampNumber } from '../../../domain/clamp';
import { PEAKS_PER_SECOND } from '../../../domain/limits';
import type { AudioFile } from '../../../domain/types';
import { readSampleMagnitudes } from '../../../engine/waveform/readSampleMagnitudes';
import { useEngine } from '../../hooks/useEngine';
import { runAction } from '../../messages/runAction';
import { useEditorSession } from '../session/useEditorSession';
import { WAVEFORM_COLUMN_SPACING } from '../waveform/buildWaveformPath';
import { getVisibleRange, type Viewport } from './viewport';

/** Samples are read in whole blocks, with one extra on each side for scrolling. */
const BLOCK_FRAME_COUNT = 8192;

interface DetailPeaks {
  peaks: ArrayLike<number>;
  /** The frame of `peaks[0]`. */
  startFrame: number;
  framesPerPeak: number;
}

/** Returns the stored peaks, or the visible samples where one peak is wider than a column. */
export function useDetailPeaks(audioFile: AudioFile, viewport: Viewport): DetailPeaks {
  const { fileStore } = useEngine().services;
  const { editor } = useEditorSession();
  const [samples, setSamples] = useState<DetailPeaks | null>(null);

  const framesPerPeak = audioFile.sampleRate / PEAKS_PER_SECOND;
  const isZoomedIn = viewport.framesPerPoint * WAVEFORM_COLUMN_SPACING < framesPerPeak;
  const clampToFile = (frame: number) => clampNumber(frame, 0, audioFile.frames);
  const getBlockFrame = (frame: number, blockOffset: number) =>
    clampToFile((Math.floor(frame / BLOCK_FRAME_COUNT) + blockOffset) * BLOCK_FRAME_COUNT);
  const visibleRange = getVisibleRange(viewport);
  const startFrame = getBlockFrame(visibleRange.startFrame, -1);
  const endFrame = getBlockFrame(visibleRange.endFrame, 2);

  useEffect(() => {
    if (!isZoomedIn) return;
    let isCurrent = true;
    runAction(async () => {
      const peaks = await readSampleMagnitudes(fileStore, audioFile, { startFrame, endFrame });
      if (isCurrent) setSamples({ peaks, startFrame, framesPerPeak: 1 });
    });
    return () => {
      isCurrent = false;
    };
  }, [audioFile, endFrame, fileStore, isZoomedIn, startFrame]);

  const hasVisibleSamples =
    samples !== null &&
    samples.startFrame <= clampToFile(visibleRange.startFrame) &&
    samples.startFrame + samples.peaks.length >= clampToFile(visibleRange.endFrame);
  if (isZoomedIn && hasVisibleSamples) return samples;
  return { peaks: editor.getPeaks(audioFile.id), startFrame: 0, framesPerPeak };
}
