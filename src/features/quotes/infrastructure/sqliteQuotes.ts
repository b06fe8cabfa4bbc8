import { eq, isNotNull } from 'drizzle-orm';
import { updateIfPresent } from '../../../infrastructure/database/bulk';
import { inOneTransaction, type Database } from '../../../infrastructure/database/database';
import { companyTable, requireProfile } from '../../company';
import type { QuoteRepository } from '../application/ports';
import { listQuotes, readLedger } from './quoteQueries';
import { quoteFrom, rowOf, sentColumns } from './quoteRows';
import { deleteRooms, insertRooms, readRooms } from './roomRows';
import { eventTable, quoteTable } from './tables';

export function sqliteQuotes(database: Database): QuoteRepository {
  return {
    list: listing => database.read(sql => listQuotes(sql, listing)),
    ledger: (filter, page) => database.read(sql => readLedger(sql, filter, page)),
    get: id =>
      database.read(async sql => {
        const row = await sql.select().from(quoteTable).where(eq(quoteTable.id, id)).get();
        return row ? quoteFrom(row, await readRooms(sql, id)) : null;
      }),
    save: quote =>
      database.write(async sql => {
        const { id, sequence, ...changeable } = rowOf(quote);
        if (await updateIfPresent(sql, quoteTable, changeable, eq(quoteTable.id, id))) {
          await deleteRooms(sql, id);
        } else {
          await sql.insert(quoteTable).values({ ...changeable, id, sequence });
          await sql.update(companyTable).set({ nextQuoteSeq: quote.sequence + 1 });
        }
        await insertRooms(sql, id, quote.content.rooms);
      }),
    delete: id =>
      database.write(async sql => {
        await deleteRooms(sql, id);
        await sql.delete(eventTable).where(eq(eventTable.quoteId, id));
        await sql.delete(quoteTable).where(eq(quoteTable.id, id));
      }),
    nextSequence: () =>
      database.read(async sql => {
        const row = await sql.select({ next: companyTable.nextQuoteSeq }).from(companyTable).get();
        return requireProfile(row).next;
      }),
    amend: (id, changes) =>
      database.write(async sql => {
        const values = { ...changes, ...sentColumns(changes) };
        await sql.update(quoteTable).set(values).where(eq(quoteTable.id, id));
      }),
    addEvent: (quoteId, event) =>
      database.write(async sql => {
        await sql.insert(eventTable).values({ ...event, quoteId });
      }),
    history: id =>
      database.read(sql =>
        sql
          .select({ from: eventTable.from, to: eventTable.to, at: eventTable.at })
          .from(eventTable)
          .where(eq(eventTable.quoteId, id))
          .orderBy(eventTable.id),
      ),
    sentLogoUris: () =>
      database.read(async sql => {
        const uri = quoteTable.sentLogoUri;
        const rows = await sql.selectDistinct({ uri }).from(quoteTable).where(isNotNull(uri));
        return rows.flatMap(row => row.uri ?? []);
      }),
    atomically: work => inOneTransaction(database, shared => work(sqliteQuotes(shared))),
  };
}
