import { useCallback, useState } from 'react';
import { newId } from '../../../domain/newId';
import { cacheKeys } from '../../../infrastructure/cache';
import { useAction } from '../../../infrastructure/hooks/useAction';
import { useLaunchData } from '../../../infrastructure/hooks/useLaunchData';
import { useService } from '../../../infrastructure/services';
import { presetData, PRESETS, useCatalog, type RoomType, type SavedPreset } from '../../catalog';
import type { DraftSession } from '../application/DraftSession';
import { linesFromPreset } from '../domain/presetLines';
import { insertRoom } from '../domain/roomEdits';

type Step =
  { kind: 'choose' } | { kind: 'name' } | { kind: 'rename' | 'remove'; preset: SavedPreset };

interface Choice {
  name: string;
  roomType: RoomType;
  /** Of a saved preset. */
  id?: string;
}

export function useAddRoom(session: DraftSession, onAdded: (roomId: string) => void) {
  const presets = useService(PRESETS);
  const catalog = useCatalog();
  const [step, setStep] = useState<Step>({ kind: 'choose' });
  const backToChoices = (): void => setStep({ kind: 'choose' });
  const adding = useAction(
    async ({ name, roomType, id }: Choice) => {
      const lines = id ? linesFromPreset(await presets.linesOf(id), catalog) : [];
      const room = { id: newId(), name, roomType, lines };
      session.change(draft => insertRoom(draft, room));
      return room.id;
    },
    { failure: 'Could not add the room. Try again.', onDone: onAdded },
  );
  const { run: add } = adding;
  const chooseType = useCallback(
    (roomType: RoomType) =>
      roomType === 'Custom' ? setStep({ kind: 'name' }) : add({ name: roomType, roomType }),
    [add],
  );
  const presetId = 'preset' in step ? step.preset.id : '';
  const presetWrite = {
    failure: 'Could not change the preset. Try again.',
    outdates: [cacheKeys.presets],
    onDone: backToChoices,
  };
  return {
    step,
    setStep,
    backToChoices,
    savedPresets: useLaunchData(presetData),
    chooseType,
    adding,
    addingCustom: { ...adding, run: (name: string) => add({ name, roomType: 'Custom' }) },
    renaming: useAction((name: string) => presets.rename(presetId, name), presetWrite),
    removing: useAction(() => presets.remove(presetId), presetWrite),
  };
}
