import { produce } from 'immer';
import { listTrackClips } from '../src/domain/document';
import type { ProjectDocument } from '../src/domain/types';

/** Returns the edited document, whatever `recipe` returns. */
export function editDocument(
  document: ProjectDocument,
  recipe: (draft: ProjectDocument) => unknown,
): ProjectDocument {
  return produce(document, (draft) => void recipe(draft));
}

/** Lists `[startBar, endBar]` of each clip on a track, from left to right. */
export function listClipRanges(document: ProjectDocument, trackId = 'track-1'): number[][] {
  return listTrackClips(document, trackId).map(({ startBar, lengthBars }) => [
    startBar,
    startBar + lengthBars,
  ]);
}
