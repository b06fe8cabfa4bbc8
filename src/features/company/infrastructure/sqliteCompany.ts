import { eq } from 'drizzle-orm';
import { updateIfPresent } from '../../../infrastructure/database/bulk';
import type { Database } from '../../../infrastructure/database/database';
import type { CompanyRepository } from '../application/ports';
import { companyTable } from './tables';

const ONLY_ROW = 'company';

export function sqliteCompany(database: Database): CompanyRepository {
  return {
    get: async () => {
      const row = await database.read(sql => sql.select().from(companyTable).get());
      if (!row) {
        return null;
      }
      const { id: _id, nextQuoteSeq: _next, logoUri, logoWidth, logoHeight, ...profile } = row;
      const logo = logoUri ? { uri: logoUri, width: logoWidth, height: logoHeight } : null;
      return { ...profile, logo };
    },
    save: ({ logo, ...profile }) =>
      database.write(async sql => {
        const row = {
          ...profile,
          logoUri: logo?.uri ?? null,
          logoWidth: logo?.width ?? 0,
          logoHeight: logo?.height ?? 0,
        };
        if (!(await updateIfPresent(sql, companyTable, row, eq(companyTable.id, ONLY_ROW)))) {
          await sql.insert(companyTable).values({ ...row, id: ONLY_ROW });
        }
      }),
  };
}
