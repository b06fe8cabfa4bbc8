import RNFS from 'react-native-fs';
import { CACHE, device, TEMPORARY } from '../../../preview/standIns/device';
import { createDeviceFiles } from '../files/deviceFiles';
import { removeScratchFiles } from '../files/fileStore';
import { createPreferenceStore } from '../preferences';
import { barePhone, PLATFORMS } from './adaptersPhone';

afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)('files on %s', platform => {
  let files;

  beforeEach(async () => {
    await barePhone(platform);
    files = createDeviceFiles();
  });

  it('writes UTF-8 into folders that it makes', async () => {
    const path = files.inDocuments('a/b/note.txt');
    await files.write(path, 'Zoë');
    expect(await files.read(path, 'utf8')).toBe('Zoë');
    expect(await files.read(path, 'base64')).toBe('Wm/Dqw==');
    expect(await files.sizeOf(path)).toBe(4);
    expect(await files.list(files.inDocuments('a'))).toEqual(['b']);
  });

  it('takes a missing path as empty, without a failing native call', async () => {
    const missing = files.inCache('missing');
    expect(await files.sizeOf(missing)).toBe(0);
    expect(await files.list(missing)).toEqual([]);
    await expect(files.remove(missing)).resolves.toBeUndefined();
  });

  it.each([
    ['copy', 3],
    ['move', 0],
  ])('can %s onto an existing file', async (method, sizeLeft) => {
    const [from, to] = [files.inDocuments('new.txt'), files.inCache('out/old.txt')];
    await files.write(from, 'new');
    await files.write(to, 'old');
    await files[method](from, to);
    expect(await files.read(to, 'utf8')).toBe('new');
    expect(await files.sizeOf(from)).toBe(sizeLeft);
  });

  it('removes a folder with all that is in it, and not its namesake', async () => {
    await files.write(files.inCache('out/a/1.txt'), '1');
    await files.write(files.inCache('outbox/2.txt'), '2');
    await files.remove(files.inCache('out'));
    expect(await files.list(CACHE)).toEqual(['outbox']);
  });

  it('rejects when the disk is full', async () => {
    jest.spyOn(RNFS, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
    await expect(files.write(files.inCache('a.txt'), 'a')).rejects.toThrow('ENOSPC');
  });

  it('sweeps only the named files from the scratch folders', async () => {
    for (const path of [`${CACHE}/ours-1`, `${TEMPORARY}/ours-2`, `${TEMPORARY}/theirs`]) {
      await files.write(path, 'x');
    }
    await removeScratchFiles(files, /^ours-/);
    expect([await files.list(CACHE), await files.list(TEMPORARY)]).toEqual([[], ['theirs']]);
  });
});

it('names each scratch folder once, where Android’s temporary folder is its cache', () => {
  expect(createDeviceFiles().scratchFolders).toEqual([CACHE, TEMPORARY]);
  jest.replaceProperty(RNFS, 'TemporaryDirectoryPath', CACHE);
  expect(createDeviceFiles().scratchFolders).toEqual([CACHE]);
});

describe('preferences', () => {
  beforeEach(() => barePhone('android'));

  it('keeps both of two overlapping changes for the next launch', async () => {
    const store = createPreferenceStore();
    const changes = [{ currencySymbol: '€' }, { showsReminders: false }];
    await Promise.all(changes.map(store.change));
    expect(await createPreferenceStore().get()).toMatchObject({ ...changes[0], ...changes[1] });
  });

  it('is as fresh as a new install once cleared', async () => {
    const store = createPreferenceStore();
    const fresh = await store.get();
    await store.change({ currencySymbol: '€', hasFinishedSetup: true });
    await store.clear();
    expect(await store.get()).toEqual(fresh);
    expect(device.settings.size).toBe(0);
  });
});
