import { useState } from 'react';
import { openEditorSession } from '../../engine/editorSession';
import { OverlayHost } from '../components/OverlayHost';
import { Screen } from '../components/Screen';
import { useEngine } from '../hooks/useEngine';
import type { RootScreenProps } from '../navigation/routes';
import { EditorSessionProvider } from './useEditorSession';

export function EditorScreen({ route }: RootScreenProps<'Editor'>) {
  const engine = useEngine();
  const [session] = useState(() => openEditorSession(engine, route.params.projectId));

  return (
    <EditorSessionProvider value={session}>
      <OverlayHost>
        <Screen hasBottomBar />
      </OverlayHost>
    </EditorSessionProvider>
  );
}
