import { QueryClient } from '@tanstack/react-query';

/** Every cached read. A write names the keys that it outdates; a key covers the longer ones. */
export const cacheKeys = {
  launch: ['launch'],
  preferences: ['preferences'],
  profile: ['profile'],
  catalog: ['catalog'],
  presets: ['presets'],
  logo: (uri?: string) => ['logo', uri],
  quotes: ['quotes'],
  quoteLists: ['quotes', 'list'],
  quoteList: (status: string | undefined, search: string) => ['quotes', 'list', status, search],
  quote: (id: string) => ['quotes', 'one', id],
  document: (id: string) => ['document', id],
  pdf: (id: string) => ['pdf', id],
} as const;

export function createCache(): QueryClient {
  // All data is local: it changes only through this app, and being offline must pause nothing.
  const local = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...local, staleTime: Infinity }, mutations: local },
  });
}
