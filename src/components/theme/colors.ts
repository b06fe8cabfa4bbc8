import { useColorScheme } from 'react-native';
import palette from './palette.json';

export type Colors = typeof palette.light;
export type ColorName = keyof Colors;

export function useScheme(): keyof typeof palette {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** For the few props that take a color and no class. */
export function useColors(): Colors {
  return palette[useScheme()];
}
