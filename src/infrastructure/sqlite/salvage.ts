// Copies what can be read of one table from `main` into `rebuilt`. No row is ever left out: one
// whose words are lost is kept with a NUL in each private column, which marks it as damaged.
import { Corruption, EACH_ID, unlessCorrupt, type Sql } from './sql';

interface Column {
  name: string;
  required: number;
  isPrivate: number;
}

export interface Survey {
  table: string;
  /** All but the spacer, which has a default. */
  columns: Column[];
  rowids: number[];
  /** For each column that an intact index holds, that index. */
  indexes: Map<string, string>;
}

/** Fails if it cannot tell which rows the table had. */
export async function surveyTable(sql: Sql, table: string): Promise<Survey> {
  const columns = await sql.all<Column>(
    `SELECT name, "notnull" OR pk AS required,
            cid > (SELECT cid FROM pragma_table_info(?1) WHERE name = 'spacer') AS isPrivate
     FROM pragma_table_info(?1) WHERE name != 'spacer'`,
    table,
  );
  const indexed = await sql.all<{ indexName: string; column: string }>(
    `SELECT list.name AS indexName, info.name AS column
     FROM pragma_index_list(?) AS list, pragma_index_info(list.name) AS info WHERE NOT partial`,
    table,
  );
  const scan = (by: string): Promise<{ n: number }[] | null> =>
    unlessCorrupt(sql.all(`SELECT rowid AS n FROM main.${table} ${by}`));

  const scans = [await scan('NOT INDEXED')];
  const indexes = new Map<string, string>();
  for (const { indexName, column } of indexed) {
    const rows = await scan(`INDEXED BY ${indexName}`);
    if (rows) indexes.set(column, indexName);
    scans.push(rows);
  }
  if (scans.every((rows) => rows === null)) throw new Corruption();
  const rowids = new Set(scans.flatMap((rows) => rows ?? []).map(({ n }) => n));
  return { table, columns, indexes, rowids: [...rowids] };
}

/** A column of a row that only the indexes remember. A lost time or day becomes the present one. */
function recalled({ table, columns, indexes }: Survey, { name, required }: Column): string {
  const index = indexes.get(name);
  if (index) return `(SELECT ${name} FROM main.${table} INDEXED BY ${index} WHERE +rowid = ?1)`;
  // With no private column to mark it as damaged, a row with a made-up value would pass for whole.
  if (!columns.some(({ isPrivate }) => isPrivate)) throw new Corruption();
  if (!required) return 'NULL';
  if (name.endsWith('At')) return 'unixepoch() * 1000';
  return name.endsWith('On') ? `date('now', 'localtime')` : 'char(0)';
}

export async function copyTable(sql: Sql, survey: Survey): Promise<void> {
  const { table, columns } = survey;
  const names = columns.map(({ name }) => name).join();
  const insert = `INSERT OR REPLACE INTO rebuilt.${table} (rowid, ${names})`;
  const withoutWords = (valueOf: (column: Column) => string): string =>
    columns.map((column) => (column.isPrivate ? 'char(0)' : valueOf(column))).join();

  async function copied(values: string, rowids: number[]): Promise<boolean> {
    const copying = sql.run(
      `${insert} SELECT rowid, ${values} FROM main.${table} NOT INDEXED WHERE rowid IN ${EACH_ID}`,
      JSON.stringify(rowids),
    );
    return (await unlessCorrupt(copying)) === rowids.length;
  }

  /** Halves a batch that fails, until the rows at fault stand alone. */
  async function copy(rowids: number[]): Promise<void> {
    if (await copied(names, rowids)) return;
    if (rowids.length > 1) {
      const middle = Math.floor(rowids.length / 2);
      await copy(rowids.slice(0, middle));
      return copy(rowids.slice(middle));
    }
    const ownValues = withoutWords(({ name }) => name);
    if (await copied(ownValues, rowids)) return;
    const recalledValues = withoutWords((column) => recalled(survey, column));
    await sql.run(`${insert} VALUES (?1, ${recalledValues})`, ...rowids);
  }

  if (survey.rowids.length > 0) await copy(survey.rowids);
  // A garbled id could have replaced another row.
  const held = await sql.first<{ n: number }>(`SELECT count(*) AS n FROM rebuilt.${table}`);
  if (held?.n !== survey.rowids.length) throw new Corruption();
}
