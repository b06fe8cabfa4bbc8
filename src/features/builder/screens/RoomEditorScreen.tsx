import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { GradualList } from '../../../components/GradualList';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { UndoNotice } from '../../../components/UndoNotice';
import type { ScreenProps } from '../../../infrastructure/routes';
import { featuresById, GroupTitle } from '../../catalog';
import { BuilderBar } from '../components/BuilderBar';
import { CustomItemEditor } from '../components/CustomItemEditor';
import { LineOptionsSheet } from '../components/LineOptionsSheet';
import { LineRow } from '../components/LineRow';
import { RoomIntro } from '../components/RoomIntro';
import type { EditorRow } from '../domain/editorRows';
import { useRoomEditor } from '../hooks/useRoomEditor';

const EMPTY = {
  search: { icon: 'search', title: 'No feature matches', hint: 'Add it as an item of your own.' },
  other: {
    icon: 'rooms',
    title: 'Nothing in this room yet',
    hint: 'Tap + on a feature to add it.',
  },
} as const;

export function RoomEditorScreen({ route }: ScreenProps<'RoomEditor'>): ReactElement {
  const { lines, catalog, symbol, sheet, view, openLine, ...vm } = useRoomEditor(route.params);
  const renderRow = useCallback(
    ({ item: { key, title } }: { item: EditorRow }): ReactElement =>
      title ? (
        <GroupTitle title={title} />
      ) : (
        <LineRow
          lines={lines}
          lineKey={key}
          feature={featuresById(catalog).get(lines.line(key)?.featureId ?? key)}
          symbol={symbol}
          onOptions={openLine}
        />
      ),
    [lines, catalog, symbol, openLine],
  );
  const addItem = (
    <Button
      kind="secondary"
      icon="add"
      label={view === 'search' ? `Add “${vm.search.trim()}” as a custom item` : 'Add custom item'}
      onPress={vm.addCustomItem}
    />
  );
  const intro = (
    <RoomIntro roomType={vm.roomType} onApplySet={vm.applySet} onAddCustomItem={vm.addCustomItem} />
  );
  const footer = (
    <>
      <Notice message={vm.refusal} />
      <UndoNotice offer={vm.undoOffer} onDismiss={vm.dismissUndo} />
      <BuilderBar session={lines.session} symbol={symbol} roomId={lines.roomId} />
    </>
  );
  return (
    <Screen title={vm.name} footer={footer}>
      <View className="flex-row flex-wrap gap-2 border-b border-line px-4 pb-2">
        <SearchField
          label="Search features"
          placeholder="Search all features"
          text={vm.search}
          onChange={vm.setSearch}
          onFocus={vm.prepareSearch}
        />
        <Chip label="In room" isOn={view === 'in room'} onPress={vm.toggleInRoom} />
      </View>
      <GradualList
        key={view}
        data={vm.rows}
        renderItem={renderRow}
        ListHeaderComponent={view === 'catalog' ? intro : null}
        ListFooterComponent={
          view !== 'catalog' && vm.rows.length > 0 ? <View className="p-4">{addItem}</View> : null
        }
        ListEmptyComponent={
          <EmptyState {...(view === 'search' ? EMPTY.search : EMPTY.other)}>{addItem}</EmptyState>
        }
      />
      {sheet?.kind === 'custom' && (
        <Sheet title="Custom item" onClose={vm.closeSheet}>
          <CustomItemEditor
            lines={lines}
            initialName={vm.search.trim()}
            onAdded={vm.onCustomItemAdded}
          />
        </Sheet>
      )}
      {sheet?.kind === 'line' && (
        <LineOptionsSheet
          lines={lines}
          line={sheet.line}
          onRemove={() => vm.removeLine(sheet.line)}
          onClose={vm.closeSheet}
        />
      )}
    </Screen>
  );
}
