import { eq, inArray } from 'drizzle-orm';
import { insertAll } from '../../../infrastructure/database/bulk';
import type { Sql } from '../../../infrastructure/database/connection';
import type { QuoteRoom } from '../domain/quote';
import { lineTotal } from '../domain/totals';
import { lineTable, roomTable } from './tables';

export async function readRooms(sql: Sql, quoteId: string): Promise<QuoteRoom[]> {
  const { name, featureId, qualifier, note, unit, quantity, unitPrice } = lineTable;
  const rows = await sql
    .select({
      order: roomTable.sortOrder,
      roomName: roomTable.name,
      roomType: roomTable.roomType,
      // Drizzle takes the line as absent when its first column is null.
      line: { name, featureId, qualifier, note, unit, quantity, unitPrice },
    })
    .from(roomTable)
    .leftJoin(lineTable, eq(lineTable.roomId, roomTable.id))
    .where(eq(roomTable.quoteId, quoteId))
    .orderBy(roomTable.sortOrder, lineTable.sortOrder);
  const rooms: QuoteRoom[] = [];
  for (const { order, roomName, roomType, line } of rows) {
    rooms[order] ??= { name: roomName, roomType, lines: [] };
    if (line?.name) {
      rooms[order].lines.push(line);
    }
  }
  return rooms;
}

export async function insertRooms(sql: Sql, quoteId: string, rooms: QuoteRoom[]): Promise<void> {
  const roomRows = rooms.map(({ name, roomType }, sortOrder) => ({
    id: `${quoteId}-${sortOrder}`,
    quoteId,
    name,
    roomType,
    sortOrder,
  }));
  const lineRows = rooms.flatMap((room, index) =>
    room.lines.map((line, sortOrder) => ({
      ...line,
      roomId: roomRows[index].id,
      sortOrder,
      lineTotal: lineTotal(line),
    })),
  );
  await insertAll(sql, roomTable, roomRows);
  await insertAll(sql, lineTable, lineRows);
}

export async function deleteRooms(sql: Sql, quoteId: string): Promise<void> {
  const ofQuote = eq(roomTable.quoteId, quoteId);
  const roomIds = sql.select({ id: roomTable.id }).from(roomTable).where(ofQuote);
  await sql.delete(lineTable).where(inArray(lineTable.roomId, roomIds));
  await sql.delete(roomTable).where(ofQuote);
}
