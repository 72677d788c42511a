import { startPreviewServer } from '../scripts/preview/previewServer';

/** Playwright calls the returned function after the last test. */
export default async function servePreview() {
  const { url, stopServer } = await startPreviewServer();
  process.env.PREVIEW_URL = url;
  return stopServer;
}
