// The half of the layout benchmark that runs under `node --jitless`, as Hermes has no JIT either.
// Reads DocumentSource[] from stdin and writes { milliseconds, document }[] to stdout.
import { readFileSync } from 'node:fs';
import {
  composeDocument,
  type ComposedDocument,
  type DocumentSource,
} from '../../../src/features/documents/domain/composeDocument';
import { medianTime } from './medianTime';

export interface TimedLayout {
  milliseconds: number;
  document: ComposedDocument;
}

const sources: DocumentSource[] = JSON.parse(readFileSync(0, 'utf8'));
const timed: TimedLayout[] = [];
for (const source of sources) {
  const milliseconds = await medianTime(() => composeDocument(source));
  timed.push({ milliseconds, document: composeDocument(source) });
}
console.log(JSON.stringify(timed));
