// Checks as much of a phone build as needs no SDK: npm run test:bundles
import { compileToBytecode, whyHermescCannotRun } from './bundles/bytecode';
import { findContentProblems } from './bundles/contents';
import { findLinkingProblems, nativeDependencies, runCodegen } from './bundles/nativeLibraries';
import { buildReleaseBundle, PLATFORMS, type ReleaseBundle } from './bundles/releaseBundle';
import { inScratchFolder } from './bundles/run';

const ANDROID_LIMIT_BYTES = 4_100_000;

const describeSize = (bytes: number): string => `${bytes.toLocaleString('en-US')} bytes`;

async function findBytecodeProblems(bundle: ReleaseBundle): Promise<string[]> {
  const obstacle = await whyHermescCannotRun();
  if (obstacle) {
    console.warn(`${bundle.platform} bytecode: NOT CHECKED, because ${obstacle}`);
    return [];
  }
  const bytes = await compileToBytecode(bundle);
  console.log(`${bundle.platform} bytecode: ${describeSize(bytes)}`);
  return bundle.platform === 'android' && bytes > ANDROID_LIMIT_BYTES
    ? [`The android bytecode is over its limit of ${describeSize(ANDROID_LIMIT_BYTES)}.`]
    : [];
}

async function findProblems(folder: string): Promise<string[]> {
  const libraries = nativeDependencies();
  console.log(`Checking autolinking and codegen for ${libraries.length} native libraries`);
  const problems = await findLinkingProblems(libraries);
  await runCodegen(folder);

  const bundles: ReleaseBundle[] = [];
  for (const platform of PLATFORMS) {
    console.log(`Bundling for ${platform}`);
    bundles.push(await buildReleaseBundle(platform, folder));
  }
  const checks = bundles.flatMap(bundle => [
    findContentProblems(bundle),
    findBytecodeProblems(bundle),
  ]);
  return [...problems, ...(await Promise.all(checks)).flat()];
}

const problems = await inScratchFolder(findProblems).catch((error: Error) => [error.message]);
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The phone bundles pass.');
}
