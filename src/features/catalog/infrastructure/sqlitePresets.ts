import { eq } from 'drizzle-orm';
import { insertAll } from '../../../infrastructure/database/bulk';
import type { Database } from '../../../infrastructure/database/database';
import type { PresetRepository } from '../application/ports';
import { presetLineTable, presetTable } from './tables';

export function sqlitePresets(database: Database): PresetRepository {
  return {
    list: () => database.read(sql => sql.select().from(presetTable).orderBy(presetTable.id)),
    linesOf: id =>
      database.read(sql =>
        sql
          .select()
          .from(presetLineTable)
          .where(eq(presetLineTable.presetId, id))
          .orderBy(presetLineTable.sortOrder),
      ),
    add: (preset, lines) =>
      database.write(async sql => {
        await sql.insert(presetTable).values(preset);
        const rows = lines.map((line, sortOrder) => ({ ...line, presetId: preset.id, sortOrder }));
        await insertAll(sql, presetLineTable, rows);
      }),
    rename: (id, name) =>
      database.write(async sql => {
        await sql.update(presetTable).set({ name }).where(eq(presetTable.id, id));
      }),
    remove: id =>
      database.write(async sql => {
        await sql.delete(presetLineTable).where(eq(presetLineTable.presetId, id));
        await sql.delete(presetTable).where(eq(presetTable.id, id));
      }),
  };
}
