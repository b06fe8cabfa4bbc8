import { AppState, Linking, Platform } from 'react-native';
import Share, { Social, type ShareOptions } from 'react-native-share';
import type { Attachment, SendOutcome, Sharing } from '../application/ports';
import type { MailText } from '../domain/mailText';

const GMAIL = 'com.google.android.gm';

// iOS reports these as completed, though nothing has reached the customer yet.
const STAYS_WITH_USER = /CopyToPasteboard|Print|SaveToFiles|AddToiCloudDrive|Markup|OpenIn/i;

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

async function mail(file: Attachment, { recipient, ...text }: MailText): Promise<SendOutcome> {
  const options = { ...fileOptions(file), ...text, ...(recipient ? { email: recipient } : {}) };
  if (Platform.OS !== 'ios') {
    if (!(await Linking.canOpenURL('mailto:'))) {
      return 'no mail';
    }
    // The library's e-mail option means Gmail there. The sheet passes the recipient to any other.
    if (!(await Share.isPackageInstalled(GMAIL)).isInstalled) {
      return openAndroidSheet(options);
    }
  }
  try {
    // This resolves when the composer opens, and its result is the same for send and cancel.
    await Share.shareSingle({ ...options, social: Social.Email });
    return 'unconfirmed';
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
  mail,
};
