import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { ReleaseBundle } from './releaseBundle';

const NOT_FOR_PHONES = [
  /^(preview|tools)\//,
  /^(?!node_modules\/)(.*\/)?tests\//,
  /\.test\.tsx?$/,
  /(^|\/)node_modules\/(react-native-web|sql\.js)\//,
];

/** NativeWind bundles its style file without complaint even when that file is empty. */
const COMPILED_STYLES = /injectData\)\(\{"\$compiled":true,.*\brules:\{[^}]/;

async function bundledFiles({ sourceMapFile }: ReleaseBundle): Promise<string[]> {
  const { sources }: { sources: string[] } = JSON.parse(await readFile(sourceMapFile, 'utf8'));
  return sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
}

export async function findContentProblems(bundle: ReleaseBundle): Promise<string[]> {
  const files = await bundledFiles(bundle);
  const problems = files
    .filter(file => NOT_FOR_PHONES.some(pattern => pattern.test(file)))
    .map(file => `contains ${file}`);

  const styleFile = `node_modules/react-native-css-interop/.cache/${bundle.platform}.js`;
  const code = await readFile(bundle.codeFile, 'utf8');
  if (!files.includes(styleFile) || !COMPILED_STYLES.test(code)) {
    problems.push(
      "lacks NativeWind's styles: global.css is not imported, or another Metro started meanwhile",
    );
  }
  return problems.map(problem => `The ${bundle.platform} bundle ${problem}.`);
}
