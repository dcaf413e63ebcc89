import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Application } from '@/application/createApp';
import type { State } from '@/application/state';

export const AppContext = createContext<Application | null>(null);

export function useApp(): Application {
  const app = useContext(AppContext);
  if (!app) throw new Error('useApp needs the Shell above it');
  return app;
}

export function useAppState<T>(selector: (state: State) => T): T {
  return useStore(useApp().memory, selector);
}
