export { DRAFTS, OpenDrafts } from './application/OpenDrafts';
export { sqliteDrafts, sqliteDraftStorage } from './infrastructure/sqliteDrafts';
export { CustomerScreen, NewQuoteScreen } from './screens/CustomerScreen';
export { ReviewScreen } from './screens/ReviewScreen';
export { RoomEditorScreen } from './screens/RoomEditorScreen';
export { RoomsScreen } from './screens/RoomsScreen';
