import path from 'node:path';
import standIns from './standIns/modules.json' with { type: 'json' };

export const standInAliases = Object.entries(standIns).map(([name, file]) => ({
  find: new RegExp(`^${name}$`),
  replacement: path.resolve('preview/standIns', file),
}));

/** Does for Vite what babel-plugin-inline-import does for Metro and Jest. */
export const sqlAsText = {
  name: 'sql-as-text',
  transform: (code, id) => (id.endsWith('.sql') ? `export default ${JSON.stringify(code)};` : null),
};
