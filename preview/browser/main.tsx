import { getMany } from 'idb-keyval';
import { createRoot } from 'react-dom/client';
import { Dimensions, Image, InteractionManager, Linking } from 'react-native';
import initSqlJs from 'sql.js';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm?url';
import App from '../../App';
import { coreModules } from '../standIns/coreModules';
import { device, installDevice } from '../standIns/device';
import { browserHost } from './browserHost';
import './dialogs.css';
import './rows.css';

/** The browser's text size stands in for the phone's. */
function followBrowserTextSize(): void {
  const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
  const get = Dimensions.get;
  Dimensions.get = name => Object.assign(get(name), { fontScale });
}

async function main(): Promise<void> {
  const [sqlite, [database, files, settings]] = await Promise.all([
    initSqlJs({ locateFile: () => sqliteWasm }),
    getMany(['database', 'files', 'settings']),
  ]);
  installDevice(sqlite, browserHost, { database, files, settings });
  Object.assign(Image, coreModules.Image);
  Object.assign(Linking, coreModules.Linking);
  // Lists then fill on a timer, as on a phone, and not in idle time that a browser may never give.
  InteractionManager.setDeadline(16);
  followBrowserTextSize();
  // End-to-end tests and the benchmark set the phone's state through this.
  Object.assign(window, { device });
  performance.mark('storage loaded');
  createRoot(document.getElementById('root') as HTMLElement).render(<App />);
}

main();
