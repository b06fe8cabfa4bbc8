import type { FileStore } from '../../../infrastructure/files/fileStore';
import { serviceToken } from '../../../infrastructure/services';
import type { Attachment } from './ports';

const FOLDER = 'outbox';

/** Copies for other apps. They stay after a share, because those apps read them later. */
export class Outbox {
  constructor(private readonly files: FileStore) {}

  async put(owner: string, source: string, name: string, mimeType: string): Promise<Attachment> {
    const path = this.files.inCache(`${FOLDER}/${owner}/${name}`);
    await this.files.copy(source, path);
    return { path, mimeType };
  }

  /** One owner's copies, or all. */
  clear(owner?: string): Promise<void> {
    return this.files.remove(this.files.inCache(owner ? `${FOLDER}/${owner}` : FOLDER));
  }
}

export const OUTBOX = serviceToken<Outbox>('outbox');
