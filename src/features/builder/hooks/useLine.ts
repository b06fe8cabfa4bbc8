import { useDeferredValue, useMemo, useSyncExternalStore } from 'react';
import type { CatalogFeature } from '../../catalog';
import type { RoomLines } from '../application/RoomLines';
import type { DraftLine } from '../domain/draft';
import { stepped, untouchedLine } from '../domain/lineEdits';
import { readLine } from '../domain/readLines';

/** One row's line. Its edits keep their identity, so a tap renders only the parts that change. */
export function useLine(lines: RoomLines, key: string, feature: CatalogFeature | undefined) {
  const untouched = feature?.id === key ? untouchedLine(feature) : undefined;
  const stored = useSyncExternalStore(lines.session.store.subscribe, () => lines.line(key));
  const edits = useMemo(() => {
    // Read at the time of the tap, so that quick taps all count.
    const latest = (): DraftLine | undefined => lines.line(key) ?? untouched;
    const edit = (change: (line: DraftLine) => DraftLine): void => {
      const current = latest();
      if (current) {
        lines.put(change(current));
      }
    };
    return {
      latest,
      setPrice: (unitPrice: string) => edit(line => ({ ...line, unitPrice })),
      setQuantity: (quantity: string) => edit(line => ({ ...line, quantity })),
      step: (direction: 1 | -1) => {
        if (direction > 0 || lines.line(key)) {
          edit(line => stepped(line, direction));
        }
      },
    };
  }, [lines, key, untouched]);
  const line = stored ?? untouched;
  const price = line && readLine(line).unitPrice.value;
  // The typed digit shows first, and the notice about it follows.
  const changedPrice = useDeferredValue(
    feature && price !== feature.defaultPrice ? price : undefined,
  );
  return { line, changedPrice, ...edits };
}
