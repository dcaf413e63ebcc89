// The way through Confession Mode with its large button.
import { HOUR, type Instant } from './day';
import { changeTimes, type ActiveItem, type ListRow } from './list';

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
  /** The rows that were read and passed, each with its last change by then. */
  readRows: Record<string, Instant>;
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

export function placeToStore(rows: ActiveItem[], progress: ModeProgress, at: Instant): StoredPlace {
  const read = rows.filter(({ id }) => progress.passed.has(id) && progress.readWhole.has(id));
  return { rowId: progress.place, readRows: changeTimes(read), at };
}

export function mayResume({ at }: StoredPlace, now: Instant): boolean {
  return Math.abs(now - at) < HOUR;
}

export function resumedProgress(
  rows: ActiveItem[],
  { rowId, readRows }: StoredPlace,
): ModeProgress {
  const ids = rows.filter(({ id, changedAt }) => readRows[id] === changedAt).map(({ id }) => id);
  return { place: rowId, passed: new Set(ids), readWhole: new Set(ids) };
}
