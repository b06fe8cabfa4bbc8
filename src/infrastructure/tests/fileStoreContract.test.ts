import { Platform } from 'react-native';
import initSqlJs from 'sql.js';
import { installDevice } from '../../../preview/standIns/device';
import { createDeviceFiles } from '../files/deviceFiles';
import { removeScratchFiles } from '../files/fileStore';
import { fakeFiles } from './fakeFiles';

const deviceFilesOn = platform => async () => {
  Platform.OS = platform;
  installDevice(await initSqlJs(), {});
  return createDeviceFiles();
};

describe.each([
  ['in a map', async () => fakeFiles()],
  ['on ios', deviceFilesOn('ios')],
  ['on android', deviceFilesOn('android')],
])('files %s', (_where, open) => {
  let files;
  let path;

  beforeEach(async () => {
    files = await open();
    path = files.inDocuments('a/b/first.txt');
    await files.write(path, 'Zoë');
  });

  test('are read as text or base64, and measured in bytes', async () => {
    expect(await files.read(path, 'utf8')).toBe('Zoë');
    expect(await files.read(path, 'base64')).toBe('Wm/Dqw==');
    expect(await files.sizeOf(path)).toBe(4);
  });

  test('grow by what is appended', async () => {
    await files.append(path, ' Ann');
    expect(await files.read(path, 'utf8')).toBe('Zoë Ann');
  });

  test('are replaced whole by a shorter text', async () => {
    await files.write(path, 'Z');
    expect(await files.read(path, 'utf8')).toBe('Z');
  });

  test('that are missing have no size and no names, and cannot be read, copied or moved', async () => {
    const missing = files.inCache('a/b/first.txt');
    expect([await files.sizeOf(missing), await files.list(missing)]).toEqual([0, []]);
    await expect(files.remove(missing)).resolves.toBeUndefined();
    await expect(files.read(missing, 'utf8')).rejects.toThrow();
    await expect(files.copy(missing, files.inCache('copy'))).rejects.toThrow();
    await expect(files.move(missing, files.inCache('moved'))).rejects.toThrow();
  });

  test.each([
    ['copy', 4],
    ['move', 0],
  ])('%s into a new folder, and over another file', async (method, sizeLeft) => {
    const target = files.inCache('new/folder/target.txt');
    await files[method](path, target);
    expect([await files.read(target, 'utf8'), await files.sizeOf(path)]).toEqual(['Zoë', sizeLeft]);
    await files.write(path, 'Newer');
    await files[method](path, target);
    expect(await files.read(target, 'utf8')).toBe('Newer');
  });

  test('are listed one level deep, and go with their folder but not with its neighbor', async () => {
    await files.write(files.inDocuments('a/b/second.txt'), 'Second');
    await files.write(files.inDocuments('a/bb'), 'Neighbor');
    expect((await files.list(files.inDocuments('a'))).sort()).toEqual(['b', 'bb']);
    await files.remove(files.inDocuments('a/b'));
    expect(await files.list(files.inDocuments('a'))).toEqual(['bb']);
    expect(await files.sizeOf(path)).toBe(0);
  });

  test('are swept from every scratch folder by their name', async () => {
    for (const folder of files.scratchFolders) {
      await files.write(`${folder}/printing-1.pdf`, 'Ours');
      await files.write(`${folder}/other.pdf`, 'Not ours');
    }
    await removeScratchFiles(files, /^printing-/);
    const left = await Promise.all(files.scratchFolders.map(files.list));
    expect(left).toEqual([['other.pdf'], ['other.pdf']]);
  });
});
