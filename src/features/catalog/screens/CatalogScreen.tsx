import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { ButtonRow, Screen } from '../../../components/Screen';
import { List } from '../../../components/Scrollers';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { UndoNotice } from '../../../components/UndoNotice';
import { CatalogRow } from '../components/CatalogRow';
import { FeatureEditor } from '../components/FeatureEditor';
import { FeatureOptionsSheet } from '../components/FeatureOptionsSheet';
import { GroupTitle } from '../components/GroupTitle';
import { PriceAdjuster } from '../components/PriceAdjuster';
import { BLANK_FEATURE } from '../domain/customFeature';
import { useCatalogEditor } from '../hooks/useCatalogEditor';

export function CatalogScreen(): ReactElement {
  const vm = useCatalogEditor();
  const { sheet, symbol } = vm;
  const footer = (
    <>
      <Notice message={vm.undoError} />
      <UndoNotice offer={vm.undoOffer} onDismiss={vm.forgetAdjustment} />
      <ButtonRow>
        <Button
          kind="secondary"
          icon="percent"
          label="Adjust prices"
          className="grow"
          onPress={() => vm.openSheet({ kind: 'adjust' })}
        />
        <Button
          icon="add"
          label="Add feature"
          className="grow"
          onPress={() => vm.openSheet({ kind: 'add' })}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen title="Price catalog" footer={footer}>
      <View className="flex-row border-b border-line px-4 pb-2">
        <SearchField
          label="Search the catalog"
          placeholder="Search"
          text={vm.search}
          onChange={vm.setSearch}
          onFocus={vm.prepareSearch}
        />
      </View>
      <List
        key={vm.search === '' ? 'all' : 'matches'}
        data={vm.rows}
        keyExtractor={row => (typeof row === 'string' ? row : row.id)}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <GroupTitle title={item} />
          ) : (
            <CatalogRow
              feature={item}
              symbol={symbol}
              onEditPrice={vm.forgetAdjustment}
              onOptions={vm.openOptions}
            />
          )
        }
        ListEmptyComponent={
          <EmptyState icon="search" title="No feature matches" hint="You can add it below." />
        }
      />
      {sheet?.kind === 'add' && (
        <Sheet title="New feature" onClose={vm.closeSheet}>
          <FeatureEditor initial={{ ...BLANK_FEATURE, name: vm.search }} onSaved={vm.onAdded} />
        </Sheet>
      )}
      {sheet?.kind === 'adjust' && (
        <Sheet title="Adjust prices" onClose={vm.closeSheet}>
          <PriceAdjuster symbol={symbol} onAdjusted={vm.onAdjusted} />
        </Sheet>
      )}
      {sheet?.kind === 'options' && (
        <FeatureOptionsSheet feature={sheet.feature} symbol={symbol} onClose={vm.closeSheet} />
      )}
    </Screen>
  );
}
