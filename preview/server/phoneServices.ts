import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { openPrinter, type Printer } from '../../tools/print/printer';
import { scalePhoto } from '../node/photos';

type Handler = (
  body: Buffer,
  query: URLSearchParams,
  response: ServerResponse,
) => Promise<Uint8Array>;

async function serve(
  handle: Handler,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  // Only the preview's own page may ask: other sites in the same browser can reach this port too.
  if (request.method !== 'POST' || request.headers['sec-fetch-site'] !== 'same-origin') {
    response.writeHead(403).end();
    return;
  }
  try {
    const query = new URLSearchParams(request.url?.split('?')[1]);
    response.end(await handle(await buffer(request), query, response));
  } catch (error) {
    console.error(error);
    response.writeHead(500).end();
  }
}

/** The two jobs that a page cannot do as a phone does: printing a PDF and scaling a photo. */
export function phoneServices(): Plugin {
  let printer: Promise<Printer> | undefined;
  const handlers: Record<string, Handler> = {
    '/print': async (html, query, response) => {
      printer ??= openPrinter('chromium');
      const paper = { width: Number(query.get('width')), height: Number(query.get('height')) };
      const { pdf, pageCount } = await (await printer).print(html.toString(), paper);
      response.setHeader('Page-Count', pageCount);
      return pdf;
    },
    '/scale-photo': (photo, query) => scalePhoto(photo, Number(query.get('side'))),
  };
  const attach = ({ middlewares, httpServer }: ViteDevServer | PreviewServer): void => {
    for (const [path, handle] of Object.entries(handlers)) {
      middlewares.use(path, (request, response) => serve(handle, request, response));
    }
    httpServer?.on('close', async () => (await printer)?.close());
  };
  return { name: 'phone-services', configureServer: attach, configurePreviewServer: attach };
}
