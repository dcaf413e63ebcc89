import { NavigationRouteContext } from '@react-navigation/native';
import { createContext, useContext } from 'react';

/** What screens get back after the lock, such as how far each was scrolled. Never anyone's words. */
export const ScreenMemoryContext = createContext<Map<string, unknown> | null>(null);

export interface Remembered<T> {
  get(): T | undefined;
  set(value: T): T;
}

export function useScreenMemory<T>(name: string): Remembered<T> {
  const values = useContext(ScreenMemoryContext);
  const key = `${useContext(NavigationRouteContext)?.key}:${name}`;
  return {
    get: () => values?.get(key) as T | undefined,
    set(value) {
      values?.set(key, value);
      return value;
    },
  };
}
