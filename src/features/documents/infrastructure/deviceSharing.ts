import { AppState, Linking, Platform } from 'react-native';
import Share, { Social, type ShareOptions } from 'react-native-share';
import type { Attachment, SendOutcome, Sharing } from '../application/ports';

const GMAIL = 'com.google.android.gm';

// iOS reports these as completed, though nothing has reached the customer yet.
const STAYS_WITH_USER =
  /CopyToPasteboard|Print|SaveToFiles|AddToiCloudDrive|Markup|OpenIn|mobilenotes/i;

function fileOptions({ path, mimeType }: Attachment): { url: string; type: string } {
  return { url: `file://${path}`, type: mimeType };
}

/** Android's answer means nothing and may never come, so returning to the app also ends it. */
function openAndroidSheet(options: ShareOptions): Promise<SendOutcome> {
  return new Promise((resolve, reject) => {
    const returns = AppState.addEventListener('change', state => state === 'active' && end());
    const end = (): void => {
      returns.remove();
      resolve('unconfirmed');
    };
    Share.open({ ...options, failOnCancel: false }).then(end, error => {
      returns.remove();
      reject(error);
    });
  });
}

async function openIosSheet(options: ShareOptions): Promise<SendOutcome> {
  const { success, message } = await Share.open({ ...options, failOnCancel: false });
  if (!success) {
    return 'cancelled';
  }
  return STAYS_WITH_USER.test(message ?? '') ? 'unconfirmed' : 'shared';
}

/** This resolves when the composer opens, and its result is the same for send and cancel. */
async function openComposer(options: ShareOptions): Promise<SendOutcome> {
  await Share.shareSingle({ ...options, social: Social.Email });
  return 'unconfirmed';
}

async function mailOnAndroid(options: ShareOptions): Promise<SendOutcome> {
  if (!(await Linking.canOpenURL('mailto:'))) {
    return 'no mail';
  }
  // The library's composer means Gmail here. The sheet passes the recipient to any other app.
  if (!(await Share.isPackageInstalled(GMAIL)).isInstalled) {
    return openAndroidSheet(options);
  }
  // A Gmail that was disabled still counts as installed, and then fails to start.
  return openComposer(options).catch(() => openAndroidSheet(options));
}

async function mailOnIos(options: ShareOptions): Promise<SendOutcome> {
  try {
    return await openComposer(options);
  } catch (error) {
    if (/Mail services are not available/.test((error as Error).message)) {
      return 'no mail';
    }
    throw error;
  }
}

export const deviceSharing: Sharing = {
  share: (file, subject) => {
    const options = { ...fileOptions(file), subject };
    return Platform.OS === 'ios' ? openIosSheet(options) : openAndroidSheet(options);
  },
  mail: (file, { recipient, ...text }) => {
    const options = { ...fileOptions(file), ...text, ...(recipient ? { email: recipient } : {}) };
    return Platform.OS === 'ios' ? mailOnIos(options) : mailOnAndroid(options);
  },
};
