/** Bars and frames are zero-based integers, and every range has an exclusive end. */
export interface BarRange {
  startBar: number;
  endBar: number;
}

export interface FrameRange {
  startFrame: number;
  endFrame: number;
}

export interface ProjectTiming {
  bpm: number;
  beatsPerBar: number;
  sampleRate: number;
}

export interface Project extends ProjectTiming {
  id: string;
  name: string;
  barCount: number;
  loopStartBar: number;
  loopEndBar: number;
  loopEnabled: boolean;
  metronomeOn: boolean;
  countInOn: boolean;
  notes: string;
  createdAt: string;
  updatedAt: string;
}

/** What the project list shows and searches. */
export type ProjectSummary = Pick<
  Project,
  'id' | 'name' | 'bpm' | 'barCount' | 'notes' | 'updatedAt'
>;

export interface Track {
  id: string;
  projectId: string;
  name: string;
  /** Equals the track's index in `ProjectDocument.tracks`. */
  order: number;
  /** Index into the theme's track colors. */
  colorIndex: number;
  volume: number;
  muted: boolean;
  solo: boolean;
}

export interface Clip {
  id: string;
  trackId: string;
  audioFileId: string;
  startBar: number;
  lengthBars: number;
  /** The source frame that sounds at `startBar`. A negative value is leading silence. */
  offsetFrames: number;
  /**
   * The exclusive source frame at which the audio ends, unless `lengthBars` ends it first. A clip
   * that was split off after the end of its audio is silent, with `endFrames <= offsetFrames`.
   */
  endFrames: number;
  gain: number;
}

/** A 16-bit mono WAV file at the project's sample rate. Its samples never change. */
export interface AudioFile {
  id: string;
  projectId: string;
  /** Relative to the documents directory, which iOS moves on update. */
  path: string;
  sampleRate: number;
  channels: number;
  frames: number;
  source: 'recorded' | 'imported';
  /** Null for a recording. */
  originalName: string | null;
  /** Null for an import. */
  takeNumber: number | null;
  /** Null for an import, and for a take that was recorded without a tempo. */
  recordedBpm: number | null;
  /** The source frame of the first bar line. Earlier frames are pre-roll. May be negative. */
  downbeatFrame: number;
  /** The source frame at which the content ends. Later frames are post-roll or codec padding. */
  contentEndFrame: number;
  createdAt: string;
}

/** The largest absolute sample, 0 to 1, of each `1 / PEAKS_PER_SECOND` seconds of a file. */
export type Peaks = readonly number[];

export interface ProjectDocument {
  project: Project;
  tracks: Track[];
  /** Keyed by id, so that an edit's patches name only the clips that it changed. */
  clips: Record<string, Clip>;
  /** Keyed by id. Includes the files that no clip references. */
  audioFiles: Record<string, AudioFile>;
}

/** A take whose file is being written. It holds what recovery needs if the process is killed. */
export interface PendingTake {
  audioFileId: string;
  projectId: string;
  trackId: string;
  startBar: number;
  downbeatFrame: number;
  recordedBpm: number | null;
  createdAt: string;
}

/** One bar on one track. */
export interface Cell {
  trackId: string;
  barIndex: number;
}

export type OutputRoute = 'speaker' | 'wired' | 'bluetooth';

export interface Settings {
  /** Null until the route has been measured or set. */
  latencyMsByRoute: Record<OutputRoute, number | null>;
  metronomeVolume: number;
  defaultBpm: number;
  countInDefault: boolean;
  /** The routes on which the editor has already offered calibration. */
  calibrationOfferedRoutes: OutputRoute[];
}

export type CreateId = () => string;
