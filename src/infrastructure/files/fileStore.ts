import { serviceToken } from '../services';

export type Encoding = 'utf8' | 'base64';

/** Paths are absolute, ASCII and without "file://". Missing folders are made as needed. */
export interface FileStore {
  /** Where a path in the documents folder is today: iOS moves that folder on updates. */
  inDocuments(relative: string): string;
  inCache(relative: string): string;
  /** The folders in which native libraries leave their temporary files. */
  scratchFolders: string[];
  /** 0 for a missing file. */
  sizeOf(path: string): Promise<number>;
  /** The names in a folder; none if it is missing. */
  list(folder: string): Promise<string[]>;
  read(path: string, encoding: Encoding): Promise<string>;
  write(path: string, text: string): Promise<void>;
  append(path: string, text: string): Promise<void>;
  /** Replaces the target, as `move` does. */
  copy(from: string, to: string): Promise<void>;
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
}

export const FILES = serviceToken<FileStore>('files');

export async function removeMatching(
  files: FileStore,
  folder: string,
  isUnwanted: (name: string) => boolean,
): Promise<void> {
  for (const name of (await files.list(folder)).filter(isUnwanted)) {
    await files.remove(`${folder}/${name}`);
  }
}

export async function removeScratchFiles(files: FileStore, names: RegExp): Promise<void> {
  for (const folder of files.scratchFolders) {
    await removeMatching(files, folder, name => names.test(name));
  }
}

/** For tidying whose failure must not undo the work before it. A later launch tidies again. */
export function quietly(tidying: Promise<unknown>): Promise<unknown> {
  return tidying.catch(() => undefined);
}
