import { createContext, useContext } from 'react';
import type { Runtime } from '../runtime/startRuntime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime() {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('Screens must be rendered inside <App>');
  }
  return runtime;
}
