import { getTableColumns, type SQL } from 'drizzle-orm';
import type { SQLiteTable, SQLiteUpdateSetSource } from 'drizzle-orm/sqlite-core';
import type { Sql } from './connection';

/** The most that the oldest supported Android's SQLite takes in one statement. */
const MAX_PARAMETERS = 999;

/** Splits items so that each batch fits one statement, with a few parameters to spare. */
export function batches<T>(items: T[], parametersPerItem: number): T[][] {
  const size = Math.floor((MAX_PARAMETERS - 9) / parametersPerItem);
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export async function insertAll<Table extends SQLiteTable>(
  sql: Sql,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  for (const batch of batches(rows, Object.keys(getTableColumns(table)).length)) {
    await sql.insert(table).values(batch);
  }
}

/** Tells whether a row matched. That SQLite has no upsert, and REPLACE would delete children. */
export async function updateIfPresent<Table extends SQLiteTable>(
  sql: Sql,
  table: Table,
  values: SQLiteUpdateSetSource<Table>,
  where: SQL,
): Promise<boolean> {
  const { rows } = await sql.update(table).set(values).where(where).run();
  return Boolean(rows?.[0]);
}
