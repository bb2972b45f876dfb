import { createProjectDocument, DEFAULT_SETTINGS } from '../src/domain/defaults';
import type { AudioFile, Clip, Project, ProjectDocument, Track } from '../src/domain/types';
import { getAudioFilePath } from '../src/storage/audioFilePaths';

/** One bar of the default project: 120 BPM in 4/4 at 48 kHz. */
export const FRAMES_PER_BAR = 96_000;

const CREATED_AT = '2027-01-01T12:00:00.000Z';

export function createIdSequence(prefix = 'id') {
  let idCount = 0;
  return () => `${prefix}-${++idCount}`;
}

export function buildTrack(overrides: Partial<Track> = {}): Track {
  const order = overrides.order ?? 0;
  return {
    id: `track-${order + 1}`,
    projectId: 'project-1',
    name: `Track ${order + 1}`,
    order,
    colorIndex: order % 6,
    volume: 1,
    muted: false,
    solo: false,
    ...overrides,
  };
}

/** Builds `track-1` to `track-N`. */
export function buildTracks(trackCount: number): Track[] {
  return Array.from({ length: trackCount }, (_, order) => buildTrack({ order }));
}

/** Four bars long by default. */
export function buildAudioFile(overrides: Partial<AudioFile> = {}): AudioFile {
  const { id = 'audio-1', projectId = 'project-1', frames = 4 * FRAMES_PER_BAR } = overrides;
  return {
    id,
    projectId,
    path: getAudioFilePath(projectId, id),
    sampleRate: 48_000,
    channels: 1,
    frames,
    source: 'recorded',
    originalName: null,
    takeNumber: 1,
    recordedBpm: 120,
    downbeatFrame: 0,
    contentEndFrame: frames,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Plays `audio-1`, untrimmed, in bars 0 and 1 of `track-1` by default. */
export function buildClip(overrides: Partial<Clip> = {}): Clip {
  return {
    id: 'clip-1',
    trackId: 'track-1',
    audioFileId: 'audio-1',
    startBar: 0,
    lengthBars: 2,
    offsetFrames: 0,
    endFrames: 4 * FRAMES_PER_BAR,
    gain: 1,
    ...overrides,
  };
}

interface DocumentOverrides extends Partial<Project> {
  tracks?: Track[];
  clips?: Clip[];
  audioFiles?: AudioFile[];
}

/** A new project, `project-1`, with `track-1`, `track-2` and the file `audio-1`. */
export function buildDocument({
  tracks = buildTracks(2),
  clips = [],
  audioFiles = [buildAudioFile()],
  ...projectOverrides
}: DocumentOverrides = {}): ProjectDocument {
  const { project } = createProjectDocument(
    {
      name: 'Idea 1',
      settings: DEFAULT_SETTINGS,
      preferredSampleRate: 48_000,
      createdAt: CREATED_AT,
    },
    createIdSequence('project'),
  );
  return {
    project: { ...project, ...projectOverrides },
    tracks,
    clips: Object.fromEntries(clips.map((clip) => [clip.id, clip])),
    audioFiles: Object.fromEntries(audioFiles.map((audioFile) => [audioFile.id, audioFile])),
  };
}
