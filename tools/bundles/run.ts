import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const TIME_LIMIT_MS = 8 * 60_000;
const OUTPUT_LIMIT_BYTES = 64_000_000;

type Output = { stdout: string; stderr: string };

/** Rejects with the program's error output when it fails. */
export async function run(
  program: string,
  args: string[],
  env: NodeJS.ProcessEnv = {},
): Promise<Output> {
  return promisify(execFile)(program, args, {
    env: { ...process.env, ...env },
    timeout: TIME_LIMIT_MS,
    maxBuffer: OUTPUT_LIMIT_BYTES,
  });
}

export function runReactNative(args: string[], env?: NodeJS.ProcessEnv): Promise<Output> {
  return run(process.execPath, ['node_modules/react-native/cli.js', ...args], env);
}

export async function inScratchFolder<Result>(
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(path.join(os.tmpdir(), 'room-quote-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
