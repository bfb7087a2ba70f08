import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { ExtractState } from 'zustand';

import type { Services } from '@/lib/services';
import type { Runtime, Stores } from '@/store/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useStores(): Stores {
  return useRuntime().stores;
}

/** Subscribes to one value of the store `name`. `selector` must not build a new object. */
export function useAppStore<Name extends keyof Stores, Value>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Value,
): Value {
  return useStore(useStores()[name], selector);
}
