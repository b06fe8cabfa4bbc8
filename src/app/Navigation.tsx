import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import type { IconName } from '../components/icons';
import { useColors, useScheme } from '../components/theme/colors';
import {
  CustomerScreen,
  NewQuoteScreen,
  ReviewScreen,
  RoomEditorScreen,
  RoomsScreen,
} from '../features/builder';
import { CatalogScreen } from '../features/catalog';
import { CompanyScreen, profileData } from '../features/company';
import { BrandingScreen, PdfPreviewScreen } from '../features/documents';
import { SettingsScreen } from '../features/settings';
import { ExportScreen, QuoteListScreen, SavedQuoteScreen } from '../features/tracking';
import { useLaunchData } from '../infrastructure/hooks/useLaunchData';
import type { QuotesTabRoutes, Routes, TabRoutes } from '../infrastructure/routes';

const Root = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();
const QuotesStack = createNativeStackNavigator<QuotesTabRoutes>();

// Each screen draws its own header.
const NO_HEADER = { headerShown: false };
const TITLE = { formatter: () => 'Room Quote' };
const LARGEST_TAB_TEXT = 1.4;

function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'link' : 'muted'} size={24} />,
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="badge"
        tone={focused ? 'link' : 'muted'}
        maxFontSizeMultiplier={LARGEST_TAB_TEXT}
      >
        {title}
      </AppText>
    ),
    tabBarAccessibilityLabel: title,
  };
}

function QuotesTab(): ReactElement {
  return (
    <QuotesStack.Navigator screenOptions={NO_HEADER}>
      <QuotesStack.Screen name="QuoteList" component={QuoteListScreen} />
      <QuotesStack.Screen name="SavedQuote" component={SavedQuoteScreen} />
    </QuotesStack.Navigator>
  );
}

function Tabs(): ReactElement {
  const labelHeight = 16 * useWindowDimensions().fontScale;
  const tabBarStyle = { height: 42 + labelHeight + useSafeAreaInsets().bottom };
  const tabBarHideOnKeyboard = Platform.OS === 'android';
  return (
    <Tab.Navigator
      screenOptions={{
        ...NO_HEADER,
        tabBarStyle,
        tabBarHideOnKeyboard,
        tabBarLabelPosition: 'below-icon',
      }}
    >
      <Tab.Screen
        name="Quotes"
        component={QuotesTab}
        options={{ ...tab('Quotes', 'quotes'), popToTopOnBlur: true }}
      />
      <Tab.Screen
        name="NewQuote"
        component={NewQuoteScreen}
        options={tab('New Quote', 'newQuote')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab('Settings', 'settings')}
      />
    </Tab.Navigator>
  );
}

/** Without a profile, Setup is the only screen there is. */
export function Navigation(): ReactElement {
  const hasProfile = useLaunchData(profileData) !== null;
  const { page, card, ink, line, link, danger } = useColors();
  const theme: Theme = {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: {
      background: page,
      card,
      text: ink,
      border: line,
      primary: link,
      notification: danger,
    },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={TITLE}>
      <Root.Navigator screenOptions={NO_HEADER}>
        {hasProfile ? (
          <>
            <Root.Screen name="Tabs" component={Tabs} />
            <Root.Screen name="Customer" component={CustomerScreen} />
            <Root.Screen name="Rooms" component={RoomsScreen} />
            <Root.Screen name="RoomEditor" component={RoomEditorScreen} />
            <Root.Screen name="Review" component={ReviewScreen} />
            <Root.Screen name="PdfPreview" component={PdfPreviewScreen} />
            <Root.Screen name="Company" component={CompanyScreen} />
            <Root.Screen name="Branding" component={BrandingScreen} />
            <Root.Screen name="Catalog" component={CatalogScreen} />
            <Root.Screen name="Export" component={ExportScreen} />
          </>
        ) : (
          <Root.Screen name="Setup" component={CompanyScreen} />
        )}
      </Root.Navigator>
    </NavigationContainer>
  );
}
