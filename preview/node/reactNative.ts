// The parts of React Native that the adapters use, for tools that run the app with no screens.
import { coreModules } from '../standIns/coreModules';

export const { Image, Linking } = coreModules;
export const Platform = { OS: 'android' };
export const AppState = { addEventListener: () => ({ remove: () => undefined }) };
