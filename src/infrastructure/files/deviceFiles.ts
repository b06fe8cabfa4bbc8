import RNFS from 'react-native-fs';
import type { FileStore } from './fileStore';

// Existence is checked first everywhere: Android reports a missing file as a nameless error.
async function remove(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

// iOS refuses to copy or move onto an existing file.
async function makeRoomFor(path: string): Promise<void> {
  await RNFS.mkdir(path.slice(0, path.lastIndexOf('/')));
  await remove(path);
}

export function createDeviceFiles(): FileStore {
  const temporary = RNFS.TemporaryDirectoryPath.replace(/\/$/, '');
  return {
    inDocuments: relative => `${RNFS.DocumentDirectoryPath}/${relative}`,
    inCache: relative => `${RNFS.CachesDirectoryPath}/${relative}`,
    scratchFolders: [...new Set([RNFS.CachesDirectoryPath, temporary])],
    sizeOf: async path => ((await RNFS.exists(path)) ? Number((await RNFS.stat(path)).size) : 0),
    list: async folder => ((await RNFS.exists(folder)) ? RNFS.readdir(folder) : []),
    read: (path, encoding) => RNFS.readFile(path, encoding),
    write: async (path, text) => {
      await makeRoomFor(path);
      await RNFS.writeFile(path, text, 'utf8');
    },
    append: (path, text) => RNFS.appendFile(path, text, 'utf8'),
    copy: async (from, to) => {
      await makeRoomFor(to);
      await RNFS.copyFile(from, to);
    },
    move: async (from, to) => {
      await makeRoomFor(to);
      await RNFS.moveFile(from, to);
    },
    remove,
  };
}
