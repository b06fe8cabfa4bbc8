import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { cacheKeys } from '../../../infrastructure/cache';
import { usePreferences } from '../../../infrastructure/hooks/usePreferences';
import { useAppNavigation } from '../../../infrastructure/routes';
import { useService } from '../../../infrastructure/services';
import { QUOTES, STATUSES, type QuoteSummary } from '../../quotes';

const PAGE_SIZE = 30;

export const FILTERS = ['All', ...STATUSES] as const;

export function useQuoteList() {
  const navigation = useAppNavigation();
  const quotes = useService(QUOTES);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('All');
  const [search, setSearch] = useState('');
  const [toDelete, setToDelete] = useState<QuoteSummary>();
  const status = filter === 'All' ? undefined : filter;
  const query = useInfiniteQuery({
    queryKey: cacheKeys.quoteList(status, search),
    queryFn: ({ pageParam }) =>
      quotes.list({ status, search, before: pageParam, limit: PAGE_SIZE }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: page => page[PAGE_SIZE - 1]?.sequence,
    placeholderData: keepPreviousData,
  });
  return {
    query,
    quotes: useMemo(() => query.data?.pages.flat() ?? [], [query.data]),
    isNarrowed: status !== undefined || search.trim() !== '',
    isSettled: query.isSuccess && !query.isPlaceholderData,
    loadMore: () => query.hasNextPage && !query.isFetching && query.fetchNextPage(),
    symbol: usePreferences().currencySymbol,
    filter,
    setFilter,
    search,
    setSearch,
    toDelete,
    setToDelete,
    open: useCallback(
      (quoteId: string) => navigation.navigate('SavedQuote', { quoteId }),
      [navigation],
    ),
    startQuote: () => navigation.navigate('NewQuote'),
  };
}
