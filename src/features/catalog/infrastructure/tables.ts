import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Unit } from '../../../domain/quantity';
import { itemColumns, optionalText } from '../../../infrastructure/database/columns';
import type { Category, RoomType } from '../domain/feature';

export const featureTable = sqliteTable('catalog_features', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  qualifier: optionalText('qualifier'),
  covers: optionalText('covers'),
  category: text('category').$type<Category>().notNull(),
  unit: text('unit').$type<Unit>().notNull(),
  defaultPrice: integer('default_price').notNull(),
  roomTypes: text('room_types', { mode: 'json' }).$type<RoomType[]>().notNull(),
  hidden: integer('hidden', { mode: 'boolean' }).notNull(),
  isCustom: integer('is_custom', { mode: 'boolean' }).notNull(),
});

export const presetTable = sqliteTable('presets', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  roomType: text('room_type').$type<RoomType>().notNull(),
});

export const presetLineTable = sqliteTable(
  'preset_lines',
  {
    presetId: text('preset_id')
      .notNull()
      .references(() => presetTable.id, { onDelete: 'cascade' }),
    sortOrder: integer('sort_order').notNull(),
    ...itemColumns(),
    quantity: real('quantity').notNull(),
    unitPrice: integer('unit_price').notNull(),
    followsCatalog: integer('follows_catalog', { mode: 'boolean' }).notNull(),
  },
  table => [index('preset_lines_by_preset').on(table.presetId, table.sortOrder)],
);
