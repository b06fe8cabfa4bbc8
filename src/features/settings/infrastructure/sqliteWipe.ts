import { and, eq, notLike, sql as fragment } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Database } from '../../../infrastructure/database/database';
import type { WipeStorage } from '../application/DataWipe';
import { wipeTable } from './tables';

const schema = sqliteTable('sqlite_master', {
  type: text('type').notNull(),
  name: text('name').notNull(),
});

export function sqliteWipe(database: Database): WipeStorage {
  return {
    deleteRows: () =>
      database.write(async sql => {
        // Asking the database means that a table added later cannot be missed.
        const isOurs = and(notLike(schema.name, 'sqlite%'), notLike(schema.name, 'android%'));
        const tables = await sql
          .select({ name: schema.name })
          .from(schema)
          .where(and(eq(schema.type, 'table'), isOurs));
        for (const { name } of tables) {
          await sql.run(fragment`delete from ${fragment.identifier(name)}`);
        }
        await sql.insert(wipeTable).values({ startedAt: Date.now() });
      }),
    isCleanUpDue: async () => (await database.read(sql => sql.select().from(wipeTable))).length > 0,
    compact: () =>
      database.read(async sql => {
        await sql.run('VACUUM');
        await sql.run('PRAGMA wal_checkpoint(TRUNCATE)');
        await sql.delete(wipeTable);
      }),
  };
}
