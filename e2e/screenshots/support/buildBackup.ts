import { subDays } from 'date-fns';
import {
  MANIFEST_FORMAT,
  MANIFEST_VERSION,
  type ManifestProject,
} from '../../../src/engine/backup/manifestSchema';
import { buildZip } from '../../../test/zip';
import { encodeSamples, SAMPLE_RATE, synthesizeBars } from './instruments';
import type { Song, SongTake } from './songs';

function renderTake(take: SongTake, bpm: number) {
  const samples = synthesizeBars(take.instrument, bpm, take.barCount);
  return { ...take, frameCount: samples.length, wavBytes: encodeSamples(samples) };
}

function buildProject(
  song: Song,
  takes: ReturnType<typeof renderTake>[],
  date: Date,
): ManifestProject {
  return {
    name: song.name,
    bpm: song.bpm,
    beatsPerBar: 4,
    barCount: song.barCount,
    sampleRate: SAMPLE_RATE,
    loopStartBar: 2,
    loopEndBar: 4,
    loopEnabled: false,
    metronomeOn: true,
    countInOn: true,
    notes: song.notes ?? '',
    createdAt: date.toISOString(),
    updatedAt: date.toISOString(),
    tracks: song.tracks.map(({ name, clips, volume = 1, muted = false }, trackIndex) => ({
      name,
      colorIndex: trackIndex % 6,
      volume,
      muted,
      solo: false,
      clips: clips.map(([takeIndex, startBar]) => ({
        audioFileIndex: takeIndex,
        startBar,
        lengthBars: takes[takeIndex].barCount,
        offsetFrames: 0,
        endFrames: takes[takeIndex].frameCount,
        gain: 1,
      })),
    })),
    audioFiles: takes.map(({ fileName, isMissing, frameCount, wavBytes }, takeIndex) => ({
      byteCount: isMissing ? null : wavBytes.length,
      frames: frameCount,
      source: fileName ? 'imported' : 'recorded',
      originalName: fileName ?? null,
      takeNumber: fileName ? null : takeIndex + 1,
      recordedBpm: fileName ? null : song.bpm,
      downbeatFrame: 0,
      contentEndFrame: frameCount,
      createdAt: date.toISOString(),
    })),
  };
}

/** The first song was edited just now, and each later one is older. */
export function buildBackup(songs: Song[]): Promise<Uint8Array> {
  const filesByName: Record<string, Uint8Array> = {};
  const projects = songs.map((song, songIndex) => {
    const takes = song.takes.map((take) => renderTake(take, song.bpm));
    takes.forEach(({ wavBytes }, takeIndex) => {
      filesByName[`audio/${songIndex}/${takeIndex}.wav`] = wavBytes;
    });
    return buildProject(song, takes, subDays(new Date(), songIndex ** 2));
  });
  const manifest = JSON.stringify({ format: MANIFEST_FORMAT, version: MANIFEST_VERSION, projects });
  return buildZip({ ...filesByName, 'manifest.json': manifest }, { compression: 'STORE' });
}
