// What is read back from the file is checked here, since any byte of it may have been damaged.
import {
  array,
  boolean,
  enums,
  is,
  nullable,
  number,
  optional,
  record,
  refine,
  size,
  string,
  type,
  type Struct,
} from 'superstruct';

import { DAMAGED_RECORD } from '@/application/failure';
import { isDay } from '@/domain/day';
import type { DraftKind, Forms } from '@/domain/draft';
import { ESTIMATE_UNITS, type EstimateUnit } from '@/domain/estimate';
import { DAILY_RANGE } from '@/domain/penanceForm';
import { MAX_PRAYER_COUNT } from '@/domain/prayers';
import { Refusal } from '@/domain/refusal';

import type { Row, Sql } from './sql';

const day = refine(string(), 'day', isDay);
const unit = enums(Object.keys(ESTIMATE_UNITS) as EstimateUnit[]);
const upTo = (most: number): Struct<number, null> => size(number(), 0, most);

export const PRAYER_COUNTS = record(string(), upTo(MAX_PRAYER_COUNT));
export const PLACE = type({ day, said: PRAYER_COUNTS, needsAnswer: boolean() });
export const DAY_COUNT = type({
  days: upTo(DAILY_RANGE.max),
  daysDone: upTo(DAILY_RANGE.max),
  markedOn: nullable(day),
});
export const FINISH = type({ at: number(), before: DAY_COUNT });
export const CHANGE_TIMES = record(string(), number());
export const MANUAL_ESTIMATE = type({ value: number(), unit, enteredOn: day });

export const ENTITLEMENT = type({
  unlocked: boolean(),
  productId: string(),
  purchaseToken: string(),
  verifiedAt: nullable(number()),
  unfinishedSince: nullable(number()),
});

const PENANCE_FIELDS = {
  text: string(),
  prayers: PRAYER_COUNTS,
  days: number(),
  remind: boolean(),
  newTime: nullable(type({ at: number(), day: string(), time: string() })),
};

export const FORMS = {
  item: type({ text: string(), promptId: nullable(string()), addedInModeOn: optional(day) }),
  entry: type({ title: string(), body: string() }),
  estimate: type({ value: string(), unit }),
  penance: type({ ...PENANCE_FIELDS, givenOn: optional(day) }),
  confession: type({
    ...PENANCE_FIELDS,
    day: string(),
    cleanup: enums(['delete', 'keep'] as const),
    noted: CHANGE_TIMES,
    knownConfessed: nullable(type({ on: day, ids: array(string()) })),
    chosenToCover: CHANGE_TIMES,
  }),
} satisfies { [K in DraftKind]: Pick<Struct<Forms[K]>, 'TYPE'> };

/** The value in a JSON column, or null if it is not JSON of this shape. */
export function parseStored<T, S>(json: string | undefined, shape: Struct<T, S>): T | null {
  try {
    const value: unknown = JSON.parse(json ?? '');
    return is(value, shape) ? value : null;
  } catch {
    return null;
  }
}

/**
 * SQL that is true when one of these columns holds a NUL. Saving drops NULs, so that is what a
 * zeroed page leaves. It is asked of SQLite because a phone's binding ends a text at the first.
 */
export function holdsNul(...columns: string[]): string {
  return columns.map((column) => `instr(CAST(${column} AS BLOB), x'00')`).join(' OR ');
}

/** Reads one record's words. `from` is "columns FROM table". */
export async function findIntact<T>(
  sql: Sql,
  from: string,
  isDamaged: string,
  id: string,
): Promise<T | null> {
  const found = await sql.first<Row>(`SELECT ${isDamaged} AS damaged, ${from} WHERE id = ?`, id);
  if (!found) return null;
  const { damaged, ...words } = found;
  if (damaged) throw new Refusal(DAMAGED_RECORD);
  return words as T;
}
