import { foldText } from '../../../domain/text';
import type { CatalogFeature, FeatureGroup } from '../../catalog';
import type { DraftRoom } from './draft';
import { linesByKey } from './lineEdits';
import { isInRoom } from './readLines';

/** A group's title, or the key of a line. A feature's key has a row before it has a line. */
export type EditorRow = { key: string; title?: string };

function group(title: string, keys: string[]): EditorRow[] {
  return keys.length > 0 ? [{ key: `title:${title}`, title }, ...keys.map(key => ({ key }))] : [];
}

/** Each feature's own row, then its further lines in this room. */
function keysOf(room: DraftRoom): (features: CatalogFeature[]) => string[] {
  const further = new Map<string, string[]>();
  for (const { key, featureId } of room.lines) {
    if (featureId && featureId !== key) {
      further.set(featureId, further.get(featureId) ?? []);
      further.get(featureId)?.push(key);
    }
  }
  return features => features.flatMap(({ id }) => [id, ...(further.get(id) ?? [])]);
}

export function catalogRows(room: DraftRoom, groups: FeatureGroup[]): EditorRow[] {
  const keysFor = keysOf(room);
  const offered = groups.flatMap(({ title, features }) => group(title, keysFor(features)));
  const listed = new Set(offered.map(row => row.key));
  const added = room.lines.map(line => line.key).filter(key => !listed.has(key));
  return [...group('Added to this room', added), ...offered];
}

export function searchRows(room: DraftRoom, text: string, matches: CatalogFeature[]): EditorRow[] {
  const wanted = foldText(text);
  const shown = matches.filter(({ id, hidden }) => !hidden || linesByKey(room).has(id));
  const custom = room.lines.filter(line => !line.featureId && foldText(line.name).includes(wanted));
  return [...keysOf(room)(shown), ...custom.map(line => line.key)].map(key => ({ key }));
}

export function inRoomRows(room: DraftRoom): EditorRow[] {
  return room.lines.filter(isInRoom).map(({ key }) => ({ key }));
}
