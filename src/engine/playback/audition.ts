import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSegment } from '../../audio/segments';
import type { AudioFile, FrameRange } from '../../domain/types';
import type { FileStore } from '../../services/fileStore';
import type { EngineContext } from '../context';
import type { AudioClient } from './audioDevice';
import { startBlockScheduler, type BlockScheduler, type BlockSource } from './blockScheduler';
import { createSegmentSource, offsetSource, truncateSource } from './blockSources';

export interface AuditionSound {
  sampleRate: number;
  source: BlockSource;
  /** The frames of `source` to play. */
  range: FrameRange;
}

interface AuditionState {
  /** The key that `playSound` received, or null while nothing plays. */
  playingKey: string | null;
  /** The position within the sound's `range`. Changes on every tick. */
  frame: number;
}

/** Plays one sound at a time outside the transport: a take, a trimmed range, a listed project. */
export interface Audition {
  store: StoreApi<AuditionState>;
  /** Stops the transport, or the previous sound, first. */
  playSound(key: string, sound: AuditionSound): Promise<void>;
  /** Crossfades to `source` at the same position. Does nothing while no sound plays. */
  replaceSource(source: BlockSource): void;
  stopSound(): Promise<void>;
}

/** `range` is in frames of the file. */
export function createAudioFileSound(
  fileStore: FileStore,
  audioFile: AudioFile,
  range: FrameRange,
  gain: number,
): AuditionSound {
  const source = createSegmentSource(fileStore, [createSegment(audioFile, range, 0, gain)]);
  return { sampleRate: audioFile.sampleRate, source, range };
}

function sliceSource(source: BlockSource, range: FrameRange): BlockSource {
  return offsetSource(truncateSource(source, range.endFrame), range.startFrame);
}

export function createAudition({ services, audioDevice, reportError }: EngineContext): Audition {
  const store = createStore<AuditionState>(() => ({ playingKey: null, frame: 0 }));
  const client: AudioClient = { onTick: handleTick, onInterrupt: endPlayback };
  let playback: { scheduler: BlockScheduler; range: FrameRange } | null = null;

  function endPlayback() {
    if (!playback) return;
    playback.scheduler.stopStream();
    playback = null;
    audioDevice.releaseOutput(client);
    store.setState({ playingKey: null });
  }

  function queueEndOfPlayback() {
    const endedPlayback = playback;
    void audioDevice.runExclusive(() => {
      if (playback === endedPlayback) endPlayback();
    });
  }

  function handleTick() {
    if (!playback) return;
    const { scheduler, range } = playback;
    const frame = range.startFrame + Math.max(0, scheduler.getStreamFrame());
    if (frame >= range.endFrame) return queueEndOfPlayback();
    scheduler.fillLookahead();
    store.setState({ frame });
  }

  function handleRenderError(error: unknown) {
    reportError(error);
    queueEndOfPlayback();
  }

  async function startPlayback(key: string, { sampleRate, source, range }: AuditionSound) {
    await audioDevice.acquireOutput(client, sampleRate);
    try {
      const scheduler = await startBlockScheduler(
        services.audioOutput,
        sampleRate,
        sliceSource(source, range),
        handleRenderError,
      );
      playback = { scheduler, range };
    } catch (error) {
      audioDevice.releaseOutput(client);
      throw error;
    }
    store.setState({ playingKey: key, frame: range.startFrame });
  }

  return {
    store,
    playSound: (key, sound) => audioDevice.runExclusive(() => startPlayback(key, sound)),
    replaceSource: (source) =>
      playback?.scheduler.replaceSource(sliceSource(source, playback.range)),
    stopSound: () => audioDevice.runExclusive(endPlayback),
  };
}
