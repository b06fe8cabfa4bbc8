import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useColors } from '../components/theme/colors';
import { useDisplay } from '../components/theme/display';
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
import { tab, useTabBarOptions } from './tabBar';

const Root = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();
const QuotesStack = createNativeStackNavigator<QuotesTabRoutes>();

// Each screen draws its own header.
const NO_HEADER = { headerShown: false };
const TITLE = { formatter: () => 'Room Quote' };

function QuotesTab(): ReactElement {
  return (
    <QuotesStack.Navigator screenOptions={NO_HEADER}>
      <QuotesStack.Screen name="QuoteList" component={QuoteListScreen} />
      <QuotesStack.Screen name="SavedQuote" component={SavedQuoteScreen} />
    </QuotesStack.Navigator>
  );
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ ...NO_HEADER, ...useTabBarOptions() }}>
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
    dark: useDisplay().scheme === 'dark',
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
