import { useEffect, useId, type Dispatch, type SetStateAction } from 'react';
import { createRequiredContext } from '../hooks/createRequiredContext';

interface OverlayStack {
  /** The newest is last. */
  overlayIds: string[];
  setOverlayIds: Dispatch<SetStateAction<string[]>>;
}

const [OverlayStackProvider, useStack] = createRequiredContext<OverlayStack>('OverlayHost');
export { OverlayStackProvider };

/** Keeps the caller on its host's stack while it is mounted. */
export function useOverlayStack(): { isCovered: boolean } {
  const { overlayIds, setOverlayIds } = useStack();
  const overlayId = useId();

  useEffect(() => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  return { isCovered: overlayIds.slice(0, -1).includes(overlayId) };
}
