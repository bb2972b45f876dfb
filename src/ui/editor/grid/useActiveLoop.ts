import { useShallow } from 'zustand/react/shallow';
import { getLoopRange } from '../../../domain/document';
import type { BarRange } from '../../../domain/types';
import { useEditorState } from '../session/useEditorSession';

/** Null while the loop is switched off. */
export function useActiveLoop(): BarRange | null {
  return useEditorState(
    useShallow(({ document: { project } }) => (project.loopEnabled ? getLoopRange(project) : null)),
  );
}
