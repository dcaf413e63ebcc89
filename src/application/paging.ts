export const BATCH_SIZE = 30;

/** The rows that have been read so far, of a list that is read a batch at a time. */
export interface Loaded<T> {
  rows: T[];
  hasMore: boolean;
}

export interface Pager {
  load(): Promise<void>;
  loadMore(): Promise<void>;
}

type Source<T> = (limit: number, offset: number) => Promise<T[]>;

async function withMoreRows<T>(rows: T[], source: Source<T>, count: number): Promise<Loaded<T>> {
  const found = await source(count + 1, rows.length);
  return { rows: [...rows, ...found.slice(0, count)], hasMore: found.length > count };
}

export function withNextBatch<T>(loaded: Loaded<T> | null, source: Source<T>): Promise<Loaded<T>> {
  return withMoreRows(loaded?.rows ?? [], source, BATCH_SIZE);
}

/** Reads again as many rows as were loaded, so that a change does not move the list. */
export function reread<T>(loaded: Loaded<T> | null, source: Source<T>): Promise<Loaded<T>> {
  return withMoreRows([], source, Math.max(BATCH_SIZE, loaded?.rows.length ?? 0));
}
