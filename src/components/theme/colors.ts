import { useDisplay } from './display';
import palette from './palette.json';

export type Colors = typeof palette.light;
export type ColorName = keyof Colors;

/** For the few props that take a color and no class. */
export function useColors(): Colors {
  return palette[useDisplay().scheme];
}
