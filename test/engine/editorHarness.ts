import type { ProjectDocument } from '../../src/domain/types';
import { openEditor } from '../../src/engine/editor/editor';
import { insertDocument, loadDocument } from '../../src/storage/documentRepository';
import { buildClip, buildDocument } from '../builders';
import { startTestEngine } from './engineHarness';

/** Opens the real editor on `document`, whose rows are stored without their audio files. */
export async function openTestEditor(
  document: ProjectDocument = buildDocument({ clips: [buildClip()] }),
) {
  const { engine, services } = await startTestEngine();
  insertDocument(engine.database, document);
  const editor = openEditor(engine, document.project.id);
  return {
    engine,
    services,
    editor,
    getState: () => editor.store.getState(),
    getDocument: () => editor.store.getState().document,
    loadStoredDocument: () => loadDocument(engine.database, document.project.id),
  };
}
