import * as picker from 'react-native-image-picker';
import { CACHE, device, TEMPORARY } from '../../../../preview/standIns/device';
import { LIMITS } from '../../../domain/limits';
import { Refusal } from '../../../domain/Refusal';
import { createDeviceFiles } from '../../../infrastructure/files/deviceFiles';
import { barePhone, PLATFORMS } from '../../../infrastructure/tests/adaptersPhone';
import { devicePhotos } from '../infrastructure/devicePhotos';

const LOGO = { name: 'logo.png', bytes: new Uint8Array([1, 2, 3]) };
const SIZE = { width: 600, height: 200 };

afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)('picking a photo on %s', platform => {
  let files, photos, host;

  beforeEach(async () => {
    host = { pickPhoto: jest.fn(async () => LOGO), measure: jest.fn(async () => SIZE) };
    await barePhone(platform, host);
    files = createDeviceFiles();
    photos = devicePhotos(files);
  });

  async function refusal() {
    const error = await photos.pick().catch(thrown => thrown);
    return error instanceof Refusal ? error.message : error;
  }

  it('gives the path and size of a scaled copy', async () => {
    const { path, ...size } = await photos.pick();
    expect(device.files.get(path)).toEqual(LOGO.bytes);
    expect(size).toEqual(SIZE);
    expect(host.pickPhoto).toHaveBeenCalledWith(600);
  });

  it('decodes the address, which the file library would take as it is', async () => {
    await files.write(`${CACHE}/my logo.png`, 'png');
    const assets = [{ uri: `file://${CACHE}/my%20logo.png` }];
    jest.spyOn(picker, 'launchImageLibrary').mockResolvedValue({ assets });
    expect((await photos.pick()).path).toBe(`${CACHE}/my logo.png`);
  });

  it('gives nothing on a cancel', async () => {
    host.pickPhoto.mockResolvedValue('cancelled');
    expect(await photos.pick()).toBeNull();
  });

  it('says how to allow access when it is denied', async () => {
    host.pickPhoto.mockResolvedValue('denied');
    expect(await refusal()).toMatch(/Allow it in the phone’s settings/);
  });

  it.each([
    ['does not decode', null],
    ['is empty', { width: 0, height: 0 }],
    ['has Android’s size for an unknown format', { width: -1, height: -1 }],
  ])('refuses a file that %s', async (_fault, size) => {
    host.measure.mockResolvedValue(size);
    expect(await refusal()).toMatch(/could not be read as an image/);
  });

  it.each([{ errorCode: 'others' }, { assets: [] }, { assets: [{}] }])(
    'refuses the answer %j',
    async response => {
      jest.spyOn(picker, 'launchImageLibrary').mockResolvedValue(response);
      expect(await refusal()).toMatch(/could not be read as an image/);
    },
  );

  it('names the limit that a file is over', async () => {
    host.pickPhoto.mockResolvedValue({ ...LOGO, bytes: new Uint8Array(LIMITS.logoBytes + 1) });
    expect(await refusal()).toBe('A logo can be at most 20 MB.');
  });

  it('removes every copy that the picker left, a refused one too, and nothing else', async () => {
    await files.write(`${TEMPORARY}/other.png`, 'png');
    await photos.pick();
    host.pickPhoto.mockResolvedValue({ ...LOGO, name: 'broken.heic' });
    host.measure.mockResolvedValue(null);
    await refusal();
    await photos.removeTemporaryCopies();
    expect([await files.list(CACHE), await files.list(TEMPORARY)]).toEqual([[], ['other.png']]);
  });
});
