import type { Connection } from './connection';

// Bare keywords, because Android picks its code path by a statement's first word.
export async function transact<T>({ execute }: Connection, work: () => Promise<T>): Promise<T> {
  try {
    await execute('BEGIN');
    const result = await work();
    await execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite may have rolled back already, as it does on a full disk.
    await execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
