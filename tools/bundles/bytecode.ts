import { stat } from 'node:fs/promises';
import path from 'node:path';
import { buildReleaseBundle, type ReleaseBundle } from './releaseBundle';
import { inScratchFolder, run } from './run';

const COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = path.resolve(
  'node_modules/hermes-compiler/hermesc',
  COMPILERS[process.platform] ?? 'hermesc',
);

/** React Native ships hermesc for x64 Linux only. On x64 a failure is always an error. */
export async function whyHermescCannotRun(): Promise<string | undefined> {
  if (process.arch === 'x64') {
    return undefined;
  }
  return run(hermesc, ['-version']).then(
    () => undefined,
    () => `hermesc cannot run on ${process.platform} ${process.arch}`,
  );
}

/** Compiles with the flags of a Gradle release build, and returns the size in bytes. */
export async function compileToBytecode({ codeFile }: ReleaseBundle): Promise<number> {
  const bytecodeFile = `${codeFile}.hbc`;
  const flags = ['-w', '-emit-binary', '-O', '-output-source-map'];
  await run(hermesc, [...flags, '-out', bytecodeFile, codeFile]);
  return (await stat(bytecodeFile)).size;
}

export async function androidBytecodeBytes(): Promise<number> {
  const obstacle = await whyHermescCannotRun();
  if (obstacle) {
    throw new Error(obstacle);
  }
  return inScratchFolder(async folder =>
    compileToBytecode(await buildReleaseBundle('android', folder)),
  );
}
