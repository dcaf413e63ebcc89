// The way through Confession Mode with its large button.
import { HOUR, type Instant } from './day';
import type { ListRow } from './list';

export interface ModeProgress {
  /** The row last revealed. */
  place: string | null;
  /** The rows whose every word has been on screen. */
  shown: ReadonlySet<string>;
  /** Rows that could not be read. They are passed, or the button would never get beyond one. */
  unreadable: string[];
  /** The closing words have been reached. */
  closed: boolean;
}

/** All of the progress that outlasts the app being killed. */
export interface StoredPlace {
  rowId: string | null;
  at: Instant;
}

export type Step =
  { to: 'row' | 'restOfRow'; id: string; index: number } | { to: 'closingWords' | 'contrition' };

export const UNBEGUN: ModeProgress = {
  place: null,
  shown: new Set(),
  unreadable: [],
  closed: false,
};

const indexOf = (rows: ListRow[], id: string | null): number =>
  rows.findIndex((row) => row.id === id);

/** `cutShort` says that the row at the place is revealed, and that its end is yet to be seen. */
export function nextStep(rows: ListRow[], progress: ModeProgress, cutShort: boolean): Step {
  const { place, shown, unreadable, closed } = progress;
  const unshownFrom = (start: number): number =>
    rows.findIndex(({ id }, n) => n >= start && !shown.has(id) && !unreadable.includes(id));
  const ahead = unshownFrom(indexOf(rows, place));
  const index = ahead >= 0 ? ahead : unshownFrom(0);
  const row = rows[index];
  if (row) return { to: cutShort && row.id === place ? 'restOfRow' : 'row', id: row.id, index };
  return { to: closed || rows.length === 0 ? 'contrition' : 'closingWords' };
}

/** Someone who taps a row goes on from there, through the later ones again if they were shown. */
export function shownAbove(rows: ListRow[], { shown }: ModeProgress, id: string): Set<string> {
  const above = rows.slice(0, indexOf(rows, id));
  return new Set(above.map((row) => row.id).filter((other) => shown.has(other)));
}

/** After a kill, every row down to this one counts as shown. So it is above the first that is not. */
export function rowToStore(rows: ListRow[], { shown }: ModeProgress): string | null {
  const firstUnshown = rows.findIndex(({ id }) => !shown.has(id));
  return rows[(firstUnshown < 0 ? rows.length : firstUnshown) - 1]?.id ?? null;
}

export function mayResume({ at }: StoredPlace, now: Instant): boolean {
  return Math.abs(now - at) < HOUR;
}

export function resumedProgress(rows: ListRow[], { rowId }: StoredPlace): ModeProgress {
  const passed = rows.slice(0, indexOf(rows, rowId) + 1).map(({ id }) => id);
  return { ...UNBEGUN, place: passed.at(-1) ?? null, shown: new Set(passed) };
}
