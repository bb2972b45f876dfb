import type { AudioFile, Clip, CreateId, ProjectDocument } from '../../domain/types';
import { getAudioFilePath } from '../../storage/audioFilePaths';

export interface AudioFileCopy {
  original: AudioFile;
  copy: AudioFile;
}

interface DocumentCopy {
  document: ProjectDocument;
  /** The caller writes the file and the peaks of each copy. */
  audioFileCopies: AudioFileCopy[];
}

/** Gives every row a new id, and every audio file the path that follows from its new ids. */
export function copyDocumentWithNewIds(source: ProjectDocument, createId: CreateId): DocumentCopy {
  const projectId = createId();

  const newTrackIds: Record<string, string> = {};
  const tracks = source.tracks.map((track) => {
    newTrackIds[track.id] = createId();
    return { ...track, id: newTrackIds[track.id], projectId };
  });

  const newAudioFileIds: Record<string, string> = {};
  const audioFiles: Record<string, AudioFile> = {};
  const audioFileCopies: AudioFileCopy[] = [];
  for (const original of Object.values(source.audioFiles)) {
    const id = createId();
    newAudioFileIds[original.id] = id;
    audioFiles[id] = { ...original, id, projectId, path: getAudioFilePath(projectId, id) };
    audioFileCopies.push({ original, copy: audioFiles[id] });
  }

  const clips: Record<string, Clip> = {};
  for (const clip of Object.values(source.clips)) {
    const id = createId();
    const trackId = newTrackIds[clip.trackId];
    clips[id] = { ...clip, id, trackId, audioFileId: newAudioFileIds[clip.audioFileId] };
  }

  const project = { ...source.project, id: projectId };
  return { document: { project, tracks, clips, audioFiles }, audioFileCopies };
}
