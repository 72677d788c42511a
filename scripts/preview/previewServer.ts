import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves the output of `npm run build:preview` on a free loopback port. */
export async function startPreviewServer() {
  const server = createServer(sirv('dev/dist', { dotfiles: true })).listen(
    0,
    '127.0.0.1'
  );
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    stopServer: () => void server.close(),
  };
}
