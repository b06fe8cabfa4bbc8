import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { serviceToken } from './services';

export interface Preferences {
  currencySymbol: string;
  hasFinishedSetup: boolean;
  showsStarterPriceNote: boolean;
  showsReminders: boolean;
}

export interface PreferenceStore {
  get(): Promise<Preferences>;
  change(changes: Partial<Preferences>): Promise<void>;
  clear(): Promise<void>;
}

export const PREFERENCES = serviceToken<PreferenceStore>('preferences');

const KEY = 'preferences';

const FRESH_INSTALL: Preferences = {
  currencySymbol: '$',
  hasFinishedSetup: false,
  showsStarterPriceNote: true,
  showsReminders: true,
};

export function createPreferenceStore(): PreferenceStore {
  const storage = createAsyncStorage('settings');
  const inTurn = pLimit(1);
  const read = async (): Promise<Preferences> => ({
    ...FRESH_INSTALL,
    ...JSON.parse((await storage.getItem(KEY)) ?? '{}'),
  });
  return {
    get: () => inTurn(read),
    change: changes =>
      inTurn(async () => storage.setItem(KEY, JSON.stringify({ ...(await read()), ...changes }))),
    clear: () => inTurn(() => storage.removeItem(KEY)),
  };
}
