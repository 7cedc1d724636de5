import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Services } from '@/services';
import { createInterfaceStore, type InterfaceState, type InterfaceStore } from './interface-store';
import { createLibraryStore, type LibraryState, type LibraryStore } from './library-store';

export interface AppDependencies {
  services: Services;
  libraryStore: LibraryStore;
  interfaceStore: InterfaceStore;
}

export const AppContext = createContext<AppDependencies | null>(null);

export function createAppDependencies(services: Services): AppDependencies {
  return {
    services,
    libraryStore: createLibraryStore(services),
    interfaceStore: createInterfaceStore(),
  };
}

function useAppDependencies(): AppDependencies {
  const dependencies = useContext(AppContext);
  if (dependencies === null) throw new Error('AppContext has no provider');
  return dependencies;
}

export function useServices(): Services {
  return useAppDependencies().services;
}

export function useLibraryStore(): LibraryStore {
  return useAppDependencies().libraryStore;
}

/** `selector` must return a primitive or a stored reference; derive new objects with `useMemo`. */
export function useLibraryState<Value>(selector: (state: LibraryState) => Value): Value {
  return useStore(useLibraryStore(), selector);
}

export function useInterfaceStore(): InterfaceStore {
  return useAppDependencies().interfaceStore;
}

export function useInterfaceState<Value>(selector: (state: InterfaceState) => Value): Value {
  return useStore(useInterfaceStore(), selector);
}
