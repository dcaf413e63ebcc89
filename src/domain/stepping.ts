// The way through Confession Mode with its large button.
import { HOUR, type Instant } from './day';
import type { ListRow } from './list';

export interface ModeProgress {
  /** The row last opened. */
  place: string | null;
  /** The texts that the large button need not come back for. */
  passed: ReadonlySet<string>;
  /** The texts whose every word has been on screen in this visit. */
  readWhole: ReadonlySet<string>;
}

/** All of the progress that outlasts the app being killed. */
export interface StoredPlace {
  rowId: string | null;
  at: Instant;
}

/** Stands for the closing words, among the ids of the rows. */
export const CLOSING_ID = 'closingWords';

export const UNBEGUN: ModeProgress = { place: null, passed: new Set(), readWhole: new Set() };

/** The id of the text to show next, or none once only the Act of Contrition is left. */
export function nextText(
  rows: ListRow[],
  { place, passed }: ModeProgress,
  openId?: string,
): string | undefined {
  const ids = rows.map(({ id }) => id);
  const fromPlace = ids.slice(Math.max(0, ids.indexOf(place ?? '')));
  return [...fromPlace, ...ids, CLOSING_ID].find((id) => id !== openId && !passed.has(id));
}

/** Someone who taps a row goes on from there, through the later ones again if they were passed. */
export function passedAbove(rows: ListRow[], { passed }: ModeProgress, id: string): Set<string> {
  const ids = rows.map((row) => row.id);
  return new Set(ids.slice(0, ids.indexOf(id)).filter((other) => passed.has(other)));
}

/** After a kill, every row down to this one counts as read. So it is above the first that is not. */
export function rowToStore(rows: ListRow[], { passed, readWhole }: ModeProgress): string | null {
  const unread = rows.findIndex(({ id }) => !passed.has(id) || !readWhole.has(id));
  return rows[(unread < 0 ? rows.length : unread) - 1]?.id ?? null;
}

export function mayResume({ at }: StoredPlace, now: Instant): boolean {
  return Math.abs(now - at) < HOUR;
}

export function resumedProgress(rows: ListRow[], { rowId }: StoredPlace): ModeProgress {
  const ids = rows.slice(0, rows.findIndex(({ id }) => id === rowId) + 1).map(({ id }) => id);
  return { place: ids.at(-1) ?? null, passed: new Set(ids), readWhole: new Set(ids) };
}
