import type { Placement } from '../../domain/edits/placement';
import { getAudioFileName } from '../../domain/names';
import type { Clip, ProjectDocument } from '../../domain/types';
import { findArmedTrack, type EditorState } from '../../engine/editor/editorState';
import { formatBpm } from '../format/formatBpm';
import { formatCount } from '../format/formatCount';

export function getClipName(document: ProjectDocument, clip: Clip): string {
  return getAudioFileName(document.audioFiles[clip.audioFileId]);
}

/** A placement in a project without tracks adds one. */
export function describeArmedTrack(state: EditorState): string {
  return findArmedTrack(state)?.name ?? 'a new track';
}

export function describeReplacement(document: ProjectDocument, replacedClips: Clip[]): string {
  return replacedClips.length === 1
    ? `Replaced ${getClipName(document, replacedClips[0])}`
    : `Replaced ${formatCount(replacedClips.length, 'clip')}`;
}

export function describeTempoMismatch(recordedBpms: number[]): string {
  const tempo = recordedBpms.length === 1 ? formatBpm(recordedBpms[0]) : 'other tempos';
  return `Clips recorded at ${tempo} won't stretch to this tempo`;
}

export function describeSavedTake(document: ProjectDocument, placement: Placement): string {
  return placement.replacedClips.length > 0
    ? describeReplacement(document, placement.replacedClips)
    : `${getClipName(document, placement.clip)} saved`;
}
