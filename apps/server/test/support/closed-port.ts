import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** A loopback port that this process has just released, so that a connection to it is refused. */
export async function getClosedPort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}
