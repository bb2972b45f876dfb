import { useState } from 'react';
import type { Clip } from '../../../domain/types';
import { recordFreeTake } from '../../../engine/freeTake/recordFreeTake';
import { useEngine } from '../../hooks/useEngine';
import { useMountEffect } from '../../hooks/useMountEffect';
import { describeSavedTake } from '../../messages/describeEdit';
import { runAction } from '../../messages/runAction';
import { useRootNavigation } from '../../navigation/routes';
import { useEditorSession } from '../session/useEditorSession';
import { showNewLayerToast } from '../toasts/showTakeToast';
import { TempoSheet } from './TempoSheet';

/** Records as soon as it mounts, asks for the tempo of the take, and offers a new layer. */
export function FreeTakeFlow() {
  const engine = useEngine();
  const session = useEditorSession();
  const navigation = useRootNavigation();
  const [clip, setClip] = useState<Clip | null>(null);

  async function recordTake() {
    const result = await recordFreeTake(engine, session);
    const hasUserLeft = !navigation.isFocused();
    if (hasUserLeft) return;
    if (result.isProjectDeleted) navigation.goBack();
    else setClip(result.clip);
  }

  useMountEffect(() => runAction(recordTake));

  function finishFlow(clipId: string) {
    setClip(null);
    const { document } = session.editor.store.getState();
    // Undo can remove the clip while the sheet closes.
    if (!(clipId in document.clips)) return;
    const finalClip = document.clips[clipId];
    const message = describeSavedTake(document, { clip: finalClip, replacedClips: [] });
    showNewLayerToast(session.editor, finalClip, { message });
  }

  return clip && <TempoSheet clip={clip} onClose={() => finishFlow(clip.id)} />;
}
