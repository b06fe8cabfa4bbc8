import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Choices } from '../../../components/Chip';
import { EmptyState, Pending } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { List } from '../../../components/Scrollers';
import { SearchField } from '../../../components/SearchField';
import { DeleteQuoteSheet } from '../components/DeleteQuoteSheet';
import { QuoteCard } from '../components/QuoteCard';
import { FILTERS, useQuoteList } from '../hooks/useQuoteList';

function NoQuotes({ vm }: { vm: ReturnType<typeof useQuoteList> }): ReactElement {
  if (!vm.isSettled) {
    return <Pending what="your quotes" query={vm.query} />;
  }
  return vm.isNarrowed ? (
    <EmptyState icon="search" title="No quotes match" hint="Try another name, number or filter." />
  ) : (
    <EmptyState
      icon="quotes"
      title="No quotes yet"
      hint="Price a job room by room, then send the PDF."
    >
      <Button icon="add" label="New quote" onPress={vm.startQuote} />
    </EmptyState>
  );
}

export function QuoteListScreen(): ReactElement {
  const vm = useQuoteList();
  const closeSheet = (): void => vm.setToDelete(undefined);
  return (
    <Screen isTop title="Quotes">
      <View className="gap-2 px-4 pb-3">
        <View className="flex-row">
          <SearchField
            label="Search quotes"
            placeholder="Search by name or number"
            text={vm.search}
            onChange={vm.setSearch}
          />
        </View>
        <Choices options={FILTERS} chosen={vm.filter} onChoose={vm.setFilter} />
      </View>
      <List
        data={vm.quotes}
        keyExtractor={quote => quote.id}
        renderItem={({ item }) => (
          <QuoteCard quote={item} symbol={vm.symbol} onOpen={vm.open} onDelete={vm.setToDelete} />
        )}
        initialNumToRender={6}
        maxToRenderPerBatch={4}
        // A swipeable card holds about 130 kB.
        windowSize={2.5}
        onEndReached={vm.loadMore}
        ListEmptyComponent={<NoQuotes vm={vm} />}
        ListFooterComponent={
          vm.query.isError && vm.quotes.length > 0 ? (
            <Pending what="more quotes" query={vm.query} />
          ) : null
        }
      />
      {vm.toDelete && (
        <DeleteQuoteSheet quote={vm.toDelete} onDeleted={closeSheet} onClose={closeSheet} />
      )}
    </Screen>
  );
}
