export { DATA_WIPE, DataWipe } from './application/DataWipe';
export { Relaunch } from './hooks/useSettings';
export { sqliteWipe } from './infrastructure/sqliteWipe';
export { SettingsScreen } from './screens/SettingsScreen';
