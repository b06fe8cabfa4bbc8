import initSqlJs from 'sql.js';
import { launch } from '../../src/app/launch';
import { wireServices } from '../../src/app/wireServices';
import { createCache } from '../../src/infrastructure/cache';
import type { Services } from '../../src/infrastructure/services';
import { installDevice, type Host, type Stored } from '../standIns/device';
import { measureImage } from './photos';

/** A phone whose user shares everything and picks nothing, unless `host` says otherwise. */
export async function newPhone(
  host: Partial<Host> & Pick<Host, 'print'>,
  stored?: Stored,
): Promise<void> {
  const passive: Omit<Host, 'print'> = {
    share: async () => 'shared',
    pickPhoto: async () => 'cancelled',
    pickDay: async () => null,
    measure: measureImage,
  };
  installDevice(await initSqlJs(), { ...passive, ...host }, stored);
}

/** Launches the app on the present phone, with no screens. */
export async function startApp(): Promise<Services> {
  const services = wireServices();
  await launch(services, createCache());
  return services;
}
