import { Buffer } from 'buffer';
import type { FileStore } from '../files/fileStore';

/** Keeps strings in a map. The contract test holds it to the behavior of the real store. */
export function fakeFiles(): FileStore {
  const texts = new Map<string, string>();
  const inside = (folder: string) => [...texts.keys()].filter(key => key.startsWith(`${folder}/`));
  const textAt = (path: string): string => {
    const text = texts.get(path);
    if (text === undefined) {
      throw new Error(`No such file: ${path}`);
    }
    return text;
  };
  return {
    inDocuments: relative => `/documents/${relative}`,
    inCache: relative => `/cache/${relative}`,
    scratchFolders: ['/cache', '/tmp'],
    sizeOf: async path => Buffer.byteLength(texts.get(path) ?? ''),
    list: async folder => [
      ...new Set(inside(folder).map(path => path.slice(folder.length + 1).split('/')[0])),
    ],
    read: async (path, encoding) => Buffer.from(textAt(path)).toString(encoding),
    write: async (path, text) => {
      texts.set(path, text);
    },
    append: async (path, text) => {
      texts.set(path, textAt(path) + text);
    },
    copy: async (from, to) => {
      texts.set(to, textAt(from));
    },
    move: async (from, to) => {
      texts.set(to, textAt(from));
      texts.delete(from);
    },
    remove: async path => [path, ...inside(path)].forEach(key => texts.delete(key)),
  };
}
