import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { serviceToken } from '../services';
import { connect, type Connection, type Sql } from './connection';
import { migrate } from './migrate';
import { transact } from './transact';

export interface Database {
  /** Runs outside any transaction, and never while another caller's is open. */
  read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** Runs in one transaction. */
  write<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
}

export const DATABASE = serviceToken<Database>('database');

const OPEN_TIMEOUT_MS = 10_000;

async function openWithForeignKeys(): Promise<Connection> {
  const connection = await connect();
  await connection.execute('PRAGMA foreign_keys = ON');
  const [setting] = await connection.execute('PRAGMA foreign_keys');
  if (!setting?.foreign_keys) {
    // Some Android builds ignore the pragma, which is why repositories delete children themselves.
    console.warn('SQLite is not enforcing foreign keys.');
  }
  return connection;
}

/** Opens and migrates at the first call. After a failed open, the next call tries again. */
export function createDatabase(): Database {
  const inTurn = pLimit(1);
  let ready: Connection | undefined;
  const connection = async (): Promise<Connection> => {
    if (!ready) {
      // On iOS one kind of failed open calls neither callback.
      const opened = await pTimeout(openWithForeignKeys(), { milliseconds: OPEN_TIMEOUT_MS });
      await migrate(opened);
      ready = opened;
    }
    return ready;
  };
  return {
    read: work => inTurn(async () => work((await connection()).sql)),
    write: work =>
      inTurn(async () => {
        const open = await connection();
        return transact(open, () => work(open.sql));
      }),
  };
}

/** Lets several repositories share one transaction. */
export function inOneTransaction<T>(
  database: Database,
  work: (transaction: Database) => Promise<T>,
): Promise<T> {
  return database.write(sql => work({ read: step => step(sql), write: step => step(sql) }));
}
