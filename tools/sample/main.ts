// npm run sample -- --out DIR [--engine chromium|webkit] JOB.json...
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { newPhone, startApp } from '../../preview/node/headless';
import { scalePhoto } from '../../preview/node/photos';
import { plainMoney } from '../../src/domain/money';
import { Refusal } from '../../src/domain/Refusal';
import { CATALOG, featuresForRoom, type CatalogFeature } from '../../src/features/catalog';
import { SENDER } from '../../src/features/documents';
import {
  changeStatus,
  lineTotal,
  quoteNumber,
  QUOTES,
  quoteTotals,
  requireQuote,
  sumLines,
  type Quote,
} from '../../src/features/quotes';
import { CSV_EXPORT } from '../../src/features/tracking';
import { openPrinter, type Engine, type Printer } from '../print/printer';
import { enterCompany, enterQuote } from './enterJob';
import type { Job } from './job';

function resultOf(
  { sequence, date, validUntil, content }: Quote,
  catalog: CatalogFeature[],
): object {
  const { subtotal, discount, tax, total } = quoteTotals(content);
  const amounts = Object.entries({ subtotal, discount, tax, total });
  return {
    number: quoteNumber(sequence),
    date,
    validUntil,
    ...Object.fromEntries(amounts.map(([name, amount]) => [name, plainMoney(amount)])),
    rooms: content.rooms.map(room => ({
      name: room.name,
      offered: featuresForRoom(catalog, room.roomType).flatMap(group => group.features).length,
      subtotal: plainMoney(sumLines(room.lines)),
      lines: room.lines
        .filter(line => line.quantity > 0)
        .map(line => ({
          name: line.name,
          quantity: String(line.quantity),
          unitPrice: plainMoney(line.unitPrice),
          lineTotal: plainMoney(lineTotal(line)),
        })),
    })),
  };
}

const realNow = Date.now;
const ownZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

function setClock({ timeZone, now }: Job): void {
  process.env.TZ = timeZone ?? ownZone;
  const shift = now ? new Date(now).getTime() - realNow() : 0;
  Date.now = () => realNow() + shift;
}

async function runJob(file: string, stem: string, printer: Printer): Promise<object> {
  const job: Job = JSON.parse(readFileSync(file, 'utf8'));
  setClock(job);
  await newPhone({
    print: (html, paper) => printer.print(html, paper),
    pickPhoto: async side => {
      const name = path.resolve(path.dirname(file), job.company.logo ?? '');
      return { name, bytes: await scalePhoto(readFileSync(name), side) };
    },
    share: async ({ fileName, bytes }) => {
      writeFileSync(stem + path.extname(fileName), bytes);
      return 'shared';
    },
  });
  const services = await startApp();
  const quotes = services.resolve(QUOTES);
  await enterCompany(services, job.company);
  const { id } = await enterQuote(services, job);
  await services.resolve(SENDER).send(id, 'share');
  if (job.status && job.status !== 'Pending') {
    await changeStatus(quotes, id, job.status);
    await services.resolve(CSV_EXPORT).run({ statuses: [job.status], from: null, to: null });
  }
  return resultOf(await requireQuote(quotes, id), await services.resolve(CATALOG).list());
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: {
      out: { type: 'string', default: '.' },
      engine: { type: 'string', default: 'chromium' },
    },
    allowPositionals: true,
  });
  mkdirSync(values.out, { recursive: true });
  const printer = await openPrinter(values.engine as Engine);
  for (const file of positionals) {
    const stem = path.join(values.out, path.basename(file, '.json'));
    const result = await runJob(file, stem, printer).catch((error: Error) => {
      if (!(error instanceof Refusal) || error.cause) {
        console.error(file, error);
        process.exitCode = 1;
      }
      return { error: error.message };
    });
    writeFileSync(`${stem}.result.json`, JSON.stringify(result, null, 2));
  }
  await printer.close();
}

main();
