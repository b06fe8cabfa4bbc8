import { NativeModules } from 'react-native';
import { connect } from '../database/connection';

// The library's own JavaScript runs here, because its published types misdescribe the callbacks.
jest.mock('react-native-sqlite-storage', () => require('react-native-sqlite-storage/sqlite.js'));

const native = { open: jest.fn(), backgroundExecuteSqlBatch: jest.fn() };
NativeModules.SQLite = native;

function answerWith(type, result) {
  native.open.mockImplementation((_options, succeed) => setImmediate(succeed, 'Database opened'));
  native.backgroundExecuteSqlBatch.mockImplementation((_batch, succeed) =>
    // The library puts a SELECT 1 of its own before each statement.
    setImmediate(succeed, [
      { type: 'success', result: { rows: [{ 1: 1 }] } },
      { type, result },
    ]),
  );
}

// The library remembers an open file for good, so the failed open comes first.
it('rejects when the native side cannot open the file', async () => {
  native.open.mockImplementation((_options, _succeed, fail) => setImmediate(fail, 'Unable'));
  await expect(connect()).rejects.toThrow('Could not open database');
  expect(native.open.mock.calls[0][0]).toMatchObject({ name: 'quotes.db', dblocation: 'libs' });
});

it('sends a statement with no transaction of the library’s around it', async () => {
  answerWith('success', { rows: [{ user_version: 3 }] });
  native.backgroundExecuteSqlBatch.mockClear();
  expect(await (await connect()).execute('PRAGMA user_version')).toEqual([{ user_version: 3 }]);
  const sent = native.backgroundExecuteSqlBatch.mock.calls.flatMap(([batch]) => batch.executes);
  expect(sent.map(({ sql }) => sql)).toEqual(['SELECT 1', 'PRAGMA user_version']);
});

it('reads Android’s empty answer as no rows', async () => {
  answerWith('success', {});
  expect(await (await connect()).execute('PRAGMA foreign_keys = ON')).toEqual([]);
});

it('passes on the count of affected rows', async () => {
  answerWith('success', { rowsAffected: 2 });
  expect(await (await connect()).sql.run('delete from parts')).toEqual({ rows: [2] });
});

it('rejects a failed statement, and still runs the next', async () => {
  answerWith('error', { message: 'no such table: parts' });
  const { execute } = await connect();
  await expect(execute('select 1')).rejects.toStrictEqual(new Error('no such table: parts'));
  answerWith('success', { rows: [{ one: 1 }] });
  expect(await execute('select 1 as one')).toEqual([{ one: 1 }]);
});
