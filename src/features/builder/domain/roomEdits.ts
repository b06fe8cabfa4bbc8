import { LIMITS } from '../../../domain/limits';
import { newId } from '../../../domain/newId';
import { valueOrRefuse } from '../../../domain/parsed';
import { Refusal } from '../../../domain/Refusal';
import { countOf, foldText } from '../../../domain/text';
import { parseRoomName } from '../../catalog';
import type { Draft, DraftRoom } from './draft';

function withRooms(draft: Draft, rooms: DraftRoom[]): Draft {
  if (rooms.length > LIMITS.roomsPerQuote) {
    throw new Refusal(`A quote can have at most ${countOf(LIMITS.roomsPerQuote, 'room')}.`);
  }
  if (rooms.reduce((sum, room) => sum + room.lines.length, 0) > LIMITS.linesPerQuote) {
    throw new Refusal(`A quote can have at most ${countOf(LIMITS.linesPerQuote, 'line')}.`);
  }
  return { ...draft, rooms };
}

/** "Bedroom", then "Bedroom 2". A copy of "Bedroom 2" is "Bedroom 3". */
function unusedName(draft: Draft, wanted: string): string {
  const taken = new Set(draft.rooms.map(room => foldText(room.name)));
  const [, stem = wanted, numbered = '1'] = /^(.+) (\d{1,4})$/.exec(wanted) ?? [];
  let name = wanted;
  for (let number = Number(numbered) + 1; taken.has(foldText(name)); number++) {
    const fitting = Array.from(stem).slice(0, LIMITS.roomNameLength - ` ${number}`.length);
    name = `${fitting.join('').trimEnd()} ${number}`;
  }
  return name;
}

export function insertRoom(draft: Draft, room: DraftRoom, index = draft.rooms.length): Draft {
  const name = unusedName(draft, valueOrRefuse(parseRoomName(room.name)));
  const rooms = [...draft.rooms];
  rooms.splice(index, 0, { ...room, name });
  return withRooms(draft, rooms);
}

export function editRoom(draft: Draft, id: string, edit: (room: DraftRoom) => DraftRoom): Draft {
  return withRooms(
    draft,
    draft.rooms.map(room => (room.id === id ? edit(room) : room)),
  );
}

export function renameRoom(draft: Draft, id: string, name: string): Draft {
  return editRoom(draft, id, room => ({ ...room, name: valueOrRefuse(parseRoomName(name)) }));
}

export function duplicateRoom(draft: Draft, id: string): Draft {
  const index = draft.rooms.findIndex(room => room.id === id);
  return insertRoom(draft, { ...draft.rooms[index], id: newId() }, index + 1);
}

export function removeRoom(draft: Draft, id: string): Draft {
  return { ...draft, rooms: draft.rooms.filter(room => room.id !== id) };
}

export function moveRoom(draft: Draft, id: string, direction: 1 | -1): Draft {
  const rooms = [...draft.rooms];
  const index = rooms.findIndex(room => room.id === id);
  rooms.splice(Math.max(0, index + direction), 0, ...rooms.splice(index, 1));
  return { ...draft, rooms };
}
