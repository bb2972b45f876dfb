import type { FileStore } from '../../services/fileStore';
import { getProjectDirectoryPath, resolveAudioFilePath } from '../../storage/audioFilePaths';
import type { Editor } from './editor';

/** Publishes the ids of the project's audio files that are empty or not on disk. */
export async function detectMissingAudio(editor: Editor, fileStore: FileStore): Promise<void> {
  const { project, audioFiles } = editor.store.getState().document;
  const entries = await fileStore.listFiles(getProjectDirectoryPath(project.id));
  const storedPaths = new Set(
    entries.filter(({ byteCount }) => byteCount > 0).map(({ path }) => path),
  );
  const missingIds = Object.values(audioFiles)
    .filter((audioFile) => !storedPaths.has(resolveAudioFilePath(audioFile.path)))
    .map((audioFile) => audioFile.id);
  if (missingIds.length > 0) editor.store.setState({ missingAudioFileIds: new Set(missingIds) });
}
