import { listClips } from '../../domain/document';
import { indexRowsById } from '../../domain/indexRowsById';
import type { AudioFile, Clip, CreateId, ProjectDocument } from '../../domain/types';
import type { FileEntry } from '../../services/fileStore';
import { getAudioFilePath, resolveAudioFilePath } from '../../storage/audioFilePaths';
import type { ManifestProject } from './manifestSchema';

/** Replaces ids and paths with nesting and indexes. A file not in `storedFiles` is missing. */
export function convertToManifestProject(
  document: ProjectDocument,
  storedFiles: FileEntry[],
): ManifestProject {
  const audioFileIds = Object.keys(document.audioFiles);
  const clipsByTrackId: Record<string, ManifestProject['tracks'][number]['clips']> = {};
  for (const { id, trackId, audioFileId, ...clip } of listClips(document)) {
    const audioFileIndex = audioFileIds.indexOf(audioFileId);
    (clipsByTrackId[trackId] ??= []).push({ audioFileIndex, ...clip });
  }
  const tracks = document.tracks.map(({ id, projectId, order, ...track }) => ({
    ...track,
    clips: clipsByTrackId[id] ?? [],
  }));

  const byteCountsByPath = new Map(storedFiles.map((file) => [file.path, file.byteCount]));
  const audioFiles = Object.values(document.audioFiles).map(
    ({ id, projectId, path, sampleRate, channels, ...audioFile }) => ({
      // An empty file counts as missing.
      byteCount: byteCountsByPath.get(resolveAudioFilePath(path)) || null,
      ...audioFile,
    }),
  );

  const { id, ...project } = document.project;
  return { ...project, tracks, audioFiles };
}

/** Gives every row a new id. `audioFiles` keeps the manifest's order. */
export function convertToDocument(
  { tracks: manifestTracks, audioFiles: manifestAudioFiles, ...project }: ManifestProject,
  projectId: string,
  createId: CreateId,
): ProjectDocument {
  const audioFiles = manifestAudioFiles.map(({ byteCount, ...audioFile }): AudioFile => {
    const id = createId();
    const path = getAudioFilePath(projectId, id);
    return { ...audioFile, id, projectId, path, sampleRate: project.sampleRate, channels: 1 };
  });

  const clips: Record<string, Clip> = {};
  const tracks = manifestTracks.map(({ clips: manifestClips, ...track }, order) => {
    const trackId = createId();
    for (const { audioFileIndex, ...clip } of manifestClips) {
      const id = createId();
      clips[id] = { ...clip, id, trackId, audioFileId: audioFiles[audioFileIndex].id };
    }
    return { ...track, id: trackId, projectId, order };
  });

  return {
    project: { ...project, id: projectId },
    tracks,
    clips,
    audioFiles: indexRowsById(audioFiles),
  };
}
