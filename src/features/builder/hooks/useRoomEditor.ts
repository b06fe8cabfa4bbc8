import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { UndoOffer } from '../../../components/UndoNotice';
import { countOf } from '../../../domain/text';
import { usePreferences } from '../../../infrastructure/hooks/usePreferences';
import type { Routes } from '../../../infrastructure/routes';
import {
  featuresById,
  featuresForRoom,
  useCatalog,
  useFeatureSearch,
  type StarterSet,
} from '../../catalog';
import { RoomLines } from '../application/RoomLines';
import type { DraftLine } from '../domain/draft';
import { catalogRows, inRoomRows, searchRows } from '../domain/editorRows';
import { linesByKey, putLine, removeLine } from '../domain/lineEdits';
import { restoreLines, starterLines } from '../domain/presetLines';
import { useDraftSession } from './useDraft';

type OpenSheet = { kind: 'custom' } | { kind: 'line'; line: DraftLine };

/** It does not listen to the draft: rows and totals do, so a tap renders only them. */
export function useRoomEditor({ draftId, roomId, ...opening }: Routes['RoomEditor']) {
  const session = useDraftSession(draftId);
  const lines = useMemo(() => new RoomLines(session, roomId), [session, roomId]);
  const catalog = useCatalog();
  const { name, roomType } = lines.room;
  const [search, setSearch] = useState('');
  const [showsOnlyInRoom, setShowsOnlyInRoom] = useState(opening.showsOnlyInRoom ?? false);
  const [sheet, setSheet] = useState<OpenSheet>();
  const [undoOffer, setUndoOffer] = useState<UndoOffer>();
  // Rows are laid out from a snapshot that no stepper renews, so they never move under the thumb.
  const [snapshot, setSnapshot] = useState(lines.room);
  // A feature that was hidden meanwhile keeps its row if the room has it.
  useFocusEffect(useCallback(() => setSnapshot(lines.room), [lines]));
  // A feature made here stays at the top, where the user sees it arrive.
  const [catalogOnOpening] = useState(catalog);
  const { matches, prepareSearch } = useFeatureSearch(search, roomType);
  const rows = useMemo(() => {
    if (matches) {
      return searchRows(snapshot, search, matches);
    }
    const listed = catalog.filter(
      ({ id }) => featuresById(catalogOnOpening).has(id) || !linesByKey(snapshot).has(id),
    );
    return showsOnlyInRoom
      ? inRoomRows(snapshot)
      : catalogRows(snapshot, featuresForRoom(listed, roomType));
  }, [snapshot, search, matches, showsOnlyInRoom, catalog, catalogOnOpening, roomType]);

  const show = (text: string, onlyInRoom: boolean): void => {
    setSnapshot(lines.room);
    setSearch(text);
    setShowsOnlyInRoom(onlyInRoom);
  };
  const closeSheet = (): void => {
    setSnapshot(lines.room);
    setSheet(undefined);
  };
  const withUndo = (message: string, changed: DraftLine[], edit: typeof putLine): void => {
    const before = lines.room;
    const undo = (): void => {
      lines.tryChange(room => restoreLines(room, before, changed));
      setSnapshot(lines.room);
      setUndoOffer(undefined);
    };
    if (changed.length === 0) {
      setUndoOffer({ message: 'This set has nothing more to add.' });
    } else if (lines.tryChange(room => changed.reduce(edit, room))) {
      setUndoOffer({ message, undo });
    }
  };
  return {
    lines,
    name,
    roomType,
    catalog,
    rows,
    symbol: usePreferences().currencySymbol,
    view: matches ? 'search' : showsOnlyInRoom ? 'in room' : 'catalog',
    search,
    setSearch: (text: string) => show(text, false),
    prepareSearch,
    toggleInRoom: () => show('', !showsOnlyInRoom),
    applySet: (set: StarterSet) => {
      const added = starterLines(lines.room, set, catalog);
      withUndo(`Added ${countOf(added.length, 'item')}.`, added, putLine);
    },
    removeLine: (line: DraftLine) => {
      withUndo(`${line.name} removed.`, [line], (room, { key }) => removeLine(room, key));
      closeSheet();
    },
    undoOffer,
    dismissUndo: () => setUndoOffer(undefined),
    refusal: useStore(lines.refusal),
    sheet,
    addCustomItem: () => setSheet({ kind: 'custom' }),
    openLine: useCallback((line: DraftLine) => setSheet({ kind: 'line', line }), []),
    closeSheet,
    onCustomItemAdded: () => {
      show('', showsOnlyInRoom);
      setSheet(undefined);
    },
  };
}
