import { eq, isNull, type SQL } from 'drizzle-orm';
import type { Sql } from '../../../infrastructure/database/connection';
import { inOneTransaction, type Database } from '../../../infrastructure/database/database';
import { sqliteQuotes } from '../../quotes';
import type { DraftRepository, DraftStorage } from '../application/ports';
import type { Draft, DraftRoom } from '../domain/draft';
import { draftLineTable, draftRoomTable, draftTable } from './tables';
import { writeDraft } from './writeDraft';

async function loadDraft(sql: Sql, where: SQL): Promise<Draft | null> {
  const draft = await sql.select().from(draftTable).where(where).get();
  if (!draft) {
    return null;
  }
  const roomRows = await sql
    .select()
    .from(draftRoomTable)
    .where(eq(draftRoomTable.draftId, draft.id))
    .orderBy(draftRoomTable.sortOrder);
  const lineRows = await sql
    .select()
    .from(draftLineTable)
    .where(eq(draftLineTable.draftId, draft.id))
    .orderBy(draftLineTable.position);
  const rooms = new Map<string, DraftRoom>(
    roomRows.map(({ id, name, roomType }) => [id, { id, name, roomType, lines: [] }]),
  );
  for (const { draftId: _draft, roomId, ...line } of lineRows) {
    rooms.get(roomId)?.lines.push(line);
  }
  return { ...draft, rooms: [...rooms.values()] };
}

export function sqliteDrafts(database: Database): DraftRepository {
  return {
    getUnnumbered: () => database.read(sql => loadDraft(sql, isNull(draftTable.sequence))),
    get: id => database.read(sql => loadDraft(sql, eq(draftTable.id, id))),
    save: (draft, stored) => database.write(sql => writeDraft(sql, draft, stored)),
    delete: id =>
      database.write(async sql => {
        await sql.delete(draftLineTable).where(eq(draftLineTable.draftId, id));
        await sql.delete(draftRoomTable).where(eq(draftRoomTable.draftId, id));
        await sql.delete(draftTable).where(eq(draftTable.id, id));
      }),
  };
}

export function sqliteDraftStorage(database: Database): DraftStorage {
  return {
    drafts: sqliteDrafts(database),
    together: work =>
      inOneTransaction(database, shared => work(sqliteDrafts(shared), sqliteQuotes(shared))),
  };
}
