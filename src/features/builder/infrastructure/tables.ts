import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { itemColumns, optionalText } from '../../../infrastructure/database/columns';
import type { RoomType } from '../../catalog';
import type { DraftFields } from '../domain/draft';

export const draftTable = sqliteTable('drafts', {
  id: text('id').primaryKey(),
  sequence: integer('sequence'),
  fields: text('fields', { mode: 'json' }).$type<DraftFields>().notNull(),
});

function owningDraft() {
  return text('draft_id')
    .notNull()
    .references(() => draftTable.id, { onDelete: 'cascade' });
}

export const draftRoomTable = sqliteTable(
  'draft_rooms',
  {
    id: text('id').primaryKey(),
    draftId: owningDraft(),
    name: text('name').notNull(),
    roomType: text('room_type').$type<RoomType>().notNull(),
    sortOrder: integer('sort_order').notNull(),
  },
  table => [index('draft_rooms_by_draft').on(table.draftId)],
);

export const draftLineTable = sqliteTable(
  'draft_lines',
  {
    draftId: owningDraft(),
    roomId: text('room_id').notNull(),
    key: text('line_key').notNull(),
    position: integer('position').notNull(),
    ...itemColumns(),
    quantity: optionalText('typed_quantity'),
    unitPrice: optionalText('typed_price'),
  },
  table => [primaryKey({ columns: [table.draftId, table.roomId, table.key] })],
);
