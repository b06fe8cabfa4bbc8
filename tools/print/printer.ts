import { startChromium } from './chromium';
import type { Engine, SheetSize } from './engine';
import { startWebKit } from './webkit';

export type { Engine };

export interface Printer {
  print(html: string, size: SheetSize): Promise<{ pdf: Buffer; pageCount: number }>;
  close(): Promise<void>;
}

/** Both engines write PDFs with Skia, which leaves page objects uncompressed. */
function countPages(pdf: Buffer): number {
  return pdf.toString('latin1').match(/\/Type\s*\/Page\b/g)?.length ?? 0;
}

/** Starts a desktop twin of a phone's print engine and keeps it warm. Overlapping prints queue. */
export async function openPrinter(engine: Engine): Promise<Printer> {
  const session = await (engine === 'webkit' ? startWebKit() : startChromium());
  let previous: Promise<unknown> = Promise.resolve();
  return {
    async print(html, size) {
      const printing = previous.then(() => session.print(html, size));
      previous = printing.catch(() => undefined);
      const pdf = await printing;
      return { pdf, pageCount: countPages(pdf) };
    },
    close: () => session.close(),
  };
}
