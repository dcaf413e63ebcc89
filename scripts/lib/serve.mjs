import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

/**
 * Serves a folder as static files, on loopback only.
 * @param {string} folder
 * @param {number} [port] Any free one, unless given.
 * @returns {Promise<{ url: string, close(): void }>}
 */
export async function serve(folder, port = 0) {
  const server = createServer(sirv(folder, { etag: true, single: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = /** @type {import('node:net').AddressInfo} */ (server.address());
  return { url: `http://127.0.0.1:${address.port}/`, close: () => void server.close() };
}
