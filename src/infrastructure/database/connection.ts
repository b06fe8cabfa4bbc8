import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import SQLite, { type ResultSet, type SQLiteDatabase } from 'react-native-sqlite-storage';
import { OPTIONAL_TEXT_COLUMNS } from './columns';

type Row = Record<string, unknown>;

export type Sql = SqliteRemoteDatabase;

export interface Connection {
  /** Runs one statement. */
  execute(statement: string): Promise<Row[]>;
  sql: Sql;
}

/** The library reports plain objects and strings. */
function asError(failure: unknown): Error {
  return new Error(String((failure as { message?: string } | undefined)?.message ?? failure));
}

// The callback API throughout: in promise mode a failed open resolves.
function openFile(): Promise<SQLiteDatabase> {
  return new Promise((resolve, reject) => {
    // "Library" is part of an iPhone's backup; the default location is not.
    const file: SQLiteDatabase = SQLite.openDatabase(
      { name: 'quotes.db', location: 'Library' },
      () => resolve(file),
      failure => reject(asError(failure)),
    );
  });
}

/** Rows arrive as unordered maps and Drizzle reads by position, so follow the select list. */
function selectedColumns(statement: string): string[] {
  const list = /^select (?:distinct )?(.*?) from /.exec(statement)?.[1] ?? '';
  const names = Array.from(list.matchAll(/"(\w+)"(?=, |$)/g), match => match[1]);
  if (names.length === 0 || new Set(names).size < names.length) {
    throw new Error(`Each selected column needs a name of its own: ${statement}`);
  }
  return names;
}

function inSelectOrder(statement: string, rows: Row[]): unknown[][] {
  const columns = selectedColumns(statement).map(name => ({
    name,
    ifNull: OPTIONAL_TEXT_COLUMNS.has(name) ? '' : null,
  }));
  return rows.map(row => columns.map(({ name, ifNull }) => row[name] ?? ifNull));
}

export async function connect(): Promise<Connection> {
  const file = await openFile();
  const send = (statement: string, values: unknown[]): Promise<ResultSet> =>
    new Promise((resolve, reject) => {
      // Unlike its published types, the library passes the result or error as the first argument.
      const onResult = (result: unknown): void => resolve(result as ResultSet);
      file.executeSql(statement, values, onResult, failure => reject(asError(failure)));
    });
  return {
    execute: async statement => (await send(statement, [])).rows.raw(),
    sql: drizzle(async (statement, values, method) => {
      const result = await send(statement, values);
      if (method === 'run') {
        return { rows: [result.rowsAffected] };
      }
      const rows = inSelectOrder(statement, result.rows.raw());
      return { rows: method === 'get' ? rows[0] : rows };
    }),
  };
}
