import { useEffect, useEffectEvent } from 'react';

export function useMountEffect(onMount: () => void): void {
  const handleMount = useEffectEvent(onMount);

  useEffect(() => {
    handleMount();
  }, []);
}
