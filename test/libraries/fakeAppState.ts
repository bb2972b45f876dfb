type StateListener = (state: string) => void;

export function createFakeAppState() {
  const listeners = new Set<StateListener>();
  return {
    currentState: 'active',
    addEventListener(_eventName: string, listener: StateListener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    setState(state: string) {
      this.currentState = state;
      listeners.forEach((listener) => listener(state));
    },
  };
}
