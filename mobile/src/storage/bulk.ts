import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './database';

const ROWS_PER_STATEMENT = 2000;

export function chunked<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** SQLite would store half of a surrogate pair as three broken bytes, which read back as three characters. */
function toJson(value: unknown): string {
  return JSON.stringify(value).replace(/\\\\|\\ud[89a-f]../g, (escape) =>
    escape.length > 2 ? '\ufffd' : escape,
  );
}

/** `column IN (values)` with one bound value, however long the list. */
export function among(column: Column, values: string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/**
 * Inserts rows as one JSON value a statement, which is far quicker than binding each cell. A column that is the
 * same in every row goes in once, since SQLite spends longer on picking cells out of JSON than on storing them.
 */
export async function insertRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: Table['$inferSelect'][],
  onConflict: SQL = sql``,
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const fields = columns.map(([field]) => field);
  const names = sql.raw(columns.map(([, column]) => `"${column.name}"`).join(', '));
  for (const chunk of chunked<Record<string, unknown>>(rows, ROWS_PER_STATEMENT)) {
    const [first = {}] = chunk;
    const varying = fields.filter((field) => chunk.some((row) => row[field] !== first[field]));
    // The choice is bound, so that each table has one SQL text to prepare.
    const cells = fields.map((field) => {
      const place = varying.indexOf(field);
      return place < 0 ? [null, toJson([first[field]])] : [`$[${place}]`, null];
    });
    const picks = cells.map(([path, shared]) => sql`coalesce(${shared} ->> 0, value ->> ${path})`);
    const json = toJson(chunk.map((row) => varying.map((field) => row[field])));
    await db.run(
      sql`INSERT INTO ${table} (${names}) SELECT ${sql.join(picks, sql`, `)} FROM json_each(${json}) WHERE true ${onConflict}`,
    );
  }
}
