import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Confirmation } from '../../../components/ConfirmSheet';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { MenuRow } from '../../../components/MenuRow';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { TextPrompt } from '../../../components/TextPrompt';
import { useDisplay } from '../../../components/theme/display';
import { Touch } from '../../../components/Touch';
import { parseRoomName, ROOM_ICONS, ROOM_TYPES, type RoomType } from '../../catalog';
import type { DraftSession } from '../application/DraftSession';
import { useAddRoom } from '../hooks/useAddRoom';

const TITLES = {
  choose: 'Choose a room',
  name: 'Custom room',
  rename: 'Rename preset',
  remove: 'Remove this preset?',
};

const RoomTiles = memo(({ onChoose }: { onChoose: (roomType: RoomType) => void }) => {
  const tileWidth = useDisplay().fontScale > 1.3 ? 'w-1/2' : 'w-1/3';
  return (
    <View className="-m-1 flex-row flex-wrap">
      {ROOM_TYPES.map(roomType => (
        <View key={roomType} className={`p-1 ${tileWidth}`}>
          <Touch
            className="grow items-center gap-1.5 rounded-2xl border border-line bg-card px-1 py-3"
            onPress={() => onChoose(roomType)}
          >
            <Icon name={ROOM_ICONS[roomType]} color="link" size={26} />
            <AppText variant="badge" className="text-center">
              {roomType}
            </AppText>
          </Touch>
        </View>
      ))}
    </View>
  );
});

function RoomChoices({ vm }: { vm: ReturnType<typeof useAddRoom> }): ReactElement {
  return (
    <>
      <Notice message={vm.adding.error} />
      <RoomTiles onChoose={vm.chooseType} />
      {vm.savedPresets.length > 0 && (
        <Section title="Your presets">
          {vm.savedPresets.map(preset => (
            <View key={preset.id} className="-mr-2 flex-row items-center">
              <View className="flex-1">
                <MenuRow
                  icon={ROOM_ICONS[preset.roomType]}
                  label={preset.name}
                  onPress={() => vm.adding.run(preset)}
                />
              </View>
              <IconButton
                icon="edit"
                label={`Rename ${preset.name}`}
                onPress={() => vm.setStep({ kind: 'rename', preset })}
              />
              <IconButton
                icon="remove"
                label={`Remove ${preset.name}`}
                onPress={() => vm.setStep({ kind: 'remove', preset })}
              />
            </View>
          ))}
        </Section>
      )}
    </>
  );
}

interface Props {
  session: DraftSession;
  onAdded: (roomId: string) => void;
  onClose: () => void;
}

export function AddRoomSheet({ session, onAdded, onClose }: Props): ReactElement {
  const vm = useAddRoom(session, onAdded);
  const { step } = vm;
  const naming = { kind: 'name', parse: parseRoomName } as const;
  return (
    <Sheet title={TITLES[step.kind]} onClose={onClose}>
      {step.kind === 'choose' && <RoomChoices vm={vm} />}
      {step.kind === 'name' && (
        <TextPrompt label="Room name" submitLabel="Add" action={vm.addingCustom} {...naming} />
      )}
      {step.kind === 'rename' && (
        <TextPrompt
          label="Preset name"
          initial={step.preset.name}
          submitLabel="Rename"
          action={vm.renaming}
          {...naming}
        />
      )}
      {step.kind === 'remove' && (
        <Confirmation
          message={`Quotes that used “${step.preset.name}” keep their rooms.`}
          confirmLabel="Remove"
          action={vm.removing}
          onClose={vm.backToChoices}
        />
      )}
    </Sheet>
  );
}
