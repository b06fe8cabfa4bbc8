import { createContext, useContext } from 'react';

export interface Display {
  scheme: 'light' | 'dark';
  fontScale: number;
}

export const DisplayContext = createContext<Display>({ scheme: 'light', fontScale: 1 });

/** The phone's display settings, without a native listener for each of a list's icons and fields. */
export function useDisplay(): Display {
  return useContext(DisplayContext);
}
