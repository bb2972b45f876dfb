import { z } from 'zod';
import {
  MAX_BAR_COUNT,
  MAX_BEATS_PER_BAR,
  MAX_BPM,
  MAX_GAIN,
  MAX_NAME_LENGTH,
  MIN_BEATS_PER_BAR,
  MIN_BPM,
  TRACK_COLOR_COUNT,
} from '../../domain/limits';
import { PROJECT_SAMPLE_RATES } from '../../domain/sampleRate';

export const MANIFEST_FORMAT = 'audio-grid-sequencer-backup';
export const MANIFEST_VERSION = 1;

const nameSchema = z
  .string()
  .refine((name) => name.trim() !== '' && [...name].length <= MAX_NAME_LENGTH);
const bpmSchema = z.number().min(MIN_BPM).max(MAX_BPM);
const gainSchema = z.number().min(0).max(MAX_GAIN);
/** A position in a file may lie before its start or after its end. */
const sourceFrameSchema = z.int32();

const clipSchema = z.object({
  audioFileIndex: z.int().min(0),
  startBar: z.int().min(0),
  lengthBars: z.int().min(1),
  offsetFrames: sourceFrameSchema,
  endFrames: sourceFrameSchema,
  gain: gainSchema,
});

function hasOverlappingClips(clips: z.infer<typeof clipSchema>[]): boolean {
  const sortedClips = [...clips].sort((first, second) => first.startBar - second.startBar);
  return sortedClips.slice(1).some((clip, previousIndex) => {
    const previousClip = sortedClips[previousIndex];
    return clip.startBar < previousClip.startBar + previousClip.lengthBars;
  });
}

const trackSchema = z.object({
  name: nameSchema,
  colorIndex: z.int().min(0).lt(TRACK_COLOR_COUNT),
  volume: gainSchema,
  muted: z.boolean(),
  solo: z.boolean(),
  clips: z.array(clipSchema).refine((clips) => !hasOverlappingClips(clips), 'must not overlap'),
});

const audioFileSchema = z.object({
  /** The size of the WAV entry, or null for a file that was missing and has no entry. */
  byteCount: z.int().min(1).nullable(),
  frames: z.int32().min(0),
  source: z.enum(['recorded', 'imported']),
  originalName: z.string().nullable(),
  takeNumber: z.int().min(1).nullable(),
  recordedBpm: bpmSchema.nullable(),
  downbeatFrame: sourceFrameSchema,
  contentEndFrame: sourceFrameSchema,
  createdAt: z.iso.datetime(),
});

export const manifestProjectSchema = z
  .object({
    name: nameSchema,
    bpm: bpmSchema,
    beatsPerBar: z.int().min(MIN_BEATS_PER_BAR).max(MAX_BEATS_PER_BAR),
    barCount: z.int().min(1).max(MAX_BAR_COUNT),
    sampleRate: z.number().refine((sampleRate) => PROJECT_SAMPLE_RATES.includes(sampleRate)),
    loopStartBar: z.int().min(0),
    loopEndBar: z.int(),
    loopEnabled: z.boolean(),
    metronomeOn: z.boolean(),
    countInOn: z.boolean(),
    notes: z.string(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    tracks: z.array(trackSchema),
    audioFiles: z.array(audioFileSchema),
  })
  .refine(
    ({ loopStartBar, loopEndBar, barCount }) => loopStartBar < loopEndBar && loopEndBar <= barCount,
    'loopEndBar must exceed loopStartBar and must not exceed barCount',
  )
  .refine(
    ({ tracks, barCount }) =>
      tracks.every(({ clips }) =>
        clips.every((clip) => clip.startBar + clip.lengthBars <= barCount),
      ),
    'every clip must end within barCount',
  )
  .refine(
    ({ tracks, audioFiles }) =>
      tracks.every(({ clips }) => clips.every((clip) => clip.audioFileIndex < audioFiles.length)),
    'every audioFileIndex must be an index of audioFiles',
  );

export type ManifestProject = z.infer<typeof manifestProjectSchema>;

/** The fields that every version keeps. */
export const manifestHeaderSchema = z.looseObject({
  format: z.literal(MANIFEST_FORMAT),
  version: z.int().min(1),
});

/** Its elements are validated one at a time, so that a large backup can yield between them. */
export const manifestProjectListSchema = z.array(z.unknown()).min(1);
