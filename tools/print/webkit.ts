import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { EngineSession } from './engine';

// Debian's own Python is the one that sees python3-gi.
const PYTHON = '/usr/bin/python3';

export const WEBKIT_MISSING =
  'WebKitGTK is not installed. On Debian: apt-get install gir1.2-webkit2-4.1 python3-gi xvfb xauth';

export function hasWebKit(): boolean {
  const probe =
    'import gi, shutil; gi.require_version("WebKit2", "4.1"); assert shutil.which("xvfb-run")';
  return spawnSync(PYTHON, ['-c', probe]).status === 0;
}

export async function startWebKit(): Promise<EngineSession> {
  if (!hasWebKit()) {
    throw new Error(WEBKIT_MISSING);
  }
  const child = spawn('xvfb-run', ['-a', PYTHON, path.resolve('tools/print/webkit_print.py')], {
    env: {
      ...process.env,
      FONTCONFIG_FILE: path.resolve('tools/print/fonts-like-ios.conf'),
      GSETTINGS_BACKEND: 'memory',
      GTK_PRINT_BACKENDS: 'file',
      LC_ALL: 'C.UTF-8',
      NO_AT_BRIDGE: '1',
    },
  });
  let log = '';
  child.stderr.on('data', (chunk: Buffer) => (log = (log + chunk).slice(-2000)));
  // A broken pipe shows up below, as a missing answer.
  child.stdin.on('error', () => undefined);
  const exited = once(child, 'exit');
  const answers = createInterface({ input: child.stdout })[Symbol.asyncIterator]();

  return {
    async print(html, size) {
      child.stdin.write(`${JSON.stringify({ html, ...size })}\n`);
      const answer = await answers.next();
      const { pdf, error }: { pdf?: string; error?: string } = answer.done
        ? { error: `it stopped.\n${log}` }
        : JSON.parse(answer.value);
      if (!pdf) {
        throw new Error(`WebKitGTK could not print: ${error}`);
      }
      return Buffer.from(pdf, 'base64');
    },
    async close() {
      child.stdin.end();
      await exited;
    },
  };
}
