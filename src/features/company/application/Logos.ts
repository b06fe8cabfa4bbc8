import { newId } from '../../../domain/newId';
import { quietly, removeMatching, type FileStore } from '../../../infrastructure/files/fileStore';
import { serviceToken } from '../../../infrastructure/services';
import type { Logo } from '../domain/letterhead';
import type { PhotoLibrary } from './ports';

const FOLDER = 'logos';

export class Logos {
  constructor(
    private readonly photos: PhotoLibrary,
    private readonly files: FileStore,
  ) {}

  /** Each logo gets a file of its own, because sent quotes go on using the old ones. */
  async pick(): Promise<Logo | null> {
    try {
      const photo = await this.photos.pick();
      if (!photo) {
        return null;
      }
      const uri = `${FOLDER}/${newId()}.${/\.png$/i.test(photo.path) ? 'png' : 'jpeg'}`;
      await this.files.move(photo.path, this.files.inDocuments(uri));
      return { uri, width: photo.width, height: photo.height };
    } finally {
      await quietly(this.photos.removeTemporaryCopies());
    }
  }

  /** Print engines cannot load file paths. Null when there is no logo or its file is gone. */
  async dataUri(logo: Logo | null): Promise<string | null> {
    const path = logo && this.files.inDocuments(logo.uri);
    if (!path || (await this.files.sizeOf(path)) === 0) {
      return null;
    }
    return `data:image/${path.split('.').pop()};base64,${await this.files.read(path, 'base64')}`;
  }

  async removeAllBut(neededUris: string[]): Promise<void> {
    const isUnneeded = (name: string): boolean => !neededUris.includes(`${FOLDER}/${name}`);
    await removeMatching(this.files, this.files.inDocuments(FOLDER), isUnneeded);
    await this.photos.removeTemporaryCopies();
  }
}

export const LOGOS = serviceToken<Logos>('logos');
