import { useSuspenseQuery, type QueryKey } from '@tanstack/react-query';
import { useContext } from 'react';
import { ServicesContext, type Services } from '../services';

/** Data that is read before the first screen and kept, so that no screen waits for it. */
export interface LaunchData<T> {
  key: QueryKey;
  read: (services: Services) => Promise<T>;
}

export function launchQuery<T>({ key, read }: LaunchData<T>, services: Services) {
  return { queryKey: key, queryFn: () => read(services), gcTime: Infinity };
}

export function useLaunchData<T>(data: LaunchData<T>): T {
  return useSuspenseQuery(launchQuery(data, useContext(ServicesContext))).data;
}
