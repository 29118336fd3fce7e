import { createContext, useContext } from 'react';
import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

/** A component that reads a store from it must be an `observer`. */
export function useRuntime(): Runtime {
  return useContext(RuntimeContext)!;
}
