import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../infrastructure/routes';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useIsKeyboardOpen } from './keyboard';

interface Props {
  title: string;
  /** A tab or the first screen: a large title and no way back. */
  isTop?: boolean;
  headerAction?: ReactNode;
  /** Pinned to the bottom, within the thumb's reach. */
  footer?: ReactNode;
  children: ReactNode;
}

function Header({ title, isTop, headerAction }: Omit<Props, 'children'>): ReactElement {
  const navigation = useAppNavigation();
  if (isTop) {
    return (
      <View className="flex-row flex-wrap items-center justify-between px-4 pb-2 pt-3">
        <AppText
          variant="title"
          role="heading"
          maxFontSizeMultiplier={1.4}
          className="max-w-full py-1"
        >
          {title}
        </AppText>
        {headerAction}
      </View>
    );
  }
  return (
    <View className="min-h-14 flex-row items-center px-1.5">
      <IconButton repeats icon="back" label="Back" color="ink" onPress={navigation.goBack} />
      <AppText variant="heading" role="heading" className="flex-1 px-1 text-center">
        {title}
      </AppText>
      <View className="min-w-11">{headerAction}</View>
    </View>
  );
}

/** Clear of the status bar, the home bar and the keyboard. */
export function Screen({ footer, children, ...header }: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const homeBar = { height: useIsKeyboardOpen() || isAboveTabs ? 0 : bottom };
  const edges = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View className="flex-1" style={edges}>
        <Header {...header} />
        <View className="flex-1">{children}</View>
        {footer ? (
          <View className="gap-2 border-t border-line bg-card px-4 py-2.5">{footer}</View>
        ) : null}
        <View className={footer ? 'bg-card' : 'bg-page'} style={homeBar} />
      </View>
    </KeyboardAvoidingView>
  );
}

/** Buttons side by side, which wrap when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
