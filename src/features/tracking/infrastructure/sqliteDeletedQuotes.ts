import { eq } from 'drizzle-orm';
import { inOneTransaction, type Database } from '../../../infrastructure/database/database';
import { sqliteDrafts } from '../../builder';
import { sqliteQuotes } from '../../quotes';
import type { DeletedQuotes } from '../application/QuoteRemoval';
import { deletedQuoteTable } from './tables';

export function sqliteDeletedQuotes(database: Database): DeletedQuotes {
  return {
    add: id =>
      inOneTransaction(database, async shared => {
        await sqliteDrafts(shared).delete(id);
        await sqliteQuotes(shared).delete(id);
        await sqliteDeletedQuotes(shared).forget(id);
        await shared.write(sql => sql.insert(deletedQuoteTable).values({ id }));
      }),
    withFilesLeft: async () => {
      const rows = await database.read(sql => sql.select().from(deletedQuoteTable));
      return rows.map(row => row.id);
    },
    forget: id =>
      database.write(async sql => {
        await sql.delete(deletedQuoteTable).where(eq(deletedQuoteTable.id, id));
      }),
  };
}
