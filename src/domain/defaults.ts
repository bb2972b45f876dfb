import { addTrack } from './edits/trackEdits';
import { selectSampleRate } from './sampleRate';
import type { CreateId, ProjectDocument, Settings } from './types';

export const DEFAULT_BAR_COUNT = 16;

export const DEFAULT_SETTINGS: Settings = {
  latencyMsByRoute: { speaker: null, wired: null, bluetooth: null },
  metronomeVolume: 0.7,
  defaultBpm: 120,
  countInDefault: true,
  calibrationOfferedRoutes: [],
};

interface NewProjectOptions {
  name: string;
  settings: Settings;
  preferredSampleRate: number;
  createdAt: string;
}

export function createProjectDocument(
  { name, settings, preferredSampleRate, createdAt }: NewProjectOptions,
  createId: CreateId,
): ProjectDocument {
  const document: ProjectDocument = {
    project: {
      id: createId(),
      name,
      bpm: settings.defaultBpm,
      beatsPerBar: 4,
      barCount: DEFAULT_BAR_COUNT,
      sampleRate: selectSampleRate(preferredSampleRate),
      loopStartBar: 0,
      loopEndBar: 4,
      loopEnabled: false,
      metronomeOn: true,
      countInOn: settings.countInDefault,
      notes: '',
      createdAt,
      updatedAt: createdAt,
    },
    tracks: [],
    clips: {},
    audioFiles: {},
  };
  addTrack(document, createId);
  return document;
}
