import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Quotes whose rows are gone and whose files may not be. */
export const deletedQuoteTable = sqliteTable('deleted_quotes', {
  id: text('id').primaryKey(),
});
