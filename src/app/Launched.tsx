import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Pending } from '../components/EmptyState';
import { cacheKeys, createCache } from '../infrastructure/cache';
import { ServicesContext } from '../infrastructure/services';
import { launch } from './launch';

/** Holds the screens back until the data is open. A failure offers a retry and resets nothing. */
export function Launched({ children }: { children: ReactNode }): ReactElement {
  const services = useContext(ServicesContext);
  const [cache] = useState(createCache);
  const launching = useQuery(
    { queryKey: cacheKeys.launch, queryFn: () => launch(services, cache).then(() => true) },
    cache,
  );
  return (
    <View className="flex-1 bg-page">
      {launching.isSuccess ? (
        <QueryClientProvider client={cache}>{children}</QueryClientProvider>
      ) : (
        <Pending what="your quotes" query={launching} />
      )}
    </View>
  );
}
