import { useEffect, useEffectEvent, useState } from 'react';
import type { Clip } from '../../../domain/types';
import { recordFreeTake } from '../../../engine/freeTake/recordFreeTake';
import { useEngine } from '../../hooks/useEngine';
import { runAction } from '../../messages/runAction';
import { useRootNavigation } from '../../navigation/routes';
import { useEditorSession } from '../useEditorSession';
import { TempoSheet } from './TempoSheet';

/** Records as soon as it mounts, and then asks for the tempo of the take. */
export function FreeTakeFlow() {
  const engine = useEngine();
  const session = useEditorSession();
  const navigation = useRootNavigation();
  const [clip, setClip] = useState<Clip | null>(null);

  const recordTake = useEffectEvent(async () => {
    const result = await recordFreeTake(engine, session);
    const hasUserLeft = !navigation.isFocused();
    if (hasUserLeft) return;
    if (result.isProjectDeleted) navigation.goBack();
    else setClip(result.clip);
  });
  useEffect(() => runAction(() => recordTake()), []);

  return clip && <TempoSheet clip={clip} onClose={() => setClip(null)} />;
}
