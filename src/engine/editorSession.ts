import type { EngineContext } from './context';
import { openEditor, type Editor } from './editor/editor';
import { detectMissingAudio } from './editor/missingAudio';
import { createTransport, type Transport } from './transport/transport';

/** One open project. With its transport stopped, it holds no resources. */
export interface EditorSession {
  editor: Editor;
  transport: Transport;
}

export function openEditorSession(context: EngineContext, projectId: string): EditorSession {
  const editor = openEditor(context, projectId);
  detectMissingAudio(editor, context.services.fileStore).catch(context.reportError);
  return { editor, transport: createTransport(context, editor) };
}
