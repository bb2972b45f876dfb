import { produce } from 'immer';
import { createMetronome } from '../../audio/metronome';
import { getSongPosition, type Timeline, type TimelinePass } from '../../audio/timeline';
import { convertBarToFrame } from '../../domain/timing';
import type { ProjectDocument } from '../../domain/types';
import type { EngineContext } from '../context';
import type { Editor } from '../editor/editor';
import type { EditorState } from '../editor/editorState';
import { startBlockScheduler, type BlockSource } from '../playback/blockScheduler';
import { addClickTrack, createTimelineSource, offsetSource } from '../playback/blockSources';
import type { Take } from '../recording/take';
import { createTimelineAtPosition, hasTimelineChanged } from './projectTimeline';

/** Plays the editor's document, and follows every edit without a stop. */
export interface SongPlayback {
  getTimeline(): Timeline;
  getTimelineFrame(): number;
  convertToOutputFrame(timelineFrame: number): number;
  /** Call on every tick. */
  fillLookahead(): void;
  /** Mixes the passes after the one of `take` again, with as much of it as has been written. */
  setLoopedTake(take: Take | null): void;
  stopPlayback(): void;
}

interface SongPlaybackOptions {
  editor: Editor;
  timeline: Timeline;
  hasCountIn: boolean;
  onError(error: unknown): void;
}

function getAudibleDocument(state: EditorState): ProjectDocument {
  return state.previewDocument ?? state.document;
}

/** Mixing again discards the lookahead, so selection and typing in the notes must not cause it. */
function hasMixChanged(stateBefore: EditorState, stateAfter: EditorState): boolean {
  const before = getAudibleDocument(stateBefore);
  const after = getAudibleDocument(stateAfter);
  return (
    stateBefore.isTakeActive !== stateAfter.isTakeActive ||
    before.tracks !== after.tracks ||
    before.clips !== after.clips ||
    before.project.metronomeOn !== after.project.metronomeOn ||
    before.project.barCount !== after.project.barCount ||
    hasTimelineChanged(before.project, after.project)
  );
}

function getPassDocument(
  state: EditorState,
  loopedTake: Take | null,
  pass: TimelinePass,
): ProjectDocument {
  const document = getAudibleDocument(state);
  if (!state.isTakeActive) return document;
  if (loopedTake && pass.barOffset > loopedTake.plan.barOffset) {
    return produce(document, loopedTake.addToDraft);
  }
  const tracks = document.tracks.map((track) =>
    track.id === state.armedTrackId ? { ...track, muted: true } : track,
  );
  return { ...document, tracks };
}

/** The count-in lies before `timeline.startBar`, so it also sounds with the metronome off. */
function getClickEndBar({ document, isTakeActive }: EditorState, timeline: Timeline): number {
  if (!document.project.metronomeOn) return timeline.startBar;
  return timeline.loop || isTakeActive ? Infinity : document.project.barCount;
}

export async function startSongPlayback(
  { services, settings }: EngineContext,
  { editor, hasCountIn, onError, ...options }: SongPlaybackOptions,
): Promise<SongPlayback> {
  let timeline = options.timeline;
  /** The timeline frame at stream frame 0. */
  let originFrame = convertBarToFrame(timeline.startBar - (hasCountIn ? 1 : 0), timeline.timing);
  let mixedState = editor.store.getState();
  let loopedTake: Take | null = null;
  const { sampleRate } = timeline.timing;
  const metronome = createMetronome(sampleRate);

  function createSource(): BlockSource {
    const songSource = createTimelineSource(services.fileStore, timeline, (pass) =>
      getPassDocument(mixedState, loopedTake, pass),
    );
    const source = addClickTrack(songSource, {
      metronome,
      timing: timeline.timing,
      volume: settings.store.getState().metronomeVolume,
      endBar: getClickEndBar(mixedState, timeline),
    });
    return offsetSource(source, originFrame);
  }

  const scheduler = await startBlockScheduler(
    services.audioOutput,
    sampleRate,
    createSource(),
    onError,
  );
  const getStreamFrame = () => Math.max(0, scheduler.getStreamFrame());

  function followEditor(state: EditorState) {
    if (!hasMixChanged(mixedState, state)) return;

    const { project } = getAudibleDocument(state);
    if (hasTimelineChanged(getAudibleDocument(mixedState).project, project)) {
      const streamFrame = getStreamFrame();
      const barPosition = getSongPosition(timeline, originFrame + streamFrame);
      timeline = createTimelineAtPosition(project, barPosition);
      originFrame = convertBarToFrame(barPosition, project) - streamFrame;
    }
    mixedState = state;
    scheduler.replaceSource(createSource());
  }

  // An edit may have arrived while the first block was being read.
  followEditor(editor.store.getState());
  const unsubscribe = editor.store.subscribe(followEditor);

  return {
    getTimeline: () => timeline,
    getTimelineFrame: () => originFrame + getStreamFrame(),
    convertToOutputFrame: (timelineFrame) =>
      scheduler.outputStartFrame + timelineFrame - originFrame,
    fillLookahead: scheduler.fillLookahead,
    setLoopedTake(take) {
      loopedTake = take;
      scheduler.replaceSource(createSource());
    },
    stopPlayback() {
      unsubscribe();
      scheduler.stopStream();
    },
  };
}
