import { test as base } from '@playwright/test';
import { rmSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import type * as Inspector from '../../tools/print/check/inspect';
import type { Engine } from '../../tools/print/engine';
import { openPrinter, type Printer } from '../../tools/print/printer';
import { hasWebKit, WEBKIT_MISSING } from '../../tools/print/webkit';

interface WorkerFixtures {
  inspector: typeof Inspector;
  /** Opens an engine on first use and keeps it for the worker's later tests. */
  printerFor: (engine: Engine) => Promise<Printer>;
}

export const test = base.extend<object, WorkerFixtures>({
  // Bundled, because the slices' barrels also export screens, which Node cannot load.
  inspector: [
    async ({}, provide) => {
      const { bundleForNode } = await import('../../tools/bundleForNode.mjs');
      const { folder, file } = await bundleForNode('tools/print/check/inspect.ts');
      await provide(await import(pathToFileURL(file).href));
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  printerFor: [
    async ({}, provide) => {
      const printers: Partial<Record<Engine, Printer>> = {};
      await provide(async engine => {
        if (engine === 'webkit' && !printers.webkit && !process.env.CI) {
          base.skip(!hasWebKit(), WEBKIT_MISSING);
        }
        return (printers[engine] ??= await openPrinter(engine));
      });
      await Promise.all(Object.values(printers).map(printer => printer.close()));
    },
    { scope: 'worker' },
  ],
});
