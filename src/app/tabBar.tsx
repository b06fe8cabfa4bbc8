import type {
  BottomTabBarButtonProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import type { IconName } from '../components/icons';
import { useDisplay } from '../components/theme/display';
import { Touch } from '../components/Touch';

/** Three labels share the screen's width, so they grow only so far with the phone's text size. */
function useLabelStyle(): { fontSize: number; lineHeight: number } {
  const scale = Math.min(useDisplay().fontScale, 1.5);
  return { fontSize: 12 * scale, lineHeight: 16 * scale };
}

/** The kit's own button, so that a double tap on Save never lands on the tab that appears under it. */
function TabButton({
  title,
  icon,
  ...bar
}: BottomTabBarButtonProps & { title: string; icon: IconName }): ReactElement {
  const isOpen = bar['aria-selected'];
  const tone = isOpen ? 'link' : 'muted';
  return (
    <Touch
      role="tab"
      aria-selected={isOpen}
      accessibilityState={{ selected: isOpen }}
      className="flex-1 items-center justify-center gap-0.5"
      onPress={bar.onPress as () => void}
    >
      <Icon name={icon} color={tone} size={24} />
      <AppText variant="badge" tone={tone} allowFontScaling={false} style={useLabelStyle()}>
        {title}
      </AppText>
    </Touch>
  );
}

export function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return { title, tabBarButton: props => <TabButton {...props} title={title} icon={icon} /> };
}

export function useTabBarOptions(): BottomTabNavigationOptions {
  const height = 42 + useLabelStyle().lineHeight + useSafeAreaInsets().bottom;
  return { tabBarStyle: { height }, tabBarHideOnKeyboard: Platform.OS === 'android' };
}
