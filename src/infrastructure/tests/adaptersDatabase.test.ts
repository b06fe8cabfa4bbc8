import { eq } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import SQLite from 'react-native-sqlite-storage';
import { device } from '../../../preview/standIns/device';
import { Refusal } from '../../domain/Refusal';
import { insertAll, updateIfPresent } from '../database/bulk';
import { optionalText } from '../database/columns';
import { connect } from '../database/connection';
import { createDatabase, inOneTransaction } from '../database/database';
import { barePhone, PLATFORMS } from './adaptersPhone';

const parts = sqliteTable('parts', {
  id: text('id').notNull(),
  remark: optionalText('remark'),
  supplier: text('supplier'),
  cents: integer('cents').notNull(),
});

const part = (id, more = {}) => ({ id, remark: 'Flush', supplier: null, cents: 1250, ...more });
const allParts = database => database.read(sql => sql.select().from(parts));
const version = () => device.database.exec('PRAGMA user_version')[0].values[0][0];

function failOn(pattern, message) {
  device.onCall = ({ detail }) => {
    if (pattern.test(detail)) {
      throw new Error(message);
    }
  };
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe.each(PLATFORMS)('on %s', platform => {
  let database;

  beforeEach(async () => {
    await barePhone(platform);
    device.database.run('CREATE TABLE parts (id text, remark text, supplier text, cents integer)');
    database = createDatabase();
  });

  describe('opening', () => {
    it('opens once, where an iPhone’s backup reaches, with foreign keys on', async () => {
      const open = jest.spyOn(SQLite, 'openDatabase');
      await Promise.all([allParts(database), allParts(database)]);
      expect(open.mock.calls.map(([options]) => options.location)).toEqual(['Library']);
      expect(device.database.exec('PRAGMA foreign_keys')[0].values).toEqual([[1]]);
    });

    it('reports a failed open as an Error, and tries again at the next call', async () => {
      failOn(/^open/, 'Could not open database');
      await expect(allParts(database)).rejects.toStrictEqual(new Error('Could not open database'));
      device.onCall = undefined;
      expect(await allParts(database)).toEqual([]);
    });

    it('gives up on an open that never answers, and tries again', async () => {
      jest.useFakeTimers();
      jest.spyOn(SQLite, 'openDatabase').mockReturnValueOnce({});
      const failure = allParts(database).catch(error => error);
      await jest.advanceTimersByTimeAsync(10_000);
      expect((await failure).name).toBe('TimeoutError');
      expect(await allParts(database)).toEqual([]);
    });

    it('leaves nothing of a migration that fails midway', async () => {
      failOn(/^CREATE TABLE `quotes`/, 'disk full');
      await expect(allParts(database)).rejects.toThrow('disk full');
      expect(version()).toBe(0);
      expect(device.database.exec('SELECT name FROM sqlite_master')[0].values).toEqual([['parts']]);
      device.onCall = undefined;
      await allParts(database);
      expect(version()).toBeGreaterThan(0);
    });

    it('refuses a database from a newer version without writing to it', async () => {
      device.database.run('PRAGMA user_version = 999');
      const writing = database.write(sql => sql.insert(parts).values(part('a')));
      await expect(writing).rejects.toBeInstanceOf(Refusal);
      await expect(writing).rejects.toThrow('newer version');
      expect(version()).toBe(999);
      expect(device.database.exec('SELECT * FROM parts')).toEqual([]);
    });
  });

  describe('rows', () => {
    it('puts each value under its own name, though the keys arrive shuffled', async () => {
      const stored = part('a', { remark: 'Zoë’s 🔌', supplier: 'Acme', cents: 2 ** 53 - 1 });
      await database.write(sql => sql.insert(parts).values(stored));
      const [raw] = await (await connect()).execute('select * from parts');
      expect(Object.keys(raw)).not.toEqual(Object.keys(stored));
      expect(await allParts(database)).toEqual([stored]);
    });

    it('reads empty text back as empty, and null as null', async () => {
      await database.write(sql => sql.insert(parts).values(part('a', { remark: '' })));
      expect(await allParts(database)).toEqual([part('a', { remark: '', supplier: null })]);
    });

    it('finds a row by a number, and gives undefined for no row', async () => {
      await database.write(sql => insertAll(sql, parts, [part('a'), part('b', { cents: 7 })]));
      const costing = cents =>
        database.read(sql => sql.select().from(parts).where(eq(parts.cents, cents)).get());
      expect((await costing(7)).id).toBe('b');
      expect(await costing(8)).toBeUndefined();
    });

    it('refuses a select whose columns would collapse into one key', async () => {
      const reading = database.read(sql => sql.select({ a: parts.id, b: parts.id }).from(parts));
      expect((await reading.catch(error => error)).cause.message).toMatch('a name of its own');
    });

    it('tells whether an update matched, even one that changes nothing', async () => {
      await database.write(sql => sql.insert(parts).values(part('a')));
      const update = id =>
        database.write(sql => updateIfPresent(sql, parts, { cents: 1250 }, eq(parts.id, id)));
      expect([await update('a'), await update('b')]).toEqual([true, false]);
    });

    it('inserts more rows than one statement can bind', async () => {
      const many = Array.from({ length: 600 }, (_, index) => part(`p${index}`));
      await database.write(sql => insertAll(sql, parts, many));
      expect(await allParts(database)).toEqual(many);
    });
  });

  describe('transactions', () => {
    it('rolls back every repository’s part of a failed one', async () => {
      const writing = inOneTransaction(database, async transaction => {
        await transaction.write(sql => sql.insert(parts).values(part('a')));
        await transaction.write(sql => sql.run('insert into nowhere values (1)'));
      });
      await expect(writing).rejects.toThrow();
      expect(await allParts(database)).toEqual([]);
    });

    it('reports a failed COMMIT and keeps nothing', async () => {
      await allParts(database);
      failOn(/^COMMIT/, 'disk full');
      const writing = database.write(sql => sql.insert(parts).values(part('a')));
      await expect(writing).rejects.toThrow('disk full');
      expect(await allParts(database)).toEqual([]);
    });

    it('reports the first error when ROLLBACK fails too, and goes on working', async () => {
      const writing = database.write(async sql => {
        await sql.insert(parts).values(part('a'));
        // As SQLite does by itself on a full disk.
        device.database.run('ROLLBACK');
        throw new Error('disk full');
      });
      await expect(writing).rejects.toThrow('disk full');
      await database.write(sql => sql.insert(parts).values(part('b')));
      expect(await allParts(database)).toEqual([part('b')]);
    });

    it('lets no other caller’s statement in', async () => {
      await allParts(database);
      const verbs = [];
      device.onCall = ({ detail }) => verbs.push(detail.split(' ')[0]);
      const [, read] = await Promise.allSettled([
        database.write(async sql => {
          await sql.insert(parts).values(part('a'));
          await new Promise(resolve => setTimeout(resolve, 5));
          throw new Error('Refused');
        }),
        allParts(database),
        database.write(sql => sql.insert(parts).values(part('b'))),
      ]);
      expect(verbs.join(' ')).toBe('BEGIN insert ROLLBACK select BEGIN insert COMMIT');
      expect(read.value).toEqual([]);
      expect(await allParts(database)).toEqual([part('b')]);
    });
  });
});
