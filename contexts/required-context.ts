import { createContext, use, type Context } from 'react';

/** A context, and a hook that reads it and fails loudly outside its provider. */
export function requiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = use(context);
    if (value === null) throw new Error(`${name} has no provider`);
    return value;
  }
  return [context, useValue];
}
