export const PAGE_SIZE = 30;

export interface Page<T> {
  rows: T[];
  hasMore: boolean;
}

export interface Pager {
  load(): Promise<void>;
  loadMore(): Promise<void>;
}

type Source<T> = (limit: number, offset: number) => Promise<T[]>;

async function withMoreRows<T>(rows: T[], source: Source<T>, count: number): Promise<Page<T>> {
  const found = await source(count + 1, rows.length);
  return { rows: [...rows, ...found.slice(0, count)], hasMore: found.length > count };
}

export function withNextPage<T>(page: Page<T> | null, source: Source<T>): Promise<Page<T>> {
  return withMoreRows(page?.rows ?? [], source, PAGE_SIZE);
}

/** Reads again as many rows as were loaded, so that a change does not move the list. */
export function reread<T>(page: Page<T> | null, source: Source<T>): Promise<Page<T>> {
  return withMoreRows([], source, Math.max(PAGE_SIZE, page?.rows.length ?? 0));
}
