import type { NotNull } from 'drizzle-orm';
import { text } from 'drizzle-orm/sqlite-core';
import type { Unit } from '../../domain/quantity';

export const OPTIONAL_TEXT_COLUMNS = new Set<string>();

/**
 * Text that may be empty. iOS may bind '' as NULL, so the column allows NULL, and the
 * connection reads it back as ''.
 */
export function optionalText(name: string) {
  OPTIONAL_TEXT_COLUMNS.add(name);
  const column = text(name);
  return column as NotNull<typeof column>;
}

/** What a line says of its item, the same in quotes, drafts and saved presets. */
export function itemColumns() {
  return {
    featureId: text('feature_id'),
    name: text('name').notNull(),
    qualifier: optionalText('qualifier'),
    note: optionalText('note'),
    unit: text('unit').$type<Unit>().notNull(),
  };
}
