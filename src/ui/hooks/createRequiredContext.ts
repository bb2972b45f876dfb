import { createContext, useContext } from 'react';

/** Returns a provider, and a hook that throws outside it. */
export function createRequiredContext<Value>(providerName: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`component must be rendered inside ${providerName}`);
    return value;
  }

  return [Context.Provider, useRequiredContext] as const;
}
