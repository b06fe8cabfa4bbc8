import isEqual from 'fast-deep-equal';
import { Refusal } from '../../../domain/Refusal';
import { featuresById, type CatalogFeature, type PresetLine, type StarterSet } from '../../catalog';
import { draftLinesOf, type DraftLine, type DraftRoom } from './draft';
import { linesByKey, reinsertLine, removeLine, untouchedLine } from './lineEdits';
import { isInRoom, readRoom } from './readLines';

/** The lines that a set would fill in: not hidden, not entered already, at the user's prices. */
export function starterLines(
  room: DraftRoom,
  set: StarterSet,
  catalog: CatalogFeature[],
): DraftLine[] {
  const entered = new Set(room.lines.filter(isInRoom).map(line => line.featureId));
  return set.items.flatMap(({ featureId, quantity }) => {
    const feature = featuresById(catalog).get(featureId);
    if (!feature || feature.hidden || entered.has(featureId)) {
      return [];
    }
    const line = linesByKey(room).get(featureId) ?? untouchedLine(feature);
    return { ...line, quantity: String(quantity) };
  });
}

/** Puts the given lines back as they were in `before`, except those that were edited since. */
export function restoreLines(room: DraftRoom, before: DraftRoom, lines: DraftLine[]): DraftRoom {
  return lines.reduce((restored, line) => {
    const now = linesByKey(restored).get(line.key);
    if (now && !isEqual(now, { ...line, position: now.position })) {
      return restored;
    }
    const earlier = linesByKey(before).get(line.key);
    const without = removeLine(restored, line.key);
    return earlier ? reinsertLine(without, earlier) : without;
  }, room);
}

export function presetLinesOf(room: DraftRoom, catalog: CatalogFeature[]): PresetLine[] {
  const reading = readRoom(room);
  if (reading.problem) {
    throw new Refusal(reading.problem);
  }
  return reading.room.lines
    .filter(line => line.quantity > 0)
    .map(line => ({
      ...line,
      followsCatalog:
        featuresById(catalog).get(line.featureId ?? '')?.defaultPrice === line.unitPrice,
    }));
}

export function linesFromPreset(lines: PresetLine[], catalog: CatalogFeature[]): DraftLine[] {
  return draftLinesOf(
    lines.map(line => {
      const feature = featuresById(catalog).get(line.featureId ?? '');
      if (feature?.unit !== line.unit) {
        return line;
      }
      const { name, qualifier, defaultPrice } = feature;
      const unitPrice = line.followsCatalog ? defaultPrice : line.unitPrice;
      return { ...line, name, qualifier, unitPrice };
    }),
  );
}
