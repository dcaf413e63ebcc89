import { lazy, type ComponentType } from 'react';

// A browser parses all of a file before running it, and the list's gesture libraries are nearly
// half of the app's code. So they come in a second file, once Home is up.
const ListScreen = lazy(async () => ({
  default: (await import('../screens/list/ListScreen')).ListScreen,
}));

export const getListScreen = (): ComponentType => ListScreen;
