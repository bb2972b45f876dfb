import { useCallback, useState } from 'react';
import type { ClipTrim } from '../../../domain/edits/trimEdits';
import { getAudibleRange } from '../../../domain/trim';
import type { Clip, ProjectDocument } from '../../../domain/types';

export type TrimEdge = 'start' | 'end';

/** The unsaved positions of the two handles. */
export function useTrimDraft(document: ProjectDocument, clip: Clip) {
  const [trim, setTrim] = useState<ClipTrim>({ offsetFrames: clip.offsetFrames });
  const [lastMovedEdge, setLastMovedEdge] = useState<TrimEdge>('start');

  const moveEdge = useCallback((edge: TrimEdge, frame: number) => {
    setLastMovedEdge(edge);
    setTrim((current) =>
      edge === 'start' ? { ...current, offsetFrames: frame } : { ...current, endFrames: frame },
    );
  }, []);

  const { offsetFrames, endFrames = clip.endFrames } = trim;
  const hasChanges = offsetFrames !== clip.offsetFrames || endFrames !== clip.endFrames;

  return {
    trim,
    hasChanges,
    range: getAudibleRange(document, clip, trim),
    lastMovedEdge,
    moveEdge,
  };
}

export type TrimDraft = ReturnType<typeof useTrimDraft>;
