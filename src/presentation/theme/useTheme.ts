import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { LIGHT, type Colours, type Theme } from './colours';

export const ThemeContext = createContext<Theme>(LIGHT);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook that gives these styles in the present theme. Each theme's are built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colours: Colours) => T,
): () => T {
  const built: Partial<Record<Theme['scheme'], T>> = {};
  return function useStyles() {
    const { scheme, colours } = useTheme();
    return (built[scheme] ??= StyleSheet.create(build(colours)));
  };
}
