import type { ArrangeableList } from './ArrangeableList';

/** A browser parses all of a file before running any, so these libraries come in a second one. */
export const loadGestures = async (): Promise<typeof ArrangeableList> =>
  (await import('./ArrangeableList')).ArrangeableList;
