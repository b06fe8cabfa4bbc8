export { CSV_EXPORT, CsvExport } from './application/CsvExport';
export { QUOTE_REMOVAL, QuoteRemoval } from './application/QuoteRemoval';
export { sqliteDeletedQuotes } from './infrastructure/sqliteDeletedQuotes';
export { ExportScreen } from './screens/ExportScreen';
export { QuoteListScreen } from './screens/QuoteListScreen';
export { SavedQuoteScreen } from './screens/SavedQuoteScreen';
