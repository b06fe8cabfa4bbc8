import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** Holds a row from "Delete all data" until the files and settings are gone too. */
export const wipeTable = sqliteTable('unfinished_wipe', {
  startedAt: integer('started_at').notNull(),
});
