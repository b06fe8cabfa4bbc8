import { mkdir } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { runReactNative } from './run';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];
export type ReleaseBundle = { platform: Platform; codeFile: string; sourceMapFile: string };

/**
 * Bundles as Gradle and Xcode do: unminified, because Hermes compiles the result.
 * Never run two at once. Each start of Metro empties NativeWind's style files for every platform.
 */
export async function buildReleaseBundle(
  platform: Platform,
  folder: string,
): Promise<ReleaseBundle> {
  const codeFile = path.join(folder, `${platform}.js`);
  const sourceMapFile = `${codeFile}.map`;
  // An empty cache of its own, since Metro does not notice a change to an inlined .sql file.
  const cache = path.join(folder, `${platform}-cache`);
  await mkdir(cache);
  await runReactNative(
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--max-workers=${Math.min(os.availableParallelism(), 4)}`,
      `--bundle-output=${codeFile}`,
      `--sourcemap-output=${sourceMapFile}`,
    ],
    { TMPDIR: cache, TEMP: cache },
  );
  return { platform, codeFile, sourceMapFile };
}
