import { Platform } from 'react-native';
import initSqlJs from 'sql.js';
import { installDevice, type Host } from '../../../preview/standIns/device';

export const PLATFORMS = ['ios', 'android'] as const;

/** An empty phone with no app on it, so that an adapter's tests load only that adapter. */
export async function barePhone(
  platform: (typeof PLATFORMS)[number],
  host: Partial<Host> = {},
): Promise<void> {
  Platform.OS = platform;
  installDevice(await initSqlJs(), host as Host);
}
