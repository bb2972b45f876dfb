import { listClips } from './document';
import type { AudioFile, FrameRange, ProjectDocument, Track } from './types';

export interface TakeListItem {
  audioFile: AudioFile;
  /** The tracks on which a clip plays the file, from top to bottom. */
  tracks: Track[];
}

/** Lists every recording and import of the project, newest first. */
export function listTakes(document: ProjectDocument): TakeListItem[] {
  const trackIdsByAudioFileId: Partial<Record<string, Set<string>>> = {};
  for (const { audioFileId, trackId } of listClips(document)) {
    (trackIdsByAudioFileId[audioFileId] ??= new Set()).add(trackId);
  }
  return Object.values(document.audioFiles)
    .sort(compareNewestFirst)
    .map((audioFile) => ({
      audioFile,
      tracks: document.tracks.filter(({ id }) => trackIdsByAudioFileId[audioFile.id]?.has(id)),
    }));
}

/** The frames that a take plays when it is put on the grid. */
export function getTakeRange({ downbeatFrame, contentEndFrame }: AudioFile): FrameRange {
  return { startFrame: Math.max(0, downbeatFrame), endFrame: contentEndFrame };
}

/** ISO timestamps in UTC sort as strings. */
function compareNewestFirst(first: AudioFile, second: AudioFile): number {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt > second.createdAt ? -1 : 1;
}
