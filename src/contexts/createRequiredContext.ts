import { createContext, use, type Context } from 'react';

/** Creates a context without a default, and a hook that throws outside its provider. */
export function createRequiredContext<T>(name: string): [Context<T | null>, () => T] {
  const RequiredContext = createContext<T | null>(null);
  function useRequiredContext(): T {
    const value = use(RequiredContext);
    if (value === null) throw new Error(`${name} has no provider above this component`);
    return value;
  }
  return [RequiredContext, useRequiredContext];
}
