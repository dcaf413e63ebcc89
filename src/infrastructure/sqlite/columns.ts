import type { Row, Value } from './sql';

interface Columns<T> {
  /** For a SELECT that gives each column its field's name. */
  select: string;
  /** The fields that are given, by column. One that is an object is stored as JSON. */
  row(record: Partial<Record<keyof T, unknown>>): Row;
}

const storable = (value: unknown): Value =>
  value && typeof value === 'object' ? JSON.stringify(value) : ((value ?? null) as Value);

/** Names the column of each of a record's fields. So a field that has none is a type error. */
export function columnsFor<T>(byField: Record<keyof T, string>): Columns<T> {
  const pairs = Object.entries(byField) as [keyof T & string, string][];
  return {
    select: pairs.map(([field, column]) => `${column} AS ${field}`).join(),
    row(record) {
      const given = pairs.filter(([field]) => field in record);
      return Object.fromEntries(given.map(([field, column]) => [column, storable(record[field])]));
    },
  };
}
