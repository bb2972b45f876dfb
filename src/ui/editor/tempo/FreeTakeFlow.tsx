import { useEffect } from 'react';
import { runAction } from '../../messages/runAction';
import { useEditorSession } from '../useEditorSession';

export function FreeTakeFlow() {
  const { transport } = useEditorSession();
  useEffect(() => runAction(() => transport.startRecording({ isFreeTake: true })), [transport]);
  return null;
}
