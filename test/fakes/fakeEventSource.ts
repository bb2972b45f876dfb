export function createFakeEventSource<Event>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener: (event: Event) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitEvent(event: Event) {
      for (const listener of [...listeners]) listener(event);
    },
  };
}
