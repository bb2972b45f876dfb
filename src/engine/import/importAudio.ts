import { countResampledFrames } from '../../audio/resampler';
import { createAudioFileClip, placeClip, type Placement } from '../../domain/edits/placement';
import { addTrack } from '../../domain/edits/trackEdits';
import { countBarsToCover } from '../../domain/timing';
import type { AudioFile } from '../../domain/types';
import type { PickedFile } from '../../services/filePicker';
import { getFrameByteOffset } from '../../storage/audioFileFormat';
import { getAudioFilePath, resolveAudioFilePath } from '../../storage/audioFilePaths';
import type { EngineContext } from '../context';
import type { Editor, NewAudio } from '../editor/editor';
import { runFileTask } from '../files/fileTask';
import type { TaskControl } from '../longTask';
import { findContentEndFrame } from './codecPadding';
import { decodePickedFile } from './decodePickedFile';
import { writeDecodedAudio } from './writeDecodedAudio';

interface ImportResult {
  placement: Placement;
  /** True when the clip ends at the last possible bar, before its audio does. */
  isCutAtBarLimit: boolean;
}

/** One edit, which includes a new track if the project has none, so a failed save adds nothing. */
function placeNewAudio(editor: Editor, newAudio: NewAudio): ImportResult {
  const { armedTrackId, selectedBar, document } = editor.store.getState();
  const { audioFile } = newAudio;
  const placement = editor.applyEdit(
    (draft) => {
      const trackId = armedTrackId ?? addTrack(draft, editor.createId);
      const cell = { trackId, barIndex: selectedBar };
      return placeClip(draft, createAudioFileClip(draft, audioFile, cell, editor.createId));
    },
    { newAudio },
  );
  const audioBarCount = countBarsToCover(audioFile.contentEndFrame, document.project);
  return { placement, isCutAtBarLimit: placement.clip.lengthBars < audioBarCount };
}

/** Puts `file` at the selected cell. A failure or a cancellation leaves no file and no row. */
export async function importAudio(
  { services }: EngineContext,
  editor: Editor,
  file: PickedFile,
  control: TaskControl,
): Promise<ImportResult> {
  const audio = await decodePickedFile(services, file, control.signal);
  const { project } = editor.store.getState().document;
  const id = services.createId();
  const target = { path: getAudioFilePath(project.id, id), sampleRate: project.sampleRate };

  async function writeAndPlaceAudio() {
    const { frameCount, peaks } = await writeDecodedAudio(services, audio, target, control);
    const audioFile: AudioFile = {
      ...target,
      id,
      projectId: project.id,
      channels: 1,
      frames: frameCount,
      source: 'imported',
      originalName: file.name,
      takeNumber: null,
      recordedBpm: null,
      downbeatFrame: 0,
      contentEndFrame: findContentEndFrame(frameCount, audio.sampleRate, project),
      createdAt: services.clock.getCurrentDate().toISOString(),
    };
    return placeNewAudio(editor, { audioFile, peaks });
  }

  const result = await runFileTask(services, {
    byteCount: getFrameByteOffset(countResampledFrames(audio, project.sampleRate)),
    writeFiles: writeAndPlaceAudio,
    deleteFiles: () => services.fileStore.deleteFile(resolveAudioFilePath(target.path)),
  });
  const { placement } = result;
  if (placement.replacedClips.length > 0) editor.events.emit('clipsReplaced', placement);
  return result;
}
