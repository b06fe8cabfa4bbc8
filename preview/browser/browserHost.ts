import { set } from 'idb-keyval';
import { device, exportDatabase, type Host } from '../standIns/device';
import { askForDay, askForPhoto, askToShare } from './dialogs';

async function post(
  path: string,
  body: string | Uint8Array,
): Promise<{ bytes: Uint8Array; headers: Headers }> {
  const response = await fetch(path, { method: 'POST', body: body as BodyInit });
  if (!response.ok) {
    throw new Error(`${path} answered ${response.status}`);
  }
  return { bytes: new Uint8Array(await response.arrayBuffer()), headers: response.headers };
}

export const browserHost: Host = {
  print: async (html, { width, height }) => {
    const { bytes, headers } = await post(`/print?width=${width}&height=${height}`, html);
    return { pdf: bytes, pageCount: Number(headers.get('Page-Count')) };
  },
  pickPhoto: async longestSide => {
    const photo = await askForPhoto();
    return photo === 'cancelled'
      ? photo
      : { ...photo, bytes: (await post(`/scale-photo?side=${longestSide}`, photo.bytes)).bytes };
  },
  measure: bytes =>
    createImageBitmap(new Blob([new Uint8Array(bytes)])).then(
      ({ width, height }) => ({ width, height }),
      () => null,
    ),
  share: askToShare,
  pickDay: askForDay,
  persist: part => set(part, part === 'database' ? exportDatabase() : device[part]),
};
