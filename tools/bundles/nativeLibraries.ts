import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PLATFORMS, type Platform } from './releaseBundle';
import { run, runReactNative } from './run';

type Autolinking = {
  dependencies: Partial<Record<string, { platforms: Record<Platform, object | null> }>>;
};

/** Found from the packages' own files, so that the list does not rest on autolinking. */
export function nativeDependencies(): string[] {
  const { dependencies }: { dependencies: Record<string, string> } = JSON.parse(
    readFileSync('package.json', 'utf8'),
  );
  const hasNativeCode = (name: string): boolean =>
    readdirSync(path.join('node_modules', name)).some(
      entry => entry === 'android' || entry.endsWith('.podspec'),
    );
  return Object.keys(dependencies).filter(name => name !== 'react-native' && hasNativeCode(name));
}

export async function findLinkingProblems(libraries: string[]): Promise<string[]> {
  const { dependencies }: Autolinking = JSON.parse((await runReactNative(['config'])).stdout);
  const unlinked = libraries.flatMap(name =>
    PLATFORMS.filter(platform => !dependencies[name]?.platforms[platform]).map(
      platform => `${name} is not linked for ${platform}.`,
    ),
  );
  // `config` silences its warnings. `--help` reads the same configuration and prints them.
  const warnings = (await runReactNative(['--help'], { NODE_NO_WARNINGS: '1' })).stderr.trim();
  return warnings ? [...unlinked, `Autolinking warns: ${warnings}`] : unlinked;
}

/** Generates the libraries' native interfaces, and rejects when a specification is invalid. */
export async function runCodegen(folder: string): Promise<void> {
  await run(
    process.execPath,
    [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      '--targetPlatform=all',
      `--outputPath=${path.join(folder, 'codegen')}`,
      '--forceOutputPath',
    ],
    { TMPDIR: folder, TEMP: folder },
  );
}
