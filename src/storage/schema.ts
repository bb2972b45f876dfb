import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { OutputRoute, Peaks, Settings } from '../domain/types';

export const projects = sqliteTable('projects', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  bpm: real('bpm').notNull(),
  beatsPerBar: integer('beats_per_bar').notNull(),
  barCount: integer('bar_count').notNull(),
  sampleRate: integer('sample_rate').notNull(),
  loopStartBar: integer('loop_start_bar').notNull(),
  loopEndBar: integer('loop_end_bar').notNull(),
  loopEnabled: integer('loop_enabled', { mode: 'boolean' }).notNull(),
  metronomeOn: integer('metronome_on', { mode: 'boolean' }).notNull(),
  countInOn: integer('count_in_on', { mode: 'boolean' }).notNull(),
  notes: text('notes').notNull(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
});

function defineProjectIdColumn() {
  return text('project_id')
    .notNull()
    .references(() => projects.id, { onDelete: 'cascade' });
}

export const tracks = sqliteTable(
  'tracks',
  {
    id: text('id').primaryKey(),
    projectId: defineProjectIdColumn(),
    name: text('name').notNull(),
    order: integer('order').notNull(),
    colorIndex: integer('color_index').notNull(),
    volume: real('volume').notNull(),
    muted: integer('muted', { mode: 'boolean' }).notNull(),
    solo: integer('solo', { mode: 'boolean' }).notNull(),
  },
  (table) => [index('tracks_project_id').on(table.projectId)],
);

export const audioFiles = sqliteTable(
  'audio_files',
  {
    id: text('id').primaryKey(),
    projectId: defineProjectIdColumn(),
    path: text('path').notNull(),
    sampleRate: integer('sample_rate').notNull(),
    channels: integer('channels').notNull(),
    frames: integer('frames').notNull(),
    source: text('source', { enum: ['recorded', 'imported'] }).notNull(),
    originalName: text('original_name'),
    takeNumber: integer('take_number'),
    recordedBpm: real('recorded_bpm'),
    downbeatFrame: integer('downbeat_frame').notNull(),
    contentEndFrame: integer('content_end_frame').notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [index('audio_files_project_id').on(table.projectId)],
);

/** Apart from `audio_files`, so that reading or updating a file's row never touches its peaks. */
export const audioPeaks = sqliteTable('audio_peaks', {
  audioFileId: text('audio_file_id')
    .primaryKey()
    .references(() => audioFiles.id, { onDelete: 'cascade' }),
  peaks: text('peaks', { mode: 'json' }).$type<Peaks>().notNull(),
});

export const clips = sqliteTable(
  'clips',
  {
    id: text('id').primaryKey(),
    trackId: text('track_id')
      .notNull()
      .references(() => tracks.id, { onDelete: 'cascade' }),
    audioFileId: text('audio_file_id')
      .notNull()
      .references(() => audioFiles.id),
    startBar: integer('start_bar').notNull(),
    lengthBars: integer('length_bars').notNull(),
    offsetFrames: integer('offset_frames').notNull(),
    endFrames: integer('end_frames').notNull(),
    gain: real('gain').notNull(),
  },
  (table) => [
    index('clips_track_id').on(table.trackId),
    index('clips_audio_file_id').on(table.audioFileId),
  ],
);

export const pendingTakes = sqliteTable('pending_takes', {
  audioFileId: text('audio_file_id').primaryKey(),
  projectId: defineProjectIdColumn(),
  /** Not a foreign key: the take must outlive its track. */
  trackId: text('track_id').notNull(),
  startBar: integer('start_bar').notNull(),
  downbeatFrame: integer('downbeat_frame').notNull(),
  recordedBpm: real('recorded_bpm'),
  createdAt: text('created_at').notNull(),
});

/** Holds at most one row. */
export const settings = sqliteTable('settings', {
  id: integer('id').primaryKey(),
  latencyMsByRoute: text('latency_ms_by_route', { mode: 'json' })
    .$type<Settings['latencyMsByRoute']>()
    .notNull(),
  metronomeVolume: real('metronome_volume').notNull(),
  defaultBpm: real('default_bpm').notNull(),
  countInDefault: integer('count_in_default', { mode: 'boolean' }).notNull(),
  calibrationOfferedRoutes: text('calibration_offered_routes', { mode: 'json' })
    .$type<OutputRoute[]>()
    .notNull(),
});
