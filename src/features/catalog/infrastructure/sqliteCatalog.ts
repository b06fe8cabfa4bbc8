import { count, eq, inArray, sql as fragment } from 'drizzle-orm';
import { LIMITS } from '../../../domain/limits';
import { Refusal } from '../../../domain/Refusal';
import { countOf } from '../../../domain/text';
import { batches, insertAll, updateIfPresent } from '../../../infrastructure/database/bulk';
import type { Database } from '../../../infrastructure/database/database';
import type { CatalogRepository } from '../application/ports';
import { BUILT_IN_FEATURES } from '../domain/builtInFeatures';
import type { CatalogFeature } from '../domain/feature';
import { featureTable } from './tables';

/** Seeds the built-in features that the table lacks. The user owns their price and hidden flag. */
async function listSeeded(database: Database): Promise<CatalogFeature[]> {
  const rows = await database.read(sql => sql.select().from(featureTable).orderBy(featureTable.id));
  const unclaimed = new Map(rows.map(row => [row.id, row]));
  const missing = BUILT_IN_FEATURES.filter(feature => !unclaimed.has(feature.id));
  if (missing.length > 0) {
    await database.write(sql => insertAll(sql, featureTable, missing));
  }
  const builtIn = BUILT_IN_FEATURES.map(feature => {
    const { defaultPrice, hidden } = unclaimed.get(feature.id) ?? feature;
    unclaimed.delete(feature.id);
    return { ...feature, defaultPrice, hidden };
  });
  const others = [...unclaimed.values()].map(row => ({ ...row, synonyms: [], starterPrice: null }));
  return [...builtIn, ...others];
}

export function sqliteCatalog(database: Database): CatalogRepository {
  return {
    list: () => listSeeded(database),
    saveCustom: feature =>
      database.write(async sql => {
        const { name, covers, category, unit, defaultPrice, roomTypes } = feature;
        const edits = { name, covers, category, unit, defaultPrice, roomTypes };
        if (await updateIfPresent(sql, featureTable, edits, eq(featureTable.id, feature.id))) {
          return;
        }
        const [{ stored }] = await sql.select({ stored: count().as('stored') }).from(featureTable);
        if (stored >= LIMITS.catalogFeatures) {
          const limit = countOf(LIMITS.catalogFeatures, 'feature');
          throw new Refusal(`The catalog can have at most ${limit}.`);
        }
        await sql.insert(featureTable).values(feature);
      }),
    setPrices: prices =>
      database.write(async sql => {
        for (const batch of batches(prices, 3)) {
          const cases = batch.map(({ id, price }) => fragment` when ${id} then ${price}`);
          const ids = batch.map(({ id }) => id);
          await sql
            .update(featureTable)
            .set({ defaultPrice: fragment`case ${featureTable.id}${fragment.join(cases)} end` })
            .where(inArray(featureTable.id, ids));
        }
      }),
    setHidden: (id, hidden) =>
      database.write(async sql => {
        await sql.update(featureTable).set({ hidden }).where(eq(featureTable.id, id));
      }),
  };
}
