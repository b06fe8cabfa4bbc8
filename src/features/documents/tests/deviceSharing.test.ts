import { AppState } from 'react-native';
import Share from 'react-native-share';
import { CACHE, device } from '../../../../preview/standIns/device';
import { barePhone, PLATFORMS } from '../../../infrastructure/tests/adaptersPhone';
import { deviceSharing } from '../infrastructure/deviceSharing';

const FILE = { path: `${CACHE}/Q-0007.pdf`, mimeType: 'application/pdf' };
const MISSING = { ...FILE, path: `${CACHE}/gone.pdf` };
const BYTES = new Uint8Array([1, 2, 3]);
const ATTACHED = { fileName: 'Q-0007.pdf', type: 'application/pdf', bytes: BYTES };
const TEXT = { recipient: 'ann@example.com', subject: 'Quote Q-0007', message: 'Hello Ann,' };

const listeners = new Set();
const changeAppState = state => listeners.forEach(listener => listener(state));
const never = () => new Promise(() => undefined);
let user;

async function startOn(platform) {
  user = jest.fn(async () => 'shared');
  await barePhone(platform, { share: user });
  device.files.set(FILE.path, BYTES);
  listeners.clear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => startOn(platform));

  it('shares the file with a subject, and no text that could take its place', async () => {
    await deviceSharing.share(FILE, 'Quote');
    expect(user.mock.calls).toEqual([[{ via: 'sheet', subject: 'Quote', ...ATTACHED }]]);
  });

  it('opens a filled composer, and cannot know what the user then does', async () => {
    user.mockImplementation(never);
    expect(await deviceSharing.mail(FILE, TEXT)).toBe('unconfirmed');
    expect(user.mock.calls).toEqual([[{ via: 'mail', ...TEXT, ...ATTACHED }]]);
  });

  it('passes no recipient for a customer without an address', async () => {
    await deviceSharing.mail(FILE, { ...TEXT, recipient: '' });
    expect(user.mock.calls).toEqual([
      [{ via: 'mail', ...TEXT, ...ATTACHED, recipient: undefined }],
    ]);
  });

  it('says when the phone has no mail', async () => {
    device.hasMail = false;
    expect(await deviceSharing.mail(FILE, TEXT)).toBe('no mail');
    expect(user).not.toHaveBeenCalled();
  });

  it('rejects a file that cannot be read', async () => {
    await expect(deviceSharing.share(MISSING, 'Quote')).rejects.toThrow('No such file');
    await expect(deviceSharing.mail(MISSING, TEXT)).rejects.toThrow('No such file');
    expect(listeners.size).toBe(0);
  });
});

describe('the iOS sheet', () => {
  beforeEach(() => startOn('ios'));

  it.each(['shared', 'cancelled'])('is trusted when it says %s', async answer => {
    user.mockResolvedValue(answer);
    expect(await deviceSharing.share(FILE, 'Quote')).toBe(answer);
  });

  it.each([
    ['com.apple.UIKit.activity.CopyToPasteboard', 'unconfirmed'],
    ['com.apple.UIKit.activity.Print', 'unconfirmed'],
    ['com.apple.DocumentManagerUICore.SaveToFiles', 'unconfirmed'],
    ['com.apple.mobilenotes.SharingExtension', 'unconfirmed'],
    ['com.apple.UIKit.activity.Mail', 'shared'],
    ['com.apple.UIKit.activity.AirDrop', 'shared'],
    ['net.whatsapp.WhatsApp.ShareExtension', 'shared'],
  ])('counts a completed %s as %s', async (message, outcome) => {
    jest.spyOn(Share, 'open').mockResolvedValue({ success: true, message });
    expect(await deviceSharing.share(FILE, 'Quote')).toBe(outcome);
  });
});

describe('the Android sheet', () => {
  beforeEach(() => startOn('android'));

  it.each(['shared', 'cancelled'])('is unconfirmed when the user %s', async answer => {
    user.mockResolvedValue(answer);
    expect(await deviceSharing.share(FILE, 'Quote')).toBe('unconfirmed');
    expect(listeners.size).toBe(0);
  });

  it('ends when the app returns, if it never answers', async () => {
    user.mockImplementation(never);
    const sharing = deviceSharing.share(FILE, 'Quote');
    changeAppState('background');
    const aMoment = new Promise(resolve => setImmediate(resolve, 'still open'));
    expect(await Promise.race([sharing, aMoment])).toBe('still open');
    changeAppState('active');
    expect(await sharing).toBe('unconfirmed');
    expect(listeners.size).toBe(0);
  });

  it('carries the e-mail when there is no Gmail', async () => {
    device.hasGmail = false;
    expect(await deviceSharing.mail(FILE, TEXT)).toBe('unconfirmed');
    expect(user.mock.calls).toEqual([[{ via: 'sheet', ...TEXT, ...ATTACHED }]]);
  });

  it('carries the e-mail when Gmail is installed but disabled', async () => {
    jest.spyOn(Share, 'shareSingle').mockRejectedValue(new Error('No Activity found'));
    expect(await deviceSharing.mail(FILE, TEXT)).toBe('unconfirmed');
    expect(user.mock.calls).toEqual([[{ via: 'sheet', ...TEXT, ...ATTACHED }]]);
  });
});
