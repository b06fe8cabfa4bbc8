import {
  useNavigation,
  type NavigatorScreenParams,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type QuotesTabRoutes = {
  QuoteList: undefined;
  SavedQuote: { quoteId: string };
};

export type TabRoutes = {
  Quotes: NavigatorScreenParams<QuotesTabRoutes> | undefined;
  NewQuote: undefined;
  Settings: undefined;
};

export type Routes = {
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  Customer: { draftId: string };
  Rooms: { draftId: string };
  RoomEditor: { draftId: string; roomId: string; showsOnlyInRoom?: boolean };
  Review: { draftId: string };
  PdfPreview: { quoteId: string };
  Company: undefined;
  Branding: undefined;
  Catalog: undefined;
  Export: undefined;
};

type AllRoutes = Routes & TabRoutes & QuotesTabRoutes;

export type ScreenProps<Name extends keyof AllRoutes> = StaticScreenProps<AllRoutes[Name]>;

export function useAppNavigation(): NativeStackNavigationProp<AllRoutes> {
  return useNavigation<NativeStackNavigationProp<AllRoutes>>();
}

/** Leaves the builder or the preview for a quote's own screen, with the list behind it. */
export function useShowQuote(): (quoteId: string) => void {
  const navigation = useAppNavigation();
  return quoteId =>
    navigation.navigate(
      'Tabs',
      {
        screen: 'Quotes',
        params: { screen: 'SavedQuote', params: { quoteId }, initial: false },
      },
      { pop: true },
    );
}
