// Prints random quotes and checks the PDF files:
// node tools/run.mjs tools/print/checkPages.ts [--count 500] [--seed N] [--engine NAME]
import { randomInt } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { inspectRandomQuotes } from './check/inspect';
import { ENGINES } from './engine';
import { openPrinter } from './printer';

const FAULTY_FOLDER = 'test-results/faulty-pdfs';

const { values } = parseArgs({
  options: { count: { type: 'string' }, seed: { type: 'string' }, engine: { type: 'string' } },
});
const count = Number(values.count ?? 500);
const seed = Number(values.seed ?? randomInt(2 ** 30));
const engines = ENGINES.filter(engine => engine === (values.engine ?? engine));
if (!(count >= 1) || !Number.isInteger(seed) || engines.length === 0) {
  throw new Error(`--count and --seed take whole numbers; --engine takes ${ENGINES.join(' or ')}.`);
}

for (const engine of engines) {
  const printer = await openPrinter(engine);
  let faultyCount = 0;
  let pageCount = 0;
  try {
    for await (const { index, faults, pages, pdf } of inspectRandomQuotes(printer, seed, count)) {
      pageCount += pages.length;
      if (faults.length > 0) {
        const file = `${FAULTY_FOLDER}/${engine}-${seed}-${index}.pdf`;
        mkdirSync(FAULTY_FOLDER, { recursive: true });
        writeFileSync(file, pdf);
        console.log(`${file}: ${faults.slice(0, 3).join('; ')}`);
        faultyCount++;
        process.exitCode = 1;
      }
    }
  } finally {
    await printer.close();
  }
  console.log(`${engine}: ${faultyCount} of ${count} faulty, ${pageCount} pages, seed ${seed}`);
}
