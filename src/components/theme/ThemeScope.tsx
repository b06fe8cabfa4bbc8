import { vars } from 'nativewind';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions, View } from 'react-native';
import { DisplayContext, type Display } from './display';
import palette from './palette.json';

const VARIABLES = { light: vars(palette.light), dark: vars(palette.dark) };

/** Gives the color classes their values. A modal needs its own, being outside the app's view. */
export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale } = useWindowDimensions();
  const display = useMemo((): Display => ({ scheme, fontScale }), [scheme, fontScale]);
  return (
    <View className="flex-1" style={VARIABLES[scheme]}>
      <DisplayContext value={display}>{children}</DisplayContext>
    </View>
  );
}
