import { Image } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { LIMITS } from '../../../domain/limits';
import { Refusal } from '../../../domain/Refusal';
import { removeScratchFiles, type FileStore } from '../../../infrastructure/files/fileStore';
import type { PhotoLibrary, PickedPhoto } from '../application/ports';

const LONGEST_SIDE = 600;
// Android gives its copies a prefix. iOS names them with a bare UUID.
const TEMPORARY_NAMES = /^(rn_image_picker_lib_temp_|[0-9A-F-]{36}\.(jpg|png|gif)$)/;
const NOT_AN_IMAGE = 'That file could not be read as an image. Choose a PNG or JPEG.';
const NO_ACCESS =
  'This app may not open your photos. Allow it in the phone’s settings, or go on without a logo.';

async function pick(): Promise<PickedPhoto | null> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: 1,
    maxWidth: LONGEST_SIDE,
    maxHeight: LONGEST_SIDE,
    // Together these make iOS turn a HEIC into a JPEG.
    quality: 0.9,
    assetRepresentationMode: 'compatible',
  });
  if (response.didCancel) {
    return null;
  }
  if (response.errorCode === 'permission') {
    throw new Refusal(NO_ACCESS);
  }
  const photo = response.assets?.[0];
  if ((photo?.fileSize ?? 0) > LIMITS.logoBytes) {
    throw new Refusal(`A logo can be at most ${LIMITS.logoBytes / 2 ** 20} MB.`);
  }
  // Both platforms hand over files that they could not decode.
  const size = photo?.uri ? await Image.getSize(photo.uri).catch(() => null) : null;
  if (!photo?.uri || !size || size.width < 1 || size.height < 1) {
    throw new Refusal(NOT_AN_IMAGE);
  }
  const path = decodeURIComponent(photo.uri.replace(/^file:\/\//, ''));
  return { path, width: Math.round(size.width), height: Math.round(size.height) };
}

export function devicePhotos(files: FileStore): PhotoLibrary {
  return {
    pick,
    removeTemporaryCopies: () => removeScratchFiles(files, TEMPORARY_NAMES),
  };
}
