import { useState } from 'react';
import { openEditorSession } from '../../engine/editorSession';
import { useEngine } from '../hooks/useEngine';
import type { RootScreenProps } from '../navigation/routes';
import { OverlayHost } from '../overlays/OverlayHost';
import { EditorLayout } from './EditorLayout';
import { EditorSessionProvider } from './session/useEditorSession';
import { useStopOnLeave } from './session/useStopOnLeave';
import { FreeTakeFlow } from './tempo/FreeTakeFlow';
import { useEditToasts } from './toasts/useEditToasts';
import { useStopToasts } from './toasts/useStopToasts';
import { useTransportAnnouncements } from './transport/useTransportAnnouncements';

export function EditorScreen({ route }: RootScreenProps<'Editor'>) {
  const engine = useEngine();
  const [session] = useState(() => openEditorSession(engine, route.params.projectId));

  return (
    <EditorSessionProvider value={session}>
      <SessionListeners />
      <OverlayHost>
        <EditorLayout />
        {route.params.startsFreeTake && <FreeTakeFlow />}
      </OverlayHost>
    </EditorSessionProvider>
  );
}

/** A component of its own, so that the state which these hooks select does not render the layout. */
function SessionListeners() {
  useEditToasts();
  useStopToasts();
  useTransportAnnouncements();
  useStopOnLeave();
  return null;
}
