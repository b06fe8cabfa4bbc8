import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { generatePDF } from 'react-native-html-to-pdf';
import { newId } from '../../../domain/newId';
import { removeScratchFiles, type FileStore } from '../../../infrastructure/files/fileStore';
import type { PdfPrinter } from '../application/ports';

// iOS has no timeout of its own. Android's is 30 s, and must come first.
const TIMEOUT_MS = 35_000;
const TEMPORARY_PREFIX = 'printing-';
const TEMPORARY_NAMES = new RegExp(`^${TEMPORARY_PREFIX}`);

export function devicePrinter(files: FileStore): PdfPrinter {
  // The library has one web view: a second call would fail, or orphan the first.
  const inTurn = pLimit(1);
  return {
    print: (html, paper) =>
      inTurn(async () => {
        const fileName = TEMPORARY_PREFIX + newId();
        // Without the last two, iOS adds a margin and paints the page beige.
        const printing = generatePDF({ html, fileName, ...paper, padding: 0, bgColor: '#FFFFFF' });
        const { filePath, numberOfPages } = await pTimeout(printing, { milliseconds: TIMEOUT_MS });
        // iOS resolves even when it could not write the file.
        if (!filePath || (await files.sizeOf(filePath)) === 0) {
          throw new Error('The printed file is empty.');
        }
        return { path: filePath, pageCount: Number(numberOfPages) };
      }),
    removeTemporaryFiles: () => inTurn(() => removeScratchFiles(files, TEMPORARY_NAMES)),
  };
}
