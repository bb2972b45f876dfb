import { listPlaybackSegments } from '../../audio/segments';
import type { Steps } from '../../audio/steps';
import { listAudibleTracks, listClips } from '../../domain/document';
import type { BarRange, ProjectDocument, Track } from '../../domain/types';
import { createFileName } from '../files/fileName';
import type { ZipEntrySource } from '../zip/zipSource';
import type { WavRenderer } from './wavRenderer';

export function listStemTracks(document: ProjectDocument): Track[] {
  const usedTrackIds = new Set(listClips(document).map((clip) => clip.trackId));
  return listAudibleTracks(document.tracks).filter((track) => usedTrackIds.has(track.id));
}

export function* listStemEntries(
  document: ProjectDocument,
  range: BarRange,
  renderer: WavRenderer,
): Steps<ZipEntrySource[]> {
  const entries: ZipEntrySource[] = [];
  const pass = { ...range, barOffset: 0 };
  for (const track of listStemTracks(document)) {
    const stemNumber = String(entries.length + 1).padStart(2, '0');
    const segments = listPlaybackSegments({ ...document, tracks: [track] }, pass);
    entries.push({
      name: createFileName(`${stemNumber} ${track.name}`, ` ${document.project.bpm}bpm.wav`),
      source: renderer.createWavSource(segments, range),
    });
    yield 0;
  }
  return entries;
}
