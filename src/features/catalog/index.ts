export { CATALOG, PRESETS } from './application/ports';
export { FeatureName } from './components/FeatureName';
export { GroupTitle } from './components/GroupTitle';
export { ROOM_ICONS } from './components/roomIcons';
export { BLANK_FEATURE, readCustomFeature } from './domain/customFeature';
export * from './domain/feature';
export { coverageText, UNIT_LABELS } from './domain/unitText';
export { featuresById } from './domain/featuresById';
export {
  featuresForRoom,
  ROOM_PRESETS,
  type FeatureGroup,
  type StarterSet,
} from './domain/roomPresets';
export * from './domain/savedPreset';
export { catalogData, presetData, useCatalog, useFeatureSearch } from './hooks/useCatalog';
export { useCatalogWrite } from './hooks/useCatalogWrite';
export { sqliteCatalog } from './infrastructure/sqliteCatalog';
export { sqlitePresets } from './infrastructure/sqlitePresets';
export { CatalogScreen } from './screens/CatalogScreen';
