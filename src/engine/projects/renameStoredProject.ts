import { renameProject } from '../../domain/edits/projectEdits';
import type { EngineContext } from '../context';
import { openEditor } from '../editor/editor';

/** Renames a project that is not open. An invalid `name` or a failed save throws. */
export function renameStoredProject(context: EngineContext, projectId: string, name: string): void {
  openEditor(context, projectId).applyEdit((draft) => renameProject(draft, name));
}
