import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { List } from '../../../components/Scrollers';
import { UndoNotice } from '../../../components/UndoNotice';
import type { ScreenProps } from '../../../infrastructure/routes';
import { BuilderBar } from '../components/BuilderBar';
import { RoomCard } from '../components/RoomCard';
import { RoomOptionsSheet } from '../components/RoomOptionsSheet';
import { useRooms } from '../hooks/useRooms';

export function RoomsScreen({ route }: ScreenProps<'Rooms'>): ReactElement {
  const { session, symbol, optionsRoom, ...vm } = useRooms(route.params.draftId);
  const footer = (
    <>
      <Notice message={vm.undoError} />
      <Notice kind="info" message={vm.confirmation} onDismiss={vm.dismissConfirmation} />
      <UndoNotice offer={vm.undoOffer} onDismiss={vm.dismissUndo} />
      <BuilderBar session={session} symbol={symbol} />
    </>
  );
  return (
    <Screen title="Rooms" footer={footer}>
      <List
        data={vm.rooms}
        // The cards stay mounted under every room's editor.
        windowSize={7}
        keyExtractor={room => room.id}
        renderItem={({ item }) => (
          <RoomCard
            room={item}
            symbol={symbol}
            onOpen={vm.openRoom}
            onOptions={vm.setOptionsRoom}
          />
        )}
        ListHeaderComponent={
          <View className="flex-row items-center pl-4 pr-2">
            <AppText variant="strong" tone="muted" className="flex-1">
              {vm.customer}
            </AppText>
            <IconButton icon="edit" label="Edit customer" onPress={vm.editCustomer} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="rooms"
            title="No rooms yet"
            hint="Start with the one you are standing in."
          />
        }
        ListFooterComponent={<View className="h-4" />}
      />
      {optionsRoom && (
        <RoomOptionsSheet
          session={session}
          room={optionsRoom}
          onDelete={() => vm.deleteRoom(optionsRoom)}
          onPresetSaved={vm.onPresetSaved}
          onClose={() => vm.setOptionsRoom(undefined)}
        />
      )}
    </Screen>
  );
}
