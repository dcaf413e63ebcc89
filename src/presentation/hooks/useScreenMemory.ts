import { NavigationRouteContext } from '@react-navigation/native';
import { createContext, useContext, useState } from 'react';

/** Numbers that screens get back after the lock, such as how far each was scrolled. */
export const ScreenMemoryContext = createContext<Map<string, number> | null>(null);

export interface Remembered {
  get(): number | undefined;
  set(value: number): void;
}

export function useScreenMemory(name: string): Remembered {
  const numbers = useContext(ScreenMemoryContext);
  const key = `${useContext(NavigationRouteContext)?.key}:${name}`;
  const [remembered] = useState<Remembered>(() => ({
    get: () => numbers?.get(key),
    set: (value) => void numbers?.set(key, value),
  }));
  return remembered;
}
