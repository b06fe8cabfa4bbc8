import { mkdirSync, mkdtempSync } from 'node:fs';
import path from 'node:path';
import { build } from 'vite';
import { sqlAsText, standInAliases } from '../preview/bundling.mjs';

/**
 * Bundles a tool with the app code that it uses, over the stand-ins. Screens are never used
 * there, so they drop out, and their libraries with them.
 */
export async function bundleForNode(entry) {
  const cache = path.resolve('node_modules/.cache');
  mkdirSync(cache, { recursive: true });
  const folder = mkdtempSync(path.join(cache, 'tool-'));
  await build({
    configFile: false,
    logLevel: 'error',
    plugins: [sqlAsText],
    resolve: {
      alias: [
        ...standInAliases,
        { find: /^react-native$/, replacement: path.resolve('preview/node/reactNative.ts') },
      ],
    },
    build: {
      ssr: entry,
      outDir: folder,
      rolldownOptions: {
        treeshake: { moduleSideEffects: id => id.includes('reflect-metadata') },
        shimMissingExports: true,
        output: { entryFileNames: 'main.mjs' },
      },
    },
  });
  return { folder, file: path.join(folder, 'main.mjs') };
}
