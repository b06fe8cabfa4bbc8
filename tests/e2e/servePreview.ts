import { servePreview } from '../../tools/drive/previewServer';

export default async function globalSetup() {
  const server = await servePreview();
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
