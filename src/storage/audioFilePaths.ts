import type { FilePath } from '../services/fileStore';

export const PROJECTS_DIRECTORY_PATH = 'documents/projects';

/** The value of `AudioFile.path`. */
export function getAudioFilePath(projectId: string, audioFileId: string): string {
  return `projects/${projectId}/${audioFileId}.wav`;
}

/** Converts an `AudioFile.path` to a path of the file store. */
export function resolveAudioFilePath(path: string): FilePath {
  return `documents/${path}`;
}

export function getProjectDirectoryPath(projectId: string): FilePath {
  return `${PROJECTS_DIRECTORY_PATH}/${projectId}`;
}
