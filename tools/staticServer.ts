import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import serveRequest from 'serve-handler';

/** Serves a single-page web export on a free loopback port. */
export async function startStaticServer(
  directory: string,
): Promise<{ url: string; server: Server }> {
  const options = { public: directory, rewrites: [{ source: '**', destination: '/index.html' }] };
  const server = createServer((request, response) => void serveRequest(request, response, options));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, server };
}
