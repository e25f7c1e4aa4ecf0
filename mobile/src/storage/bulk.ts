import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './database';

const ROWS_PER_STATEMENT = 2000;

export function chunked<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** `column IN (values)` with one bound value, however long the list. */
export function among(column: Column, values: string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Inserts rows as one JSON value a statement, which is far quicker than binding each cell. */
export async function insertRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: Table['$inferSelect'][],
  onConflict: SQL = sql``,
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const names = sql.raw(columns.map(([, column]) => `"${column.name}"`).join(', '));
  const cells = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  for (const chunk of chunked<Record<string, unknown>>(rows, ROWS_PER_STATEMENT)) {
    const json = JSON.stringify(chunk.map((row) => columns.map(([field]) => row[field])));
    await db.run(
      sql`INSERT INTO ${table} (${names}) SELECT ${cells} FROM json_each(${json}) WHERE true ${onConflict}`,
    );
  }
}
