import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useScheme } from './colors';
import palette from './palette.json';

const VARIABLES = { light: vars(palette.light), dark: vars(palette.dark) };

/** Gives the color classes their values. A modal needs its own, being outside the app's view. */
export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-1" style={VARIABLES[useScheme()]}>
      {children}
    </View>
  );
}
