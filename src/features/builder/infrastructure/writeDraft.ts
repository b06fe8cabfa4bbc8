import { and, eq, inArray } from 'drizzle-orm';
import { LIMITS } from '../../../domain/limits';
import { batches, insertAll } from '../../../infrastructure/database/bulk';
import type { Sql } from '../../../infrastructure/database/connection';
import type { Draft, DraftFields, DraftLine, DraftRoom } from '../domain/draft';
import { draftLineTable, draftRoomTable, draftTable } from './tables';

// Android cannot read a row of over 2 MB. Text cut to this is still too long to be saved.
const STORED_LENGTH = LIMITS.longTextLength * 3;

function storable(text: string): string {
  return text.length > STORED_LENGTH ? Array.from(text).slice(0, STORED_LENGTH).join('') : text;
}

async function writeFields(sql: Sql, draft: Draft, stored: Draft | null): Promise<void> {
  if (draft.fields === stored?.fields) {
    return;
  }
  const entries = Object.entries(draft.fields).map(([name, text]) => [name, storable(text)]);
  const row = { sequence: draft.sequence, fields: Object.fromEntries(entries) as DraftFields };
  await (stored
    ? sql.update(draftTable).set(row).where(eq(draftTable.id, draft.id))
    : sql.insert(draftTable).values({ ...row, id: draft.id }));
}

async function writeRooms(sql: Sql, { id: draftId, rooms }: Draft, stored: DraftRoom[]) {
  const isSame = (room: DraftRoom, index: number): boolean =>
    room.id === stored[index].id && room.name === stored[index].name;
  if (rooms.length === stored.length && rooms.every(isSame)) {
    return;
  }
  await sql.delete(draftRoomTable).where(eq(draftRoomTable.draftId, draftId));
  const rows = rooms.map((room, sortOrder) => ({ ...room, draftId, sortOrder }));
  await insertAll(sql, draftRoomTable, rows);
}

function missingFrom(others: DraftLine[] | undefined, lines: DraftLine[]): DraftLine[] {
  if (others === lines) {
    return [];
  }
  const present = new Set(others);
  return lines.filter(line => !present.has(line));
}

// An edit replaces the objects that it touches, so identity tells what changed.
async function writeLines(sql: Sql, { id: draftId, rooms }: Draft, stored: DraftRoom[]) {
  const linesNow = new Map(rooms.map(room => [room.id, room.lines]));
  const linesBefore = new Map(stored.map(room => [room.id, room.lines]));
  for (const { id, lines } of stored) {
    const keys = missingFrom(linesNow.get(id), lines).map(line => line.key);
    for (const batch of batches(keys, 1)) {
      const inRoom = and(eq(draftLineTable.draftId, draftId), eq(draftLineTable.roomId, id));
      await sql.delete(draftLineTable).where(and(inRoom, inArray(draftLineTable.key, batch)));
    }
  }
  const rows = rooms.flatMap(({ id: roomId, lines }) =>
    missingFrom(linesBefore.get(roomId), lines).map(line => ({
      ...line,
      draftId,
      roomId,
      quantity: storable(line.quantity),
      unitPrice: storable(line.unitPrice),
    })),
  );
  await insertAll(sql, draftLineTable, rows);
}

export async function writeDraft(sql: Sql, draft: Draft, stored: Draft | null): Promise<void> {
  await writeFields(sql, draft, stored);
  await writeRooms(sql, draft, stored?.rooms ?? []);
  await writeLines(sql, draft, stored?.rooms ?? []);
}
