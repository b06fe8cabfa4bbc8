import { useState, type ReactElement } from 'react';
import { MenuRow } from '../../../components/MenuRow';
import { Notice } from '../../../components/Notice';
import { Card } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { TextPrompt } from '../../../components/TextPrompt';
import { newId } from '../../../domain/newId';
import { cacheKeys } from '../../../infrastructure/cache';
import { useAction } from '../../../infrastructure/hooks/useAction';
import { useService } from '../../../infrastructure/services';
import { parseRoomName, PRESETS, useCatalog } from '../../catalog';
import type { DraftSession } from '../application/DraftSession';
import type { DraftRoom } from '../domain/draft';
import { presetLinesOf } from '../domain/presetLines';
import { duplicateRoom, moveRoom, renameRoom } from '../domain/roomEdits';
import { useDraftEdit } from '../hooks/useDraft';

interface Props {
  session: DraftSession;
  room: DraftRoom;
  onDelete: () => void;
  onPresetSaved: () => void;
  onClose: () => void;
}

export function RoomOptionsSheet({ session, room, onClose, ...props }: Props): ReactElement {
  const presets = useService(PRESETS);
  const catalog = useCatalog();
  const [step, setStep] = useState<'menu' | 'rename' | 'preset'>('menu');
  const { id, roomType } = room;
  const { rooms } = session.draft;
  const renaming = useDraftEdit(
    session,
    (draft, name: string) => renameRoom(draft, id, name),
    onClose,
  );
  const moving = useDraftEdit(session, (draft, by: 1 | -1) => moveRoom(draft, id, by), onClose);
  const duplicating = useDraftEdit(session, draft => duplicateRoom(draft, id), onClose);
  const keeping = useAction(
    async (name: string) =>
      presets.add({ id: newId(), name, roomType }, presetLinesOf(room, catalog)),
    {
      failure: 'Could not save the preset. Try again.',
      outdates: [cacheKeys.presets],
      onDone: props.onPresetSaved,
    },
  );
  const naming = { kind: 'name', parse: parseRoomName, initial: room.name } as const;
  return (
    <Sheet title={room.name} onClose={onClose}>
      <Notice message={duplicating.error} />
      {step === 'menu' && (
        <Card>
          <MenuRow icon="edit" label="Rename" onPress={() => setStep('rename')} />
          <MenuRow icon="copy" label="Duplicate" onPress={duplicating.run} />
          {rooms[0].id !== id && (
            <MenuRow icon="up" label="Move up" onPress={() => moving.run(-1)} />
          )}
          {rooms[rooms.length - 1].id !== id && (
            <MenuRow icon="down" label="Move down" onPress={() => moving.run(1)} />
          )}
          <MenuRow icon="bookmark" label="Save as preset" onPress={() => setStep('preset')} />
          <MenuRow isDanger icon="remove" label="Delete" onPress={props.onDelete} />
        </Card>
      )}
      {step === 'rename' && (
        <TextPrompt label="Room name" submitLabel="Rename" action={renaming} {...naming} />
      )}
      {step === 'preset' && (
        <TextPrompt
          label="Preset name"
          hint="It keeps these quantities and notes. Prices that differ from your catalog today stay fixed, and the others follow it."
          submitLabel="Save preset"
          action={keeping}
          {...naming}
        />
      )}
    </Sheet>
  );
}
